import { listActiveAlerts } from '@campus/domain/bus/alerts';
import { listDepartures } from '@campus/domain/bus/departures';
import { matchTripUpdates, NO_PREDICTIONS } from '@campus/domain/bus/predictions';
import type { RealtimeMessage } from '@campus/domain/bus/realtime-message';
import type { BusFeed } from '@campus/domain/bus/schedule';
import type { ScheduleIndex } from '@campus/domain/bus/schedule-index';
import { findTripDetail } from '@campus/domain/bus/trip-detail';
import type { Instant } from '@campus/domain/time';

import type { BusSource } from '../../src/data/bus/bus-source';

export type InMemoryBusState = {
  index: ScheduleIndex;
  /** Null for a server without a realtime feed. */
  realtime: { feed: BusFeed; message: RealtimeMessage } | null;
  now: Instant;
};

const NOT_FOUND = { kind: 'http_status', status: 404 } as const;

function getPredictions({ index, realtime, now }: InMemoryBusState) {
  if (realtime === null) return NO_PREDICTIONS;
  const { feed, message } = realtime;
  return new Map([[feed.id, matchTripUpdates(index, feed.id, message, now)]]);
}

/** Answers by the same rules as the server, from the state that `getState` returns. */
export function createInMemoryBusSource(getState: () => InMemoryBusState): BusSource {
  return {
    async fetchSchedule() {
      return { kind: 'ok', body: getState().index.schedule };
    },
    async fetchDepartures(stopId) {
      const state = getState();
      if (!state.index.stopsById.has(stopId)) return NOT_FOUND;
      const query = { stopIds: [stopId], predictions: getPredictions(state), now: state.now };
      return { kind: 'ok', body: listDepartures(state.index, query) };
    },
    async fetchTrip(trip) {
      const state = getState();
      const query = { ...trip, predictions: getPredictions(state), now: state.now };
      const body = findTripDetail(state.index, query);
      return body === null ? NOT_FOUND : { kind: 'ok', body };
    },
    async fetchAlerts() {
      const { index, realtime, now } = getState();
      const items = realtime ? listActiveAlerts(index, realtime.feed, realtime.message, now) : [];
      return { kind: 'ok', body: { items } };
    },
  };
}
