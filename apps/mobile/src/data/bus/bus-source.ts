import type {
  BusAlertsResponse,
  BusDeparturesResponse,
  BusTripResponse,
} from '@campus/domain/bus/responses';
import type { BusSchedule } from '@campus/domain/bus/schedule';
import type { TripReference } from '@campus/domain/bus/trip-instance';

import type { ApiResult } from '../api/api-result';

export type BusSource = {
  fetchSchedule: () => Promise<ApiResult<BusSchedule>>;
  fetchDepartures: (stopId: string) => Promise<ApiResult<BusDeparturesResponse>>;
  fetchTrip: (trip: TripReference) => Promise<ApiResult<BusTripResponse>>;
  fetchAlerts: () => Promise<ApiResult<BusAlertsResponse>>;
};
