import { TZDate } from '@date-fns/tz';

import {
  getWeekday,
  HOUR_MS,
  isDateInRange,
  SECOND_MS,
  toInstant,
  type Instant,
  type LocalDate,
} from '../time.ts';
import type { IndexedPattern, IndexedService, IndexedTrip } from './schedule-index.ts';
import type { BusStopTime } from './schedule.ts';

/** One run of a trip on one service date. */
export type TripInstance = { trip: IndexedTrip; serviceDate: LocalDate; startTime: Instant };
export type TripReference = { tripId: string; serviceDate: LocalDate };

// A trip after 24:00 belongs to the previous service date, and an agency's own date can be one
// more day behind the date in Japan.
export const PREVIOUS_SERVICE_DATE_COUNT = 2;

export function getTripKey({ tripId, serviceDate }: TripReference): string {
  return `${serviceDate} ${tripId}`;
}

function isServiceActive(service: IndexedService, date: LocalDate): boolean {
  if (service.addedDates.has(date)) return true;
  if (service.weeklyRule === null || service.removedDates.has(date)) return false;
  const { weeklyRule } = service;
  return isDateInRange(date, weeklyRule) && weeklyRule.weekdays.includes(getWeekday(date));
}

/** GTFS counts from noon minus 12 hours, which is not midnight when daylight saving changes. */
export function getServiceDayStart(date: LocalDate, timeZone: string): Instant {
  // Time zone lookups are slow on Hermes, and Japan needs none.
  if (timeZone === 'Asia/Tokyo') return toInstant(date);
  const year = Number(date.slice(0, 4));
  const monthIndex = Number(date.slice(5, 7)) - 1;
  const noon = new TZDate(year, monthIndex, Number(date.slice(8)), 12, timeZone);
  return noon.getTime() - 12 * HOUR_MS;
}

/** Returns null when `trip` does not run on `serviceDate`. */
export function findTripInstance(trip: IndexedTrip, serviceDate: LocalDate): TripInstance | null {
  if (!isServiceActive(trip.service, serviceDate)) return null;
  const dayStart = getServiceDayStart(serviceDate, trip.pattern.feed.timeZone);
  return { trip, serviceDate, startTime: dayStart + trip.startSec * SECOND_MS };
}

export function listTripInstances(pattern: IndexedPattern, serviceDate: LocalDate): TripInstance[] {
  const dayStart = getServiceDayStart(serviceDate, pattern.feed.timeZone);
  const services = [...new Set(pattern.trips.map((trip) => trip.service))];
  const activeServices = services.filter((service) => isServiceActive(service, serviceDate));
  return pattern.trips
    .filter((trip) => activeServices.includes(trip.service))
    .map((trip) => ({ trip, serviceDate, startTime: dayStart + trip.startSec * SECOND_MS }));
}

export function getArrivalTime({ startTime }: TripInstance, stopTime: BusStopTime): Instant {
  return startTime + stopTime.arrivalOffsetSec * SECOND_MS;
}

export function getDepartureTime({ startTime }: TripInstance, stopTime: BusStopTime): Instant {
  return startTime + stopTime.departureOffsetSec * SECOND_MS;
}

export function getEndTime({ trip, startTime }: TripInstance): Instant {
  return startTime + (trip.pattern.stopTimes.at(-1)?.arrivalOffsetSec ?? 0) * SECOND_MS;
}
