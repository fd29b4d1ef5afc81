import { buildIndex } from '@campus/domain/test/bus-builders';
import { getAppContext, type AppContext } from '@campus/mobile/src/data/app-context';
import { downloadAlerts, downloadDepartures } from '@campus/mobile/src/data/bus/bus-downloads';
import { createHttpBusSource } from '@campus/mobile/src/data/bus/http-bus-source';
import { downloadCommuteTrips } from '@campus/mobile/src/data/commute/commute-trips';
import { refreshBusSchedule } from '@campus/mobile/src/jobs/refresh-bus-schedule';
import { createFakeBusSource } from '@campus/mobile/test/fakes/fake-bus-source';
import { createHeadlessServices } from '@campus/mobile/test/headless-services';
import { describe, expect, it } from 'vitest';

import { NETWORK_FAULTS, startStubServer, type Handler, type NetworkFault } from './stub-server.ts';

const { schedule: SCHEDULE } = buildIndex([{ id: 'T', startTime: '10:00' }]);
const STOP = { name: 'A', stopIds: ['f:A'] };
const TRIP = { tripId: 'f:T', serviceDate: '2027-01-26' };

const REALTIME_DOWNLOADS = [
  { path: '/bus/departures', download: (context) => downloadDepartures(context, STOP) },
  { path: '/bus/alerts', download: downloadAlerts },
  { path: '/bus/trip', download: (context) => downloadCommuteTrips(context, [TRIP]) },
];

function createBusHandler(clock): Handler {
  const source = createFakeBusSource(clock);
  source.setSchedule(SCHEDULE);
  source.setTripDelay('T', 240);
  const fetchByPath = {
    '/bus/schedule': source.fetchSchedule,
    '/bus/departures': () => source.fetchDepartures('f:A'),
    '/bus/alerts': source.fetchAlerts,
    '/bus/trip': () => source.fetchTrip(TRIP),
  };
  return async (response, request) => {
    const [path] = request.url.split('?');
    response.end(JSON.stringify((await fetchByPath[path]()).body));
  };
}

function readCache({ cacheDatabase }: AppContext): Promise<object[]> {
  return cacheDatabase.selectFrom('documents').selectAll().orderBy('key').execute();
}

/** Returns a phone that cached the response of each bus route a minute before the fault began. */
async function createPhoneDuringFault({ handleRequest, timeoutMs }: NetworkFault) {
  const headlessServices = createHeadlessServices();
  const { clock, logger } = headlessServices;
  const server = await startStubServer(createBusHandler(clock));
  const bus = createHttpBusSource(server.apiClient);
  const context = await getAppContext({ ...headlessServices, bus });
  await refreshBusSchedule(context);
  for (const { download } of REALTIME_DOWNLOADS) await download(context);
  const cacheBefore = await readCache(context);
  expect(cacheBefore).toHaveLength(4);
  clock.setNow(clock.getNow() + 60_000);
  server.setHandler(handleRequest, timeoutMs);
  return { context, logger, cacheBefore };
}

describe.each(NETWORK_FAULTS)('$name', (fault) => {
  it.each(REALTIME_DOWNLOADS)('keeps the cached response of $path', async ({ download }) => {
    const { context, cacheBefore } = await createPhoneDuringFault(fault);

    await expect(download(context)).rejects.toThrow(fault.logText);

    expect(await readCache(context)).toEqual(cacheBefore);
  });

  it('keeps the cached schedule', async () => {
    const { context, cacheBefore } = await createPhoneDuringFault(fault);

    await refreshBusSchedule(context);

    expect(await readCache(context)).toEqual(cacheBefore);
  });

  it('is logged for the schedule', async () => {
    const { context, logger } = await createPhoneDuringFault(fault);

    await refreshBusSchedule(context);

    expect(logger.messages).toEqual([`Job "bus schedule" failed: ${fault.logText}`]);
  });
});
