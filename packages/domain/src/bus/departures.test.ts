import { describe, expect, it } from 'vitest';

import { buildIndex, buildPredictions } from '../../test/bus-builders.ts';
import { toInstant } from '../time.ts';
import { listDepartures, type DepartureQuery } from './departures.ts';
import { NO_PREDICTIONS } from './predictions.ts';
import type { TripUpdate } from './realtime-message.ts';
import type { ScheduleIndex } from './schedule-index.ts';

const NOW = toInstant('2027-01-12', '09:00');

function getBoard(index: ScheduleIndex, query: Partial<DepartureQuery> = {}) {
  return listDepartures(index, {
    stopIds: ['f:A'],
    predictions: NO_PREDICTIONS,
    now: NOW,
    ...query,
  });
}

function listTimes(index: ScheduleIndex, query: Partial<DepartureQuery> = {}) {
  return getBoard(index, query).items.map((item) => item.scheduledTime.slice(5, 16));
}

function buildTrips(...startTimes: string[]) {
  return startTimes.map((startTime) => ({ id: startTime, startTime }));
}

describe('scheduled departures', () => {
  it('reports an unknown delay without realtime data', () => {
    const { items } = getBoard(buildIndex(buildTrips('09:10')), { stopIds: ['f:B'] });
    expect(items[0]).toEqual({
      routeId: 'f:R1',
      stopId: 'f:B',
      tripId: 'f:09:10',
      serviceDate: '2027-01-12',
      stopSequence: 20,
      directionId: 0,
      headsign: '終点',
      headsignEn: null,
      scheduledTime: '2027-01-12T09:15:00+09:00',
      delaySec: null,
      status: 'scheduled',
      fetchedAt: null,
    });
  });

  it('has no feed timestamp without realtime data', () => {
    expect(getBoard(buildIndex(buildTrips('09:10'))).feedTimestamp).toBeNull();
  });

  it('lists every departure from now to three hours later', () => {
    const index = buildIndex(buildTrips('08:59', '09:00', '10:00', '11:00', '12:00', '12:01'));
    expect(listTimes(index)).toEqual(['01-12T09:00', '01-12T10:00', '01-12T11:00', '01-12T12:00']);
  });

  it('lists three departures of an infrequent route beside a frequent one', () => {
    const infrequentTrip = { id: 'evening', startTime: '18:00', routeId: 'R2' };
    const index = buildIndex([...buildTrips('09:10', '09:20', '09:30'), infrequentTrip]);
    expect(listTimes(index).slice(3)).toEqual(['01-12T18:00', '01-13T18:00', '01-14T18:00']);
  });

  it('lists a 25:30 trip of the previous service date at 01:00', () => {
    const now = toInstant('2027-01-13', '01:00');
    expect(getBoard(buildIndex(buildTrips('25:30')), { now }).items[0]).toMatchObject({
      serviceDate: '2027-01-12',
      scheduledTime: '2027-01-13T01:30:00+09:00',
    });
  });

  it('orders a trip after 24:00 among the trips of the next service date', () => {
    const now = toInstant('2027-01-13', '00:00');
    expect(listTimes(buildIndex(buildTrips('25:30', '0:45')), { now }).slice(0, 2)).toEqual([
      '01-13T00:45',
      '01-13T01:30',
    ]);
  });

  it("reads times in the agency's time zone", () => {
    const index = buildIndex(buildTrips('17:00'), { feed: { timeZone: 'America/Los_Angeles' } });
    expect(getBoard(index).items[0]).toMatchObject({
      serviceDate: '2027-01-11',
      scheduledTime: '2027-01-12T10:00:00+09:00',
    });
  });

  it('keeps the wall-clock time on the day that daylight saving starts', () => {
    const index = buildIndex(buildTrips('08:00'), { feed: { timeZone: 'America/Los_Angeles' } });
    const { items } = getBoard(index, { now: Date.parse('2027-03-14T00:00:00-08:00') });
    expect(items[0]?.scheduledTime).toBe('2027-03-15T00:00:00+09:00');
  });

  it('omits a removed date', () => {
    const index = buildIndex(buildTrips('10:00'), { service: { removedDates: ['2027-01-13'] } });
    expect(listTimes(index)).toEqual(['01-12T10:00', '01-14T10:00', '01-15T10:00']);
  });

  it('runs a service without a weekly rule on its added dates only', () => {
    const service = { weeklyRule: null, addedDates: ['2027-01-16'] };
    expect(listTimes(buildIndex(buildTrips('10:00'), { service }))).toEqual(['01-16T10:00']);
  });

  it('lists nothing after the calendar has ended', () => {
    expect(listTimes(buildIndex(buildTrips('10:00')), { now: toInstant('2028-01-01') })).toEqual(
      [],
    );
  });

  it('hides an arrival at the terminus', () => {
    expect(listTimes(buildIndex(buildTrips('10:00')), { stopIds: ['f:E'] })).toEqual([]);
  });

  it('hides a stop without pickup', () => {
    const trip = { id: 'T', startTime: '10:00', stopTimeOverrides: { 0: { canBoard: false } } };
    expect(listTimes(buildIndex([trip]))).toEqual([]);
  });

  it('lists both visits of a loop to one stop', () => {
    const index = buildIndex([{ id: 'T', startTime: '10:00', stopIds: [...'ABCBA'] }]);
    const { items } = getBoard(index, { stopIds: ['f:B'] });
    expect(items.slice(0, 2).map((item) => item.stopSequence)).toEqual([20, 40]);
  });
});

describe('predicted departures', () => {
  const index = buildIndex(buildTrips('08:55', '09:05', '13:00', '14:00'));

  function getPredictedBoard(tripUpdate: TripUpdate, timestamp = NOW) {
    return getBoard(index, { predictions: buildPredictions(index, [tripUpdate], timestamp) });
  }

  it('keeps a late bus listed after its scheduled time', () => {
    const { items } = getPredictedBoard({ trip: { tripId: '08:55' }, delay: 420 });
    expect(items[0]).toMatchObject({ tripId: 'f:08:55', status: 'live', delaySec: 420 });
  });

  it('omits an early bus that has left', () => {
    const { items } = getPredictedBoard({ trip: { tripId: '09:05' }, delay: -360 });
    expect(items[0]?.tripId).toBe('f:13:00');
  });

  it('sorts by predicted time', () => {
    const { items } = getPredictedBoard({ trip: { tripId: '08:55' }, delay: 900 });
    expect(items.slice(0, 2).map((item) => item.tripId)).toEqual(['f:09:05', 'f:08:55']);
  });

  it('lists a canceled trip in addition to three that run', () => {
    const { items } = getPredictedBoard({
      trip: { tripId: '09:05', scheduleRelationship: 'CANCELED' },
    });
    expect(items.map((item) => item.status)).toEqual([
      'canceled',
      'scheduled',
      'scheduled',
      'scheduled',
    ]);
  });

  it('hides a deleted trip', () => {
    const { items } = getPredictedBoard({
      trip: { tripId: '09:05', scheduleRelationship: 'DELETED' },
    });
    expect(items[0]?.tripId).toBe('f:13:00');
  });

  it("reports the feed's timestamp", () => {
    const board = getPredictedBoard({ trip: { tripId: '09:05' }, delay: 60 }, NOW - 20_000);
    expect(board.feedTimestamp).toBe('2027-01-12T08:59:40+09:00');
  });

  it('drops a delay that is over 10 minutes old', () => {
    const { items } = getPredictedBoard({ trip: { tripId: '09:05' }, delay: 60 }, NOW - 601_000);
    expect(items[0]).toMatchObject({ status: 'scheduled', delaySec: null, fetchedAt: null });
  });

  it('keeps a cancellation that is over 10 minutes old', () => {
    const trip = { tripId: '09:05', scheduleRelationship: 'CANCELED' };
    expect(getPredictedBoard({ trip }, NOW - 601_000).items[0]?.status).toBe('canceled');
  });
});
