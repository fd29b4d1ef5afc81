import { getAcademicDay } from '../calendar/academic-day.ts';
import { getAcademicYearRange, type PublishedCalendars } from '../calendar/resolve-calendar.ts';
import type { Term } from '../calendar/term.ts';
import type { LocalDate } from '../time.ts';
import { listOccurrences } from '../timetable/occurrences.ts';
import type { AttendanceStatus, Registration } from './registration.ts';

// The university requires attendance at two thirds of a course's classes.
const CLASS_COUNT_PER_ALLOWED_ABSENCE = 3;

export type ClassDate = {
  date: LocalDate;
  term: Term;
  /** Starts at 1. */
  classNumber: number;
  status: AttendanceStatus | null;
};

export type AbsenceAllowance = {
  limit: number;
  defaultLimit: number;
  /** Negative when the absences exceed `limit`. */
  remainingCount: number;
};

/** Lists each date on which the course meets, canceled ones included, in chronological order. */
export function listClassDates(
  calendars: PublishedCalendars,
  registration: Registration,
): ClassDate[] {
  const occurrences = listOccurrences(
    { calendars, registrations: [registration], events: [] },
    getAcademicYearRange(registration.course.academicYear),
    { includeCanceled: true },
  );
  return [...new Set(occurrences.map(({ date }) => date))].flatMap((date, index) => {
    const { term } = getAcademicDay(calendars, date);
    const status = registration.attendance[date] ?? null;
    return term === null ? [] : [{ date, term, classNumber: index + 1, status }];
  });
}

/** Returns the last class on or before `today`, or the first class of a course yet to start. */
export function findLatestClassDate(
  classDates: readonly ClassDate[],
  today: LocalDate,
): ClassDate | undefined {
  return classDates.filter(({ date }) => date <= today).at(-1) ?? classDates[0];
}

export function countClassDates(
  classDates: readonly ClassDate[],
  status: AttendanceStatus,
): number {
  return classDates.filter((classDate) => classDate.status === status).length;
}

export function getAbsenceAllowance(
  classDates: readonly ClassDate[],
  absenceLimit: number | null,
): AbsenceAllowance {
  const defaultLimit = Math.floor(classDates.length / CLASS_COUNT_PER_ALLOWED_ABSENCE);
  const limit = absenceLimit ?? defaultLimit;
  return { limit, defaultLimit, remainingCount: limit - countClassDates(classDates, 'absent') };
}

/** Stays between 0 and the number of class dates. Returns null for the default limit. */
export function stepAbsenceLimit(
  classDates: readonly ClassDate[],
  absenceLimit: number | null,
  step: 1 | -1,
): number | null {
  const { limit, defaultLimit } = getAbsenceAllowance(classDates, absenceLimit);
  const nextLimit = Math.max(0, Math.min(classDates.length, limit + step));
  return nextLimit === defaultLimit ? null : nextLimit;
}

/** A null `status` clears the date. */
export function setAttendanceStatus(
  attendance: Registration['attendance'],
  date: LocalDate,
  status: AttendanceStatus | null,
): Registration['attendance'] {
  if (status !== null) return { ...attendance, [date]: status };
  return Object.fromEntries(Object.entries(attendance).filter(([key]) => key !== date));
}
