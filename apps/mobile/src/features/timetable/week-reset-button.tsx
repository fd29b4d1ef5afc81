import Undo2Icon from 'lucide-react-native/icons/undo-2';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/button';
import { FLOATING_SHADOW, SPACING } from '../../ui/tokens';

/** Floats over the last period, so that the header keeps its layout from week to week. */
export function WeekResetButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <View style={styles.container}>
      <Button
        label={label}
        icon={Undo2Icon}
        size="medium"
        onPress={onPress}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', bottom: SPACING.sm, alignSelf: 'center' },
  button: { boxShadow: FLOATING_SHADOW },
});
