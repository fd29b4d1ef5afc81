import { expect, it, onTestFinished } from 'vitest';

import { listDepartures } from '@campus/domain/bus/departures';
import { matchTripUpdates } from '@campus/domain/bus/predictions';
import { createScheduleIndex } from '@campus/domain/bus/schedule-index';
import { MINUTE_MS, toInstant, toIsoString } from '@campus/domain/time';
import { importCampusLoop, loadCampusLoop } from '@campus/server/src/bus/campus-loop.ts';
import { buildTestApp } from '@campus/server/test/test-app.ts';
import { setUpTestDatabase } from '@campus/server/test/test-database.ts';

import { createTripUpdatesMessage, SIMULATED_FEED_ID } from './simulated-feed.ts';
import { connectBusSimulator, startBusSimulator } from './start-bus-simulator.ts';

const POLL_OPTIONS = { timeout: 10_000 };

const testDatabase = await setUpTestDatabase();

async function startServerWithSimulator() {
  const getNow = () => toInstant('2027-01-12', '09:52');
  const simulator = await startBusSimulator({ getNow });
  onTestFinished(simulator.close);
  await importCampusLoop(testDatabase.database);
  await connectBusSimulator(testDatabase.database, simulator);
  const app = await buildTestApp(testDatabase, { getNow });
  return async (url: string) => (await app.inject(url)).json().items;
}

it.each([
  { status: 'live', delaySec: 240 },
  { status: 'canceled', delaySec: null },
])('sends a $status departure through the server', async (expected) => {
  const listItems = await startServerWithSimulator();
  await expect
    .poll(() => listItems('/bus/departures?stopId=campus-loop:hirasuna'), POLL_OPTIONS)
    .toContainEqual(expect.objectContaining(expected));
});

it('sends an alert through the server', async () => {
  const listItems = await startServerWithSimulator();
  await expect
    .poll(() => listItems('/bus/alerts'), POLL_OPTIONS)
    .toMatchObject([{ routeIds: ['campus-loop:clockwise'] }]);
});

it('delays one of the next two clockwise buses at any time of a Friday and a Saturday', async () => {
  const index = createScheduleIndex(await loadCampusLoop());
  function hasDelayedBus(now: number): boolean {
    const message = createTripUpdatesMessage(index, now);
    const predictions = new Map([
      [SIMULATED_FEED_ID, matchTripUpdates(index, SIMULATED_FEED_ID, message, now)],
    ]);
    return listDepartures(index, { stopIds: ['campus-loop:area-3'], predictions, now })
      .items.filter((departure) => departure.routeId === 'campus-loop:clockwise')
      .slice(0, 2)
      .some((departure) => (departure.delaySec ?? 0) >= 120);
  }

  const start = toInstant('2027-01-15');
  const instants = Array.from({ length: 48 * 20 }, (_, step) => start + step * 3 * MINUTE_MS);
  expect(instants.filter((now) => !hasDelayedBus(now)).map(toIsoString)).toEqual([]);
});
