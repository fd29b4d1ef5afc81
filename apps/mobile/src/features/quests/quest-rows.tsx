import { selectText } from '@campus/domain/language';
import type { QuestMetric } from '@campus/domain/quests/quest';
import type { ActiveQuest, QuestCompletion } from '@campus/domain/quests/quest-progress';
import { toLocalDate } from '@campus/domain/time';
import { router } from 'expo-router';
import BookOpenIcon from 'lucide-react-native/icons/book-open';
import BusFrontIcon from 'lucide-react-native/icons/bus-front';
import CalendarPlusIcon from 'lucide-react-native/icons/calendar-plus';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import ListChecksIcon from 'lucide-react-native/icons/list-checks';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../i18n/i18n-provider';
import { Badge } from '../../ui/badge';
import { Icon, type IconComponent } from '../../ui/icon';
import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/list-row';
import { Pressable } from '../../ui/pressable';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import type { Tint } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { useIsNarrow } from '../../ui/use-is-narrow';

/** `openScreen` opens the screen on which the student advances a quest of that metric. */
type MetricView = { icon: IconComponent; tint: Tint; openScreen: () => void };

const METRIC_VIEWS: Record<QuestMetric, MetricView> = {
  add_course: {
    icon: BookOpenIcon,
    tint: 'pink',
    openScreen: () => router.navigate('/course-search'),
  },
  add_event: {
    icon: CalendarPlusIcon,
    tint: 'orange',
    openScreen: () => router.navigate('/event/new'),
  },
  complete_assignment: {
    icon: ListChecksIcon,
    tint: 'green',
    openScreen: () => router.dismissTo('/deadlines'),
  },
  check_bus: { icon: BusFrontIcon, tint: 'sky', openScreen: () => router.dismissTo('/bus') },
};

export function ActiveQuestRow({ quest, count }: ActiveQuest) {
  const { t, language } = useFormatters();
  const isNarrow = useIsNarrow();
  const { icon, tint, openScreen } = METRIC_VIEWS[quest.metric];
  const pointsBadge = <Badge label={`+${quest.points}`} tint="accent" />;

  return (
    <Pressable feedback="dim" onPress={openScreen} style={styles.row}>
      {!isNarrow && <IconTile icon={icon} tint={tint} />}
      <View style={styles.details}>
        <View style={styles.line}>
          <Text variant="rowTitle" size={15} style={styles.fill}>
            {selectText(language, quest.title, quest.titleEn)}
          </Text>
          {!isNarrow && pointsBadge}
        </View>
        <View style={styles.line}>
          <View aria-hidden style={styles.fill}>
            <ProgressBar progress={count / quest.target} label={t('quests.progress')} tint={tint} />
          </View>
          <Text
            variant="secondary"
            weight="bold"
            color="textSecondary"
            align="right"
            isTabular
            style={styles.count}
          >
            {`${count}/${quest.target}`}
          </Text>
          {isNarrow && pointsBadge}
        </View>
      </View>
    </Pressable>
  );
}

export function CompletedQuestRow({ title, titleEn, points, completedAt }: QuestCompletion) {
  const { language, formatMonthDay } = useFormatters();
  return (
    <ListRow
      isTitleBold
      leading={<Icon icon={CircleCheckIcon} size={24} color="success" />}
      title={selectText(language, title, titleEn)}
      subtitle={formatMonthDay(toLocalDate(completedAt))}
      trailing={
        <Text variant="label" weight="bold" color="textSecondary" isTabular>
          {`+${points}`}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  details: { flex: 1, gap: 6 },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flex: 1 },
  count: { minWidth: 40 },
});
