import { describe, expect, it } from 'vitest';

import { buildIndex, buildPredictions } from '../../test/bus-builders.ts';
import { toInstant } from '../time.ts';
import { getMessageTimestamp } from './predictions.ts';
import type { StopTimeUpdate, TripUpdate } from './realtime-message.ts';
import { findTripDetail } from './trip-detail.ts';

const NOW = toInstant('2027-01-12', '09:00');
const index = buildIndex([
  { id: 'line', startTime: '09:00' },
  { id: 'loop', startTime: '09:00', stopIds: [...'ABCBA'] },
  { id: 'night', startTime: '25:30' },
  { id: 'layover', startTime: '09:00', stopTimeOverrides: { 1: { departureOffsetSec: 420 } } },
  { id: 'shuttle@32400', startTime: '09:00' },
  { id: 'shuttle@33000', startTime: '09:10' },
]);

function toPosixSec(time: string): number {
  return toInstant('2027-01-12', time) / 1000;
}

/** Returns each stop's delay, or its status when it has none. */
function listDelays(stopTimeUpdate: StopTimeUpdate[], tripId = 'line') {
  const predictions = buildPredictions(index, [{ trip: { tripId }, stopTimeUpdate }], NOW);
  const query = { tripId: `f:${tripId}`, serviceDate: '2027-01-12', predictions, now: NOW };
  return findTripDetail(index, query)?.stops.map((stop) => stop.delaySec ?? stop.status);
}

function listMatchedTrips(tripUpdates: TripUpdate[], timestamp = NOW) {
  return [...(buildPredictions(index, tripUpdates, timestamp).get('f')?.tripsByKey.keys() ?? [])];
}

describe('stop time updates', () => {
  it("applies a delay to later stops and leaves earlier stops' delay unknown", () => {
    const delays = listDelays([{ stopSequence: 30, departure: { delay: 120 } }]);
    expect(delays).toEqual(['scheduled', 'scheduled', 120, 120, 120]);
  });

  it('applies a delay until the next update', () => {
    const delays = listDelays([
      { stopSequence: 10, departure: { delay: 120 } },
      { stopSequence: 40, departure: { delay: 0 } },
    ]);
    expect(delays).toEqual([120, 120, 120, 0, 0]);
  });

  it('derives the delay from an update that has only a time', () => {
    const delays = listDelays([{ stopSequence: 20, departure: { time: toPosixSec('09:08') } }]);
    expect(delays?.[1]).toBe(180);
  });

  it('prefers the time to the delay', () => {
    const departure = { time: toPosixSec('09:08'), delay: 30 };
    expect(listDelays([{ stopSequence: 20, departure }])?.[1]).toBe(180);
  });

  it('compares an arrival with the scheduled arrival', () => {
    const update = { stopSequence: 20, arrival: { time: toPosixSec('09:08') } };
    expect(listDelays([update], 'layover')?.[1]).toBe(180);
  });

  it('prefers the departure to the arrival', () => {
    const update = { stopSequence: 20, arrival: { delay: 90 }, departure: { delay: 30 } };
    expect(listDelays([update])?.[1]).toBe(30);
  });

  it('ignores a time in milliseconds', () => {
    const update = { stopSequence: 10, departure: { time: NOW } };
    expect(listDelays([update])?.[0]).toBe('scheduled');
  });

  it('continues a delay past a skipped stop', () => {
    const delays = listDelays([
      { stopSequence: 10, departure: { delay: 60 } },
      { stopSequence: 30, scheduleRelationship: 'SKIPPED' },
    ]);
    expect(delays).toEqual([60, 60, 'skipped', 60, 60]);
  });

  it('makes a NO_DATA stop and later stops unknown', () => {
    const delays = listDelays([
      { stopSequence: 10, departure: { delay: 60 } },
      { stopSequence: 30, scheduleRelationship: 'NO_DATA' },
    ]);
    expect(delays).toEqual([60, 60, 'scheduled', 'scheduled', 'scheduled']);
  });

  it('matches an update that has only a stop identifier', () => {
    const delays = listDelays([{ stopId: 'D', departure: { delay: 60 } }]);
    expect(delays).toEqual(['scheduled', 'scheduled', 'scheduled', 60, 60]);
  });

  it('gives each visit of a loop its own delay', () => {
    const updates = [
      { stopSequence: 20, stopId: 'B', departure: { delay: 60 } },
      { stopSequence: 40, stopId: 'B', departure: { delay: 300 } },
    ];
    expect(listDelays(updates, 'loop')).toEqual(['scheduled', 60, 60, 300, 300]);
  });

  it('ignores an update without a sequence for a stop that occurs twice', () => {
    const delays = listDelays([{ stopId: 'B', departure: { delay: 60 } }], 'loop');
    expect(new Set(delays)).toEqual(new Set(['scheduled']));
  });
});

describe('trip matching', () => {
  it('uses the start date', () => {
    const trip = { tripId: 'line', startDate: '20270113' };
    expect(listMatchedTrips([{ trip }])).toEqual(['2027-01-13 f:line']);
  });

  it.each([
    { tripId: 'line', date: '2027-01-12', time: '08:00', expected: '2027-01-12 f:line' },
    { tripId: 'line', date: '2027-01-12', time: '23:30', expected: '2027-01-13 f:line' },
    { tripId: 'night', date: '2027-01-13', time: '01:35', expected: '2027-01-12 f:night' },
  ])('takes the nearest instance of $tripId at $time', ({ tripId, date, time, expected }) => {
    expect(listMatchedTrips([{ trip: { tripId } }], toInstant(date, time))).toEqual([expected]);
  });

  it('selects a run of a frequency-based trip by its start time', () => {
    const trip = { tripId: 'shuttle', startTime: '09:10:00' };
    expect(listMatchedTrips([{ trip }])).toEqual(['2027-01-12 f:shuttle@33000']);
  });

  it('keeps the other entities when one cannot be matched', () => {
    const tripUpdates = [{ trip: { tripId: 'unknown' } }, { trip: { tripId: 'line' } }];
    expect(listMatchedTrips(tripUpdates)).toEqual(['2027-01-12 f:line']);
  });

  it.each([
    { tripId: 'unknown' },
    { routeId: 'R1' },
    { tripId: 'line', startDate: '20270231' },
    { tripId: 'line', startDate: '20300101' },
  ])('counts %j as unmatched', (trip) => {
    expect(buildPredictions(index, [{ trip }], NOW).get('f')?.unmatchedEntityCount).toBe(1);
  });
});

describe('getMessageTimestamp', () => {
  it.each([
    { timestamp: 900, expected: 900_000 },
    { timestamp: undefined, expected: 1_000_000 },
    { timestamp: 5000, expected: 1_000_000 },
  ])('returns $expected for the timestamp $timestamp', ({ timestamp, expected }) => {
    const message = { header: { gtfsRealtimeVersion: '2.0', timestamp } };
    expect(getMessageTimestamp(message, 1_000_000)).toBe(expected);
  });
});
