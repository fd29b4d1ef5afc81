import { Type, type Static } from 'typebox';

import {
  createNullableSchema,
  LocalDateSchema,
  NullableStringSchema,
  WeekdaySchema,
} from '../api/primitives.ts';

const BusFeedSchema = Type.Object({
  id: Type.String(),
  name: Type.String(),
  nameEn: NullableStringSchema,
  timeZone: Type.String(),
  language: Type.String(),
  /** The date on which the timetable took effect, as `YYYY-MM` or `YYYY-MM-DD`. */
  timetableDate: Type.String({ pattern: '^\\d{4}-\\d{2}(-\\d{2})?$' }),
  /** The last service date that the timetable covers. */
  endDate: LocalDateSchema,
});

const BusRouteSchema = Type.Object({
  id: Type.String(),
  feedId: Type.String(),
  agencyId: NullableStringSchema,
  routeType: Type.Integer(),
  name: Type.String(),
  nameEn: NullableStringSchema,
  /** `#RRGGBB`. */
  color: createNullableSchema(Type.String({ pattern: '^#[0-9A-F]{6}$' })),
});

const BusStopSchema = Type.Object({
  id: Type.String(),
  feedId: Type.String(),
  parentStationId: NullableStringSchema,
  name: Type.String(),
  nameEn: NullableStringSchema,
  nameKana: NullableStringSchema,
  lat: Type.Number(),
  lng: Type.Number(),
});

const BusServiceSchema = Type.Object({
  id: Type.String(),
  weeklyRule: createNullableSchema(
    Type.Object({
      weekdays: Type.Array(WeekdaySchema),
      startDate: LocalDateSchema,
      endDate: LocalDateSchema,
    }),
  ),
  addedDates: Type.Array(LocalDateSchema),
  removedDates: Type.Array(LocalDateSchema),
});

/** Offsets count from the trip's `startSec`. */
const BusStopTimeSchema = Type.Object({
  stopId: Type.String(),
  stopSequence: Type.Integer(),
  arrivalOffsetSec: Type.Integer(),
  departureOffsetSec: Type.Integer(),
  headsign: Type.String(),
  headsignEn: NullableStringSchema,
  canBoard: Type.Boolean(),
  canAlight: Type.Boolean(),
});

/** The stop times that several trips share, ordered by `stopSequence`. */
const BusPatternSchema = Type.Object({
  id: Type.String(),
  routeId: Type.String(),
  directionId: createNullableSchema(Type.Integer()),
  stopTimes: Type.Array(BusStopTimeSchema),
});

const BusTripSchema = Type.Object({
  id: Type.String(),
  patternId: Type.String(),
  serviceId: Type.String(),
  /** The first departure, in seconds since the start of the service date. It may exceed 24 hours. */
  startSec: Type.Integer(),
});

export const BusScheduleSchema = Type.Object({
  feeds: Type.Array(BusFeedSchema),
  routes: Type.Array(BusRouteSchema),
  stops: Type.Array(BusStopSchema),
  services: Type.Array(BusServiceSchema),
  patterns: Type.Array(BusPatternSchema),
  trips: Type.Array(BusTripSchema),
});

export type BusFeed = Static<typeof BusFeedSchema>;
export type BusRoute = Static<typeof BusRouteSchema>;
export type BusStop = Static<typeof BusStopSchema>;
export type BusService = Static<typeof BusServiceSchema>;
export type BusStopTime = Static<typeof BusStopTimeSchema>;
export type BusPattern = Static<typeof BusPatternSchema>;
export type BusTrip = Static<typeof BusTripSchema>;
export type BusSchedule = Static<typeof BusScheduleSchema>;

export function qualifyId(feedId: string, gtfsId: string): string {
  return `${feedId}:${gtfsId}`;
}

/** Returns the identifier of one run of a trip that `frequencies.txt` repeats. */
export function getFrequencyTripId(tripId: string, startSec: number): string {
  return `${tripId}@${startSec}`;
}

export function mergeSchedules(schedules: BusSchedule[]): BusSchedule {
  return {
    feeds: schedules.flatMap((schedule) => schedule.feeds),
    routes: schedules.flatMap((schedule) => schedule.routes),
    stops: schedules.flatMap((schedule) => schedule.stops),
    services: schedules.flatMap((schedule) => schedule.services),
    patterns: schedules.flatMap((schedule) => schedule.patterns),
    trips: schedules.flatMap((schedule) => schedule.trips),
  };
}
