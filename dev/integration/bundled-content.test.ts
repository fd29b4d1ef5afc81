import { readFile } from 'node:fs/promises';
import { dirname } from 'node:path';

import { expect, it } from 'vitest';

import { refreshBundledContent } from '@campus/mobile/scripts/bundled-content.mts';
import { importContent } from '@campus/server/src/content/import-content.ts';
import { writeTemporaryFile } from '@campus/server/test/temporary-file.ts';
import { buildTestApp } from '@campus/server/test/test-app.ts';
import { setUpTestDatabase } from '@campus/server/test/test-database.ts';

import { STARTER_CALENDAR } from '../sample-data/starter-content.ts';

const testDatabase = await setUpTestDatabase();

/** Refreshes an outdated copy of `fileName` from the real server, and returns its new content. */
async function refreshFile(fileName: string): Promise<unknown> {
  await importContent(testDatabase.database);
  const server = await buildTestApp(testDatabase);
  const filePath = await writeTemporaryFile(fileName, '{}');
  await refreshBundledContent({
    apiUrl: await server.listen({ host: '127.0.0.1', port: 0 }),
    academicYear: 2026,
    outputDirectory: dirname(filePath),
  });
  return JSON.parse(await readFile(filePath, 'utf8'));
}

it("bundles the server's calendar", async () => {
  expect(await refreshFile('calendar.json')).toEqual(STARTER_CALENDAR);
});

it("bundles the server's bus schedule", async () => {
  expect(await refreshFile('bus-schedule.json')).toMatchObject({
    feeds: [{ id: 'campus-loop' }],
    trips: { length: 140 },
  });
});
