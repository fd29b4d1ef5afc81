import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from './text-scale';
import { SPACING } from './tokens';

/** Buttons of equal width, stacked when the text is large. */
export function ButtonRow({ children }: { children: ReactNode }) {
  const isLargeText = useIsLargeText();
  const buttons = Children.toArray(children).filter(isValidElement);

  return (
    <View style={isLargeText ? styles.column : styles.row}>
      {buttons.map((button) => (
        <View key={button.key} style={!isLargeText && styles.cell}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  column: { gap: SPACING.sm },
  cell: { flex: 1 },
});
