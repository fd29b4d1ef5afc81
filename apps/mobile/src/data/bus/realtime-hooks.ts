import type {
  BusAlert,
  BusDeparturesResponse,
  BusTripResponse,
} from '@campus/domain/bus/responses';
import type { StopGroup } from '@campus/domain/bus/stop-groups';
import { getTripKey, type TripReference } from '@campus/domain/bus/trip-instance';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useAppContext } from '../app-context-hooks';
import { useIsInForeground, useIsOnline } from '../device-hooks';
import {
  downloadAlerts,
  downloadDepartures,
  downloadTrip,
  readCachedAlerts,
  readCachedDepartures,
  type Download,
} from './bus-downloads';

const REFRESH_INTERVAL_MS = 30_000;

export type Connection = 'ok' | 'offline' | 'failed';

export type RealtimeResource<Value> = {
  /** The last successful download. It outlives later failures. */
  download: Download<Value> | null;
  connection: Connection;
  refresh: () => Promise<unknown>;
};

/** Downloads every 30 s while the screen is focused, in the foreground and online. */
export function useRealtimeResource<Value>(
  key: string[],
  download: () => Promise<Download<Value>>,
  { isEnabled = true } = {},
): RealtimeResource<Value> {
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const isOnline = useIsOnline();
  const { data, dataUpdatedAt, errorUpdatedAt, refetch } = useQuery({
    queryKey: ['realtime', ...key],
    queryFn: download,
    enabled: isEnabled && isFocused && isInForeground && isOnline,
    refetchInterval: REFRESH_INTERVAL_MS,
    staleTime: 0,
  });
  // Unlike `isError`, this comparison stays true while the next attempt is in progress.
  const onlineConnection = errorUpdatedAt > dataUpdatedAt ? 'failed' : 'ok';
  return {
    download: data ?? null,
    connection: isOnline ? onlineConnection : 'offline',
    refresh: refetch,
  };
}

/** Reads the cache again on each mount, because a download does not announce its write. */
export function useCachedDeparturesQuery(
  stopName: string,
): UseQueryResult<Download<BusDeparturesResponse> | null> {
  const context = useAppContext();
  return useQuery({
    queryKey: ['cache', 'busDepartures', stopName],
    queryFn: () => readCachedDepartures(context, stopName),
    staleTime: 0,
  });
}

export function useDepartures(stop: StopGroup): RealtimeResource<BusDeparturesResponse> {
  const context = useAppContext();
  const { data: cachedDownload = null } = useCachedDeparturesQuery(stop.name);
  const resource = useRealtimeResource(['departures', ...stop.stopIds], () =>
    downloadDepartures(context, stop),
  );
  return { ...resource, download: resource.download ?? cachedDownload };
}

export function useAlerts(): RealtimeResource<BusAlert[]> {
  const context = useAppContext();
  const { data: cachedDownload = null } = useQuery({
    queryKey: ['cache', 'busAlerts'],
    queryFn: () => readCachedAlerts(context),
    staleTime: 0,
  });
  const resource = useRealtimeResource(['alerts'], () => downloadAlerts(context));
  return { ...resource, download: resource.download ?? cachedDownload };
}

export function useTrip(trip: TripReference): RealtimeResource<BusTripResponse> {
  const context = useAppContext();
  return useRealtimeResource(['trip', getTripKey(trip)], () => downloadTrip(context, trip));
}
