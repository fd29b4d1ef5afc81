import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconComponent } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { RADII, SPACING } from './tokens';

/** Excludes the bottom safe area. */
export const TAB_BAR_HEIGHT = 54;
const MAX_BADGE_COUNT = 99;

export type Tab = {
  label: string;
  icon: IconComponent;
  badgeCount?: number;
  isSelected: boolean;
  onPress: () => void;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
};

export function TabBar({ tabs }: { tabs: readonly Tab[] }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(insets.bottom - SPACING.xs, SPACING.xs);

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom }]}>
      {tabs.map((tab) => (
        <TabButton key={tab.label} {...tab} />
      ))}
    </View>
  );
}

function TabButton({ label, icon, badgeCount = 0, isSelected, onPress, accessibilityLabel }: Tab) {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'textSecondary';

  return (
    <View style={styles.cell}>
      <Pressable
        role="tab"
        aria-selected={isSelected}
        aria-label={accessibilityLabel ?? label}
        onPress={onPress}
        style={styles.tab}
      >
        <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
          <Icon icon={icon} size={22} color={color} />
        </View>
        <Text
          variant="badge"
          weight={isSelected ? 'bold' : 'semibold'}
          color={color}
          maxScale={1.1}
          numberOfLines={1}
        >
          {label}
        </Text>
      </Pressable>
      {badgeCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="badge" color="surface" maxScale={1}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  cell: { flex: 1 },
  tab: { alignItems: 'center', gap: 2, height: TAB_BAR_HEIGHT, paddingTop: 6 },
  indicator: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
    backgroundColor: colors.surface,
  },
  selectedIndicator: { backgroundColor: colors.accentBackground },
  badge: {
    position: 'absolute',
    top: 4,
    left: '50%',
    marginLeft: 6,
    pointerEvents: 'none',
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: RADII.capsule,
    backgroundColor: colors.danger,
  },
}));
