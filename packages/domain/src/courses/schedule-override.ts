import { TERMS } from '../calendar/term.ts';
import type { Course, CourseSchedule } from './course.ts';

/** Sorts terms and slots, so that the order of selection does not matter. */
export function normalizeSchedules(schedules: readonly CourseSchedule[]): CourseSchedule[] {
  return schedules.map(({ terms, slots, nonWeeklyLabels }) => ({
    terms: TERMS.filter((term) => terms.includes(term)),
    slots: slots
      .map(({ day, period }) => ({ day, period }))
      .sort((left, right) => left.day - right.day || left.period - right.period),
    nonWeeklyLabels,
  }));
}

/** Returns null when `schedules` equal the catalog's, so that catalog updates apply again. */
export function getScheduleOverride(
  course: Course,
  schedules: readonly CourseSchedule[],
): CourseSchedule[] | null {
  const override = normalizeSchedules(schedules);
  const isCatalogSchedule =
    JSON.stringify(override) === JSON.stringify(normalizeSchedules(course.schedules));
  return isCatalogSchedule ? null : override;
}
