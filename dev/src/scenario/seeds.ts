import type { Assignment } from '@campus/domain/assignments/assignment';
import { getAcademicYear } from '@campus/domain/calendar/term';
import { getCourseId, type Course } from '@campus/domain/courses/course';
import type { Registration } from '@campus/domain/courses/registration';
import type { CalendarEvent } from '@campus/domain/events/calendar-event';
import { HUES } from '@campus/domain/hue';
import { toLocalDate, type Instant } from '@campus/domain/time';

import { getSampleCourse } from '../../sample-data/courses';
import { parseLocalDateTime } from '../fakes/fake-clock';

/** `code` names a sample course, and `course` overrides its fields. Conflicts are kept. */
export type RegistrationSeed = Partial<Omit<Registration, 'course'>> & {
  code: string;
  course?: Partial<Course>;
};

export type EventSeed = Partial<CalendarEvent> & Pick<CalendarEvent, 'title'>;

/** `due` is `dueAt` as `YYYY-MM-DDTHH:mm` in Japan time. */
export type AssignmentSeed = Partial<Assignment> & Pick<Assignment, 'title'> & { due?: string };

export function createRegistration(
  { code, course: courseChanges, ...changes }: RegistrationSeed,
  index: number,
  now: Instant,
): Registration {
  const academicYear = courseChanges?.academicYear ?? getAcademicYear(toLocalDate(now));
  const course = { ...getSampleCourse(academicYear, code), ...courseChanges };
  return {
    courseId: courseChanges?.id ?? getCourseId(academicYear, course.code),
    course,
    previousCourse: null,
    catalogStatus: 'listed',
    hue: HUES[index % HUES.length] ?? 'blue',
    typedRoom: null,
    importedRoom: null,
    scheduleOverride: null,
    memo: '',
    reminderOffsets: [],
    attendance: {},
    absenceLimit: null,
    createdAt: now,
    ...changes,
  };
}

export function createEvent(seed: EventSeed, index: number, now: Instant): CalendarEvent {
  return {
    id: `event-${index + 1}`,
    kind: 'personal',
    courseId: null,
    examId: null,
    recurrence: { kind: 'once', date: toLocalDate(now) },
    startTime: '15:15',
    endTime: '16:30',
    location: null,
    url: null,
    memo: '',
    photoPath: null,
    hue: 'violet',
    reminderOffsets: [],
    ...seed,
  };
}

export function createAssignment(
  { due, ...changes }: AssignmentSeed,
  index: number,
  now: Instant,
): Assignment {
  return {
    id: `assignment-${index + 1}`,
    source: 'manual',
    externalId: null,
    courseId: null,
    courseTitle: null,
    dueAt: due ? parseLocalDateTime(due) : null,
    memo: '',
    reminderOffsets: [60, 1440],
    completedAt: null,
    completionReason: null,
    updatedAt: now,
    ...changes,
  };
}
