import { StyleSheet } from 'react-native';

import { Text } from './text';
import { SPACING } from './tokens';

export function FieldError({ message }: { message: string | undefined }) {
  if (message === undefined) return null;
  return (
    <Text role="alert" variant="caption" weight="semibold" color="danger" style={styles.error}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({ error: { paddingBottom: SPACING.sm } });
