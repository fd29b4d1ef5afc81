import { resolveCalendar } from '@campus/domain/calendar/resolve-calendar';
import type { AcademicTerm } from '@campus/domain/calendar/term';
import type { LocalDate } from '@campus/domain/time';
import { buildWeekGrid, type GridCell, type GridDay } from '@campus/domain/timetable/week-grid';
import { router } from 'expo-router';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useToday } from '../../../data/device-hooks';
import { useTimetable } from '../../../data/timetable/timetable-hooks';
import type { Formatters } from '../../../i18n/formatters';
import { useFormatters } from '../../../i18n/i18n-provider';
import { Text } from '../../../ui/text';
import { getDayLabel, type DayLabel } from '../day-labels';
import { DayColumn } from './day-column';
import { DayHeader } from './day-header';
import { CELL_GAP, layOutRows, PERIOD_COLUMN_WIDTH } from './grid-layout';
import { summarizeItem } from './item-summary';
import { NowLine } from './now-line';
import { OverlapSheet } from './overlap-sheet';

const TOP_PADDING = 4;

/** Returns null when the selected term's pattern really applies on the day. */
function getColumnLabel(
  { academicDay }: GridDay,
  { academicYear, term }: AcademicTerm,
  formatters: Formatters,
): DayLabel | null {
  const isInSelectedTerm =
    academicDay.term === term && academicDay.calendar.academicYear === academicYear;
  if (academicDay.kind === 'vacation' && isInSelectedTerm) return null;
  if (academicDay.kind !== 'regular' || academicDay.term === null)
    return getDayLabel(academicDay, formatters);
  if (isInSelectedTerm) return null;
  return {
    short: formatters.t(`timetable.day.termShort.${academicDay.term}`),
    long: formatters.formatTerm(academicDay.term),
  };
}

export function WeekGrid({ term, weekStart }: { term: AcademicTerm; weekStart: LocalDate }) {
  const formatters = useFormatters();
  const timetable = useTimetable();
  const today = useToday();
  const [availableHeight, setAvailableHeight] = useState(0);
  const [overlappedCell, setOverlappedCell] = useState<GridCell | null>(null);

  const { periods } = resolveCalendar(timetable.calendars, term.academicYear);
  const days = buildWeekGrid(timetable, term, weekStart);
  const rows = layOutRows(days, periods, availableHeight);
  const columns = days.map((gridDay) => ({
    gridDay,
    label: getColumnLabel(gridDay, term, formatters),
    isToday: gridDay.academicDay.date === today,
  }));

  function openCell(cell: GridCell): void {
    if (cell.overlappingEvents.length > 0) setOverlappedCell(cell);
    else router.navigate(summarizeItem(cell.item, formatters).path);
  }

  return (
    <>
      <View style={[styles.columns, styles.headers]}>
        {columns.map((column, index) => (
          <DayHeader key={index} {...column} />
        ))}
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        showsVerticalScrollIndicator={false}
        onLayout={({ nativeEvent }) => setAvailableHeight(nativeEvent.layout.height - TOP_PADDING)}
        style={styles.scroller}
        contentContainerStyle={[styles.columns, styles.body]}
      >
        <View aria-hidden style={styles.periods}>
          {periods.map(({ period, startTime }, index) => (
            <View key={period} style={[styles.period, { height: rows[index]?.height }]}>
              <Text variant="label" weight="bold" maxScale={1.1} isTabular>
                {period}
              </Text>
              <Text
                variant="caption"
                size={10}
                color="textSecondary"
                maxScale={1.1}
                isTabular
                style={styles.periodTime}
              >
                {formatters.formatLocalTime(startTime)}
              </Text>
            </View>
          ))}
        </View>
        {columns.map(({ gridDay, label, isToday }, index) => (
          <DayColumn
            key={index}
            gridDay={gridDay}
            rows={rows}
            isDimmed={label !== null}
            onCellPress={openCell}
          >
            {isToday && <NowLine rows={rows} periods={periods} />}
          </DayColumn>
        ))}
      </ScrollView>
      <OverlapSheet cell={overlappedCell} onClose={() => setOverlappedCell(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: CELL_GAP, paddingRight: 8 },
  headers: { paddingLeft: PERIOD_COLUMN_WIDTH + CELL_GAP },
  scroller: { flex: 1 },
  body: { paddingTop: TOP_PADDING },
  periods: { width: PERIOD_COLUMN_WIDTH, paddingLeft: 2 },
  period: { alignItems: 'center', justifyContent: 'center', paddingBottom: CELL_GAP },
  periodTime: { marginTop: -3, letterSpacing: -0.3 },
});
