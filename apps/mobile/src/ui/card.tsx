import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Pressable } from './pressable';
import { createThemedStyles } from './theme';
import { RADII, SPACING } from './tokens';

type CardProps = {
  children: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Card({ children, onPress, accessibilityLabel, style }: CardProps) {
  const styles = useStyles();
  if (!onPress) return <View style={[styles.card, style]}>{children}</View>;
  return (
    <Pressable aria-label={accessibilityLabel} onPress={onPress} style={[styles.card, style]}>
      {children}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { padding: SPACING.lg, borderRadius: RADII.card, backgroundColor: colors.surface },
}));
