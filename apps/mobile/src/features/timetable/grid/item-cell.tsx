import { getWeekday, type LocalDate } from '@campus/domain/time';
import type { GridCell } from '@campus/domain/timetable/week-grid';
import CalendarClockIcon from 'lucide-react-native/icons/calendar-clock';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';

import { useFormatters } from '../../../i18n/i18n-provider';
import { Icon } from '../../../ui/icon';
import { Pressable } from '../../../ui/pressable';
import { createThemedStyles, useTheme } from '../../../ui/theme';
import { RADII } from '../../../ui/tokens';
import { CELL_DETAIL_HEIGHT, CellDetail } from './cell-detail';
import { CellTitle } from './cell-title';
import type { RowLayout } from './grid-layout';
import { summarizeItem } from './item-summary';

const CELL_PADDING = 4;
const MARKER_SIZE = 16;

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
  const isSplit = cell.laneCount > 1;
  const hueTextColor = isDimmed ? 'textSecondary' : hue;

  const eventTitles = cell.overlappingEvents.map((event) => event.title).join(', ');
  const labelParts = [
    formatWeekday(getWeekday(date), 'long'),
    formatPeriods(cell),
    title,
    detail,
    isOffPattern && t('timetable.notOnThisDate'),
    notice,
    eventTitles && t('timetable.alsoEvents', { titles: eventTitles }),
  ];
  const visibleDetail = isSplit ? null : detail;
  const hasMarker = notice !== null || cell.overlappingEvents.length > 0;
  const footerHeight = (visibleDetail ? CELL_DETAIL_HEIGHT : 0) + (hasMarker ? MARKER_SIZE : 0);
  const titleHeight = layout.height - 2 * CELL_PADDING - footerHeight;

  return (
    <Pressable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => onPress(cell)}
      style={[
        styles.cell,
        layout,
        {
          left: `${(100 * cell.laneIndex) / cell.laneCount}%`,
          width: `${100 / cell.laneCount - (isSplit ? 2 : 0)}%`,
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
      <CellTitle
        title={title}
        color={isEvent ? 'text' : hueTextColor}
        maxHeight={titleHeight}
        isSplit={isSplit}
      />
      {visibleDetail !== null && (
        <CellDetail text={visibleDetail} color={hueTextColor} fillHue={isEvent ? hue : null} />
      )}
      {hasMarker && (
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

const useStyles = createThemedStyles(({ colors }) => ({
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
  marker: {
    position: 'absolute',
    bottom: CELL_DETAIL_HEIGHT + 2,
    right: 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.capsule,
    backgroundColor: colors.accent,
  },
  noticeMarker: { backgroundColor: colors.warning },
}));
