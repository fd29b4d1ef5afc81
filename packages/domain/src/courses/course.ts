import type { Static } from 'typebox';

import type { CourseScheduleSchema, CourseSchema, SlotSchema } from '../api/course-schema.ts';

export type Slot = Static<typeof SlotSchema>;
export type CourseSchedule = Static<typeof CourseScheduleSchema>;
export type Course = Static<typeof CourseSchema>;

export function getCourseId(academicYear: number, code: string): string {
  return `${academicYear}:${code}`;
}
