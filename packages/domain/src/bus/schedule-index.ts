import type { LocalDate } from '../time.ts';
import type {
  BusFeed,
  BusPattern,
  BusRoute,
  BusSchedule,
  BusService,
  BusStop,
  BusStopTime,
  BusTrip,
} from './schedule.ts';

export type IndexedService = Pick<BusService, 'id' | 'weeklyRule'> & {
  addedDates: ReadonlySet<LocalDate>;
  removedDates: ReadonlySet<LocalDate>;
};
export type IndexedTrip = BusTrip & { pattern: IndexedPattern; service: IndexedService };
export type IndexedPattern = BusPattern & { feed: BusFeed; route: BusRoute; trips: IndexedTrip[] };
export type PatternStop = { pattern: IndexedPattern; stopTime: BusStopTime; stopIndex: number };

/** A schedule with its references resolved. */
export type ScheduleIndex = {
  schedule: BusSchedule;
  feedsById: Map<string, BusFeed>;
  routesById: Map<string, BusRoute>;
  stopsById: Map<string, BusStop>;
  tripsById: Map<string, IndexedTrip>;
  patterns: IndexedPattern[];
  patternStopsByStopId: Map<string, PatternStop[]>;
};

class ScheduleReferenceError extends Error {
  override name = 'ScheduleReferenceError';
}

function indexById<Item extends { id: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

export function getReferencedItem<Item>(itemsById: Map<string, Item>, id: string): Item {
  const item = itemsById.get(id);
  if (item === undefined) {
    throw new ScheduleReferenceError(`The schedule references the undefined identifier "${id}".`);
  }
  return item;
}

/** Throws `ScheduleReferenceError` when `schedule` references an item that it does not define. */
export function createScheduleIndex(schedule: BusSchedule): ScheduleIndex {
  const feedsById = indexById(schedule.feeds);
  const routesById = indexById(schedule.routes);
  const servicesById = indexById(
    schedule.services.map((service): IndexedService => ({
      ...service,
      addedDates: new Set(service.addedDates),
      removedDates: new Set(service.removedDates),
    })),
  );

  const patterns = schedule.patterns.map((pattern): IndexedPattern => {
    const route = getReferencedItem(routesById, pattern.routeId);
    return { ...pattern, route, feed: getReferencedItem(feedsById, route.feedId), trips: [] };
  });
  const patternsById = indexById(patterns);

  const trips = schedule.trips.map((trip) => ({
    ...trip,
    pattern: getReferencedItem(patternsById, trip.patternId),
    service: getReferencedItem(servicesById, trip.serviceId),
  }));
  for (const trip of trips) trip.pattern.trips.push(trip);

  const patternStopsByStopId = new Map<string, PatternStop[]>(
    schedule.stops.map((stop) => [stop.id, []]),
  );
  for (const pattern of patterns) {
    pattern.stopTimes.forEach((stopTime, stopIndex) => {
      const patternStops = getReferencedItem(patternStopsByStopId, stopTime.stopId);
      patternStops.push({ pattern, stopTime, stopIndex });
    });
  }

  return {
    schedule,
    feedsById,
    routesById,
    stopsById: indexById(schedule.stops),
    tripsById: indexById(trips),
    patterns,
    patternStopsByStopId,
  };
}

export function listPatternStops(index: ScheduleIndex, stopIds: string[]): PatternStop[] {
  return [...new Set(stopIds)].flatMap((stopId) => index.patternStopsByStopId.get(stopId) ?? []);
}

/** Excludes a stop without pickup and the last stop of a trip. */
export function isDeparture({ pattern, stopTime, stopIndex }: PatternStop): boolean {
  return stopTime.canBoard && stopIndex < pattern.stopTimes.length - 1;
}
