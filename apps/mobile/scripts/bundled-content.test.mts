import { once } from 'node:events';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildCalendar } from '@campus/domain/test/builders';
import { afterEach, beforeEach, expect, it, onTestFinished } from 'vitest';

import busSchedule from '../assets/bundled/bus-schedule.json' with { type: 'json' };
import { refreshBundledContent } from './bundled-content.mts';

const VALID_BODIES = {
  '/calendar?academic_year=2026': buildCalendar(),
  '/bus/schedule': busSchedule,
};

let outputDirectory: string;

beforeEach(async () => {
  outputDirectory = await mkdtemp(path.join(tmpdir(), 'bundled-content-'));
});
afterEach(() => rm(outputDirectory, { recursive: true }));

async function refreshFromServer(bodyByUrl: Record<string, unknown>): Promise<void> {
  const server = createServer((request, response) => {
    const body = bodyByUrl[request.url ?? ''];
    response.writeHead(body ? 200 : 404).end(JSON.stringify(body));
  });
  onTestFinished(() => void server.close());
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const address = server.address();
  const port = typeof address === 'object' ? address?.port : address;
  await refreshBundledContent({
    apiUrl: `http://127.0.0.1:${port}/`,
    academicYear: 2026,
    outputDirectory,
  });
}

async function readOutput(name: string): Promise<unknown> {
  return JSON.parse(await readFile(path.join(outputDirectory, name), 'utf8'));
}

it("writes the server's calendar and bus schedule", async () => {
  await refreshFromServer(VALID_BODIES);

  expect(await readOutput('calendar.json')).toEqual(buildCalendar());
  expect(await readOutput('bus-schedule.json')).toEqual(busSchedule);
});

it.each([
  ['is missing', undefined, 'expected status 200, received 404'],
  ['has another shape', { items: [] }, "does not match the API's schema"],
  ['has no trips', { ...busSchedule, trips: [] }, 'expected trips, received none'],
])('writes nothing when the schedule %s', async (_name, schedule, expectedMessage) => {
  const refresh = refreshFromServer({ ...VALID_BODIES, '/bus/schedule': schedule });

  await expect(refresh).rejects.toThrow(expectedMessage);
  expect(await readdir(outputDirectory)).toEqual([]);
});
