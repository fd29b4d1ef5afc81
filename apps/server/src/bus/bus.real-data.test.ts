import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { FastifyInstance } from 'fastify';
import { describe, expect, it } from 'vitest';

import { listActiveAlerts } from '@campus/domain/bus/alerts';
import { matchTripUpdates } from '@campus/domain/bus/predictions';
import type { BusDeparture, BusDeparturesResponse } from '@campus/domain/bus/responses';
import { createScheduleIndex } from '@campus/domain/bus/schedule-index';
import { buildIndex, TEST_FEED } from '@campus/domain/test/bus-builders';
import { toInstant } from '@campus/domain/time';

import { startFeedServer } from '../../test/gtfs-builders.ts';
import { buildTestApp } from '../../test/test-app.ts';
import { setUpTestDatabase } from '../../test/test-database.ts';
import { parseGtfs } from './gtfs/parse-gtfs.ts';
import { readGtfsArchive } from './gtfs/read-archive.ts';
import { importGtfs } from './import-gtfs.ts';
import { decodeRealtimeMessage } from './realtime-feed.ts';

// The expected values were computed from the raw CSV and protobuf files without the code under test.

const { REAL_DATA_DIRECTORY } = process.env;
if (!REAL_DATA_DIRECTORY) throw new Error('REAL_DATA_DIRECTORY is not set.');
const BUS_DIRECTORY = join(REAL_DATA_DIRECTORY, 'bus');

const CAPTURE_TIMES = {
  caltrain: Date.parse('2023-11-08T01:05:34Z'),
  raba: Date.parse('2025-06-08T21:08:05Z'),
};
const PACIFIC_TIME_FORMAT = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'America/Los_Angeles',
  timeStyle: 'short',
});

const testDatabase = await setUpTestDatabase();

async function getBoard(app: FastifyInstance, stopId: string): Promise<BusDeparturesResponse> {
  return (await app.inject({ url: '/bus/departures', query: { stopId } })).json();
}

/** Imports the feed, serves its capture over HTTP and requests the board at the capture's time. */
async function listCapturedDepartures(feedId: keyof typeof CAPTURE_TIMES, gtfsStopId: string) {
  const directory = join(BUS_DIRECTORY, 'realtime', feedId);
  const { url } = await startFeedServer(await readFile(join(directory, 'trip_updates.pb')));
  const options = ['--feed-id', feedId, '--trip-updates-url', url];
  await importGtfs(testDatabase.database, [join(directory, 'gtfs.zip'), ...options]);
  const app = await buildTestApp(testDatabase, { getNow: () => CAPTURE_TIMES[feedId] });

  const stopId = `${feedId}:${gtfsStopId}`;
  await expect
    .poll(() => getBoard(app, stopId), { timeout: 10_000 })
    .toMatchObject({ feedTimestamp: expect.any(String) });
  return (await getBoard(app, stopId)).items;
}

function formatPacificTime({ scheduledTime }: BusDeparture): string {
  return PACIFIC_TIME_FORMAT.format(Date.parse(scheduledTime));
}

async function parseArchive(path: string, feedId: string) {
  return parseGtfs(readGtfsArchive(await readFile(join(BUS_DIRECTORY, path))), feedId);
}

describe('Tsukubus', () => {
  const importTsukubus = () =>
    importGtfs(testDatabase.database, [
      join(BUS_DIRECTORY, 'tsukubus.zip'),
      '--feed-id',
      'tsukubus',
    ]);

  it('imports 11 routes, 417 stops and 467 trips', async () => {
    expect(await importTsukubus()).toMatch(/ 11 routes .* 417 stops .* 467 trips \(467 added/);
  });

  it('lists the weekday departures of a stop', async () => {
    await importTsukubus();
    const app = await buildTestApp(testDatabase, {
      getNow: () => toInstant('2027-01-12', '09:00'),
    });
    const { items } = await getBoard(app, 'tsukubus:STP_000001_002');
    expect(items.slice(0, 3).map((item) => [item.tripId, item.scheduledTime])).toEqual([
      ['tsukubus:TRP_000001_平日002', '2027-01-12T09:18:00+09:00'],
      ['tsukubus:TRP_000001_平日009', '2027-01-12T09:43:00+09:00'],
      ['tsukubus:TRP_000001_毎日016', '2027-01-12T10:13:00+09:00'],
    ]);
  });

  it('reads the English name of a route', async () => {
    const { routes } = await parseArchive('tsukubus.zip', 'tsukubus');
    expect(routes.map((route) => route.nameEn)).toContain('Ya Yatabe Shuttle');
  });
});

describe('Caltrain', () => {
  it('derives the delays of three hours from time-only updates', async () => {
    const departures = await listCapturedDepartures('caltrain', '70171');
    expect(
      departures.slice(0, 10).map((item) => [item.tripId, formatPacificTime(item), item.delaySec]),
    ).toEqual([
      ['caltrain:411', '17:09', 0],
      ['caltrain:709', '17:19', 236],
      ['caltrain:127', '17:29', 53],
      ['caltrain:311', '17:52', 0],
      ['caltrain:413', '18:09', 0],
      ['caltrain:711', '18:19', 0],
      ['caltrain:129', '18:29', 56],
      ['caltrain:313', '18:52', null],
      ['caltrain:415', '19:09', null],
      ['caltrain:131', '19:27', null],
    ]);
  });

  it('omits trains 708, 710 and 412, which end at San Jose', async () => {
    const departures = await listCapturedDepartures('caltrain', '70262');
    expect(departures.slice(0, 5).map((item) => [item.tripId, item.delaySec])).toEqual([
      ['caltrain:124', 16],
      ['caltrain:410', 67],
      ['caltrain:310', 61],
      ['caltrain:126', 0],
      ['caltrain:312', 0],
    ]);
  });
});

describe('RABA', () => {
  it.each([
    { stopId: '9902', time: '14:25' },
    { stopId: '9901', time: '15:35' },
  ])('applies an arrival-only update to stop $stopId', async ({ stopId, time }) => {
    const departures = await listCapturedDepartures('raba', stopId);
    const liveDepartures = departures.filter((item) => item.status === 'live');
    expect(liveDepartures.map((item) => [formatPacificTime(item), item.delaySec])).toEqual([
      [time, 541],
    ]);
  });

  it("marks the next day's eight skipped departures of a stop", async () => {
    const departures = await listCapturedDepartures('raba', '3027');
    expect(departures.filter((item) => item.status === 'skipped').map(formatPacificTime)).toEqual([
      '06:33',
      '07:33',
      '08:33',
      '09:33',
      '10:33',
      '11:33',
      '12:33',
      '13:33',
    ]);
  });

  it('interpolates a blank time by distance', async () => {
    const index = createScheduleIndex(await parseArchive('realtime/raba/gtfs.zip', 'raba'));
    const trip = index.tripsById.get('raba:576a5ce9-bd43-4f2b-9886-a9e5a8b039b7');
    const stopTime = trip?.pattern.stopTimes.find((item) => item.stopId === 'raba:2q3q');
    const timeSec = Number(trip?.startSec) + Number(stopTime?.departureOffsetSec);
    expect(timeSec).toBe(14 * 3600 + 25 * 60 + 21);
  });
});

it.each([
  { feedId: 'caltrain', tripCount: 19 },
  { feedId: 'raba', tripCount: 9 },
] as const)(
  'matches all $tripCount trips of the $feedId capture',
  async ({ feedId, tripCount }) => {
    const index = createScheduleIndex(await parseArchive(`realtime/${feedId}/gtfs.zip`, feedId));
    const bytes = await readFile(join(BUS_DIRECTORY, 'realtime', feedId, 'trip_updates.pb'));
    const message = decodeRealtimeMessage(bytes);
    expect(matchTripUpdates(index, feedId, message, CAPTURE_TIMES[feedId]).tripsByKey.size).toBe(
      tripCount,
    );
  },
);

it('finds 77 of the 84 RTD alerts active at the time of the capture', async () => {
  const message = decodeRealtimeMessage(
    await readFile(join(BUS_DIRECTORY, 'realtime/rtd-alerts.pb')),
  );
  expect(listActiveAlerts(buildIndex([]), TEST_FEED, message, 1_767_572_263_000)).toHaveLength(77);
});
