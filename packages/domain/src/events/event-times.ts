import type { AcademicCalendar } from '../calendar/academic-calendar.ts';
import { toMinuteOfDay, type LocalTime } from '../time.ts';

const LAST_MINUTE_OF_DAY = 23 * 60 + 59;

export type TimeRange = { startTime: LocalTime; endTime: LocalTime };

function formatMinuteOfDay(minuteOfDay: number): LocalTime {
  const parts = [Math.floor(minuteOfDay / 60), minuteOfDay % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

/** Keeps the duration of `range`, but ends by 23:59. An inverted `range` keeps its end. */
export function moveStartTime(range: TimeRange, startTime: LocalTime): TimeRange {
  const durationMinutes = toMinuteOfDay(range.endTime) - toMinuteOfDay(range.startTime);
  if (durationMinutes <= 0) return { startTime, endTime: range.endTime };
  const endMinute = Math.min(toMinuteOfDay(startTime) + durationMinutes, LAST_MINUTE_OF_DAY);
  return { startTime, endTime: formatMinuteOfDay(endMinute) };
}

/** Returns the period that contains `time`, otherwise the next one, otherwise the last one. */
export function findNearestPeriod({ periods }: AcademicCalendar, time: LocalTime): number {
  return periods.find(({ endTime }) => time < endTime)?.period ?? periods.length;
}
