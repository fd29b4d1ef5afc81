import type { FastifyBaseLogger } from 'fastify';

import {
  getMessageTimestamp,
  matchTripUpdates,
  type FeedPredictions,
  type PredictionsByFeedId,
} from '@campus/domain/bus/predictions';
import type { RealtimeMessage } from '@campus/domain/bus/realtime-message';
import type { Instant } from '@campus/domain/time';

import type { Database } from '../database/database.ts';
import { startPolling } from '../polling.ts';
import { loadSchedule, type LoadedSchedule } from './load-schedule.ts';
import {
  startRealtimePoller,
  type RealtimePoller,
  type RealtimeTiming,
} from './realtime-poller.ts';

const DEFAULT_REALTIME_TIMING = { intervalMs: 15_000, timeoutMs: 10_000 };

type RealtimeSource = { feedId: string; kind: 'trip_updates' | 'alerts'; url: string };

/** Immutable. The store replaces it when the schedule or a realtime message changes. */
export type BusSnapshot = {
  schedule: LoadedSchedule;
  predictions: PredictionsByFeedId;
  alertMessages: ReadonlyMap<string, RealtimeMessage>;
};

export type RealtimeFeedHealth = Omit<RealtimeSource, 'url'> & {
  /** Measured from the message's timestamp. Null before the first valid message. */
  ageSec: number | null;
  failureCount: number;
  unmatchedEntityCount: number;
};

export type BusStore = {
  /** Resolves when the first load from the database has succeeded or failed. */
  firstLoad: Promise<void>;
  /** Returns null until the schedule has been loaded. */
  getSnapshot: () => BusSnapshot | null;
  /** True while the last read of the database has failed. */
  isStale: () => boolean;
  listFeedHealth: () => RealtimeFeedHealth[];
  stop: () => Promise<void>;
};

export type BusStoreOptions = {
  database: Database;
  databasePollIntervalMs: number;
  realtimeTiming?: RealtimeTiming;
  logger: FastifyBaseLogger;
  getNow: () => Instant;
};

async function selectConfiguration(database: Database) {
  const rows = await database
    .selectFrom('bus_feeds')
    .select(['id', 'schedule_hash', 'trip_updates_url', 'alerts_url'])
    .orderBy('id')
    .execute();
  const sources = rows.flatMap((row) =>
    (['trip_updates', 'alerts'] as const).flatMap((kind) => {
      const url = row[`${kind}_url`];
      return url === null ? [] : { feedId: row.id, kind, url };
    }),
  );
  return { scheduleVersion: rows.map((row) => row.schedule_hash).join(), sources };
}

/** Holds the schedule and the realtime messages in memory, so that a request needs no I/O. */
export function startBusStore(options: BusStoreOptions): BusStore {
  const { database, logger, getNow, realtimeTiming: timing = DEFAULT_REALTIME_TIMING } = options;
  const subscriptions = new Map<string, RealtimeSource & { poller: RealtimePoller }>();
  let loadedVersion: string | null = null;
  let snapshot: BusSnapshot | null = null;

  function updateSnapshot(schedule = snapshot?.schedule): void {
    if (schedule === undefined) return;
    const predictions = new Map<string, FeedPredictions>();
    const alertMessages = new Map<string, RealtimeMessage>();
    for (const { feedId, kind, poller } of subscriptions.values()) {
      const latest = poller.getLatest();
      if (latest === null) continue;
      const { message, receivedAt } = latest;
      if (kind === 'alerts') alertMessages.set(feedId, message);
      else predictions.set(feedId, matchTripUpdates(schedule.index, feedId, message, receivedAt));
    }
    snapshot = { schedule, predictions, alertMessages };
  }

  async function updateSubscriptions(sources: RealtimeSource[]): Promise<void> {
    const sourcesByKey = new Map(sources.map((source) => [JSON.stringify(source), source]));
    for (const [key, { poller }] of subscriptions) {
      if (sourcesByKey.has(key)) continue;
      subscriptions.delete(key);
      await poller.stop();
      updateSnapshot();
    }
    for (const [key, source] of sourcesByKey) {
      if (subscriptions.has(key)) continue;
      const name = `${source.kind} of bus feed ${source.feedId}`;
      const pollerOptions = { name, url: source.url, timing, logger, getNow };
      const poller = startRealtimePoller({ ...pollerOptions, onMessage: updateSnapshot });
      subscriptions.set(key, { ...source, poller });
    }
  }

  async function pollDatabase(): Promise<void> {
    const { scheduleVersion, sources } = await selectConfiguration(database);
    await updateSubscriptions(sources);
    if (scheduleVersion === loadedVersion) return;
    updateSnapshot(await loadSchedule(database));
    loadedVersion = scheduleVersion;
  }

  function listFeedHealth(): RealtimeFeedHealth[] {
    return [...subscriptions.values()].map(({ feedId, kind, poller }) => {
      const latest = poller.getLatest();
      const timestamp = latest && getMessageTimestamp(latest.message, latest.receivedAt);
      const predictions = kind === 'trip_updates' ? snapshot?.predictions.get(feedId) : undefined;
      return {
        feedId,
        kind,
        ageSec: timestamp === null ? null : Math.floor((getNow() - timestamp) / 1000),
        failureCount: poller.getFailureCount(),
        unmatchedEntityCount: predictions?.unmatchedEntityCount ?? 0,
      };
    });
  }

  const intervalMs = options.databasePollIntervalMs;
  const polling = startPolling({ name: 'bus feeds', intervalMs, logger, poll: pollDatabase });
  return {
    firstLoad: polling.firstPoll,
    getSnapshot: () => snapshot,
    isStale: () => polling.getFailureCount() > 0,
    listFeedHealth,
    async stop() {
      await polling.stop();
      await Promise.all([...subscriptions.values()].map(({ poller }) => poller.stop()));
    },
  };
}
