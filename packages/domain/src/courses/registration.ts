import type { Hue } from '../hue.ts';
import type { ReminderOffset } from '../reminders/reminder-offset.ts';
import type { Instant, LocalDate } from '../time.ts';
import type { Course, CourseSchedule } from './course.ts';

export type AttendanceStatus = 'present' | 'late' | 'absent' | 'canceled';

/** `manual` is a course that the student created; `removed` is one that left the catalog. */
export type CatalogStatus = 'listed' | 'removed' | 'manual';

export type Registration = {
  courseId: string;
  /** A copy, so the timetable never depends on the cached catalog. */
  course: Course;
  /** The copy before a catalog update that the student has not acknowledged yet. */
  previousCourse: Course | null;
  catalogStatus: CatalogStatus;
  hue: Hue;
  typedRoom: string | null;
  /** From the members' spreadsheet. */
  importedRoom: string | null;
  scheduleOverride: CourseSchedule[] | null;
  memo: string;
  reminderOffsets: ReminderOffset[];
  attendance: Record<LocalDate, AttendanceStatus>;
  /** Null selects the default limit. */
  absenceLimit: number | null;
  createdAt: Instant;
};

export function getRoom(registration: Registration): string | null {
  return registration.typedRoom ?? registration.importedRoom ?? registration.course.room;
}

export function getSchedules(registration: Registration): CourseSchedule[] {
  return registration.scheduleOverride ?? registration.course.schedules;
}
