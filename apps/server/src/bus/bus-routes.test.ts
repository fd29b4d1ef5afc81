import type { FastifyInstance } from 'fastify';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import type { RealtimeEntity } from '@campus/domain/bus/realtime-message';
import { toInstant } from '@campus/domain/time';

import {
  buildGtfsFiles,
  encodeRealtimeMessage,
  startFeedServer,
} from '../../test/gtfs-builders.ts';
import { buildTestApp } from '../../test/test-app.ts';
import { setUpTestDatabase } from '../../test/test-database.ts';
import { parseGtfs } from './gtfs/parse-gtfs.ts';
import { saveFeed, type FeedImport } from './save-feed.ts';

const NOW = toInstant('2027-01-12', '08:50');
const POLL_OPTIONS = { timeout: 10_000 };
const DELAY_AT_STOP_B: RealtimeEntity = {
  id: '1',
  tripUpdate: {
    trip: { tripId: 'T1' },
    stopTimeUpdate: [{ stopId: 'B', arrival: { delay: 240 } }],
  },
};

const testDatabase = await setUpTestDatabase();

function saveTestFeed(id: string, urls: Partial<FeedImport> = {}) {
  return saveFeed(testDatabase.database, {
    id,
    schedule: parseGtfs(buildGtfsFiles(), id),
    ...urls,
  });
}

async function buildScheduleApp(getNow = () => NOW) {
  await saveTestFeed('f');
  return buildTestApp(testDatabase, { getNow });
}

async function buildRealtimeApp(entities: RealtimeEntity[]) {
  const feedServer = await startFeedServer(encodeRealtimeMessage(NOW - 10_000, entities));
  await saveTestFeed('f', { tripUpdatesUrl: feedServer.url, alertsUrl: feedServer.url });
  const environment = { DATABASE_POLL_INTERVAL_MS: 30_000 };
  return { feedServer, app: await buildTestApp(testDatabase, { getNow: () => NOW, environment }) };
}

async function getJson(app: FastifyInstance, url: string): Promise<unknown> {
  return (await app.inject(url)).json();
}

describe('GET /bus/departures', () => {
  const DEPARTURES_URL = '/bus/departures?stopId=f:B';

  it('serves a delay from the protobuf feed', async () => {
    const { app } = await buildRealtimeApp([DELAY_AT_STOP_B]);
    await expect
      .poll(() => getJson(app, DEPARTURES_URL), POLL_OPTIONS)
      .toMatchObject({
        feedTimestamp: '2027-01-12T08:49:50+09:00',
        items: [
          { scheduledTime: '2027-01-12T09:05:00+09:00', delaySec: 240, status: 'live' },
          { scheduledTime: '2027-01-13T09:05:00+09:00', delaySec: null, status: 'scheduled' },
          { scheduledTime: '2027-01-14T09:05:00+09:00', delaySec: null, status: 'scheduled' },
        ],
      });
  });

  it('omits a departure from the second after its time', async () => {
    let now = toInstant('2027-01-12', '09:05');
    const app = await buildScheduleApp(() => now);
    await app.inject(DEPARTURES_URL);

    now += 1000;

    expect(await getJson(app, DEPARTURES_URL)).toHaveProperty('items.0.serviceDate', '2027-01-13');
  });

  it('runs no SQL', async () => {
    const { app } = await buildRealtimeApp([]);
    const connectionSpy = vi.spyOn(testDatabase.database.getExecutor(), 'provideConnection');
    onTestFinished(() => connectionSpy.mockRestore());

    await app.inject(DEPARTURES_URL);

    expect(connectionSpy).not.toHaveBeenCalled();
  });

  it('requests each realtime URL once for any number of clients', async () => {
    const { app, feedServer } = await buildRealtimeApp([]);
    await Promise.all(Array.from({ length: 50 }, () => app.inject(DEPARTURES_URL)));
    await expect.poll(() => feedServer.requestCount, POLL_OPTIONS).toBe(2);
  });
});

it("serves a trip's stops with their predictions", async () => {
  const { app } = await buildRealtimeApp([DELAY_AT_STOP_B]);
  await expect
    .poll(() => getJson(app, '/bus/trip?tripId=f:T1&serviceDate=2027-01-12'), POLL_OPTIONS)
    .toMatchObject({
      stops: [
        { stopId: 'f:A', delaySec: null },
        { stopId: 'f:B', delaySec: 240 },
        { stopId: 'f:C', delaySec: 240 },
      ],
    });
});

it('serves an active alert in both languages', async () => {
  const translation = [
    { language: 'ja', text: '迂回' },
    { language: 'en', text: 'Detour' },
  ];
  const alert = { informedEntity: [{ agencyId: 'X', stopId: 'B' }], headerText: { translation } };
  const { app } = await buildRealtimeApp([{ id: '7', alert }]);
  await expect
    .poll(() => getJson(app, '/bus/alerts'), POLL_OPTIONS)
    .toMatchObject({
      items: [
        { id: 'f:7', header: '迂回', headerEn: 'Detour', routeIds: ['f:R1'], stopIds: ['f:B'] },
      ],
    });
});

it('serves a feed that is imported while the server runs', async () => {
  const app = await buildScheduleApp();
  await saveTestFeed('g');
  await expect
    .poll(() => getJson(app, '/bus/schedule'), POLL_OPTIONS)
    .toMatchObject({ trips: [{ id: 'f:T1' }, { id: 'g:T1' }] });
});

it.each([
  '/bus/schedule',
  '/bus/alerts',
  '/bus/departures?stopId=f:A',
  '/bus/trip?tripId=f:T1&serviceDate=2027-01-12',
])('answers a repeated request for %s with 304', async (url) => {
  const app = await buildScheduleApp();
  const { headers } = await app.inject(url);
  const response = await app.inject({ url, headers: { 'if-none-match': headers.etag } });
  expect(response.statusCode).toBe(304);
});

it.each([
  { url: '/bus/departures', statusCode: 400, parameter: 'stopId' },
  { url: '/bus/departures?stopId=f:Z', statusCode: 404, parameter: 'stopId' },
  {
    url: '/bus/trip?tripId=f:T1&serviceDate=2027-02-30',
    statusCode: 400,
    parameter: 'serviceDate',
  },
  { url: '/bus/trip?tripId=f:T9&serviceDate=2027-01-12', statusCode: 404, parameter: 'tripId' },
  {
    url: '/bus/trip?tripId=f:T1&serviceDate=2030-01-12',
    statusCode: 404,
    parameter: 'serviceDate',
  },
])('answers $url with $statusCode naming $parameter', async ({ url, statusCode, parameter }) => {
  const app = await buildScheduleApp();
  expect(await getJson(app, url)).toMatchObject({
    statusCode,
    message: expect.stringContaining(parameter),
  });
});
