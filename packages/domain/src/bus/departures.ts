import { addDays, HOUR_MS, toLocalDate, type Instant, type LocalDate } from '../time.ts';
import { groupBy } from './group-by.ts';
import type { PredictionsByFeedId } from './predictions.ts';
import type { BusDeparture, BusDeparturesResponse } from './responses.ts';
import {
  isDeparture,
  listPatternStops,
  type PatternStop,
  type ScheduleIndex,
} from './schedule-index.ts';
import {
  createStopVisit,
  findTripPrediction,
  getFeedTimestamp,
  getPredictedTime,
  isServed,
} from './stop-visit.ts';
import {
  getDepartureTime,
  getServiceDayStart,
  listTripInstances,
  PREVIOUS_SERVICE_DATE_COUNT,
} from './trip-instance.ts';

const WINDOW_MS = 3 * HOUR_MS;
const MIN_DEPARTURE_COUNT = 3;
// Three weeks hold three departures of a route that runs once a week.
const MAX_LOOKAHEAD_DAY_COUNT = 21;

export type DepartureQuery = { stopIds: string[]; predictions: PredictionsByFeedId; now: Instant };

type Direction = Pick<BusDeparture, 'routeId' | 'directionId' | 'headsign'>;

/** The headsign is part of the key because a loop passes a stop in both directions on one trip. */
export function getDirectionKey({ routeId, directionId, headsign }: Direction): string {
  return JSON.stringify([routeId, directionId, headsign]);
}

export function sortByPredictedTime(departures: BusDeparture[]): BusDeparture[] {
  return departures
    .map((departure) => ({ departure, predictedTime: getPredictedTime(departure) }))
    .sort((first, second) => first.predictedTime - second.predictedTime)
    .map(({ departure }) => departure);
}

function getDirection({ pattern, stopTime }: PatternStop): Direction {
  return {
    routeId: pattern.routeId,
    directionId: pattern.directionId,
    headsign: stopTime.headsign,
  };
}

function listUpcomingOnDate(
  patternStop: PatternStop,
  serviceDate: LocalDate,
  { predictions, now }: DepartureQuery,
): BusDeparture[] {
  return listTripInstances(patternStop.pattern, serviceDate)
    .filter((instance) => {
      const prediction = findTripPrediction(instance, predictions);
      if (prediction) return prediction.kind !== 'deleted';
      return getDepartureTime(instance, patternStop.stopTime) >= now;
    })
    .map((instance) => ({
      ...getDirection(patternStop),
      headsignEn: patternStop.stopTime.headsignEn,
      tripId: instance.trip.id,
      serviceDate,
      ...createStopVisit(instance, patternStop, predictions, now),
    }))
    .filter((departure) => getPredictedTime(departure) >= now);
}

/** Returns the later of the window's end and the time of the third served departure. */
function getCutoffTime(departures: BusDeparture[], now: Instant): Instant {
  const lastRequired = sortByPredictedTime(departures.filter(isServed))[MIN_DEPARTURE_COUNT - 1];
  return lastRequired ? Math.max(now + WINDOW_MS, getPredictedTime(lastRequired)) : Infinity;
}

function listDirectionDepartures(patternStops: PatternStop[], query: DepartureQuery) {
  const today = toLocalDate(query.now);
  const departures: BusDeparture[] = [];
  let cutoffTime = Infinity;

  for (let offset = -PREVIOUS_SERVICE_DATE_COUNT; offset <= MAX_LOOKAHEAD_DAY_COUNT; offset += 1) {
    const serviceDate = addDays(today, offset);
    const isAfterCutoff = patternStops.every(
      ({ pattern }) => getServiceDayStart(serviceDate, pattern.feed.timeZone) > cutoffTime,
    );
    if (isAfterCutoff) break;
    departures.push(
      ...patternStops.flatMap((stop) => listUpcomingOnDate(stop, serviceDate, query)),
    );
    cutoffTime = getCutoffTime(departures, query.now);
  }
  return departures.filter((departure) => getPredictedTime(departure) <= cutoffTime);
}

/**
 * Returns the departures of the next three hours, and at least the next three of each route and
 * direction, sorted by predicted time.
 */
export function listDepartures(index: ScheduleIndex, query: DepartureQuery): BusDeparturesResponse {
  const patternStops = listPatternStops(index, query.stopIds).filter(isDeparture);
  const directions = groupBy(patternStops, (stop) => getDirectionKey(getDirection(stop)));
  const departures = [...directions.values()].flatMap((directionStops) =>
    listDirectionDepartures(directionStops, query),
  );
  const feedIds = query.stopIds.flatMap((stopId) => index.stopsById.get(stopId)?.feedId ?? []);
  return {
    items: sortByPredictedTime(departures),
    feedTimestamp: getFeedTimestamp(query.predictions, feedIds),
  };
}
