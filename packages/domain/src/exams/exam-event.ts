import type { CalendarEvent } from '../events/calendar-event.ts';
import { MINUTE_MS, toLocalDate, toLocalTime, type Instant } from '../time.ts';
import type { Exam } from './exam.ts';

export type ExamTimes = { startsAt: Instant; endsAt: Instant };

export function getExamTimes(exam: Exam): ExamTimes {
  const startsAt = Date.parse(exam.startsAt);
  return { startsAt, endsAt: startsAt + exam.durationMin * MINUTE_MS };
}

export function isSameExamTime(left: Exam, right: Exam): boolean {
  return (
    Date.parse(left.startsAt) === Date.parse(right.startsAt) &&
    left.durationMin === right.durationMin
  );
}

/** An event cannot pass midnight, so a later end becomes 23:59. */
export function getExamSchedule(
  exam: Exam,
): Pick<CalendarEvent, 'recurrence' | 'startTime' | 'endTime'> {
  const { startsAt, endsAt } = getExamTimes(exam);
  const date = toLocalDate(startsAt);
  return {
    recurrence: { kind: 'once', date },
    startTime: toLocalTime(startsAt),
    endTime: toLocalDate(endsAt) === date ? toLocalTime(endsAt) : '23:59',
  };
}

/** Overwrites only what the publisher changed, so the student's other edits remain. */
export function applyExamToEvent(
  event: CalendarEvent,
  previousExam: Exam,
  exam: Exam,
): CalendarEvent {
  return {
    ...event,
    ...(isSameExamTime(previousExam, exam) ? {} : getExamSchedule(exam)),
    location: exam.room === previousExam.room ? event.location : exam.room,
  };
}
