import { describe, expect, it } from 'vitest';

import { buildIndex, buildPredictions, TEST_FEED } from '../../test/bus-builders.ts';
import { toInstant } from '../time.ts';
import { listActiveAlerts } from './alerts.ts';
import { buildBoard, type BoardQuery } from './board.ts';
import { listDepartures } from './departures.ts';
import type { RealtimeAlert, TripUpdate } from './realtime-message.ts';

const stopIds = ['f:A'];
const DOWNLOADED_AT = toInstant('2027-01-12', '09:00');
const index = buildIndex([
  { id: 'first', startTime: '09:05' },
  { id: 'second', startTime: '09:30' },
]);

function getBoard(time: string, query: Partial<BoardQuery> = {}) {
  const now = toInstant('2027-01-12', time);
  return buildBoard(index, { stopIds, download: null, alerts: [], now, ...query });
}

function getNextDeparture(time: string, tripUpdate: TripUpdate) {
  const predictions = buildPredictions(index, [tripUpdate], DOWNLOADED_AT);
  const { items } = listDepartures(index, { stopIds, predictions, now: DOWNLOADED_AT });
  const download = { departures: items, fetchedAt: DOWNLOADED_AT };
  return getBoard(time, { download }).directions[0]?.departures[0];
}

function listAlertsAt(time: string, alert: RealtimeAlert) {
  const message = { header: { gtfsRealtimeVersion: '2.0' }, entity: [{ id: '1', alert }] };
  return getBoard(time, { alerts: listActiveAlerts(index, TEST_FEED, message, DOWNLOADED_AT) })
    .alerts;
}

describe('departures', () => {
  const delayed = { trip: { tripId: 'second' }, delay: 240 };

  it('uses the schedule without a download', () => {
    expect(getBoard('09:00').directions[0]?.departures[0]?.tripId).toBe('f:first');
  });

  it('removes a downloaded departure once it has left', () => {
    expect(getNextDeparture('09:06', delayed)?.tripId).toBe('f:second');
  });

  it('keeps a downloaded delay for 10 minutes', () => {
    expect(getNextDeparture('09:10', delayed)?.delaySec).toBe(240);
  });

  it('drops a downloaded delay after 10 minutes', () => {
    expect(getNextDeparture('09:11', delayed)?.delaySec).toBeNull();
  });

  it('keeps a downloaded cancellation after 10 minutes', () => {
    const trip = { tripId: 'second', scheduleRelationship: 'CANCELED' };
    expect(getNextDeparture('09:25', { trip })?.status).toBe('canceled');
  });

  it('separates the directions in which a loop passes a stop', () => {
    const stopTimeOverrides = { 1: { headsign: '大学' }, 3: { headsign: '駅' } };
    const loop = buildIndex([
      { id: 'T', startTime: '09:30', stopIds: [...'ABCBA'], stopTimeOverrides },
    ]);
    const query = { stopIds: ['f:B'], download: null, alerts: [], now: DOWNLOADED_AT };
    expect(buildBoard(loop, query).directions.map((item) => item.headsign)).toEqual(['大学', '駅']);
  });
});

it.each([
  { time: '09:30', expected: false },
  { time: '09:31', expected: true },
])('reports hasServiceEnded as $expected at $time', ({ time, expected }) => {
  expect(getBoard(time).hasServiceEnded).toBe(expected);
});

it.each([
  { date: '2027-12-31', expected: 0 },
  { date: '2028-01-01', expected: 1 },
])('reports $expected expired timetables on $date', ({ date, expected }) => {
  expect(getBoard('09:00', { now: toInstant(date) }).expiredFeeds).toHaveLength(expected);
});

describe('alerts', () => {
  it('includes an alert for a route of the stop', () => {
    expect(listAlertsAt('09:00', { informedEntity: [{ routeId: 'R1' }] })).toHaveLength(1);
  });

  it('omits an alert for another route', () => {
    expect(listAlertsAt('09:00', { informedEntity: [{ routeId: 'R2' }] })).toEqual([]);
  });

  it('omits a cached alert that has ended', () => {
    const activePeriod = [{ end: toInstant('2027-01-12', '09:05') / 1000 }];
    expect(listAlertsAt('09:05', { activePeriod, informedEntity: [{ routeId: 'R1' }] })).toEqual(
      [],
    );
  });
});
