import { describe, expect, it } from 'vitest';

import {
  buildCalendar,
  buildCourse,
  buildRegistration,
  buildSchedule,
} from '../../test/builders.ts';
import {
  findLatestClassDate,
  getAbsenceAllowance,
  listClassDates,
  setAttendanceStatus,
  stepAbsenceLimit,
  type ClassDate,
} from './attendance.ts';
import type { Registration } from './registration.ts';

function listMondayClasses(overrides: Partial<Registration> = {}): ClassDate[] {
  const course = buildCourse({ schedules: [buildSchedule(['fall_C'], { 1: [1] })] });
  return listClassDates([buildCalendar()], buildRegistration({ course, ...overrides }));
}

describe('listClassDates', () => {
  it('skips holidays and includes the substitute day', () => {
    expect(listMondayClasses().map(({ date }) => date)).toEqual([
      '2027-01-13',
      '2027-01-25',
      '2027-02-01',
      '2027-02-08',
      '2027-02-15',
    ]);
  });

  it('keeps a canceled date', () => {
    expect(listMondayClasses({ attendance: { '2027-01-25': 'canceled' } })[1]).toEqual({
      date: '2027-01-25',
      term: 'fall_C',
      classNumber: 2,
      status: 'canceled',
    });
  });

  it('lists a date with two separate periods once', () => {
    const scheduleOverride = [buildSchedule(['fall_C'], { 1: [1, 5] })];
    expect(listMondayClasses({ scheduleOverride })).toHaveLength(5);
  });

  it('lists no date for an intensive course', () => {
    const scheduleOverride = [buildSchedule(['fall_C'], {}, ['集中'])];
    expect(listMondayClasses({ scheduleOverride })).toEqual([]);
  });
});

describe('findLatestClassDate', () => {
  it.each([
    ['before the first class', '2027-01-06', '2027-01-13'],
    ['on a class date', '2027-02-01', '2027-02-01'],
    ['between two classes', '2027-01-31', '2027-01-25'],
    ['after the last class', '2027-03-01', '2027-02-15'],
  ])('selects a date %s', (_description, today, expectedDate) => {
    expect(findLatestClassDate(listMondayClasses(), today)?.date).toBe(expectedDate);
  });
});

describe('getAbsenceAllowance', () => {
  it('defaults to a third of the class dates, rounded down', () => {
    expect(getAbsenceAllowance(listMondayClasses(), null).limit).toBe(1);
  });

  it('accepts a limit of zero', () => {
    expect(getAbsenceAllowance(listMondayClasses(), 0).limit).toBe(0);
  });

  it.each([
    ['absent', 1],
    ['late', 2],
    ['present', 2],
    ['canceled', 2],
  ] as const)('after one %s date leaves %i of 2 absences', (status, expectedCount) => {
    const classDates = listMondayClasses({ attendance: { '2027-01-13': status } });
    expect(getAbsenceAllowance(classDates, 2).remainingCount).toBe(expectedCount);
  });

  it('returns a negative count over the limit', () => {
    const classDates = listMondayClasses({
      attendance: { '2027-01-13': 'absent', '2027-01-25': 'absent' },
    });
    expect(getAbsenceAllowance(classDates, null).remainingCount).toBe(-1);
  });

  it('ignores an absence on a date that is no longer a class date', () => {
    const classDates = listMondayClasses({ attendance: { '2027-01-26': 'absent' } });
    expect(getAbsenceAllowance(classDates, null).remainingCount).toBe(1);
  });
});

describe('stepAbsenceLimit', () => {
  it.each([
    [null, 1, 2],
    [2, -1, null],
    [0, -1, 0],
    [5, 1, 5],
  ] as const)('steps the limit %s by %i to %s', (absenceLimit, step, expectedLimit) => {
    expect(stepAbsenceLimit(listMondayClasses(), absenceLimit, step)).toBe(expectedLimit);
  });
});

describe('setAttendanceStatus', () => {
  it('clears only the given date', () => {
    const attendance = { '2027-01-13': 'late', '2027-01-25': 'absent' } as const;
    expect(setAttendanceStatus(attendance, '2027-01-25', null)).toEqual({ '2027-01-13': 'late' });
  });
});
