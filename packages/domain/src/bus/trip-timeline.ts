import type { Instant } from '../time.ts';
import { listRelevantAlerts } from './alerts.ts';
import { isExistingDate } from './gtfs-values.ts';
import { NO_PREDICTIONS } from './predictions.ts';
import type { BusAlert, BusDeparture, BusStopVisit, BusTripResponse } from './responses.ts';
import { getReferencedItem, type ScheduleIndex } from './schedule-index.ts';
import type { BusRoute, BusStop, BusStopTime } from './schedule.ts';
import { createStopVisit, dropExpiredDelay, getPredictedTime } from './stop-visit.ts';
import { findTripInstance, getTripKey, type TripReference } from './trip-instance.ts';

export type TimelineStop = { stop: BusStop; stopTime: BusStopTime; visit: BusStopVisit };

export type TripTimeline = {
  route: BusRoute;
  stops: TimelineStop[];
  /** Estimated from the predicted times. */
  passedStopCount: number;
  alerts: BusAlert[];
};

export type TimelineQuery = TripReference & {
  /** The server's last answer for the trip, or null when there is none. */
  download: BusTripResponse | null;
  /** A cached board, which reports a cancellation when there is no `download`. */
  boardDepartures: BusDeparture[];
  alerts: BusAlert[];
  now: Instant;
};

function predictVisit(visit: BusStopVisit, query: TimelineQuery): BusStopVisit {
  const downloaded = query.download?.stops.find((stop) => stop.stopSequence === visit.stopSequence);
  if (downloaded) return dropExpiredDelay(downloaded, query.now);
  const isCanceled = query.boardDepartures.some(
    (departure) => departure.status === 'canceled' && getTripKey(departure) === getTripKey(query),
  );
  return isCanceled ? { ...visit, status: 'canceled' } : visit;
}

/** Returns null when the trip is unknown or does not run on `serviceDate`. */
export function buildTripTimeline(index: ScheduleIndex, query: TimelineQuery): TripTimeline | null {
  const { tripId, serviceDate, now } = query;
  const trip = index.tripsById.get(tripId);
  const instance = trip && isExistingDate(serviceDate) && findTripInstance(trip, serviceDate);
  if (!instance) return null;

  const { pattern } = instance.trip;
  const stops = pattern.stopTimes.map((stopTime, stopIndex) => {
    const visit = createStopVisit(instance, { pattern, stopTime, stopIndex }, NO_PREDICTIONS, now);
    const stop = getReferencedItem(index.stopsById, stopTime.stopId);
    return { stop, stopTime, visit: predictVisit(visit, query) };
  });
  const upcomingIndex = stops.findIndex(({ visit }) => getPredictedTime(visit) >= now);

  const subject = {
    routeId: pattern.routeId,
    directionId: pattern.directionId,
    tripIds: [tripId],
    stopIds: stops.map(({ stop }) => stop.id),
  };
  return {
    route: pattern.route,
    stops,
    passedStopCount: upcomingIndex === -1 ? stops.length : upcomingIndex,
    alerts: listRelevantAlerts(index, query.alerts, [subject], now),
  };
}
