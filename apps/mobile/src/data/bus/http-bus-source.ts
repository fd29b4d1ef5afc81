import type { ApiClient } from '../api/api-client';
import {
  isBusAlertsResponse,
  isBusDeparturesResponse,
  isBusSchedule,
  isBusTripResponse,
} from '../api/validators.generated';
import type { BusSource } from './bus-source';

// A realtime request must end well before the next refresh starts.
const REALTIME_TIMEOUT_MS = 8000;

export function createHttpBusSource(apiClient: ApiClient): BusSource {
  return {
    fetchSchedule: () => apiClient.getJson({ path: '/bus/schedule', isValidBody: isBusSchedule }),
    fetchDepartures: (stopId) =>
      apiClient.getJson({
        path: '/bus/departures',
        query: { stopId },
        isValidBody: isBusDeparturesResponse,
        timeoutMs: REALTIME_TIMEOUT_MS,
      }),
    fetchTrip: ({ tripId, serviceDate }) =>
      apiClient.getJson({
        path: '/bus/trip',
        query: { tripId, serviceDate },
        isValidBody: isBusTripResponse,
        timeoutMs: REALTIME_TIMEOUT_MS,
      }),
    fetchAlerts: () =>
      apiClient.getJson({
        path: '/bus/alerts',
        isValidBody: isBusAlertsResponse,
        timeoutMs: REALTIME_TIMEOUT_MS,
      }),
  };
}
