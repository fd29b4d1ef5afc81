import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';
import { useIsLargeText } from './text-scale';
import type { ColorName } from './theme';
import { SPACING } from './tokens';

type ListRowProps = {
  title: string;
  /** Draws `title` in bold, for a row that names an item instead of a setting. */
  isTitleBold?: boolean;
  titleColor?: ColorName;
  subtitle?: string;
  value?: string;
  icon?: IconComponent;
  leading?: ReactNode;
  /** Must not contain a control when `onPress` is set. */
  trailing?: ReactNode;
  /** Rendered below the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  role?: 'button' | 'link' | 'checkbox' | 'radio';
  isChecked?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
};

export function ListRow({
  title,
  isTitleBold = false,
  titleColor,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  children,
  onPress,
  hasChevron,
  role = 'button',
  isChecked,
  isDisabled,
  accessibilityLabel,
}: ListRowProps) {
  const isLargeText = useIsLargeText();
  const isChevronVisible = hasChevron ?? (onPress !== undefined && trailing === undefined);

  const content = (
    <>
      {icon && <Icon icon={icon} color={titleColor ?? 'textSecondary'} />}
      {leading}
      <View style={[styles.columns, isLargeText && styles.stacked]}>
        <View style={[styles.titles, value === undefined && styles.onlyColumn]}>
          <Text variant={isTitleBold ? 'rowTitle' : 'body'} color={titleColor}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="secondary" color="textSecondary">
              {subtitle}
            </Text>
          )}
          {children}
        </View>
        {value !== undefined && (
          <Text weight="bold" style={!isLargeText && styles.value}>
            {value}
          </Text>
        )}
      </View>
      {trailing}
      {isChevronVisible && <Icon icon={ChevronRightIcon} size={18} color="textSecondary" />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      feedback="dim"
      role={role}
      aria-checked={isChecked}
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      style={styles.row}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  columns: { flex: 1, flexDirection: 'row', alignItems: 'center', columnGap: SPACING.md },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  titles: { flexShrink: 1, gap: 1 },
  onlyColumn: { flexGrow: 1 },
  value: { flex: 1, minWidth: '30%', textAlign: 'right' },
});
