import type { Hue } from '@campus/domain/hue';
import { View } from 'react-native';

import { Text } from '../../../ui/text';
import { createThemedStyles, useTheme, type ColorName } from '../../../ui/theme';
import { useIsSmallScreen } from '../../../ui/use-is-narrow';

/** The height that `CellDetail` takes from its cell. */
export const CELL_DETAIL_HEIGHT = 17;

const FONT_SIZE = 10;
const SMALL_FONT_SIZE = 9;
const MAX_REGULAR_LENGTH = 6;

type Props = { text: string; color: ColorName; fillHue: Hue | null };

/** The capsule at the bottom of a cell. Without `fillHue` it is translucent. */
export function CellDetail({ text, color, fillHue }: Props) {
  const styles = useStyles();
  const { tints } = useTheme();
  const isSmallScreen = useIsSmallScreen();
  const isLong = text.length > MAX_REGULAR_LENGTH;

  return (
    <View style={[styles.capsule, fillHue !== null && { backgroundColor: tints[fillHue].fill }]}>
      <Text
        variant="badge"
        size={isLong && isSmallScreen ? SMALL_FONT_SIZE : FONT_SIZE}
        color={color}
        maxScale={1.1}
        numberOfLines={1}
        adjustsFontSizeToFit
        minimumFontScale={0.8}
        style={isLong && styles.condensed}
      >
        {text}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, colorScheme }) => ({
  capsule: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 15,
    marginHorizontal: -2,
    borderRadius: 7,
    backgroundColor: `${colors.surface}${colorScheme === 'dark' ? '80' : 'B3'}`,
  },
  condensed: { letterSpacing: -0.3 },
}));
