import { Type } from 'typebox';

import {
  createNullableSchema,
  LocalDateSchema,
  NullableStringSchema,
  WeekdaySchema,
} from './primitives.ts';

export const BusFeedSchema = Type.Object({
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

export const BusRouteSchema = Type.Object({
  id: Type.String(),
  feedId: Type.String(),
  agencyId: NullableStringSchema,
  routeType: Type.Integer(),
  name: Type.String(),
  nameEn: NullableStringSchema,
  /** `#RRGGBB`. */
  color: createNullableSchema(Type.String({ pattern: '^#[0-9A-F]{6}$' })),
});

export const BusStopSchema = Type.Object({
  id: Type.String(),
  feedId: Type.String(),
  parentStationId: NullableStringSchema,
  name: Type.String(),
  nameEn: NullableStringSchema,
  nameKana: NullableStringSchema,
  lat: Type.Number(),
  lng: Type.Number(),
});

export const BusServiceSchema = Type.Object({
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
export const BusStopTimeSchema = Type.Object({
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
export const BusPatternSchema = Type.Object({
  id: Type.String(),
  routeId: Type.String(),
  directionId: createNullableSchema(Type.Integer()),
  stopTimes: Type.Array(BusStopTimeSchema),
});

export const BusTripSchema = Type.Object({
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
