import { expect, it } from 'vitest';

import {
  buildCalendar,
  buildCourse,
  buildEvent,
  buildRegistration,
  buildSchedule,
} from '../../test/builders.ts';
import { getInitialWeekStart } from './displayed-week.ts';
import { buildWeekGrid, listCoursesOutsideGrid } from './week-grid.ts';

const FALL_C = { academicYear: 2026, term: 'fall_C' } as const;
const calendars = [buildCalendar()] as const;

function buildScheduled(code, ...schedules) {
  return buildRegistration({ course: buildCourse({ code, schedules }) });
}

function getTuesday({ registrations = [], events = [] }, weekStart = '2027-01-25') {
  return buildWeekGrid({ calendars, registrations, events }, FALL_C, weekStart)[1];
}

it('merges consecutive periods into one cell', () => {
  expect(getTuesday({ registrations: [buildRegistration()] })).toMatchObject({
    cells: [{ firstPeriod: 3, lastPeriod: 4 }],
    emptyPeriods: [1, 2, 5, 6, 7, 8],
  });
});

it('shows the pattern in a week outside the term', () => {
  expect(getTuesday({ registrations: [buildRegistration()] }, '2026-12-28').cells).toHaveLength(1);
});

it('gives only overlapping courses a lane each', () => {
  const registrations = [
    buildScheduled('A', buildSchedule(['fall_C'], { 2: [3, 4] })),
    buildScheduled('B', buildSchedule(['fall_C'], { 2: [4] })),
    buildScheduled('C', buildSchedule(['fall_C'], { 2: [5] })),
  ];
  expect(getTuesday({ registrations }).cells).toMatchObject([
    { laneIndex: 0, laneCount: 2 },
    { laneIndex: 1, laneCount: 2 },
    { laneIndex: 0, laneCount: 1 },
  ]);
});

it('marks a course that an event overlaps', () => {
  const event = buildEvent({ startTime: '12:15', endTime: '13:30' });
  expect(getTuesday({ registrations: [buildRegistration()], events: [event] }).cells).toMatchObject(
    [{ item: { kind: 'course' }, overlappingEvents: [event] }],
  );
});

it('gives an event cells for the periods after the course that it overlaps', () => {
  const event = buildEvent({ startTime: '14:00', endTime: '18:00' });
  expect(
    getTuesday({ registrations: [buildRegistration()], events: [event] }).cells[1],
  ).toMatchObject({
    item: { kind: 'event' },
    firstPeriod: 5,
    lastPeriod: 6,
  });
});

it('omits a dated event of another week', () => {
  expect(getTuesday({ events: [buildEvent()] }, '2027-02-01').cells).toEqual([]);
});

it('counts an event in the lunch break as hidden', () => {
  const event = buildEvent({ startTime: '11:30', endTime: '12:10' });
  expect(getTuesday({ events: [event] })).toMatchObject({ cells: [], hiddenEventCount: 1 });
});

it('lists intensive, Sunday and unscheduled courses of the term outside the grid', () => {
  const registrations = [
    buildScheduled('intensive', buildSchedule(['fall_C'], {}, ['集中'])),
    buildScheduled('sunday', buildSchedule(['fall_C'], { 7: [2] })),
    buildScheduled('unscheduled'),
    buildScheduled('spring', buildSchedule(['spring_A'], {}, ['集中'])),
    buildRegistration(),
  ];
  expect(listCoursesOutsideGrid(registrations, FALL_C).map(({ course }) => course.code)).toEqual([
    'intensive',
    'sunday',
    'unscheduled',
  ]);
});

it('opens the coming week on a Sunday', () => {
  expect(getInitialWeekStart(calendars, FALL_C, '2027-01-31')).toBe('2027-02-01');
});

it('opens another term at its first full week', () => {
  expect(getInitialWeekStart(calendars, { academicYear: 2026, term: 'fall_A' }, '2027-01-26')).toBe(
    '2026-10-05',
  );
});
