import type { DateRange, LocalDate } from '../time.ts';
import type { AcademicCalendar, PeriodTime } from './academic-calendar.ts';
import type { Term } from './term.ts';

/** The app bundles one calendar, so the list is never empty. */
export type PublishedCalendars = readonly [AcademicCalendar, ...AcademicCalendar[]];

export type ResolvedCalendar = AcademicCalendar & { isProvisional: boolean };

function addYears(date: LocalDate, yearCount: number): LocalDate {
  const monthDay = date.slice(5) === '02-29' ? '02-28' : date.slice(5);
  return `${Number(date.slice(0, 4)) + yearCount}-${monthDay}`;
}

/** A year without a calendar borrows the term ranges of the latest earlier year, if there is one. */
export function resolveCalendar(
  calendars: PublishedCalendars,
  academicYear: number,
): ResolvedCalendar {
  const [latestCalendar = calendars[0]] = calendars
    .filter((calendar) => calendar.academicYear <= academicYear)
    .sort((left, right) => right.academicYear - left.academicYear);
  const yearCount = academicYear - latestCalendar.academicYear;
  if (yearCount === 0) return { ...latestCalendar, isProvisional: false };
  return {
    academicYear,
    isProvisional: true,
    termRanges: latestCalendar.termRanges.map(({ term, startDate, endDate }) => ({
      term,
      startDate: addYears(startDate, yearCount),
      endDate: addYears(endDate, yearCount),
    })),
    noClassDays: [],
    substituteDays: [],
    registrationDeadlines: [],
    periods: latestCalendar.periods,
  };
}

export function getAcademicYearRange(academicYear: number): DateRange {
  return { startDate: `${academicYear}-04-01`, endDate: `${academicYear + 1}-03-31` };
}

/** Returns the whole academic year for a term that the calendar omits. */
export function getTermRange(calendar: AcademicCalendar, term: Term): DateRange {
  const ranges = calendar.termRanges.filter((range) => range.term === term);
  const lastRange = ranges.at(-1);
  // A year's first days are the end of the previous year's spring break.
  const firstRange = term === 'spring_break' ? lastRange : ranges[0];
  if (!firstRange || !lastRange) return getAcademicYearRange(calendar.academicYear);
  return { startDate: firstRange.startDate, endDate: lastRange.endDate };
}

export function getPeriodTime(calendar: AcademicCalendar, period: number): PeriodTime {
  const periodTime = calendar.periods[period - 1];
  if (!periodTime) throw new RangeError(`period: expected 1 to 8, received ${period}.`);
  return periodTime;
}
