import { describe, expect, it } from 'vitest';

import {
  buildCalendar,
  buildCourse,
  buildRegistration,
  buildSchedule,
} from '../../test/builders.ts';
import {
  buildDailyHours,
  BUILDING_3A,
  BUILDING_7A,
  buildRestaurant,
} from '../../test/map-builders.ts';
import type { Registration } from '../courses/registration.ts';
import { toInstant } from '../time.ts';
import {
  findLunchBreak,
  getMealMinutes,
  type LunchBreak,
  type LunchBreakResult,
} from './lunch-break.ts';

const TUESDAY = '2027-01-26';

function buildClass(periods: number[], room: string | null = '3A204', day = 2): Registration {
  const schedules = [buildSchedule(['fall_C'], { [day]: periods })];
  return buildRegistration({ course: buildCourse({ code: `P${periods[0]}`, schedules, room }) });
}

function findBreak(
  registrations: Registration[],
  now = toInstant(TUESDAY, '09:00'),
): LunchBreakResult {
  const timetable = { calendars: [buildCalendar()] as const, registrations, events: [] };
  return findLunchBreak(timetable, [BUILDING_3A, BUILDING_7A], now);
}

describe('findLunchBreak', () => {
  it.each([
    ['periods 2 and 3', [[1], [2], [3], [4]], '11:25', '12:15'],
    ['one course in periods 2 and 3', [[2, 3]], '11:25', '12:15'],
    ['free periods on both sides', [[1], [4]], '09:55', '13:45'],
  ])('finds the break for %s', (_description, classPeriods, startTime, endTime) => {
    expect(findBreak(classPeriods.map((periods) => buildClass(periods)))).toMatchObject({
      startsAt: toInstant(TUESDAY, startTime),
      endsAt: toInstant(TUESDAY, endTime),
    });
  });

  it('leads from the room before lunch to the room after it', () => {
    expect(findBreak([buildClass([2], '3A204'), buildClass([3], '7A106')])).toMatchObject({
      origin: { name: '3A204' },
      destination: { name: '7A106' },
    });
  });

  it('starts at the current time during the break', () => {
    const now = toInstant(TUESDAY, '11:40');

    expect(findBreak([buildClass([2, 3])], now)).toMatchObject({ startsAt: now });
  });

  it('follows the substituted weekday', () => {
    const mondayClass = buildClass([2, 3], '3A204', 1);

    expect(findBreak([mondayClass], toInstant('2027-01-13', '09:00')).kind).toBe('available');
  });

  it.each([
    ['morning', [3]],
    ['afternoon', [2]],
  ])('is not computed without a %s class', (_description, periods) => {
    expect(findBreak([buildClass(periods)])).toEqual({ kind: 'no_classes' });
  });

  it('ignores a canceled class', () => {
    const canceledClass = { ...buildClass([3]), attendance: { [TUESDAY]: 'canceled' as const } };

    expect(findBreak([buildClass([2]), canceledClass])).toEqual({ kind: 'no_classes' });
  });

  it('has ended with 19 minutes left', () => {
    expect(findBreak([buildClass([2, 3])], toInstant(TUESDAY, '11:56'))).toEqual({ kind: 'ended' });
  });

  it('has ended after 14:00, however late the next class is', () => {
    const classes = [buildClass([2]), buildClass([6])];

    expect(findBreak(classes, toInstant(TUESDAY, '14:01'))).toEqual({ kind: 'ended' });
  });

  it.each([null, '研究室'])('names the class whose room is %s', (room) => {
    expect(findBreak([buildClass([2]), buildClass([3], room)])).toMatchObject({
      kind: 'unknown_room',
      occurrence: { firstPeriod: 3 },
    });
  });
});

describe('getMealMinutes', () => {
  const room = { kind: 'located', name: '3A204', building: BUILDING_3A, floor: 2 } as const;
  const lunchBreak: LunchBreak = {
    kind: 'available',
    startsAt: toInstant(TUESDAY, '11:25'),
    endsAt: toInstant(TUESDAY, '12:15'),
    origin: room,
    destination: room,
  };
  const distantRestaurant = buildRestaurant({ lat: 36.1, lng: 140.10072 });

  it('subtracts both journeys from the break', () => {
    expect(getMealMinutes(distantRestaurant, lunchBreak, 'bicycle')).toBe(34);
  });

  it('rejects the same restaurant on foot', () => {
    expect(getMealMinutes(distantRestaurant, lunchBreak, 'walk')).toBeNull();
  });

  it('counts the journey to a different afternoon building', () => {
    const destination = { ...room, building: BUILDING_7A };

    expect(getMealMinutes(buildRestaurant(), { ...lunchBreak, destination }, 'bicycle')).toBe(31);
  });

  it.each([
    ['11:30', '14:00', 44],
    ['07:00', '11:46', 20],
    ['07:00', '11:45', null],
    ['17:00', '23:00', null],
  ])('limits the stay to opening hours of %s to %s', (open, close, expectedMinutes) => {
    const restaurant = buildRestaurant({ hours: buildDailyHours(open, close) });

    expect(getMealMinutes(restaurant, lunchBreak, 'walk')).toBe(expectedMinutes);
  });

  it('rejects unknown hours', () => {
    expect(getMealMinutes(buildRestaurant({ hours: null }), lunchBreak, 'walk')).toBeNull();
  });

  it.each([
    ['breakfast', '07:00', '11:00'],
    ['dinner', '15:00', '22:00'],
  ])('does not count %s in a long break as lunch', (_description, open, close) => {
    const longBreak = {
      ...lunchBreak,
      startsAt: toInstant(TUESDAY, '09:55'),
      endsAt: toInstant(TUESDAY, '16:45'),
    };
    const restaurant = buildRestaurant({ hours: buildDailyHours(open, close) });

    expect(getMealMinutes(restaurant, longBreak, 'walk')).toBeNull();
  });
});
