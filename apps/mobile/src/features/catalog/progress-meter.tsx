import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';

/** A bar with its percentage. `progress` runs from 0 to 1. */
export function ProgressMeter({ label, progress }: { label: string; progress: number }) {
  return (
    <View style={styles.meter}>
      <ProgressBar label={label} progress={progress} />
      <Text aria-hidden variant="label" color="accent" align="center" isTabular>
        {`${Math.round(progress * 100)}%`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { width: 220, maxWidth: '100%', gap: SPACING.sm, marginTop: SPACING.md },
});
