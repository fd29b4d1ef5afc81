import { getAcademicYearRange, type PublishedCalendars } from '../calendar/resolve-calendar.ts';
import type { Registration } from '../courses/registration.ts';
import { MINUTE_MS, type Instant } from '../time.ts';
import { listOccurrences } from '../timetable/occurrences.ts';
import type { ReminderOffset } from './reminder-offset.ts';

export type CourseReminder = { fireAt: Instant; offset: ReminderOffset; classStartsAt: Instant };

/** Lists a course's reminders from `now` to its last class, soonest first. */
export function listCourseReminders(
  calendars: PublishedCalendars,
  registration: Registration,
  now: Instant,
): CourseReminder[] {
  const occurrences = listOccurrences(
    { calendars, registrations: [registration], events: [] },
    getAcademicYearRange(registration.course.academicYear),
  );
  return occurrences
    .flatMap(({ startsAt }) =>
      registration.reminderOffsets.map((offset) => ({
        fireAt: startsAt - offset * MINUTE_MS,
        offset,
        classStartsAt: startsAt,
      })),
    )
    .filter(({ fireAt }) => fireAt > now)
    .sort((left, right) => left.fireAt - right.fireAt);
}
