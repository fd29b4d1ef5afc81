import { expect, it } from 'vitest';

import { executeSql } from '../../test/content-requests.ts';
import { buildGtfsFiles, writeGtfsArchive } from '../../test/gtfs-builders.ts';
import { getGuideSql, readGuide } from '../../test/guide-sql.ts';
import { setUpTestDatabase } from '../../test/test-database.ts';
import { importGtfs } from './import-gtfs.ts';

const { database } = await setUpTestDatabase();
const guide = await readGuide('bus.md');

// No server runs in these tests, so nothing polls the guide's example URLs.
async function applyGuideSections(...headings: string[]) {
  const archivePath = await writeGtfsArchive(buildGtfsFiles());
  await importGtfs(database, [archivePath, '--feed-id', 'tsukubus']);
  for (const heading of headings) await executeSql(database, getGuideSql(guide, heading));
  return database.selectFrom('bus_feeds').select(['trip_updates_url', 'alerts_url']).execute();
}

it('starts live delays', async () => {
  expect(await applyGuideSections('Start live delays')).toEqual([
    {
      trip_updates_url: 'https://operator.example/trip-updates.pb',
      alerts_url: 'https://operator.example/alerts.pb',
    },
  ]);
});

it('stops live delays', async () => {
  expect(await applyGuideSections('Start live delays', 'Stop live delays')).toEqual([
    { trip_updates_url: null, alerts_url: null },
  ]);
});

it('removes a feed', async () => {
  expect(await applyGuideSections('Remove a feed')).toEqual([]);
});
