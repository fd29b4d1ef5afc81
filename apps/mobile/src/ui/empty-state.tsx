import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './button';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { getTintTextColor, useTheme, type Tint } from './theme';
import { RADII, SPACING } from './tokens';

type EmptyStateProps = {
  icon: IconComponent;
  tint?: Tint;
  title: string;
  hint?: string;
  action?: { label: string; icon?: IconComponent; onPress: () => void };
  isCompact?: boolean;
  /** Rendered below the action. */
  children?: ReactNode;
};

export function EmptyState({
  icon,
  tint = 'accent',
  title,
  hint,
  action,
  isCompact = false,
  children,
}: EmptyStateProps) {
  const backgroundColor = useTheme().tints[tint].fill;
  const size = isCompact ? 80 : 132;

  return (
    <View style={styles.container}>
      <View style={[styles.illustration, { width: size, height: size }]}>
        <View style={[styles.outerCircle, { backgroundColor }]} />
        <View style={[styles.innerCircle, { backgroundColor }]}>
          <Icon icon={icon} size={size / 3} color={getTintTextColor(tint)} strokeWidth={1.8} />
        </View>
      </View>
      <Text role="heading" variant={isCompact ? 'headerTitle' : 'sheetTitle'} align="center">
        {title}
      </Text>
      {hint !== undefined && (
        <Text color="textSecondary" align="center">
          {hint}
        </Text>
      )}
      {action && (
        <Button
          {...action}
          variant="tinted"
          size={isCompact ? 'medium' : 'large'}
          style={styles.action}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  illustration: { alignItems: 'center', justifyContent: 'center', marginBottom: SPACING.sm },
  outerCircle: { position: 'absolute', inset: 0, borderRadius: RADII.capsule, opacity: 0.5 },
  innerCircle: {
    width: '79%',
    height: '79%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.capsule,
  },
  action: { maxWidth: '100%', marginTop: SPACING.md },
});
