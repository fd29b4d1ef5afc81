/** Milliseconds since the Unix epoch. */
export type Instant = number;
/** A date in Asia/Tokyo, as `YYYY-MM-DD`. Such strings sort chronologically. */
export type LocalDate = string;
/** A time of day in Asia/Tokyo, as `HH:mm`. Such strings sort chronologically. */
export type LocalTime = string;
/** 1 is Monday and 7 is Sunday. */
export type Weekday = number;
/** Both bounds are inclusive. */
export type DateRange = { startDate: LocalDate; endDate: LocalDate };

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Japan has no daylight saving time, so a fixed offset replaces time zone lookups.
const JAPAN_OFFSET_MS = 9 * HOUR_MS;

export function toLocalDate(instant: Instant): LocalDate {
  return new Date(instant + JAPAN_OFFSET_MS).toISOString().slice(0, 10);
}

export function toLocalTime(instant: Instant): LocalTime {
  return new Date(instant + JAPAN_OFFSET_MS).toISOString().slice(11, 16);
}

export function toInstant(date: LocalDate, time: LocalTime = '00:00'): Instant {
  return Date.parse(`${date}T${time}:00+09:00`);
}

/** Returns ISO 8601 with the `+09:00` offset and without milliseconds. */
export function toIsoString(instant: Instant): string {
  return `${new Date(instant + JAPAN_OFFSET_MS).toISOString().slice(0, 19)}+09:00`;
}

/** Checks text from outside the app, such as a link's parameter. */
export function isLocalDate(text: string): boolean {
  const instant = toInstant(text);
  return !Number.isNaN(instant) && toLocalDate(instant) === text;
}

export function toMinuteOfDay(time: LocalTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(toInstant(date) + dayCount * DAY_MS);
}

export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (toInstant(endDate) - toInstant(startDate)) / DAY_MS;
}

export function getWeekday(date: LocalDate): Weekday {
  return new Date(date).getUTCDay() || 7;
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date: LocalDate): LocalDate {
  return addDays(date, 1 - getWeekday(date));
}

export function listDates({ startDate, endDate }: DateRange): LocalDate[] {
  const dateCount = Math.max(0, countDaysBetween(startDate, endDate) + 1);
  return Array.from({ length: dateCount }, (_, index) => addDays(startDate, index));
}

export function isDateInRange(date: LocalDate, { startDate, endDate }: DateRange): boolean {
  return startDate <= date && date <= endDate;
}

export function isJapanOffset(utcOffsetMinutes: number): boolean {
  return utcOffsetMinutes * MINUTE_MS === JAPAN_OFFSET_MS;
}
