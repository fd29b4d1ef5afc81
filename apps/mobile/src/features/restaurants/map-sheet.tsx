import BottomSheet, { type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../ui/theme';
import { FLOATING_SHADOW, RADII, SPACING } from '../../ui/tokens';

/** A draggable sheet that leaves the map behind it usable. */
export function MapSheet(props: ComponentProps<typeof BottomSheet>) {
  return (
    <BottomSheet
      // By default the sheet is one accessibility element, which hides its content on iOS.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      enableDynamicSizing={false}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      {...props}
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  const styles = useStyles();
  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, colorScheme }) => ({
  background: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
    boxShadow: colorScheme === 'dark' ? `0 -1px 0 ${colors.border}` : FLOATING_SHADOW,
  },
  handleArea: { alignItems: 'center', paddingTop: SPACING.sm },
  handle: {
    width: 38,
    height: 5,
    borderRadius: RADII.capsule,
    backgroundColor: colors.controlBorder,
    opacity: 0.4,
  },
}));
