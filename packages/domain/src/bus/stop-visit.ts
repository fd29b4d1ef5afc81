import { MINUTE_MS, SECOND_MS, toIsoString, type Instant } from '../time.ts';
import type { PredictionsByFeedId, StopPrediction, TripPrediction } from './predictions.ts';
import type { BusStopVisit } from './responses.ts';
import type { PatternStop } from './schedule-index.ts';
import { getDepartureTime, getTripKey, type TripInstance } from './trip-instance.ts';

const OUTDATED_AGE_MS = 2 * MINUTE_MS;
const EXPIRED_AGE_MS = 10 * MINUTE_MS;

const UNKNOWN_PREDICTION: StopPrediction = { status: 'scheduled', delaySec: null };

export type Freshness = 'current' | 'outdated' | 'expired';

export function getFreshness(timestamp: Instant, now: Instant): Freshness {
  if (now - timestamp > EXPIRED_AGE_MS) return 'expired';
  return now - timestamp > OUTDATED_AGE_MS ? 'outdated' : 'current';
}

export function getPredictedTime({ scheduledTime, delaySec }: BusStopVisit): Instant {
  return Date.parse(scheduledTime) + (delaySec ?? 0) * SECOND_MS;
}

/** False when the trip is canceled or passes the stop. */
export function isServed({ status }: BusStopVisit): boolean {
  return status === 'scheduled' || status === 'live';
}

/** Drops a delay whose message has expired. A cancellation and a skipped stop remain. */
export function dropExpiredDelay<Visit extends BusStopVisit>(visit: Visit, now: Instant): Visit {
  if (visit.status !== 'live' || visit.fetchedAt === null) return visit;
  if (getFreshness(Date.parse(visit.fetchedAt), now) !== 'expired') return visit;
  return { ...visit, ...UNKNOWN_PREDICTION, fetchedAt: null };
}

export function findTripPrediction(
  { trip, serviceDate }: TripInstance,
  predictions: PredictionsByFeedId,
): TripPrediction | undefined {
  const tripKey = getTripKey({ tripId: trip.id, serviceDate });
  return predictions.get(trip.pattern.feed.id)?.tripsByKey.get(tripKey);
}

function getStopPrediction(trip: TripPrediction | undefined, stopIndex: number): StopPrediction {
  if (trip === undefined) return UNKNOWN_PREDICTION;
  if (trip.kind !== 'running') return { status: 'canceled', delaySec: null };
  return trip.stops[stopIndex] ?? UNKNOWN_PREDICTION;
}

export function createStopVisit(
  instance: TripInstance,
  { pattern, stopTime, stopIndex }: PatternStop,
  predictions: PredictionsByFeedId,
  now: Instant,
): BusStopVisit {
  const prediction = getStopPrediction(findTripPrediction(instance, predictions), stopIndex);
  const timestamp = predictions.get(pattern.feed.id)?.timestamp;
  const isPredicted = timestamp !== undefined && prediction.status !== 'scheduled';
  const visit = {
    stopId: stopTime.stopId,
    stopSequence: stopTime.stopSequence,
    scheduledTime: toIsoString(getDepartureTime(instance, stopTime)),
    ...prediction,
    fetchedAt: isPredicted ? toIsoString(timestamp) : null,
  };
  return dropExpiredDelay(visit, now);
}

/** Returns the oldest timestamp among `feedIds`, or null when none has realtime data. */
export function getFeedTimestamp(
  predictions: PredictionsByFeedId,
  feedIds: string[],
): string | null {
  const timestamps = feedIds.flatMap((feedId) => predictions.get(feedId)?.timestamp ?? []);
  return timestamps.length === 0 ? null : toIsoString(Math.min(...timestamps));
}
