import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import XIcon from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { goBack } from './go-back';
import { IconButton } from './icon-button';
import { ScreenFrame, type ScreenContentProps } from './screen-frame';
import { Text } from './text';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from './tokens';

type StackScreenProps = ScreenContentProps & {
  title?: string;
  /** Draws `title` on one wider line, which leaves room for only an icon as `action`. */
  isTitleSingleLine?: boolean;
  navigation?: 'back' | 'close';
  action?: ReactNode;
};

export function StackScreen({
  title,
  isTitleSingleLine = false,
  navigation = 'back',
  action,
  ...contentProps
}: StackScreenProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isTitleWide = isTitleSingleLine || !action;

  const header = (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton
          icon={navigation === 'back' ? ChevronLeftIcon : XIcon}
          label={t(`common.${navigation}`)}
          onPress={goBack}
        />
      </View>
      {title !== undefined && (
        <Text
          role="heading"
          variant="headerTitle"
          align="center"
          numberOfLines={isTitleSingleLine ? 1 : 2}
          maxScale={1.3}
          style={isTitleWide ? styles.wideTitle : styles.title}
        >
          {title}
        </Text>
      )}
      <View style={[styles.side, styles.trailingSide]}>
        <View style={styles.action}>{action}</View>
      </View>
    </View>
  );

  return <ScreenFrame header={header} bottomInset={insets.bottom} {...contentProps} />;
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 2,
    paddingBottom: SPACING.md,
  },
  side: { flex: 1, flexDirection: 'row', minWidth: MIN_TOUCH_SIZE },
  trailingSide: { justifyContent: 'flex-end' },
  action: { flexDirection: 'row', gap: SPACING.sm },
  title: { maxWidth: '44%' },
  wideTitle: { maxWidth: '62%' },
});
