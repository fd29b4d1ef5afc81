import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { Pressable } from './pressable';
import { ScreenFrame, type ScreenContentProps } from './screen-frame';
import { Text } from './text';
import { SCREEN_MARGIN, SPACING } from './tokens';
import { useIsNarrow } from './use-is-narrow';

const NARROW_TITLE_SIZE = 20;
const MAX_NARROW_TITLE_LENGTH = 8;

type TabScreenProps = ScreenContentProps & {
  title: string;
  /** Makes the title a button with a chevron. */
  onTitlePress?: () => void;
  subtitle?: string;
  subtitleIcon?: ReactNode;
  actions?: ReactNode;
};

export function TabScreen({
  title,
  onTitlePress,
  subtitle,
  subtitleIcon,
  actions,
  ...contentProps
}: TabScreenProps) {
  // A term's name, such as "Summer break", must fit one line beside two actions.
  const isTitleTooWide = useIsNarrow() && title.length > MAX_NARROW_TITLE_LENGTH;
  const titleSize = isTitleTooWide ? NARROW_TITLE_SIZE : undefined;

  const header = (
    <View style={styles.header}>
      <View style={styles.titles}>
        {onTitlePress ? (
          <Pressable hitSlop={SPACING.sm} onPress={onTitlePress} style={styles.line}>
            <Text variant="screenTitle" size={titleSize} style={styles.text}>
              {title}
            </Text>
            <Icon icon={ChevronDownIcon} size={22} strokeWidth={2.6} />
          </Pressable>
        ) : (
          <Text role="heading" variant="screenTitle">
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <View style={styles.line}>
            {subtitleIcon}
            <Text variant="secondary" color="textSecondary" maxScale={1.4} style={styles.text}>
              {subtitle}
            </Text>
          </View>
        )}
      </View>
      {actions}
    </View>
  );

  // The tab bar covers the bottom safe area.
  return <ScreenFrame header={header} bottomInset={0} {...contentProps} />;
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 60,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SPACING.sm,
  },
  titles: { flex: 1, alignItems: 'flex-start' },
  line: { flexDirection: 'row', alignItems: 'center', gap: 5, maxWidth: '100%' },
  text: { flexShrink: 1 },
});
