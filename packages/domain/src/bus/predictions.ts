import { addDays, DAY_MS, listDates, SECOND_MS, toLocalDate, type Instant } from '../time.ts';
import { parseGtfsDate, parseGtfsTime } from './gtfs-values.ts';
import type {
  RealtimeMessage,
  StopTimeEvent,
  StopTimeUpdate,
  TripDescriptor,
  TripUpdate,
} from './realtime-message.ts';
import type { BusStopVisit } from './responses.ts';
import type { IndexedTrip, ScheduleIndex } from './schedule-index.ts';
import { getFrequencyTripId, qualifyId, type BusStopTime } from './schedule.ts';
import {
  findTripInstance,
  getArrivalTime,
  getDepartureTime,
  getEndTime,
  getTripKey,
  PREVIOUS_SERVICE_DATE_COUNT,
  type TripInstance,
} from './trip-instance.ts';

export type StopPrediction = Pick<BusStopVisit, 'status' | 'delaySec'>;

export type TripPrediction =
  | { kind: 'canceled' }
  | { kind: 'deleted' }
  /** `stops` is parallel to the pattern's `stopTimes`. */
  | { kind: 'running'; stops: StopPrediction[] };

export type FeedPredictions = {
  timestamp: Instant;
  tripsByKey: Map<string, TripPrediction>;
  unmatchedEntityCount: number;
};

export type PredictionsByFeedId = ReadonlyMap<string, FeedPredictions>;

export const NO_PREDICTIONS: PredictionsByFeedId = new Map();

// A larger difference from the schedule is a fault of the feed, such as a time in milliseconds.
const MAX_DELAY_SEC = DAY_MS / SECOND_MS / 2;

export function findTrip(
  index: ScheduleIndex,
  feedId: string,
  { tripId = '', startTime = '' }: TripDescriptor,
): IndexedTrip | undefined {
  const id = qualifyId(feedId, tripId);
  const startSec = parseGtfsTime(startTime);
  if (startSec === null) return index.tripsById.get(id);
  return index.tripsById.get(getFrequencyTripId(id, startSec)) ?? index.tripsById.get(id);
}

function findNearestInstance(trip: IndexedTrip, timestamp: Instant): TripInstance | null {
  const today = toLocalDate(timestamp);
  const startDate = addDays(today, -PREVIOUS_SERVICE_DATE_COUNT);
  const getDistance = (instance: TripInstance) =>
    Math.max(0, instance.startTime - timestamp, timestamp - getEndTime(instance));
  const instances = listDates({ startDate, endDate: addDays(today, 1) })
    .flatMap((date) => findTripInstance(trip, date) ?? [])
    .sort((first, second) => getDistance(first) - getDistance(second));
  return instances[0] ?? null;
}

function findInstance(
  trip: IndexedTrip,
  { startDate }: TripDescriptor,
  timestamp: Instant,
): TripInstance | null {
  if (!startDate) return findNearestInstance(trip, timestamp);
  const serviceDate = parseGtfsDate(startDate);
  return serviceDate === null ? null : findTripInstance(trip, serviceDate);
}

function findStopTime({ pattern }: IndexedTrip, update: StopTimeUpdate): BusStopTime | undefined {
  if (update.stopSequence !== undefined) {
    return pattern.stopTimes.find((stopTime) => stopTime.stopSequence === update.stopSequence);
  }
  const stopId = qualifyId(pattern.feed.id, update.stopId ?? '');
  const matches = pattern.stopTimes.filter((stopTime) => stopTime.stopId === stopId);
  // Without a sequence, an update for a stop that occurs twice is ambiguous.
  return matches.length === 1 ? matches[0] : undefined;
}

function getDelaySec(event: StopTimeEvent | undefined, scheduledTime: Instant): number | null {
  // Some producers write a time of 0 for an absent time.
  const delaySec = event?.time ? event.time - scheduledTime / SECOND_MS : event?.delay;
  return delaySec === undefined || Math.abs(delaySec) > MAX_DELAY_SEC ? null : delaySec;
}

function predictTrip(instance: TripInstance, tripUpdate: TripUpdate): TripPrediction {
  if (tripUpdate.trip.scheduleRelationship === 'CANCELED') return { kind: 'canceled' };
  if (tripUpdate.trip.scheduleRelationship === 'DELETED') return { kind: 'deleted' };

  const updatesByStopTime = new Map(
    tripUpdate.stopTimeUpdate?.map((update) => [findStopTime(instance.trip, update), update]),
  );
  let delaySec = getDelaySec({ delay: tripUpdate.delay }, instance.startTime);
  const stops: StopPrediction[] = [];
  for (const stopTime of instance.trip.pattern.stopTimes) {
    const update = updatesByStopTime.get(stopTime);
    if (update?.scheduleRelationship === 'SKIPPED') {
      stops.push({ status: 'skipped', delaySec: null });
      continue;
    }
    if (update?.scheduleRelationship === 'NO_DATA') {
      delaySec = null;
    } else if (update) {
      delaySec =
        getDelaySec(update.departure, getDepartureTime(instance, stopTime)) ??
        getDelaySec(update.arrival, getArrivalTime(instance, stopTime)) ??
        delaySec;
    }
    stops.push({ status: delaySec === null ? 'scheduled' : 'live', delaySec });
  }
  return { kind: 'running', stops };
}

/** Returns `receivedAt` for a message whose timestamp is absent or in the future. */
export function getMessageTimestamp({ header }: RealtimeMessage, receivedAt: Instant): Instant {
  return header.timestamp ? Math.min(header.timestamp * SECOND_MS, receivedAt) : receivedAt;
}

export function matchTripUpdates(
  index: ScheduleIndex,
  feedId: string,
  message: RealtimeMessage,
  receivedAt: Instant,
): FeedPredictions {
  const timestamp = getMessageTimestamp(message, receivedAt);
  const tripsByKey = new Map<string, TripPrediction>();
  let unmatchedEntityCount = 0;

  for (const { tripUpdate, isDeleted } of message.entity ?? []) {
    if (!tripUpdate || isDeleted) continue;
    const trip = findTrip(index, feedId, tripUpdate.trip);
    const instance = trip && findInstance(trip, tripUpdate.trip, timestamp);
    if (!instance) {
      unmatchedEntityCount += 1;
      continue;
    }
    const tripKey = getTripKey({ tripId: instance.trip.id, serviceDate: instance.serviceDate });
    tripsByKey.set(tripKey, predictTrip(instance, tripUpdate));
  }
  return { timestamp, tripsByKey, unmatchedEntityCount };
}
