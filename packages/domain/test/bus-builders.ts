import { parseGtfsTime } from '../src/bus/gtfs-values.ts';
import { matchTripUpdates, type PredictionsByFeedId } from '../src/bus/predictions.ts';
import type { TripUpdate } from '../src/bus/realtime-message.ts';
import { createScheduleIndex, type ScheduleIndex } from '../src/bus/schedule-index.ts';
import type { BusFeed, BusPattern, BusService, BusStopTime } from '../src/bus/schedule.ts';
import type { Instant } from '../src/time.ts';

/** Identifiers have no feed prefix. The stops are 5 minutes and 10 sequence numbers apart. */
export type TripDefinition = {
  id: string;
  startTime: string;
  routeId?: string;
  stopIds?: string[];
  stopTimeOverrides?: Record<number, Partial<BusStopTime>>;
};

type IndexOptions = { service?: Partial<BusService>; feed?: Partial<BusFeed> };

const STOP_IDS = ['A', 'B', 'C', 'D', 'E'];
const STOP_INTERVAL_SEC = 300;

export const TEST_FEED: BusFeed = {
  id: 'f',
  name: 'テスト交通',
  nameEn: null,
  timeZone: 'Asia/Tokyo',
  language: 'ja',
  timetableDate: '2027-01-01',
  endDate: '2027-12-31',
};

const DAILY_SERVICE: BusService = {
  id: 'f:daily',
  weeklyRule: { weekdays: [1, 2, 3, 4, 5, 6, 7], startDate: '2027-01-01', endDate: '2027-12-31' },
  addedDates: [],
  removedDates: [],
};

function buildPattern(trip: TripDefinition): BusPattern {
  const { id, routeId = 'R1', stopIds = STOP_IDS, stopTimeOverrides = {} } = trip;
  return {
    id: `f:pattern-${id}`,
    routeId: `f:${routeId}`,
    directionId: 0,
    stopTimes: stopIds.map((stopId, stopIndex) => ({
      stopId: `f:${stopId}`,
      stopSequence: (stopIndex + 1) * 10,
      arrivalOffsetSec: stopIndex * STOP_INTERVAL_SEC,
      departureOffsetSec: stopIndex * STOP_INTERVAL_SEC,
      headsign: '終点',
      headsignEn: null,
      canBoard: true,
      canAlight: true,
      ...stopTimeOverrides[stopIndex],
    })),
  };
}

/** Builds feed `f`, with stops A to E and routes R1 and R2 (agency X) and R3 (agency Y). */
export function buildIndex(trips: TripDefinition[], options: IndexOptions = {}): ScheduleIndex {
  const names = { feedId: 'f', nameEn: null };
  return createScheduleIndex({
    feeds: [{ ...TEST_FEED, ...options.feed }],
    routes: Object.entries({ R1: 'X', R2: 'X', R3: 'Y' }).map(([name, agencyId]) => ({
      ...names,
      id: `f:${name}`,
      name,
      agencyId,
      routeType: 3,
      color: null,
    })),
    stops: STOP_IDS.map((name) => ({
      ...names,
      id: `f:${name}`,
      name,
      nameKana: null,
      parentStationId: null,
      lat: 36.1,
      lng: 140.1,
    })),
    services: [{ ...DAILY_SERVICE, ...options.service }],
    patterns: trips.map(buildPattern),
    trips: trips.map(({ id, startTime }) => ({
      id: `f:${id}`,
      patternId: `f:pattern-${id}`,
      serviceId: DAILY_SERVICE.id,
      startSec: parseGtfsTime(`${startTime}:00`) ?? Number.NaN,
    })),
  });
}

export function buildPredictions(
  index: ScheduleIndex,
  tripUpdates: TripUpdate[],
  timestamp: Instant,
): PredictionsByFeedId {
  const message = {
    header: { gtfsRealtimeVersion: '2.0', timestamp: timestamp / 1000 },
    entity: tripUpdates.map((tripUpdate, entityIndex) => ({ id: `${entityIndex}`, tripUpdate })),
  };
  return new Map([['f', matchTripUpdates(index, 'f', message, timestamp)]]);
}
