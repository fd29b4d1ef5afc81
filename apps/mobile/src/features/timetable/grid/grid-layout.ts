import type { PeriodTime } from '@campus/domain/calendar/academic-calendar';
import type { PeriodRange } from '@campus/domain/courses/slots';
import { getWeekday, toMinuteOfDay, type LocalTime } from '@campus/domain/time';
import type { GridDay } from '@campus/domain/timetable/week-grid';

export const PERIOD_COLUMN_WIDTH = 36;
export const CELL_GAP = 3;

const SATURDAY = 6;
const LAST_DAYTIME_PERIOD = 6;
const UNUSED_WEIGHT = 0.58;
const MIN_ROW_HEIGHT = 56;

export type RowLayout = { top: number; height: number };

/** An unused Saturday is narrower. */
export function getColumnWeight({ academicDay, cells }: GridDay): number {
  return getWeekday(academicDay.date) === SATURDAY && cells.length === 0 ? UNUSED_WEIGHT : 1;
}

/** Fills `availableHeight`, or exceeds it on a small screen. Unused evening periods are shorter. */
export function layOutRows(
  days: readonly GridDay[],
  periods: readonly PeriodTime[],
  availableHeight: number,
): RowLayout[] {
  const weights = periods.map(({ period }) => {
    const isUnused = days.every(({ emptyPeriods }) => emptyPeriods.includes(period));
    return period > LAST_DAYTIME_PERIOD && isUnused ? UNUSED_WEIGHT : 1;
  });
  const totalWeight = weights.reduce((sum: number, weight) => sum + weight, 0);
  const unitHeight = Math.max(MIN_ROW_HEIGHT, availableHeight / totalWeight);
  let top = 0;
  return weights.map((weight) => {
    const row = { top, height: weight * unitHeight };
    top += row.height;
    return row;
  });
}

export function getCellLayout(rows: readonly RowLayout[], range: PeriodRange): RowLayout {
  const coveredRows = rows.slice(range.firstPeriod - 1, range.lastPeriod);
  return {
    top: coveredRows[0]?.top ?? 0,
    height: coveredRows.reduce((sum, { height }) => sum + height, 0) - CELL_GAP,
  };
}

/** Returns the offset of `time`: a break maps to the gap between two rows. Null outside the day. */
export function getTimeOffset(
  rows: readonly RowLayout[],
  periods: readonly PeriodTime[],
  time: LocalTime,
): number | null {
  const index = periods.findIndex(({ endTime }) => time < endTime);
  const period = periods[index];
  const row = rows[index];
  if (!period || !row || (index === 0 && time < period.startTime)) return null;
  const startMinute = toMinuteOfDay(period.startTime);
  const progress =
    (toMinuteOfDay(time) - startMinute) / (toMinuteOfDay(period.endTime) - startMinute);
  return row.top - CELL_GAP / 2 + Math.max(0, progress) * row.height;
}
