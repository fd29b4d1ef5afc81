import { expect, it } from 'vitest';

import {
  buildCalendar,
  buildCourse,
  buildRegistration,
  buildSchedule,
} from '../../test/builders.ts';
import { buildIndex, buildPredictions } from '../../test/bus-builders.ts';
import { BUILDING_3A, BUILDING_7A } from '../../test/map-builders.ts';
import { createStopGroups } from '../bus/stop-groups.ts';
import { findTripDetail } from '../bus/trip-detail.ts';
import { toInstant, toLocalTime } from '../time.ts';
import { listOccurrences } from '../timetable/occurrences.ts';
import { getBusAdvice } from './bus-advice.ts';
import { listCommutes, listFirstClasses } from './commute.ts';

const DATE = '2027-01-26';

// From A, stop C takes 10 minutes. The class at 10:10 is 4 minutes' walk from C, then 2 indoors.
const TRIPS = [
  { id: 'early', startTime: '09:30' },
  { id: 'last', startTime: '09:50' },
  { id: 'late', startTime: '09:55' },
];

function getAdvice({ trips = TRIPS, updates = [], room = '3A202', time = '09:20' } = {}) {
  const now = toInstant(DATE, time);
  const index = buildIndex(trips);
  const stopGroups = new Map(
    [...createStopGroups(index)].map(([name, group]) => [
      name,
      name === 'C'
        ? { ...group, lat: BUILDING_3A.lat + 0.002, lng: BUILDING_3A.lng }
        : { ...group, lat: BUILDING_7A.lat },
    ]),
  );
  const course = buildCourse({ room, schedules: [buildSchedule(['fall_C'], { 2: [2, 5] })] });
  const timetable = {
    calendars: [buildCalendar()],
    registrations: [buildRegistration({ course })],
    events: [],
  };
  const [firstClass] = listFirstClasses(
    listOccurrences(timetable, { startDate: DATE, endDate: DATE }),
  );
  const predictions = buildPredictions(index, updates, now);
  const tripDetails = trips.map(({ id }) =>
    findTripDetail(index, { tripId: `f:${id}`, serviceDate: DATE, predictions, now }),
  );
  const commutes = listCommutes(firstClass, {
    index,
    stopGroups,
    buildings: [BUILDING_3A],
    homeStopName: 'A',
  });
  const advice = getBusAdvice(commutes, firstClass.startsAt, tripDetails, now);
  return advice?.kind === 'take' ? toLocalTime(advice.departsAt) : advice;
}

function buildDelay(tripId, delay) {
  return { trip: { tripId }, stopTimeUpdate: [{ stopSequence: 10, departure: { delay } }] };
}

const CANCELLATION = { trip: { tripId: 'last', scheduleRelationship: 'CANCELED' } };

it('names the last bus that arrives in time, counting the walk', () => {
  expect(getAdvice()).toBe('09:50');
});

it('considers the other direction', () => {
  const reverseTrip = {
    id: 'reverse',
    startTime: '09:53',
    routeId: 'R2',
    stopIds: ['A', 'E', 'C'],
  };
  expect(getAdvice({ trips: [...TRIPS, reverseTrip] })).toBe('09:53');
});

it('keeps the scheduled departure when a delay still arrives in time', () => {
  expect(getAdvice({ updates: [buildDelay('last', 240)] })).toBe('09:50');
});

it('names an earlier bus when a delay would make the student late', () => {
  expect(getAdvice({ updates: [buildDelay('last', 300)] })).toBe('09:30');
});

it('names an earlier bus after a cancellation', () => {
  expect(getAdvice({ updates: [CANCELLATION] })).toBe('09:30');
});

it('does not rely on a later bus that runs early', () => {
  expect(getAdvice({ updates: [buildDelay('late', -180)] })).toBe('09:50');
});

it('reports a disruption when the earlier bus has already left', () => {
  expect(getAdvice({ updates: [CANCELLATION], time: '09:40' })).toEqual({ kind: 'disrupted' });
});

it('gives no advice after the last bus has left', () => {
  expect(getAdvice({ time: '09:51' })).toBeNull();
});

it('gives no advice for an unknown room', () => {
  expect(getAdvice({ room: '研究室' })).toBeNull();
});

it('gives no advice when no bus runs before the class', () => {
  expect(getAdvice({ trips: [{ id: 'noon', startTime: '12:00' }] })).toBeNull();
});
