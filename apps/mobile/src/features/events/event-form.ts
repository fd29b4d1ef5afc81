import type { CalendarEvent, Recurrence } from '@campus/domain/events/calendar-event';
import { HUES, type Hue } from '@campus/domain/hue';
import type { ReminderOffset } from '@campus/domain/reminders/reminder-offset';
import {
  addDays,
  getWeekday,
  type LocalDate,
  type LocalTime,
  type Weekday,
} from '@campus/domain/time';
import type { TFunction } from 'i18next';
import { number, object, string, type ObjectSchema } from 'yup';

import {
  createMemoSchema,
  createTitleSchema,
  REMINDER_OFFSETS_SCHEMA,
} from '../../ui/form-schemas';

/** Holds the fields of both kinds of recurrence, so that switching between them loses nothing. */
export type RecurrenceValues = {
  recurrenceKind: Recurrence['kind'];
  date: LocalDate;
  day: Weekday;
  period: number;
  startDate: LocalDate;
  endDate: LocalDate;
};

export type EventFormValues = RecurrenceValues & {
  title: string;
  startTime: LocalTime;
  endTime: LocalTime;
  location: string;
  url: string;
  memo: string;
  photoPath: string | null;
  hue: Hue;
  reminderOffsets: ReminderOffset[];
};

/** An event's fields that the form does not edit, and the form's initial values. */
export type EventDraft = Pick<CalendarEvent, 'id' | 'kind' | 'courseId' | 'examId'> & {
  values: EventFormValues;
};

export function isWebUrl(text: string): boolean {
  return /^https?:\/\/\S+$/i.test(text);
}

/** Returns the first date on or after `startDate` that falls on `day`. */
export function findNextWeekday(startDate: LocalDate, day: Weekday): LocalDate {
  return addDays(startDate, (day - getWeekday(startDate) + 7) % 7);
}

export function createEventSchema(t: TFunction): ObjectSchema<EventFormValues> {
  return object({
    title: createTitleSchema(t),
    recurrenceKind: string<Recurrence['kind']>().defined(),
    date: string().defined(),
    day: number().defined(),
    period: number().defined(),
    startDate: string().defined(),
    endDate: string()
      .defined()
      .test('includes-day', t('events.endDateError'), (endDate, { parent }) => {
        const { recurrenceKind, startDate, day }: RecurrenceValues = parent;
        return recurrenceKind === 'once' || findNextWeekday(startDate, day) <= endDate;
      }),
    startTime: string().defined(),
    endTime: string()
      .defined()
      .test('after-start', t('events.endTimeError'), (endTime, { parent }) => {
        const { startTime }: EventFormValues = parent;
        return endTime > startTime;
      }),
    location: string().trim().defined(),
    url: string()
      .trim()
      .defined()
      .test('web-url', t('events.urlError'), (url) => url === '' || isWebUrl(url)),
    memo: createMemoSchema(t),
    photoPath: string().nullable().defined(),
    hue: string().oneOf(HUES).defined(),
    reminderOffsets: REMINDER_OFFSETS_SCHEMA,
  });
}

export function toCalendarEvent(
  { id, kind, courseId, examId }: EventDraft,
  values: EventFormValues,
): CalendarEvent {
  const { recurrenceKind, date, day, period, startDate, endDate, ...fields } = values;
  return {
    id,
    kind,
    courseId,
    examId,
    ...fields,
    recurrence:
      recurrenceKind === 'once'
        ? { kind: 'once', date }
        : { kind: 'weekly', day, period, startDate, endDate },
    location: fields.location === '' ? null : fields.location,
    url: fields.url === '' ? null : fields.url,
  };
}
