import { getWeekday, isDateInRange, type LocalDate, type Weekday } from '../time.ts';
import type { AcademicCalendar } from './academic-calendar.ts';
import { resolveCalendar, type PublishedCalendars } from './resolve-calendar.ts';
import { getAcademicYear, isModule, type Term } from './term.ts';

export type AcademicDay = {
  date: LocalDate;
  calendar: AcademicCalendar;
  kind: 'regular' | 'substitute' | 'no_class' | 'vacation';
  /** Null in the winter vacation, which belongs to no term. */
  term: Term | null;
  /** The weekday whose courses meet. Null when none does. */
  timetableDay: Weekday | null;
  noClassReason: { label: string; labelEn: string | null } | null;
};

export function getAcademicDay(calendars: PublishedCalendars, date: LocalDate): AcademicDay {
  const calendar = resolveCalendar(calendars, getAcademicYear(date));
  const term = calendar.termRanges.find((range) => isDateInRange(date, range))?.term ?? null;
  const day = { date, calendar, term, noClassReason: null };

  const noClassDay = calendar.noClassDays.find((candidate) => candidate.date === date);
  if (noClassDay)
    return { ...day, kind: 'no_class', timetableDay: null, noClassReason: noClassDay };
  if (term === null) return { ...day, kind: 'vacation', timetableDay: null };

  const substituteDay = calendar.substituteDays.find((candidate) => candidate.date === date);
  if (substituteDay)
    return { ...day, kind: 'substitute', timetableDay: substituteDay.timetableDay };
  return { ...day, kind: isModule(term) ? 'regular' : 'vacation', timetableDay: getWeekday(date) };
}
