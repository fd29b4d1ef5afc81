import type { RealtimeAlert, RealtimeEntity } from '@campus/domain/bus/realtime-message';
import type { BusSchedule } from '@campus/domain/bus/schedule';
import { createScheduleIndex } from '@campus/domain/bus/schedule-index';
import type { Instant } from '@campus/domain/time';

import type { ApiFailure, ApiResult } from '../../src/data/api/api-result';
import { BUNDLED_BUS_SCHEDULE } from '../../src/data/bus/bundled-schedule';
import type { BusSource } from '../../src/data/bus/bus-source';
import type { Clock } from '../../src/platform/clock/clock';
import { createInMemoryBusSource } from './in-memory-bus-source';

/**
 * Serves the bundled schedule, without a realtime feed until a trip or an alert is set.
 * `gtfsTripId` has no feed prefix: `clockwise-weekday-0950` leaves Tsukuba Center at 09:50.
 */
export type FakeBusSource = BusSource & {
  /** The name of each method that was called, in order. */
  requests: (keyof BusSource)[];
  setSchedule: (schedule: BusSchedule) => void;
  setTripDelay: (gtfsTripId: string, delaySec: number) => void;
  cancelTrip: (gtfsTripId: string) => void;
  addAlert: (alert: RealtimeAlert) => void;
  /** By default the feed's timestamp is the current time. */
  setFeedTimestamp: (timestamp: Instant) => void;
  /** Every request returns `failure` until it is set to null. */
  setFailure: (failure: ApiFailure | null) => void;
};

export function createFakeBusSource(clock: Pick<Clock, 'getNow'>): FakeBusSource {
  const requests: (keyof BusSource)[] = [];
  const entitiesById = new Map<string, RealtimeEntity>();
  let index = createScheduleIndex(BUNDLED_BUS_SCHEDULE);
  let feedTimestamp: Instant | null = null;
  let currentFailure: ApiFailure | null = null;

  const source = createInMemoryBusSource(() => {
    const now = clock.getNow();
    const [feed] = index.schedule.feeds;
    const message = {
      header: { gtfsRealtimeVersion: '2.0', timestamp: Math.floor((feedTimestamp ?? now) / 1000) },
      entity: [...entitiesById.values()],
    };
    return { index, realtime: feed && entitiesById.size > 0 ? { feed, message } : null, now };
  });

  async function respond<Body>(method: keyof BusSource, result: Promise<ApiResult<Body>>) {
    requests.push(method);
    return currentFailure ?? result;
  }

  function setEntity(entity: RealtimeEntity) {
    entitiesById.set(entity.id, entity);
  }

  return {
    requests,
    fetchSchedule: () => respond('fetchSchedule', source.fetchSchedule()),
    fetchDepartures: (stopId) => respond('fetchDepartures', source.fetchDepartures(stopId)),
    fetchTrip: (trip) => respond('fetchTrip', source.fetchTrip(trip)),
    fetchAlerts: () => respond('fetchAlerts', source.fetchAlerts()),
    setSchedule(schedule) {
      index = createScheduleIndex(schedule);
    },
    setTripDelay(tripId, delay) {
      setEntity({ id: tripId, tripUpdate: { trip: { tripId }, delay } });
    },
    cancelTrip(tripId) {
      setEntity({ id: tripId, tripUpdate: { trip: { tripId, scheduleRelationship: 'CANCELED' } } });
    },
    addAlert(alert) {
      setEntity({ id: `alert-${entitiesById.size}`, alert });
    },
    setFeedTimestamp(timestamp) {
      feedTimestamp = timestamp;
    },
    setFailure(failure) {
      currentFailure = failure;
    },
  };
}
