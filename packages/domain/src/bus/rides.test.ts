import { describe, expect, it } from 'vitest';

import { buildIndex, buildPredictions, type TripDefinition } from '../../test/bus-builders.ts';
import { toInstant } from '../time.ts';
import { applyTripPredictions, listBoardings, listRides } from './rides.ts';
import { findTripDetail } from './trip-detail.ts';

const serviceDate = '2027-01-12';
const NOW = toInstant(serviceDate, '09:00');
const LINE = { id: 'line', startTime: '09:00' };
const LOOP = { id: 'loop', startTime: '09:00', stopIds: [...'ABCBA'] };

const WHOLE_DAY = {
  serviceDate,
  earliestTime: toInstant(serviceDate),
  latestTime: toInstant(serviceDate, '23:59'),
};

function listSequences(trip: TripDefinition, originId: string, destinationId: string) {
  const boardings = listBoardings(buildIndex([trip]), { ...WHOLE_DAY, stopIds: [originId] });
  return listRides(boardings, [destinationId]).map(({ boarding, alighting }) => [
    boarding.stopSequence,
    alighting.stopSequence,
  ]);
}

describe('listBoardings', () => {
  it('includes both bounds of the window and nothing outside it', () => {
    const trips = ['08:59', '09:00', '10:00', '10:01'].map((time) => ({
      id: time,
      startTime: time,
    }));
    const window = { earliestTime: NOW, latestTime: toInstant(serviceDate, '10:00') };

    const boardings = listBoardings(buildIndex(trips), {
      ...window,
      serviceDate,
      stopIds: ['f:A'],
    });

    const departures = boardings.flatMap((patternBoardings) => patternBoardings.departures);
    expect(departures.map(({ instance }) => instance.trip.id)).toEqual(['f:09:00', 'f:10:00']);
  });
});

describe('listRides', () => {
  it('alights at the terminus', () => {
    expect(listSequences(LINE, 'f:B', 'f:E')).toEqual([[20, 50]]);
  });

  it('has no ride against the direction of travel', () => {
    expect(listSequences(LINE, 'f:C', 'f:B')).toEqual([]);
  });

  it('alights at the first visit of a loop to the destination', () => {
    expect(listSequences(LOOP, 'f:A', 'f:B')).toEqual([[10, 20]]);
  });

  it('boards at the last visit of a loop to the origin', () => {
    expect(listSequences(LOOP, 'f:B', 'f:A')).toEqual([[40, 50]]);
  });

  it('has no ride to a stop without drop-off', () => {
    const trip = { ...LINE, stopTimeOverrides: { 2: { canAlight: false } } };
    expect(listSequences(trip, 'f:A', 'f:C')).toEqual([]);
  });
});

describe('applyTripPredictions', () => {
  const index = buildIndex([LINE]);
  const stopTimeUpdate = [{ stopSequence: 30, arrival: { delay: 180 } }];
  const predictions = buildPredictions(index, [{ trip: { tripId: 'line' }, stopTimeUpdate }], NOW);
  const trip = findTripDetail(index, { tripId: 'f:line', serviceDate, predictions, now: NOW });

  function listPredictedRides(now: number) {
    const boardings = listBoardings(index, { ...WHOLE_DAY, stopIds: ['f:B'] });
    return listRides(boardings, ['f:D']).map((ride) =>
      applyTripPredictions(ride, trip ? [trip] : [], now),
    );
  }

  it('gives each end of the ride its own prediction', () => {
    expect(listPredictedRides(NOW)).toMatchObject([
      { boarding: { delaySec: null }, alighting: { delaySec: 180 } },
    ]);
  });

  it('drops an expired delay', () => {
    expect(listPredictedRides(NOW + 601_000)).toMatchObject([{ alighting: { delaySec: null } }]);
  });
});
