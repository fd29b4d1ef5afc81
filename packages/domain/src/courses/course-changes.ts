import type { Course } from './course.ts';

// A change to any other field is applied without telling the student.
const REPORTED_FIELDS = ['title', 'schedules', 'instructor', 'credits', 'room'] as const;

export type ChangedCourseField = (typeof REPORTED_FIELDS)[number];

function getComparisonKey(course: Course, field: ChangedCourseField): string {
  if (field !== 'schedules') return String(course[field]);
  return JSON.stringify(
    course.schedules.map(({ terms, slots, nonWeeklyLabels }) => [
      terms,
      slots.map(({ day, period }) => [day, period]),
      nonWeeklyLabels,
    ]),
  );
}

export function listChangedFields(previous: Course, current: Course): ChangedCourseField[] {
  return REPORTED_FIELDS.filter(
    (field) => getComparisonKey(previous, field) !== getComparisonKey(current, field),
  );
}
