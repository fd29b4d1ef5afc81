import {
  getTermRange,
  resolveCalendar,
  type PublishedCalendars,
} from '../calendar/resolve-calendar.ts';
import { getCurrentTerm } from '../calendar/selected-term.ts';
import { isSameTerm, type AcademicTerm } from '../calendar/term.ts';
import {
  addDays,
  countDaysBetween,
  getWeekStart,
  isDateInRange,
  type DateRange,
  type LocalDate,
} from '../time.ts';

/** The grid has no Sunday, so a Sunday belongs with the week that follows it. */
export function getGridWeekStart(date: LocalDate): LocalDate {
  return getWeekStart(addDays(date, 1));
}

/** Returns this week for the term that follows the date, and any other term's first full week. */
export function getInitialWeekStart(
  calendars: PublishedCalendars,
  term: AcademicTerm,
  today: LocalDate,
): LocalDate {
  const termRange = getTermRange(resolveCalendar(calendars, term.academicYear), term.term);
  const isCurrent =
    isSameTerm(term, getCurrentTerm(calendars, today)) || isDateInRange(today, termRange);
  return isCurrent ? getGridWeekStart(today) : getWeekStart(addDays(termRange.startDate, 6));
}

/** Counts from 1 for the week in which the term starts. Returns null for a week outside it. */
export function getWeekNumber(termRange: DateRange, weekStart: LocalDate): number | null {
  const firstWeekStart = getGridWeekStart(termRange.startDate);
  if (weekStart < firstWeekStart || weekStart > termRange.endDate) return null;
  return countDaysBetween(firstWeekStart, weekStart) / 7 + 1;
}
