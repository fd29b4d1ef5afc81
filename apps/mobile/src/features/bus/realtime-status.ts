import { getFreshness } from '@campus/domain/bus/stop-visit';
import { MINUTE_MS, type Instant } from '@campus/domain/time';

import { useNow } from '../../data/device-hooks';
import type { RealtimeResource } from '../../data/bus/realtime-hooks';

export type RealtimeStatus = {
  kind: 'loading' | 'live' | 'outdated' | 'schedule_only' | 'offline' | 'failed';
  /** The feed's timestamp, or the time of the download when there is no feed. */
  updatedAt: Instant | null;
  hasDelays: boolean;
  /** The current minute, or the time of the download when that is later. */
  now: Instant;
};

type FeedResource = RealtimeResource<{ feedTimestamp: string | null }>;

function getStatusKind(
  { connection, download }: FeedResource,
  now: Instant,
): RealtimeStatus['kind'] {
  if (connection !== 'ok') return connection;
  // An old cached download says nothing about the feed until the pending refresh ends.
  if (download === null || getFreshness(download.fetchedAt, now) === 'expired') return 'loading';
  if (download.value.feedTimestamp === null) return 'schedule_only';
  if (getFreshness(download.fetchedAt, now) === 'outdated') return 'loading';
  const freshness = getFreshness(Date.parse(download.value.feedTimestamp), now);
  return freshness === 'current' ? 'live' : 'outdated';
}

export function useRealtimeStatus(resource: FeedResource): RealtimeStatus {
  const { download } = resource;
  const currentMinute = useNow();
  // A download dated after the current minute predates a correction of the device's clock.
  const isDownloadInMinute = download !== null && download.fetchedAt - currentMinute < MINUTE_MS;
  const now = isDownloadInMinute ? Math.max(currentMinute, download.fetchedAt) : currentMinute;
  const feedTimestamp = download?.value.feedTimestamp ?? null;
  const feedTime = feedTimestamp === null ? null : Date.parse(feedTimestamp);
  return {
    kind: getStatusKind(resource, now),
    updatedAt: feedTime ?? download?.fetchedAt ?? null,
    hasDelays: feedTime !== null && getFreshness(feedTime, now) !== 'expired',
    now,
  };
}
