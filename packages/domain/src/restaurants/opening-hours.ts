import {
  addDays,
  DAY_MS,
  getWeekday,
  listDates,
  MINUTE_MS,
  toInstant,
  toLocalDate,
  type Instant,
  type Weekday,
} from '../time.ts';
import type { OpeningInterval, Restaurant } from './restaurant.ts';

const CLOSING_SOON_MS = 30 * MINUTE_MS;
const WEEK_DAY_COUNT = 7;

/** Includes `opensAt` and excludes `closesAt`. */
export type OpenRange = { opensAt: Instant; closesAt: Instant };

export type OpeningStatus =
  | { kind: 'unknown' }
  | { kind: 'always_open' }
  | { kind: 'open'; closesAt: Instant }
  | { kind: 'closing_soon'; closesAt: Instant }
  /** `opensAt` is null when the week has no opening interval. */
  | { kind: 'closed'; opensAt: Instant | null };

export function listDayIntervals(
  hours: readonly OpeningInterval[],
  day: Weekday,
): OpeningInterval[] {
  return hours
    .filter((interval) => interval.day === day)
    .sort((first, second) => first.open.localeCompare(second.open));
}

export function isClosingNextDay({ open, close }: OpeningInterval): boolean {
  return close <= open;
}

/** Expands `hours` from the day before `now` to a week after it, joining ranges that touch. */
export function listOpenRanges(hours: readonly OpeningInterval[], now: Instant): OpenRange[] {
  const today = toLocalDate(now);
  const dates = listDates({
    startDate: addDays(today, -1),
    endDate: addDays(today, WEEK_DAY_COUNT),
  });
  const ranges: OpenRange[] = [];
  for (const date of dates) {
    for (const interval of listDayIntervals(hours, getWeekday(date))) {
      const opensAt = toInstant(date, interval.open);
      const closesAt = toInstant(date, interval.close) + (isClosingNextDay(interval) ? DAY_MS : 0);
      const previous = ranges.at(-1);
      if (previous && opensAt <= previous.closesAt) {
        previous.closesAt = Math.max(previous.closesAt, closesAt);
      } else {
        ranges.push({ opensAt, closesAt });
      }
    }
  }
  return ranges;
}

export function getOpeningStatus(hours: Restaurant['hours'], now: Instant): OpeningStatus {
  if (hours === null) return { kind: 'unknown' };

  const range = listOpenRanges(hours, now).find(({ closesAt }) => now < closesAt);
  if (!range) return { kind: 'closed', opensAt: null };
  if (now < range.opensAt) return { kind: 'closed', opensAt: range.opensAt };

  const remainingMs = range.closesAt - now;
  if (remainingMs >= WEEK_DAY_COUNT * DAY_MS) return { kind: 'always_open' };
  return {
    kind: remainingMs <= CLOSING_SOON_MS ? 'closing_soon' : 'open',
    closesAt: range.closesAt,
  };
}

export function isOpen(status: OpeningStatus): boolean {
  return status.kind !== 'closed' && status.kind !== 'unknown';
}
