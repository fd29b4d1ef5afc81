import type {
  BusAlert,
  BusDeparturesResponse,
  BusTripResponse,
} from '@campus/domain/bus/responses';
import type { BusSchedule } from '@campus/domain/bus/schedule';
import type { TripReference } from '@campus/domain/bus/trip-instance';

/** Each method rejects when the request fails. */
export type BusSource = {
  fetchSchedule: () => Promise<BusSchedule>;
  fetchDepartures: (stopIds: string[]) => Promise<BusDeparturesResponse>;
  fetchTrip: (trip: TripReference) => Promise<BusTripResponse>;
  fetchAlerts: () => Promise<BusAlert[]>;
};
