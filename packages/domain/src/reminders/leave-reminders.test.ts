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

/** Plans with 60 assignment reminders, which fill every slot, all at `otherFireAt`. */
function listLeaveTimes(otherFireAt: Instant): string[] {
  const dueAt = otherFireAt + 5 * 60_000;
  const sources = {
    calendars: [buildCalendar()],
    registrations: [buildRegistration({ course })],
    events: [],
    assignments: Array.from({ length: 60 }, () => buildAssignment({ dueAt, reminderOffsets: [5] })),
    settings: { ...DEFAULT_SETTINGS, isCalendarNoticeEnabled: false },
    commute: { index, stopGroups, buildings: [BUILDING_3A], homeStopName: 'A', trips: [] },
  };
  return planReminders(sources, toInstant('2027-01-26', '07:00'))
    .filter(({ kind }) => kind === 'leave')
    .map(({ fireAt }) => toIsoString(fireAt));
}

it('keeps a leave reminder that fires just before a full set of other reminders', () => {
  expect(listLeaveTimes(toInstant('2027-01-26', '09:41'))).toEqual(['2027-01-26T09:40:00+09:00']);
});

it('omits a leave reminder that fires just after a full set of other reminders', () => {
  expect(listLeaveTimes(toInstant('2027-01-26', '09:39'))).toEqual([]);
});
