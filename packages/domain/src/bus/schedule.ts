import type { Static } from 'typebox';

import type {
  BusFeedSchema,
  BusPatternSchema,
  BusRouteSchema,
  BusScheduleSchema,
  BusServiceSchema,
  BusStopSchema,
  BusStopTimeSchema,
  BusTripSchema,
} from '../api/bus-schedule-schema.ts';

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
