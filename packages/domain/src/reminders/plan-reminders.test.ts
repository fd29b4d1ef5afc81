import { expect, it } from 'vitest';

import {
  buildAssignment,
  buildCalendar,
  buildCourse,
  buildEvent,
  buildRegistration,
  buildSchedule,
} from '../../test/builders.ts';
import { DEFAULT_SETTINGS } from '../settings.ts';
import { HOUR_MS, toInstant, toIsoString } from '../time.ts';
import { planReminders } from './plan-reminders.ts';
import { normalizeReminderOffsets } from './reminder-offset.ts';

const NOW = toInstant('2027-01-26', '09:52');
const mondayCourse = buildCourse({ schedules: [buildSchedule(['fall_C'], { 1: [1, 2] })] });
const dailyRegistration = buildRegistration({
  course: buildCourse({
    schedules: [
      buildSchedule(['fall_C'], { 1: [1, 3], 2: [1, 3], 3: [1, 3], 4: [1, 3], 5: [1, 3] }),
    ],
  }),
  reminderOffsets: [5, 10, 15, 30, 60],
});

function plan(sources, now = NOW) {
  const emptySources = { registrations: [], events: [], assignments: [], commute: null };
  return planReminders(
    { ...emptySources, calendars: [buildCalendar()], settings: DEFAULT_SETTINGS, ...sources },
    now,
  );
}

function listFireTimes(reminders) {
  return reminders.map(({ fireAt }) => toIsoString(fireAt).slice(0, 16));
}

function buildLateAssignments(count) {
  return Array.from({ length: count }, (_, index) =>
    buildAssignment({
      id: `${index}`,
      dueAt: toInstant('2027-03-01') + index * HOUR_MS,
      reminderOffsets: [5],
    }),
  );
}

it('plans each offset of each class in the next 14 days', () => {
  const registrations = [buildRegistration({ course: mondayCourse, reminderOffsets: [5, 1440] })];
  expect(listFireTimes(plan({ registrations }))).toEqual([
    '2027-01-31T08:40',
    '2027-02-01T08:35',
    '2027-02-07T08:40',
    '2027-02-08T08:35',
  ]);
});

it('reminds of Monday courses on the substitute day', () => {
  const registrations = [buildRegistration({ course: mondayCourse, reminderOffsets: [5] })];
  expect(listFireTimes(plan({ registrations }, toInstant('2027-01-10')))).toEqual([
    '2027-01-13T08:35',
  ]);
});

it('skips an offset that is already past', () => {
  const events = [buildEvent({ startTime: '10:22', reminderOffsets: [10, 60] })];
  expect(listFireTimes(plan({ events }))).toEqual(['2027-01-26T10:12']);
});

it('plans a dated event beyond 14 days', () => {
  const events = [
    buildEvent({ recurrence: { kind: 'once', date: '2027-06-01' }, reminderOffsets: [60] }),
  ];
  expect(listFireTimes(plan({ events }))).toEqual(['2027-06-01T15:45']);
});

it.each([
  ['completed', { completedAt: NOW }],
  ['undated', { dueAt: null }],
])('plans nothing for a %s assignment', (_name, overrides) => {
  expect(plan({ assignments: [buildAssignment({ reminderOffsets: [60], ...overrides })] })).toEqual(
    [],
  );
});

it('reserves 40 of 60 reminders for deadlines when classes are sooner', () => {
  const kinds = plan({
    registrations: [dailyRegistration],
    assignments: buildLateAssignments(50),
  }).map(({ kind }) => kind);
  expect(kinds).toEqual([...Array(20).fill('occurrence'), ...Array(40).fill('assignment')]);
});

it('gives unused reserved reminders to classes', () => {
  expect(
    plan({ registrations: [dailyRegistration], assignments: buildLateAssignments(1) }),
  ).toHaveLength(60);
});

it('announces a substitute day and a registration deadline the evening before', () => {
  const reminders = plan(
    { registrations: [buildRegistration()], settings: { ...DEFAULT_SETTINGS, isOnboarded: true } },
    toInstant('2027-01-10'),
  );
  expect(reminders).toMatchObject([
    { kind: 'substitute_day', fireAt: toInstant('2027-01-12', '20:00') },
    { kind: 'registration_deadline', fireAt: toInstant('2027-01-14', '20:00') },
  ]);
});

it('announces no calendar day when notices are off', () => {
  const settings = { ...DEFAULT_SETTINGS, isOnboarded: true, isCalendarNoticeEnabled: false };
  expect(plan({ registrations: [buildRegistration()], settings }, toInstant('2027-01-10'))).toEqual(
    [],
  );
});

it('keeps five distinct allowed offsets', () => {
  expect(normalizeReminderOffsets([60, 5, 5, 7, 10, 15, 30, 180])).toEqual([5, 10, 15, 30, 60]);
});
