import { expect, it } from 'vitest';

import { buildIndex, buildPredictions } from '../../test/bus-builders.ts';
import { toInstant } from '../time.ts';
import { listDepartures } from './departures.ts';
import { findTripDetail } from './trip-detail.ts';
import { buildTripTimeline, type TimelineQuery } from './trip-timeline.ts';

const now = toInstant('2027-01-12', '09:07');
const reference = { tripId: 'f:T', serviceDate: '2027-01-12' };
const index = buildIndex([{ id: 'T', startTime: '09:00' }]);

function getTimeline(query: Partial<TimelineQuery> = {}) {
  const defaults = { ...reference, download: null, boardDepartures: [], alerts: [], now };
  return buildTripTimeline(index, { ...defaults, ...query });
}

it('counts the stops that the schedule has passed', () => {
  expect(getTimeline()?.passedStopCount).toBe(2);
});

it('does not count a stop that a late bus has yet to reach', () => {
  const predictions = buildPredictions(index, [{ trip: { tripId: 'T' }, delay: 240 }], now);
  const download = findTripDetail(index, { ...reference, predictions, now });
  expect(getTimeline({ download })?.passedStopCount).toBe(1);
});

it('takes a cancellation from the cached board when there is no download', () => {
  const trip = { tripId: 'T', scheduleRelationship: 'CANCELED' };
  const predictions = buildPredictions(index, [{ trip }], now);
  const boardDepartures = listDepartures(index, { stopIds: ['f:C'], predictions, now }).items;
  expect(getTimeline({ boardDepartures })?.stops[2]?.visit.status).toBe('canceled');
});

it.each([{ tripId: 'f:unknown' }, { serviceDate: '2030-01-01' }, { serviceDate: '2027-02-xx' }])(
  'returns null for %j',
  (query) => {
    expect(getTimeline(query)).toBeNull();
  },
);
