import { expect, it } from 'vitest';

import {
  buildAssignment,
  buildCalendar,
  buildCourse,
  buildRegistration,
  buildSchedule,
} from '../../test/builders.ts';
import { buildIndex } from '../../test/bus-builders.ts';
import { BUILDING_3A, BUILDING_7A } from '../../test/map-builders.ts';
import { createStopGroups } from '../bus/stop-groups.ts';
import { DEFAULT_SETTINGS } from '../settings.ts';
import { toInstant, toIsoString, type Instant } from '../time.ts';
import { planReminders } from './plan-reminders.ts';

const index = buildIndex([{ id: 'trip', startTime: '09:50' }]);
// Only stop C is within walking distance of the class, which starts on Tuesdays at 10:10.
const stopGroups = new Map(
  [...createStopGroups(index)].map(([name, group]) => {
    const { lat, lng } = name === 'C' ? BUILDING_3A : BUILDING_7A;
    return [name, { ...group, lat, lng }];
  }),
);
const course = buildCourse({ room: '3A202', schedules: [buildSchedule(['fall_C'], { 2: [2] })] });

/** Returns 60 assignments whose reminders fill every slot, all at `fireAt`. */
function buildFullAssignmentSet(fireAt: Instant) {
  const dueAt = fireAt + 5 * 60_000;
  return Array.from({ length: 60 }, () => buildAssignment({ dueAt, reminderOffsets: [5] }));
}

function listLeaveTimes({ now = toInstant('2027-01-26', '07:00'), assignments = [] }): string[] {
  const sources = {
    calendars: [buildCalendar()],
    registrations: [buildRegistration({ course })],
    events: [],
    assignments,
    settings: { ...DEFAULT_SETTINGS, isCalendarNoticeEnabled: false },
    commute: { index, stopGroups, buildings: [BUILDING_3A], homeStopName: 'A', trips: [] },
  };
  return planReminders(sources, now)
    .filter(({ kind }) => kind === 'leave')
    .map(({ fireAt }) => toIsoString(fireAt));
}

it('keeps a leave reminder that fires just before a full set of other reminders', () => {
  const assignments = buildFullAssignmentSet(toInstant('2027-01-26', '09:41'));
  expect(listLeaveTimes({ assignments })).toEqual(['2027-01-26T09:40:00+09:00']);
});

it('omits a leave reminder that fires just after a full set of other reminders', () => {
  const assignments = buildFullAssignmentSet(toInstant('2027-01-26', '09:39'));
  expect(listLeaveTimes({ assignments })).toEqual([]);
});

it('plans the leave reminder of a class that starts in exactly 7 days', () => {
  expect(listLeaveTimes({ now: toInstant('2027-01-26', '10:10') })).toEqual([
    '2027-02-02T09:40:00+09:00',
  ]);
});

it('omits the leave reminder of a class that starts in over 7 days', () => {
  expect(listLeaveTimes({ now: toInstant('2027-01-26', '10:09') })).toEqual([]);
});
