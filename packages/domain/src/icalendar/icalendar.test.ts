import * as fc from 'fast-check';
import ICAL from 'ical.js';
import { describe, expect, it } from 'vitest';

import {
  buildAssignment,
  buildCalendar,
  buildCourse,
  buildEvent,
  buildRegistration,
  buildSchedule,
} from '../../test/builders.ts';
import type { Assignment } from '../assignments/assignment.ts';
import type { Registration } from '../courses/registration.ts';
import type { CalendarEvent } from '../events/calendar-event.ts';
import { toInstant, toIsoString } from '../time.ts';
import { listCalendarEntries } from './calendar-entries.ts';
import { formatCalendar, formatEventComponent } from './icalendar.ts';

type Items = {
  registrations?: Registration[];
  events?: CalendarEvent[];
  assignments?: Assignment[];
};

/** Exports January 2027, and reads the file back with ical.js. */
function exportAndParse({ registrations = [], events = [], assignments = [] }: Items) {
  const entries = listCalendarEntries({
    timetable: { calendars: [buildCalendar()], registrations, events },
    assignments,
    range: { startDate: '2027-01-01', endDate: '2027-01-31' },
    formatCourseTitle: ({ title }) => title,
    formatDeadlineTitle: (title) => `Due: ${title}`,
  });
  const text = formatCalendar(
    entries.map((entry) => formatEventComponent(entry, toInstant('2027-01-26'))),
  );
  return ICAL.Component.fromString(text)
    .getAllSubcomponents('vevent')
    .map((component) => {
      const { uid, summary, location, description, startDate, endDate } = new ICAL.Event(component);
      const start = toIsoString(startDate.toUnixTime() * 1000);
      const end = toIsoString(endDate.toUnixTime() * 1000);
      return { uid, summary, location, description, start, end };
    });
}

function buildMondayCourse(periods: number[], overrides: Partial<Registration> = {}): Registration {
  const course = buildCourse({ schedules: [buildSchedule(['fall_C'], { 1: periods })] });
  return buildRegistration({ course, ...overrides });
}

describe('classes', () => {
  it('follows the substitute day and omits the days without classes', () => {
    const parsed = exportAndParse({ registrations: [buildMondayCourse([1])] });

    expect(parsed.map(({ start }) => start)).toEqual([
      '2027-01-13T08:40:00+09:00',
      '2027-01-25T08:40:00+09:00',
    ]);
  });

  it('exports a course in periods 7 and 8', () => {
    const parsed = exportAndParse({
      registrations: [buildMondayCourse([7, 8], { typedRoom: '3A204' })],
    });

    expect(parsed[0]).toEqual({
      uid: 'class/2026:GB40601/2027-01-13/7@tsukuba-student',
      summary: '情報理論',
      location: '3A204',
      description: '担当教員A',
      start: '2027-01-13T18:20:00+09:00',
      end: '2027-01-13T21:00:00+09:00',
    });
  });

  it('omits a canceled date', () => {
    const registration = buildMondayCourse([1], { attendance: { '2027-01-13': 'canceled' } });

    expect(exportAndParse({ registrations: [registration] })).toMatchObject([
      { start: '2027-01-25T08:40:00+09:00' },
    ]);
  });
});

describe('events', () => {
  it('gives each date of a weekly event its own UID', () => {
    const range = { startDate: '2027-01-11', endDate: '2027-01-18' };
    const event = buildEvent({ recurrence: { kind: 'weekly', day: 1, period: 6, ...range } });

    expect(exportAndParse({ events: [event] }).map(({ uid }) => uid)).toEqual([
      'event/event-1/2027-01-11@tsukuba-student',
      'event/event-1/2027-01-18@tsukuba-student',
    ]);
  });

  it.each(['2027-01-20', '2027-01-27'])(
    'gives a one-time event on %s a UID without the date',
    (date) => {
      const event = buildEvent({ recurrence: { kind: 'once', date } });

      expect(exportAndParse({ events: [event] })).toMatchObject([
        { uid: 'event/event-1@tsukuba-student' },
      ]);
    },
  );
});

describe('deadlines', () => {
  it('exports an open assignment at its deadline, with its course', () => {
    const parsed = exportAndParse({
      registrations: [buildMondayCourse([])],
      assignments: [buildAssignment({ courseId: '2026:GB40601' })],
    });

    expect(parsed).toMatchObject([
      {
        summary: 'Due: Report 4',
        description: '情報理論',
        start: '2027-01-28T23:55:00+09:00',
        end: '2027-01-28T23:55:00+09:00',
      },
    ]);
  });

  it('identifies a synced assignment by its manaba id', () => {
    const assignments = [buildAssignment({ source: 'lms', externalId: 'course_1_report_1' })];

    expect(exportAndParse({ assignments })).toMatchObject([
      { uid: 'deadline/course_1_report_1@tsukuba-student' },
    ]);
  });

  it.each([
    ['completed', { completedAt: toInstant('2027-01-20') }],
    ['undated', { dueAt: null }],
    ['due after the range', { dueAt: toInstant('2027-02-01') }],
  ])('omits an assignment that is %s', (_description, overrides) => {
    expect(exportAndParse({ assignments: [buildAssignment(overrides)] })).toEqual([]);
  });
});

describe('text', () => {
  it.each([
    'Lunch, then; a walk\nto the library',
    'C:\\new\\notes',
    'x\nEND:VEVENT\nBEGIN:VEVENT\nSUMMARY:y',
    '情報理論📚'.repeat(16),
  ])('reads back %j in the title, the location and the memo', (text) => {
    const event = buildEvent({ title: text, location: text, memo: text });

    expect(exportAndParse({ events: [event] })).toMatchObject([
      { summary: text, location: text, description: text },
    ]);
  });

  it('reads back any title', () => {
    const unit = fc.constantFrom(...'a ,;:"\\nN\né情📚');
    const property = fc.property(
      fc.string({ unit, minLength: 1, maxLength: 80, size: 'max' }),
      (title) => {
        expect(exportAndParse({ events: [buildEvent({ title })] })).toMatchObject([
          { summary: title },
        ]);
      },
    );
    fc.assert(property, { seed: 5545 });
  });
});
