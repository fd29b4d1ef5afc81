import type {
  BusAlert,
  BusDeparturesResponse,
  BusTripResponse,
} from '@campus/domain/bus/responses';
import type { StopGroup } from '@campus/domain/bus/stop-groups';
import type { TripReference } from '@campus/domain/bus/trip-instance';
import type { Instant } from '@campus/domain/time';

import { getErrorMessage } from '../../platform/logger/logger';
import { describeApiFailure, type ApiResult } from '../api/api-result';
import type { AppContext } from '../app-context';
import { readDocument, writeDocument } from '../content/document-repository';

export type Download<Value> = { value: Value; fetchedAt: Instant };

export const DEPARTURES_KEY_PREFIX = 'busDepartures:';
const ALERTS_KEY = 'busAlerts';

function getDeparturesKey(stopName: string): string {
  return `${DEPARTURES_KEY_PREFIX}${stopName}`;
}

/** Throws for a failure, which makes a query keep its previous data. */
export function getResponseBody<Body>(result: ApiResult<Body>): Body {
  if (result.kind !== 'ok') throw new Error(describeApiFailure(result));
  return result.body;
}

/** A full disk must not hide a successful download, so a failed write is only logged. */
async function cacheDownload<Value>(context: AppContext, key: string, value: Value) {
  const { clock, logger } = context.services;
  const download = { value, fetchedAt: clock.getNow() };
  try {
    await writeDocument(context.cacheDatabase, { key, ...download });
  } catch (error) {
    logger.logError(`Caching bus data failed: ${getErrorMessage(error)}`);
  }
  return download;
}

/** Merges the departures of the group's stops. `feedTimestamp` is the oldest among them. */
export async function downloadDepartures(
  context: AppContext,
  stop: StopGroup,
): Promise<Download<BusDeparturesResponse>> {
  const results = await Promise.all(
    stop.stopIds.map((id) => context.services.bus.fetchDepartures(id)),
  );
  const responses = results.map(getResponseBody);
  const feedTimestamps = responses
    .flatMap((response) => response.feedTimestamp ?? [])
    .sort((first, second) => Date.parse(first) - Date.parse(second));
  return cacheDownload(context, getDeparturesKey(stop.name), {
    items: responses.flatMap((response) => response.items),
    feedTimestamp: feedTimestamps[0] ?? null,
  });
}

export function readCachedDepartures(
  context: AppContext,
  stopName: string,
): Promise<Download<BusDeparturesResponse> | null> {
  return readDocument(context.cacheDatabase, getDeparturesKey(stopName));
}

export async function downloadAlerts(context: AppContext): Promise<Download<BusAlert[]>> {
  const { items } = getResponseBody(await context.services.bus.fetchAlerts());
  return cacheDownload(context, ALERTS_KEY, items);
}

export function readCachedAlerts(context: AppContext): Promise<Download<BusAlert[]> | null> {
  return readDocument(context.cacheDatabase, ALERTS_KEY);
}

export async function downloadTrip(
  { services }: AppContext,
  trip: TripReference,
): Promise<Download<BusTripResponse>> {
  const value = getResponseBody(await services.bus.fetchTrip(trip));
  return { value, fetchedAt: services.clock.getNow() };
}
