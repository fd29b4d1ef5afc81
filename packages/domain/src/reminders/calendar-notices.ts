import { addDays, isDateInRange, toInstant, type DateRange, type LocalDate } from '../time.ts';
import type { Occurrence, Timetable } from '../timetable/occurrences.ts';
import type { Reminder } from './reminder.ts';

const NOTICE_TIME = '20:00';

function getEveningBefore(date: LocalDate): number {
  return toInstant(addDays(date, -1), NOTICE_TIME);
}

/** A substitute day is announced only to a student with a course in that academic year. */
export function listCalendarNotices(
  { calendars, registrations }: Timetable,
  occurrences: readonly Occurrence[],
  range: DateRange,
): Reminder[] {
  const classes = occurrences.filter((occurrence) => occurrence.kind === 'course');
  const substituteDayNotices = calendars
    .filter(({ academicYear }) =>
      registrations.some(({ course }) => course.academicYear === academicYear),
    )
    .flatMap(({ substituteDays }) => substituteDays)
    .filter(({ date }) => isDateInRange(date, range))
    .map(({ date, timetableDay }): Reminder => {
      const firstClass = classes.find((occurrence) => occurrence.date === date) ?? null;
      return {
        kind: 'substitute_day',
        fireAt: getEveningBefore(date),
        date,
        timetableDay,
        firstClass,
      };
    });
  const deadlineNotices = calendars
    .flatMap(({ registrationDeadlines }) => registrationDeadlines)
    .filter(({ date }) => isDateInRange(date, range))
    .map(({ date, term }): Reminder => {
      return { kind: 'registration_deadline', fireAt: getEveningBefore(date), date, term };
    });
  return [...substituteDayNotices, ...deadlineNotices];
}
