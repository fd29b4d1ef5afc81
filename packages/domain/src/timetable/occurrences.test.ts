import { expect, it } from 'vitest';

import {
  buildCalendar,
  buildCourse,
  buildEvent,
  buildRegistration,
  buildSchedule,
} from '../../test/builders.ts';
import { toIsoString } from '../time.ts';
import { listOccurrences } from './occurrences.ts';

const JANUARY = { startDate: '2027-01-06', endDate: '2027-01-26' };

function buildWeekly(periodsByDay, overrides = {}) {
  const course = buildCourse({ schedules: [buildSchedule(['fall_C'], periodsByDay)] });
  return buildRegistration({ course, ...overrides });
}

function listJanuary({ registrations = [], events = [] }, options = {}) {
  return listOccurrences({ calendars: [buildCalendar()], registrations, events }, JANUARY, options);
}

it('moves Monday courses to the substitute day and skips no-class days', () => {
  const occurrences = listJanuary({ registrations: [buildWeekly({ 1: [1] })] });
  expect(occurrences.map(({ date }) => date)).toEqual(['2027-01-13', '2027-01-25']);
});

it('omits Wednesday courses on a Wednesday that runs another timetable', () => {
  const occurrences = listJanuary({ registrations: [buildWeekly({ 3: [1] })] });
  expect(occurrences.map(({ date }) => date)).toEqual(['2027-01-06', '2027-01-20']);
});

it('merges consecutive periods into one occurrence', () => {
  const [first] = listJanuary({ registrations: [buildWeekly({ 4: [7, 8] })] });
  expect([first.startsAt, first.endsAt].map(toIsoString)).toEqual([
    '2027-01-07T18:20:00+09:00',
    '2027-01-07T21:00:00+09:00',
  ]);
});

it('keeps separate periods of one day apart', () => {
  const occurrences = listJanuary({ registrations: [buildWeekly({ 4: [1, 3] })] });
  expect(occurrences.filter(({ date }) => date === '2027-01-07')).toHaveLength(2);
});

it('omits a class that is marked as canceled', () => {
  const registration = buildWeekly({ 1: [1] }, { attendance: { '2027-01-13': 'canceled' } });
  expect(listJanuary({ registrations: [registration] }).map(({ date }) => date)).toEqual([
    '2027-01-25',
  ]);
});

it('omits a course of another academic year', () => {
  const registration = buildRegistration({ course: buildCourse({ academicYear: 2025 }) });
  expect(listJanuary({ registrations: [registration] })).toEqual([]);
});

it('repeats a weekly event by the ordinary weekday within its range', () => {
  const event = buildEvent({
    recurrence: {
      kind: 'weekly',
      day: 1,
      period: 6,
      startDate: '2027-01-06',
      endDate: '2027-01-18',
    },
  });
  expect(listJanuary({ events: [event] }).map(({ date }) => date)).toEqual([
    '2027-01-11',
    '2027-01-18',
  ]);
});

it('prefers a typed room to an imported one', () => {
  const registration = buildWeekly({ 1: [1] }, { typedRoom: '3A204', importedRoom: '3A202' });
  expect(listJanuary({ registrations: [registration] })[0].room).toBe('3A204');
});
