import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { createThemedStyles, useTheme, type Tint } from './theme';
import { RADII, SPRING } from './tokens';

type ProgressBarProps = {
  /** From 0 to 1. */
  progress: number;
  label: string;
  tint?: Tint;
};

export function ProgressBar({ progress, label, tint = 'accent' }: ProgressBarProps) {
  const styles = useStyles();
  const { tints } = useTheme();
  const percentage = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  const widthStyle = useAnimatedStyle(() => ({
    width: withSpring(`${percentage}%` as const, SPRING),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, { backgroundColor: tints[tint].base }, widthStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: RADII.capsule,
    backgroundColor: colors.surfaceMuted,
  },
  fill: { height: '100%', borderRadius: RADII.capsule },
}));
