import type { Instant } from '../time.ts';
import type { PredictionsByFeedId } from './predictions.ts';
import type { BusTripResponse } from './responses.ts';
import type { ScheduleIndex } from './schedule-index.ts';
import { createStopVisit, getFeedTimestamp } from './stop-visit.ts';
import { findTripInstance, type TripReference } from './trip-instance.ts';

export type TripQuery = TripReference & { predictions: PredictionsByFeedId; now: Instant };

/** Returns null when the trip is unknown or does not run on `serviceDate`. */
export function findTripDetail(index: ScheduleIndex, query: TripQuery): BusTripResponse | null {
  const { tripId, serviceDate, predictions, now } = query;
  const trip = index.tripsById.get(tripId);
  const instance = trip && findTripInstance(trip, serviceDate);
  if (!instance) return null;

  const { pattern } = instance.trip;
  return {
    tripId,
    routeId: pattern.routeId,
    serviceDate,
    stops: pattern.stopTimes.map((stopTime, stopIndex) =>
      createStopVisit(instance, { pattern, stopTime, stopIndex }, predictions, now),
    ),
    feedTimestamp: getFeedTimestamp(predictions, [pattern.feed.id]),
  };
}
