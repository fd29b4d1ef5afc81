import type { Term } from '../calendar/term.ts';
import type { CourseSchedule, Slot } from './course.ts';

/** A weekly slot in one term. */
export type Meeting = Slot & { term: Term };

export function listMeetings(schedules: readonly CourseSchedule[]): Meeting[] {
  return schedules.flatMap(({ terms, slots }) =>
    terms.flatMap((term) => slots.map(({ day, period }) => ({ term, day, period }))),
  );
}

export function getMeetingKey({ term, day, period }: Meeting): string {
  return `${term}${day}${period}`;
}
