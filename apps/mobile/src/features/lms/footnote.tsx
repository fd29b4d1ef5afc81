import { StyleSheet } from 'react-native';

import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';

/** Follows a `ListGroup`, closer than the screen's gap. */
export function Footnote({ text }: { text: string }) {
  return (
    <Text variant="caption" color="textSecondary" style={styles.footnote}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  footnote: { marginTop: -SPACING.xs, paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs },
});
