import {
  getPeriodTime,
  getTermRange,
  resolveCalendar,
  type PublishedCalendars,
} from '@campus/domain/calendar/resolve-calendar';
import { getCurrentTerm } from '@campus/domain/calendar/selected-term';
import { getAcademicYear, type AcademicTerm } from '@campus/domain/calendar/term';
import type { Slot } from '@campus/domain/courses/course';
import { getRoom, type Registration } from '@campus/domain/courses/registration';
import { MAX_TITLE_LENGTH, type CalendarEvent } from '@campus/domain/events/calendar-event';
import { findNearestPeriod } from '@campus/domain/events/event-times';
import { findLeastUsedHue } from '@campus/domain/hue';
import type { Settings } from '@campus/domain/settings';
import {
  getWeekday,
  toLocalDate,
  toLocalTime,
  type DateRange,
  type Instant,
  type LocalDate,
  type LocalTime,
} from '@campus/domain/time';
import { listOccurrences, type Timetable } from '@campus/domain/timetable/occurrences';

import {
  findNextWeekday,
  type EventDraft,
  type EventFormValues,
  type RecurrenceValues,
} from './event-form';

export type DraftSources = {
  id: string;
  timetable: Timetable;
  selectedTerm: AcademicTerm;
  settings: Settings;
  now: Instant;
};

function getDateRange(calendars: PublishedCalendars, term: AcademicTerm): DateRange {
  return getTermRange(resolveCalendar(calendars, term.academicYear), term.term);
}

/** If the student switches to weekly, the event repeats from `date` to the end of its term. */
function getOnceValues(
  calendars: PublishedCalendars,
  date: LocalDate,
  startTime: LocalTime,
): RecurrenceValues {
  return {
    recurrenceKind: 'once',
    date,
    day: getWeekday(date),
    period: findNearestPeriod(resolveCalendar(calendars, getAcademicYear(date)), startTime),
    startDate: date,
    endDate: getDateRange(calendars, getCurrentTerm(calendars, date)).endDate,
  };
}

export function createStoredEventDraft(
  event: CalendarEvent,
  calendars: PublishedCalendars,
  today: LocalDate,
): EventDraft {
  const { id, kind, courseId, examId, recurrence, location, url, ...fields } = event;
  const recurrenceValues: RecurrenceValues =
    recurrence.kind === 'once'
      ? getOnceValues(calendars, recurrence.date, event.startTime)
      : {
          recurrenceKind: 'weekly',
          date: findNextWeekday(today, recurrence.day),
          day: recurrence.day,
          period: recurrence.period,
          startDate: recurrence.startDate,
          endDate: recurrence.endDate,
        };
  const values = { ...fields, ...recurrenceValues, location: location ?? '', url: url ?? '' };
  return { id, kind, courseId, examId, values };
}

/** With a `slot` the event is weekly for the selected term. Otherwise it is on `date`. */
export function createPersonalEventDraft(
  { id, timetable, selectedTerm, settings, now }: DraftSources,
  { date, slot }: { date: LocalDate | null; slot: Slot | null },
): EventDraft {
  const { calendars, registrations, events } = timetable;
  const today = toLocalDate(now);
  const recurrenceValues: RecurrenceValues = slot
    ? {
        recurrenceKind: 'weekly',
        date: date ?? findNextWeekday(today, slot.day),
        ...slot,
        ...getDateRange(calendars, selectedTerm),
      }
    : getOnceValues(calendars, date ?? today, toLocalTime(now));
  const calendar = resolveCalendar(calendars, getAcademicYear(recurrenceValues.date));
  const { startTime, endTime } = getPeriodTime(calendar, recurrenceValues.period);

  const values: EventFormValues = {
    ...recurrenceValues,
    title: '',
    startTime,
    endTime,
    location: '',
    url: '',
    memo: '',
    photoPath: null,
    hue: findLeastUsedHue([...registrations, ...events].map(({ hue }) => hue)),
    reminderOffsets: settings.eventReminderOffsets,
  };
  return { id, kind: 'personal', courseId: null, examId: null, values };
}

/** Takes the course's hue and room, and the time of its class on `date` if there is one. */
export function createExamDraft(
  sources: DraftSources,
  {
    date,
    registration,
    title,
  }: { date: LocalDate | null; registration: Registration; title: string },
): EventDraft {
  const { values } = createPersonalEventDraft(sources, { date, slot: null });
  const [courseClass] = listOccurrences(
    { calendars: sources.timetable.calendars, registrations: [registration], events: [] },
    { startDate: values.date, endDate: values.date },
  );

  return {
    id: sources.id,
    kind: 'exam',
    courseId: registration.courseId,
    examId: null,
    values: {
      ...values,
      title: title.slice(0, MAX_TITLE_LENGTH),
      startTime: courseClass ? toLocalTime(courseClass.startsAt) : values.startTime,
      endTime: courseClass ? toLocalTime(courseClass.endsAt) : values.endTime,
      location: getRoom(registration) ?? '',
      hue: registration.hue,
      reminderOffsets: sources.settings.examReminderOffsets,
    },
  };
}
