import { toLocalDate, type Instant } from '../time.ts';
import { listRelevantAlerts } from './alerts.ts';
import { getDirectionKey, listDepartures, sortByPredictedTime } from './departures.ts';
import { groupBy } from './group-by.ts';
import { NO_PREDICTIONS } from './predictions.ts';
import type { BusAlert, BusDeparture } from './responses.ts';
import { listPatternStops, type ScheduleIndex } from './schedule-index.ts';
import type { BusFeed, BusRoute } from './schedule.ts';
import { dropExpiredDelay, getFreshness, getPredictedTime, isServed } from './stop-visit.ts';
import { getTripKey } from './trip-instance.ts';

export type BoardDirection = Pick<BusDeparture, 'headsign' | 'headsignEn'> & {
  key: string;
  route: BusRoute;
  departures: BusDeparture[];
};

export type Board = {
  directions: BoardDirection[];
  alerts: BusAlert[];
  feeds: BusFeed[];
  expiredFeeds: BusFeed[];
  /** True when the next bus leaves on a later date. */
  hasServiceEnded: boolean;
};

export type BoardQuery = {
  stopIds: string[];
  /** The server's last answer for `stopIds`, or null when there is none. */
  download: { departures: BusDeparture[]; fetchedAt: Instant } | null;
  alerts: BusAlert[];
  now: Instant;
};

function getDepartureKey(departure: BusDeparture): string {
  return `${getTripKey(departure)} ${departure.stopSequence}`;
}

/** Uses the download until it expires, then the schedule with the download's cancellations. */
function listBoardDepartures(index: ScheduleIndex, query: BoardQuery): BusDeparture[] {
  const { stopIds, download, now } = query;
  if (download !== null && getFreshness(download.fetchedAt, now) !== 'expired') {
    const departures = download.departures.map((departure) => dropExpiredDelay(departure, now));
    return sortByPredictedTime(departures.filter((item) => getPredictedTime(item) >= now));
  }

  const cancellations = new Map(
    download?.departures
      .filter((item) => !isServed(item))
      .map((item) => [getDepartureKey(item), item]),
  );
  const { items } = listDepartures(index, { stopIds, predictions: NO_PREDICTIONS, now });
  return items.map((departure) => cancellations.get(getDepartureKey(departure)) ?? departure);
}

/** Orders by route and headsign, so that a direction keeps its position as buses leave. */
function groupByDirection(index: ScheduleIndex, departures: BusDeparture[]): BoardDirection[] {
  const directions = [...groupBy(departures, getDirectionKey)].flatMap(([key, items]) => {
    const [first] = items;
    const route = first && index.routesById.get(first.routeId);
    if (!first || !route) return [];
    return {
      key,
      route,
      headsign: first.headsign,
      headsignEn: first.headsignEn,
      departures: items,
    };
  });
  return directions.sort((first, second) => (first.key < second.key ? -1 : 1));
}

export function buildBoard(index: ScheduleIndex, query: BoardQuery): Board {
  const today = toLocalDate(query.now);
  const departures = listBoardDepartures(index, query);
  const patterns = listPatternStops(index, query.stopIds).map(({ pattern }) => pattern);
  const feeds = [...new Set(patterns.map((pattern) => pattern.feed))];

  const tripIds = departures.map((departure) => departure.tripId);
  const subjects = patterns.map(({ routeId, directionId }) => ({
    routeId,
    directionId,
    tripIds,
    stopIds: query.stopIds,
  }));

  const nextDeparture = departures.find(isServed);
  return {
    directions: groupByDirection(index, departures),
    alerts: listRelevantAlerts(index, query.alerts, subjects, query.now),
    feeds,
    expiredFeeds: feeds.filter((feed) => feed.endDate < today),
    hasServiceEnded: !!nextDeparture && toLocalDate(getPredictedTime(nextDeparture)) > today,
  };
}
