import CheckIcon from 'lucide-react-native/icons/check';
import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { FLOATING_SHADOW, RADII, SCREEN_MARGIN, SPACING } from './tokens';

type ChipProps = {
  label: string;
  onPress: () => void;
  /** `dropdown` is a button with a chevron. The other kinds are also the accessibility role. */
  kind?: 'checkbox' | 'radio' | 'button' | 'dropdown';
  isSelected?: boolean;
  isDisabled?: boolean;
  icon?: IconComponent;
  isOnCard?: boolean;
  isFloating?: boolean;
  /** Shows a check mark while selected. The width stays the same, so a line never wraps anew. */
  hasCheckMark?: boolean;
  accessibilityLabel?: string;
};

export function Chip({
  label,
  onPress,
  kind = 'checkbox',
  isSelected = false,
  isDisabled = false,
  icon,
  isOnCard = false,
  isFloating = false,
  hasCheckMark = false,
  accessibilityLabel,
}: ChipProps) {
  const styles = useStyles();
  const isCheckable = kind === 'checkbox' || kind === 'radio';
  const color = isSelected ? 'onAccent' : 'text';

  return (
    <Pressable
      role={isCheckable ? kind : 'button'}
      aria-checked={isCheckable ? isSelected : undefined}
      aria-label={accessibilityLabel ?? label}
      disabled={isDisabled}
      hitSlop={SPACING.xs}
      onPress={onPress}
      style={[
        styles.chip,
        isOnCard && styles.onCard,
        isSelected && styles.selected,
        hasCheckMark && (isSelected ? styles.checked : styles.unchecked),
        isFloating && styles.floating,
        isDisabled && styles.disabled,
      ]}
    >
      {hasCheckMark && isSelected && (
        <Icon icon={CheckIcon} size={13} color={color} strokeWidth={3} />
      )}
      {icon && <Icon icon={icon} size={15} color={color} strokeWidth={2.4} />}
      <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {kind === 'dropdown' && <Icon icon={ChevronDownIcon} size={15} color={color} />}
    </Pressable>
  );
}

/** One scrolling line of chips that extends through the screen margin to both edges. */
export function ChipRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.rowContent}
      >
        {children}
      </ScrollView>
    </View>
  );
}

export function ChipWrap({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return <View style={styles.wrap}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    minHeight: 36,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.capsule,
    backgroundColor: colors.surface,
  },
  onCard: { backgroundColor: colors.surfaceMuted },
  selected: { backgroundColor: colors.accent },
  checked: { gap: 2, paddingLeft: 7, paddingRight: 10 },
  unchecked: { paddingHorizontal: 16 },
  floating: { boxShadow: FLOATING_SHADOW },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
  // The vertical padding keeps shadows and touch targets inside the scroll view's bounds.
  row: { marginHorizontal: -SCREEN_MARGIN, marginVertical: -SPACING.md },
  rowContent: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.md },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
}));
