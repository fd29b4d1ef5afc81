import { expect, it } from 'vitest';

import { buildGtfsFiles, writeGtfsArchive } from '../../test/gtfs-builders.ts';
import { setUpTestDatabase } from '../../test/test-database.ts';
import type { GtfsFiles } from './gtfs/gtfs-table.ts';
import { importGtfs } from './import-gtfs.ts';

const { database } = await setUpTestDatabase();

async function importFiles(overrides: GtfsFiles = {}, options = ['--feed-id', 'f']) {
  return importGtfs(database, [await writeGtfsArchive(buildGtfsFiles(overrides)), ...options]);
}

function selectFeeds() {
  return database.selectFrom('bus_feeds').selectAll().execute();
}

it('reports what a first import adds', async () => {
  expect(await importFiles()).toBe(
    'Bus feed f: 1 routes (1 added, 0 changed, 0 removed), 3 stops (3 added, 0 changed, 0 removed), ' +
      '1 services (1 added, 0 changed, 0 removed), 1 trips (1 added, 0 changed, 0 removed). ' +
      'Valid until 2027-12-31.',
  );
});

it('reports no change for the same archive', async () => {
  await importFiles();
  expect(await importFiles()).toContain('1 trips (0 added, 0 changed, 0 removed)');
});

it('reports a trip whose stop times changed', async () => {
  await importFiles();
  const stopTimes = 'trip_id,stop_sequence,stop_id,arrival_time\nT1,1,A,9:00:00\nT1,2,C,9:20:00';
  expect(await importFiles({ stop_times: stopTimes })).toContain('1 trips (0 added, 1 changed');
});

it('keeps the previous feed when the archive is inconsistent', async () => {
  await importFiles();
  const feedsBefore = await selectFeeds();

  await expect(importFiles({ stops: undefined })).rejects.toThrow('stops.txt is missing');

  expect(await selectFeeds()).toEqual(feedsBefore);
});

it('keeps a stored URL when its option is omitted', async () => {
  await importFiles({}, ['--feed-id', 'f', '--alerts-url', 'https://bus.example/alerts.pb']);
  await importFiles();
  expect(await selectFeeds()).toMatchObject([{ alerts_url: 'https://bus.example/alerts.pb' }]);
});

it.each([
  { options: [], expected: 'Usage: npm run import:gtfs' },
  { options: ['--feed-id', 'a:b'], expected: '--feed-id must be 1 to 40 letters' },
  { options: ['--feed-id', 'f', '--alerts-url', 'alerts.pb'], expected: '--alerts-url must be' },
  {
    options: ['--feed-id', 'f', '--alerts-url', 'https://user:secret@bus.example/'],
    expected: '--alerts-url must not contain a user name or password.',
  },
])('rejects the options $options', async ({ options, expected }) => {
  await expect(importFiles({}, options)).rejects.toThrow(expected);
});

it.each(['bus.example', 'https://user:secret@bus.example/'])(
  'rejects the URL %s in SQL',
  async (url) => {
    await importFiles();
    const update = database.updateTable('bus_feeds').set({ alerts_url: url }).execute();
    await expect(update).rejects.toThrow('bus_feeds_alerts_url_check');
  },
);
