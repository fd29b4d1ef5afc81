import { createRegistrationLookup } from '../assignments/assignment-course.ts';
import type { Assignment } from '../assignments/assignment.ts';
import type { Course } from '../courses/course.ts';
import { isDateInRange, toLocalDate, type DateRange, type Instant } from '../time.ts';
import { listOccurrences, type Occurrence, type Timetable } from '../timetable/occurrences.ts';

export type CalendarEntry = {
  kind: 'class' | 'event' | 'deadline';
  /** The same in every export, so that a calendar app can recognize an entry that it holds. */
  id: string;
  title: string;
  startsAt: Instant;
  /** Equals `startsAt` for a deadline. */
  endsAt: Instant;
  location: string | null;
  description: string;
};

export type CalendarEntrySources = {
  timetable: Timetable;
  assignments: readonly Assignment[];
  range: DateRange;
  formatCourseTitle: (course: Course) => string;
  formatDeadlineTitle: (assignmentTitle: string) => string;
};

function joinLines(lines: readonly (string | null)[]): string {
  return lines.filter(Boolean).join('\n');
}

function createOccurrenceEntry(
  occurrence: Occurrence,
  { formatCourseTitle }: CalendarEntrySources,
): CalendarEntry {
  const { key, startsAt, endsAt, room: location } = occurrence;
  if (occurrence.kind === 'course') {
    const { course, memo } = occurrence.registration;
    const title = formatCourseTitle(course);
    const description = joinLines([course.instructor, memo]);
    return { kind: 'class', id: key, title, startsAt, endsAt, location, description };
  }
  const { event } = occurrence;
  // A one-time event keeps its identity when it moves to another date.
  const id = event.recurrence.kind === 'once' ? event.id : key;
  const description = joinLines([event.memo, event.url]);
  return { kind: 'event', id, title: event.title, startsAt, endsAt, location, description };
}

function listDeadlineEntries(sources: CalendarEntrySources): CalendarEntry[] {
  const { timetable, assignments, range, formatCourseTitle, formatDeadlineTitle } = sources;
  const findRegistration = createRegistrationLookup(timetable.registrations);

  return assignments.flatMap((assignment): CalendarEntry[] => {
    const { dueAt, completedAt } = assignment;
    if (dueAt === null || completedAt !== null) return [];
    if (!isDateInRange(toLocalDate(dueAt), range)) return [];
    const course = findRegistration(assignment)?.course;
    const courseTitle = course ? formatCourseTitle(course) : assignment.courseTitle;
    return [
      {
        kind: 'deadline',
        // A synced assignment gets a new `id` when the account is linked again.
        id: assignment.externalId ?? assignment.id,
        title: formatDeadlineTitle(assignment.title),
        startsAt: dueAt,
        endsAt: dueAt,
        location: null,
        description: joinLines([courseTitle, assignment.memo]),
      },
    ];
  });
}

/** Lists each class meeting, event date and open deadline in `sources.range`. */
export function listCalendarEntries(sources: CalendarEntrySources): CalendarEntry[] {
  const occurrences = listOccurrences(sources.timetable, sources.range);
  return [
    ...occurrences.map((occurrence) => createOccurrenceEntry(occurrence, sources)),
    ...listDeadlineEntries(sources),
  ];
}
