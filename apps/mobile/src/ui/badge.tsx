import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { useTextScale } from './text-scale';
import { getTintTextColor, useTheme, type Tint } from './theme';
import { RADII, SPACING, TEXT_VARIANTS } from './tokens';

type BadgeProps = { label: string; tint?: Tint; icon?: IconComponent };

export function Badge({ label, tint = 'neutral', icon }: BadgeProps) {
  const { tints } = useTheme();
  const iconSize = TEXT_VARIANTS.badge.fontSize * useTextScale();
  const color = getTintTextColor(tint);

  return (
    <View style={[styles.badge, { backgroundColor: tints[tint].fill }]}>
      {icon && <Icon icon={icon} size={iconSize} color={color} strokeWidth={2.5} />}
      <Text variant="badge" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 3,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADII.capsule,
  },
  label: { flexShrink: 1 },
});
