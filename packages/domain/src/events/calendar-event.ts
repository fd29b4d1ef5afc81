import type { Slot } from '../courses/course.ts';
import type { Hue } from '../hue.ts';
import type { ReminderOffset } from '../reminders/reminder-offset.ts';
import {
  getWeekday,
  isDateInRange,
  type DateRange,
  type LocalDate,
  type LocalTime,
} from '../time.ts';

export const MAX_TITLE_LENGTH = 80;
export const MAX_MEMO_LENGTH = 2000;

export type Recurrence =
  { kind: 'once'; date: LocalDate } | ({ kind: 'weekly' } & Slot & DateRange);

export type CalendarEvent = {
  id: string;
  kind: 'personal' | 'exam';
  title: string;
  courseId: string | null;
  /** The published exam that this event follows. */
  examId: string | null;
  recurrence: Recurrence;
  startTime: LocalTime;
  endTime: LocalTime;
  location: string | null;
  url: string | null;
  memo: string;
  /** Relative to the app's storage, because iOS moves the container on update. */
  photoPath: string | null;
  hue: Hue;
  reminderOffsets: ReminderOffset[];
};

/** A weekly event repeats by the ordinary weekday, holidays included. */
export function isEventOnDate({ recurrence }: CalendarEvent, date: LocalDate): boolean {
  if (recurrence.kind === 'once') return recurrence.date === date;
  return isDateInRange(date, recurrence) && getWeekday(date) === recurrence.day;
}
