import { expect, it } from 'vitest';

import { buildCalendar, buildRegistration } from '../../test/builders.ts';
import { toInstant, toIsoString } from '../time.ts';
import { listCourseReminders } from './course-reminders.ts';

it('lists only future reminders, soonest first', () => {
  const registration = buildRegistration({ reminderOffsets: [10, 1440] });
  const reminders = listCourseReminders([buildCalendar()], registration, toInstant('2027-02-12'));

  expect(reminders.map(({ fireAt }) => toIsoString(fireAt))).toEqual([
    '2027-02-12T12:05:00+09:00',
    '2027-02-15T12:15:00+09:00',
    '2027-02-16T12:05:00+09:00',
  ]);
});
