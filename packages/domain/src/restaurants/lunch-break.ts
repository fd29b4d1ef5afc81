import type { Building } from '../buildings/building.ts';
import { locateRoom, type LocatedRoom } from '../buildings/locate-room.ts';
import { getAcademicDay } from '../calendar/academic-day.ts';
import { getPeriodTime } from '../calendar/resolve-calendar.ts';
import { getTravelMinutes, type TravelMode } from '../geography.ts';
import { MINUTE_MS, toInstant, toLocalDate, type Instant } from '../time.ts';
import {
  listOccurrences,
  type CourseOccurrence,
  type Timetable,
} from '../timetable/occurrences.ts';
import { listOpenRanges } from './opening-hours.ts';
import type { Restaurant } from './restaurant.ts';

export const MIN_MEAL_MINUTES = 20;

const PERIOD_BEFORE_LUNCH = 2;
const PERIOD_AFTER_LUNCH = 3;
// With free periods around the break, a meal is lunch only when it starts in this range.
const EARLIEST_MEAL_TIME = '11:00';
const LATEST_MEAL_TIME = '14:00';

export type LunchBreak = {
  kind: 'available';
  /** The end of the preceding class, or the current time once the break has begun. */
  startsAt: Instant;
  endsAt: Instant;
  origin: LocatedRoom;
  destination: LocatedRoom;
};

export type LunchBreakResult =
  | LunchBreak
  /** Today lacks a class before lunch, or one after it. */
  | { kind: 'no_classes' }
  | { kind: 'ended' }
  | { kind: 'unknown_room'; occurrence: CourseOccurrence };

export function findLunchBreak(
  timetable: Timetable,
  buildings: readonly Building[],
  now: Instant,
): LunchBreakResult {
  const today = toLocalDate(now);
  const classes = listOccurrences(timetable, { startDate: today, endDate: today }).filter(
    (occurrence) => occurrence.kind === 'course',
  );
  const classBefore = classes.findLast(({ firstPeriod }) => firstPeriod <= PERIOD_BEFORE_LUNCH);
  const classAfter = classes.find(({ lastPeriod }) => lastPeriod >= PERIOD_AFTER_LUNCH);
  if (!classBefore || !classAfter) return { kind: 'no_classes' };

  // One occurrence can span periods 2 and 3, and then contains the break.
  const { calendar } = getAcademicDay(timetable.calendars, today);
  const morningEndsAt = toInstant(today, getPeriodTime(calendar, PERIOD_BEFORE_LUNCH).endTime);
  const afternoonStartsAt = toInstant(today, getPeriodTime(calendar, PERIOD_AFTER_LUNCH).startTime);
  const startsAt = Math.max(now, Math.min(classBefore.endsAt, morningEndsAt));
  const endsAt = Math.max(classAfter.startsAt, afternoonStartsAt);
  if (
    endsAt - startsAt < MIN_MEAL_MINUTES * MINUTE_MS ||
    now > toInstant(today, LATEST_MEAL_TIME)
  ) {
    return { kind: 'ended' };
  }

  const origin = locateRoom(classBefore.room, buildings);
  if (origin.kind === 'unknown') return { kind: 'unknown_room', occurrence: classBefore };
  const destination = locateRoom(classAfter.room, buildings);
  if (destination.kind === 'unknown') return { kind: 'unknown_room', occurrence: classAfter };
  return { kind: 'available', startsAt, endsAt, origin, destination };
}

/** Returns the longest stay that `lunchBreak` allows, or null when it is too short for a meal. */
export function getMealMinutes(
  restaurant: Restaurant,
  { startsAt, endsAt, origin, destination }: LunchBreak,
  travelMode: TravelMode,
): number | null {
  const today = toLocalDate(startsAt);
  const arrivesAt =
    startsAt + getTravelMinutes(origin.building, restaurant, travelMode) * MINUTE_MS;
  const leavesAt =
    endsAt - getTravelMinutes(restaurant, destination.building, travelMode) * MINUTE_MS;

  const stayMinutes = listOpenRanges(restaurant.hours ?? [], startsAt).map((range) => {
    const mealStartsAt = Math.max(arrivesAt, range.opensAt, toInstant(today, EARLIEST_MEAL_TIME));
    if (mealStartsAt > toInstant(today, LATEST_MEAL_TIME)) return 0;
    return Math.floor((Math.min(leavesAt, range.closesAt) - mealStartsAt) / MINUTE_MS);
  });
  const mealMinutes = Math.max(0, ...stayMinutes);
  return mealMinutes >= MIN_MEAL_MINUTES ? mealMinutes : null;
}
