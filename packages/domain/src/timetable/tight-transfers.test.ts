import { expect, it } from 'vitest';

import {
  buildCalendar,
  buildCourse,
  buildRegistration,
  buildSchedule,
} from '../../test/builders.ts';
import { BUILDING_3A, BUILDING_7A } from '../../test/map-builders.ts';
import { findTightTransfers } from './tight-transfers.ts';

// 400 m north of building 3A.
const BUILDING_2Z = { ...BUILDING_3A, id: '2z', lat: 36.11413, roomPrefixes: ['2Z'] };
// 1 km north of building 3A.
const BUILDING_9Z = { ...BUILDING_3A, id: '9z', lat: 36.11953, roomPrefixes: ['9Z'] };

function findTransfers({ room, period = 5, travelMode = 'bicycle' }) {
  return findTightTransfers({
    course: buildCourse({ code: 'X', schedules: [buildSchedule(['fall_C'], { 2: [period] })] }),
    room,
    registrations: [buildRegistration({ typedRoom: '3A202' })],
    buildings: [BUILDING_3A, BUILDING_7A, BUILDING_2Z, BUILDING_9Z],
    calendar: buildCalendar(),
    travelMode,
  });
}

it('warns of a 21-minute ride in a 15-minute break', () => {
  expect(findTransfers({ room: '7A106' })).toMatchObject([{ travelMinutes: 21, breakMinutes: 15 }]);
});

it('accepts the same ride in the lunch break', () => {
  expect(findTransfers({ room: '7A106', period: 2 })).toEqual([]);
});

it('accepts a short walk', () => {
  expect(findTransfers({ room: '2Z101', travelMode: 'walk' })).toEqual([]);
});

it.each([
  ['walk', 1],
  ['bicycle', 0],
])('judges 1 km by the travel mode %s', (travelMode, warningCount) => {
  expect(findTransfers({ room: '9Z101', travelMode })).toHaveLength(warningCount);
});

it('does not guess for an unknown room', () => {
  expect(findTransfers({ room: '研究室' })).toEqual([]);
});
