import { getWeekday, type LocalDate } from '@campus/domain/time';
import type { GridCell } from '@campus/domain/timetable/week-grid';
import CalendarClockIcon from 'lucide-react-native/icons/calendar-clock';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';

import { useFormatters } from '../../../i18n/i18n-provider';
import { Icon } from '../../../ui/icon';
import { Pressable } from '../../../ui/pressable';
import { Text } from '../../../ui/text';
import { createThemedStyles, useTheme } from '../../../ui/theme';
import { RADII } from '../../../ui/tokens';
import { CellTitle } from './cell-title';
import type { RowLayout } from './grid-layout';
import { summarizeItem } from './item-summary';

const CELL_PADDING = 4;
const FOOTER_ROW_HEIGHT = 17;

type Props = {
  cell: GridCell;
  date: LocalDate;
  layout: RowLayout;
  /** The selected term's weekly pattern does not apply on `date`. */
  isDayDimmed: boolean;
  onPress: (cell: GridCell) => void;
};

export function ItemCell({ cell, date, layout, isDayDimmed, onPress }: Props) {
  const styles = useStyles();
  const formatters = useFormatters();
  const { t, formatWeekday, formatPeriods } = formatters;
  const { item } = cell;
  const summary = summarizeItem(item, formatters);
  const { title, hue, notice } = summary;
  const tint = useTheme().tints[hue];
  const isEvent = item.kind === 'event';
  const isCanceled = !isEvent && item.registration.attendance[date] === 'canceled';
  const isOffPattern = !isEvent && isDayDimmed;
  const isDimmed = isCanceled || isOffPattern;
  const detail = isCanceled ? t('timetable.agenda.canceled') : summary.detail;
  const isShared = cell.laneCount > 1;
  const textColor = isDimmed ? 'textSecondary' : isEvent ? 'text' : hue;

  const eventTitles = cell.overlappingEvents.map((event) => event.title).join(', ');
  const label = [
    formatWeekday(getWeekday(date), 'long'),
    formatPeriods(cell),
    title,
    detail,
    isOffPattern && t('timetable.notOnThisDate'),
    notice,
    eventTitles && t('timetable.alsoEvents', { titles: eventTitles }),
  ];
  const visibleDetail = isShared ? null : detail;
  const titleHeight = layout.height - 2 * CELL_PADDING - (visibleDetail ? FOOTER_ROW_HEIGHT : 0);

  return (
    <Pressable
      aria-label={label.filter(Boolean).join(', ')}
      onPress={() => onPress(cell)}
      style={[
        styles.cell,
        layout,
        {
          left: `${(100 * cell.laneIndex) / cell.laneCount}%`,
          width: `${100 / cell.laneCount - (isShared ? 2 : 0)}%`,
        },
      ]}
    >
      <View
        style={[
          styles.fill,
          isEvent ? [styles.outline, { borderColor: tint.base }] : { backgroundColor: tint.fill },
          isDimmed && styles.dimmed,
        ]}
      />
      <CellTitle title={title} color={textColor} maxHeight={titleHeight} isNarrow={isShared} />
      {visibleDetail !== null && (
        <View style={[styles.detail, isEvent && { backgroundColor: tint.fill }]}>
          <Text
            variant="badge"
            size={10}
            color={isDimmed ? textColor : hue}
            maxScale={1.1}
            numberOfLines={1}
            adjustsFontSizeToFit
            minimumFontScale={0.8}
          >
            {visibleDetail}
          </Text>
        </View>
      )}
      {(notice !== null || cell.overlappingEvents.length > 0) && (
        <View style={[styles.marker, notice !== null && styles.noticeMarker]}>
          <Icon
            icon={notice ? CircleAlertIcon : CalendarClockIcon}
            size={11}
            color="surface"
            strokeWidth={2.6}
          />
        </View>
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors, colorScheme }) => ({
  cell: {
    position: 'absolute',
    justifyContent: 'space-between',
    paddingHorizontal: CELL_PADDING,
    paddingTop: CELL_PADDING + 1,
    paddingBottom: CELL_PADDING - 1,
  },
  fill: { position: 'absolute', inset: 0, borderRadius: RADII.cell },
  outline: { borderWidth: 1.5, backgroundColor: colors.surface },
  dimmed: { opacity: 0.45 },
  detail: {
    alignItems: 'center',
    marginHorizontal: -2,
    paddingVertical: 1,
    borderRadius: 7,
    backgroundColor: `${colors.surface}${colorScheme === 'dark' ? '80' : 'B3'}`,
  },
  marker: {
    position: 'absolute',
    bottom: FOOTER_ROW_HEIGHT + CELL_PADDING,
    right: 2,
    width: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.capsule,
    backgroundColor: colors.accent,
  },
  noticeMarker: { backgroundColor: colors.warning },
}));
