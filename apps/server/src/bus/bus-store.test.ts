import Fastify from 'fastify';
import { describe, expect, it, onTestFinished } from 'vitest';

import { toInstant } from '@campus/domain/time';

import {
  buildGtfsFiles,
  encodeRealtimeMessage,
  startFeedServer,
  type FeedServer,
} from '../../test/gtfs-builders.ts';
import { setUpTestDatabase } from '../../test/test-database.ts';
import { startBusStore, type BusStore } from './bus-store.ts';
import { parseGtfs } from './gtfs/parse-gtfs.ts';
import { saveFeed } from './save-feed.ts';

const NOW = toInstant('2027-01-12', '08:50');
const POLL_OPTIONS = { timeout: 10_000 };
const DELAYED_MESSAGE = encodeRealtimeMessage(NOW - 30_000, [
  { id: '1', tripUpdate: { trip: { tripId: 'T1' }, delay: 240 } },
  { id: '2', tripUpdate: { trip: { tripId: 'unknown' }, delay: 60 } },
]);

const { database } = await setUpTestDatabase();

async function startStore({ url }: FeedServer): Promise<BusStore> {
  const schedule = parseGtfs(buildGtfsFiles(), 'f');
  await saveFeed(database, { id: 'f', schedule, tripUpdatesUrl: url });
  const store = startBusStore({
    database,
    databasePollIntervalMs: 20,
    realtimeTiming: { intervalMs: 20, timeoutMs: 1000 },
    logger: Fastify().log,
    getNow: () => NOW,
  });
  onTestFinished(store.stop);
  await store.firstLoad;
  return store;
}

function getPredictedTripCount(store: BusStore) {
  return store.getSnapshot()?.predictions.get('f')?.tripsByKey.size;
}

async function startStoreWithDelay() {
  const feedServer = await startFeedServer(DELAYED_MESSAGE);
  const store = await startStore(feedServer);
  await expect.poll(() => getPredictedTripCount(store), POLL_OPTIONS).toBe(1);
  return { feedServer, store };
}

async function waitForFailure(store: BusStore) {
  await expect.poll(() => store.listFeedHealth()[0]?.failureCount, POLL_OPTIONS).toBeGreaterThan(0);
}

it('reports the age and the unmatched entities of a feed', async () => {
  const { store } = await startStoreWithDelay();
  expect(store.listFeedHealth()).toEqual([
    { feedId: 'f', kind: 'trip_updates', ageSec: 30, failureCount: 0, unmatchedEntityCount: 1 },
  ]);
});

it('replaces the previous message with the next one', async () => {
  const { feedServer, store } = await startStoreWithDelay();
  feedServer.respond = (response) => response.end(encodeRealtimeMessage(NOW, []));
  await expect.poll(() => getPredictedTripCount(store), POLL_OPTIONS).toBe(0);
});

it('discards the predictions when the URL is removed', async () => {
  const { store } = await startStoreWithDelay();
  await database.updateTable('bus_feeds').set({ trip_updates_url: null }).execute();
  await expect.poll(() => store.getSnapshot()?.predictions.size, POLL_OPTIONS).toBe(0);
});

it('recovers after a failure', async () => {
  const feedServer = await startFeedServer(Buffer.from('<html>'));
  const store = await startStore(feedServer);
  await waitForFailure(store);

  feedServer.respond = (response) => response.end(DELAYED_MESSAGE);

  await expect.poll(() => getPredictedTripCount(store), POLL_OPTIONS).toBe(1);
});

describe.each<[string, FeedServer['respond']]>([
  ['never responds', () => undefined],
  ['stalls in the body', (response) => response.write(DELAYED_MESSAGE.subarray(0, 5))],
  ['closes the connection', (response) => response.destroy()],
  ['returns HTTP 503', (response) => response.writeHead(503).end(DELAYED_MESSAGE)],
  ['returns HTML', (response) => response.end('<html><body>Maintenance</body></html>')],
  ['returns a truncated message', (response) => response.end(DELAYED_MESSAGE.subarray(0, 20))],
  [
    'exceeds 2 MB',
    (response) => response.end(encodeRealtimeMessage(NOW, [{ id: 'x'.repeat(2e6) }])),
  ],
])('a feed that %s', (_description, respond) => {
  it('leaves the schedule loaded', async () => {
    const feedServer = Object.assign(await startFeedServer(DELAYED_MESSAGE), { respond });
    const store = await startStore(feedServer);
    await waitForFailure(store);
    expect(store.getSnapshot()?.schedule.index.tripsById.has('f:T1')).toBe(true);
  });

  it('leaves the last valid message in use', async () => {
    const { feedServer, store } = await startStoreWithDelay();
    feedServer.respond = respond;
    await waitForFailure(store);
    expect(getPredictedTripCount(store)).toBe(1);
  });
});
