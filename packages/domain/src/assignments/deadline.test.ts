import { describe, expect, it } from 'vitest';

import { buildAssignment } from '../../test/builders.ts';
import { toInstant } from '../time.ts';
import {
  getLastRegroupTime,
  getTimeLeft,
  groupOpenAssignments,
  listCompletedAssignments,
} from './deadline.ts';

const TUESDAY_MORNING = toInstant('2027-01-26', '09:52');

describe('groupOpenAssignments', () => {
  it.each([
    ['2027-01-26', '09:51', 'overdue'],
    ['2027-01-26', '09:52', 'today'],
    ['2027-01-26', '23:59', 'today'],
    ['2027-01-27', '00:00', 'this_week'],
    ['2027-01-31', '23:59', 'this_week'],
    ['2027-02-01', '00:00', 'later'],
  ])('groups a deadline of %s %s as %s', (date, time, expectedName) => {
    const assignment = buildAssignment({ dueAt: toInstant(date, time) });

    expect(groupOpenAssignments([assignment], TUESDAY_MORNING)[0]?.name).toBe(expectedName);
  });

  it('groups Monday as later on a Sunday', () => {
    const assignment = buildAssignment({ dueAt: toInstant('2027-02-01', '09:00') });

    expect(groupOpenAssignments([assignment], toInstant('2027-01-31', '22:00'))[0]?.name).toBe(
      'later',
    );
  });

  it('lists undated assignments last', () => {
    const assignments = [buildAssignment({ dueAt: null }), buildAssignment()];

    const groups = groupOpenAssignments(assignments, TUESDAY_MORNING);

    expect(groups.map(({ name }) => name)).toEqual(['this_week', 'undated']);
  });

  it('omits completed assignments', () => {
    const assignment = buildAssignment({ completedAt: TUESDAY_MORNING });

    expect(groupOpenAssignments([assignment], TUESDAY_MORNING)).toEqual([]);
  });
});

describe('getTimeLeft', () => {
  it.each([
    ['2027-01-26', '09:52', { isOverdue: false, unit: 'minute', count: 0 }],
    ['2027-01-26', '10:51', { isOverdue: false, unit: 'minute', count: 59 }],
    ['2027-01-26', '10:52', { isOverdue: false, unit: 'hour', count: 1 }],
    ['2027-01-27', '09:51', { isOverdue: false, unit: 'hour', count: 23 }],
    ['2027-01-27', '09:52', { isOverdue: false, unit: 'day', count: 1 }],
    ['2027-01-28', '00:00', { isOverdue: false, unit: 'day', count: 2 }],
    ['2027-01-25', '23:59', { isOverdue: true, unit: 'hour', count: 9 }],
    ['2027-01-23', '23:59', { isOverdue: true, unit: 'day', count: 3 }],
  ])('measures a deadline of %s %s as %o', (date, time, expected) => {
    expect(getTimeLeft(toInstant(date, time), TUESDAY_MORNING)).toEqual(expected);
  });
});

describe('listCompletedAssignments', () => {
  it('lists the most recently completed assignment first', () => {
    const assignments = [
      buildAssignment({ id: 'earlier', completedAt: toInstant('2027-01-20') }),
      buildAssignment({ id: 'open' }),
      buildAssignment({ id: 'later', completedAt: toInstant('2027-01-25') }),
    ];

    expect(listCompletedAssignments(assignments).map(({ id }) => id)).toEqual(['later', 'earlier']);
  });
});

describe('getLastRegroupTime', () => {
  const now = toInstant('2027-01-26', '09:52');

  it.each([
    [
      'midnight when no deadline has passed today',
      '2027-01-25',
      '23:55',
      '2027-01-26T00:00:00.000',
    ],
    ['midnight at the moment of a deadline', '2027-01-26', '09:52', '2027-01-26T00:00:00.000'],
    [
      'the first millisecond after a passed deadline',
      '2027-01-26',
      '09:00',
      '2027-01-26T09:00:00.001',
    ],
  ])('returns %s', (_description, dueDate, dueTime, expectedTime) => {
    const assignments = [buildAssignment({ dueAt: toInstant(dueDate, dueTime) })];

    expect(getLastRegroupTime(assignments, now)).toBe(Date.parse(`${expectedTime}+09:00`));
  });
});
