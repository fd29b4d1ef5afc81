import type { LocalDate } from './time.ts';
import type { Occurrence } from './timetable/occurrences.ts';

// The routes that screens, notifications and widgets open.

export function getCoursePath(courseId: string): string {
  return `/course/${encodeURIComponent(courseId)}`;
}

export function getEventPath(eventId: string): string {
  return `/event/${encodeURIComponent(eventId)}`;
}

export function getAssignmentPath(assignmentId: string): string {
  return `/assignment/${encodeURIComponent(assignmentId)}`;
}

export function getAgendaPath(date: LocalDate): string {
  return `/agenda?date=${date}`;
}

export function getOccurrencePath(occurrence: Occurrence): string {
  return occurrence.kind === 'course'
    ? getCoursePath(occurrence.registration.courseId)
    : getEventPath(occurrence.event.id);
}
