import {
  BusAlertsResponseSchema,
  BusDeparturesResponseSchema,
  BusTripResponseSchema,
} from '@campus/domain/bus/responses';
import { BusScheduleSchema } from '@campus/domain/bus/schedule';

import type { ApiClient } from '../api/api-client';
import type { BusSource } from './bus-source';

// A realtime request must end well before the next refresh starts.
const REALTIME_TIMEOUT_MS = 8000;

export function createHttpBusSource(apiClient: ApiClient): BusSource {
  return {
    fetchSchedule: () => apiClient.getJson({ path: '/bus/schedule', schema: BusScheduleSchema }),
    fetchDepartures: (stopId) =>
      apiClient.getJson({
        path: '/bus/departures',
        query: { stopId },
        schema: BusDeparturesResponseSchema,
        timeoutMs: REALTIME_TIMEOUT_MS,
      }),
    fetchTrip: ({ tripId, serviceDate }) =>
      apiClient.getJson({
        path: '/bus/trip',
        query: { tripId, serviceDate },
        schema: BusTripResponseSchema,
        timeoutMs: REALTIME_TIMEOUT_MS,
      }),
    fetchAlerts: () =>
      apiClient.getJson({
        path: '/bus/alerts',
        schema: BusAlertsResponseSchema,
        timeoutMs: REALTIME_TIMEOUT_MS,
      }),
  };
}
