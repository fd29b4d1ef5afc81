import { describe, expect, it } from 'vitest';

import { getOpeningStatus, isOpen, listDayIntervals } from './opening-hours.ts';

// 2027-01-11 is a Monday.
function parseJapanTime(dateTime: string): number {
  return Date.parse(`${dateTime}+09:00`);
}

const SPLIT_HOURS = [
  { day: 1, open: '17:30', close: '22:00' },
  { day: 1, open: '11:00', close: '14:30' },
];
const SUNDAY_NIGHT_HOURS = [{ day: 7, open: '18:00', close: '02:00' }];
const ALL_DAY_HOURS = [1, 2, 3, 4, 5, 6, 7].map((day) => ({ day, open: '00:00', close: '00:00' }));

describe('getOpeningStatus', () => {
  it('is open from the opening minute', () => {
    expect(getOpeningStatus(SPLIT_HOURS, parseJapanTime('2027-01-11T11:00'))).toEqual({
      kind: 'open',
      closesAt: parseJapanTime('2027-01-11T14:30'),
    });
  });

  it('is closed between split hours, until the second interval', () => {
    expect(getOpeningStatus(SPLIT_HOURS, parseJapanTime('2027-01-11T15:00'))).toEqual({
      kind: 'closed',
      opensAt: parseJapanTime('2027-01-11T17:30'),
    });
  });

  it.each([
    ['10:59:59', 'closed'],
    ['13:59:59', 'open'],
    ['14:00:00', 'closing_soon'],
    ['14:29:59', 'closing_soon'],
    ['14:30:00', 'closed'],
    ['17:30:00', 'open'],
  ])('reports split hours at %s as %s', (time, expectedKind) => {
    const now = parseJapanTime(`2027-01-11T${time}`);

    expect(getOpeningStatus(SPLIT_HOURS, now).kind).toBe(expectedKind);
  });

  it('opens next in a week after the only open day ends', () => {
    expect(getOpeningStatus(SPLIT_HOURS, parseJapanTime('2027-01-11T22:00'))).toEqual({
      kind: 'closed',
      opensAt: parseJapanTime('2027-01-18T11:00'),
    });
  });

  it('is open on Monday at 01:00 when Sunday closes at 02:00', () => {
    expect(getOpeningStatus(SUNDAY_NIGHT_HOURS, parseJapanTime('2027-01-11T01:00'))).toEqual({
      kind: 'open',
      closesAt: parseJapanTime('2027-01-11T02:00'),
    });
  });

  it('is closed at the 02:00 closing minute', () => {
    const now = parseJapanTime('2027-01-11T02:00');

    expect(getOpeningStatus(SUNDAY_NIGHT_HOURS, now).kind).toBe('closed');
  });

  it('does not apply a 02:00 close to the morning of the opening day', () => {
    const now = parseJapanTime('2027-01-10T01:00');

    expect(getOpeningStatus(SUNDAY_NIGHT_HOURS, now).kind).toBe('closed');
  });

  it.each(['00:00', '12:00', '23:59'])('reports 24 hours as always open at %s', (time) => {
    const now = parseJapanTime(`2027-01-11T${time}`);

    expect(getOpeningStatus(ALL_DAY_HOURS, now)).toEqual({ kind: 'always_open' });
  });

  it('joins consecutive 24-hour days up to a closed day', () => {
    const hours = ALL_DAY_HOURS.filter(({ day }) => day !== 3);

    expect(getOpeningStatus(hours, parseJapanTime('2027-01-11T23:45'))).toEqual({
      kind: 'open',
      closesAt: parseJapanTime('2027-01-13T00:00'),
    });
  });

  it('reads the weekday and time in Japan', () => {
    const sundayInLosAngeles = Date.parse('2027-01-10T19:00-08:00');

    expect(getOpeningStatus(SPLIT_HOURS, sundayInLosAngeles).kind).toBe('open');
  });

  it('reports missing hours as unknown', () => {
    expect(getOpeningStatus(null, parseJapanTime('2027-01-11T12:00'))).toEqual({ kind: 'unknown' });
  });

  it('has no next opening when every day is closed', () => {
    expect(getOpeningStatus([], parseJapanTime('2027-01-11T12:00'))).toEqual({
      kind: 'closed',
      opensAt: null,
    });
  });
});

describe('isOpen', () => {
  it('does not count unknown hours as open', () => {
    expect(isOpen({ kind: 'unknown' })).toBe(false);
  });

  it('counts closing soon as open', () => {
    expect(isOpen({ kind: 'closing_soon', closesAt: 0 })).toBe(true);
  });
});

describe('listDayIntervals', () => {
  it('sorts by opening time', () => {
    expect(listDayIntervals(SPLIT_HOURS, 1).map(({ open }) => open)).toEqual(['11:00', '17:30']);
  });
});
