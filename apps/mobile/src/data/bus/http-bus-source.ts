import {
  BusAlertsResponseSchema,
  BusDeparturesResponseSchema,
  BusTripResponseSchema,
} from '@campus/domain/bus/responses';
import { BusScheduleSchema, type BusSchedule } from '@campus/domain/bus/schedule';
import { Type, type Static, type TArray, type TSchema } from 'typebox';
import { Check } from 'typebox/value';

import type { ApiClient } from '../api/api-client';
import type { ApiResult } from '../api/api-result';
import { processInBatches } from '../batches';
import type { BusSource } from './bus-source';

// A realtime request must end well before the next refresh starts.
const REALTIME_TIMEOUT_MS = 8000;
const CHECK_BATCH_SIZE = 10;

const UncheckedItemsSchema = Type.Array(Type.Unknown());
const ScheduleEnvelopeSchema = Type.Object({
  feeds: UncheckedItemsSchema,
  routes: UncheckedItemsSchema,
  stops: UncheckedItemsSchema,
  services: UncheckedItemsSchema,
  patterns: UncheckedItemsSchema,
  trips: UncheckedItemsSchema,
});

/** Checks the items in batches, because one task for a city's schedule blocks the interface. */
async function fetchSchedule(apiClient: ApiClient): Promise<ApiResult<BusSchedule>> {
  const result = await apiClient.getJson({ path: '/bus/schedule', schema: ScheduleEnvelopeSchema });
  if (result.kind !== 'ok') return result;

  let invalidItemCount = 0;
  async function selectValidItems<Item extends TSchema>(schema: TArray<Item>, items: unknown[]) {
    const validItems: Static<Item>[] = [];
    await processInBatches(items, CHECK_BATCH_SIZE, (batch) => {
      validItems.push(...batch.filter((item) => Check(schema.items, item)));
    });
    invalidItemCount += items.length - validItems.length;
    return validItems;
  }

  const { properties } = BusScheduleSchema;
  const body = {
    feeds: await selectValidItems(properties.feeds, result.body.feeds),
    routes: await selectValidItems(properties.routes, result.body.routes),
    stops: await selectValidItems(properties.stops, result.body.stops),
    services: await selectValidItems(properties.services, result.body.services),
    patterns: await selectValidItems(properties.patterns, result.body.patterns),
    trips: await selectValidItems(properties.trips, result.body.trips),
  };
  return invalidItemCount > 0
    ? { kind: 'invalid_body', reason: 'schema_mismatch' }
    : { kind: 'ok', body };
}

export function createHttpBusSource(apiClient: ApiClient): BusSource {
  return {
    fetchSchedule: () => fetchSchedule(apiClient),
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
