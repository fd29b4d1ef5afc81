import { mergeSchedules } from '@campus/domain/bus/schedule';
import { buildIndex } from '@campus/domain/test/bus-builders';

import { seedContext } from '../../test/seed';
import { createTestServices } from '../../test/test-services';
import type { AppContext } from '../data/app-context';
import { loadBusSchedule } from '../data/bus/bus-schedule';
import { refreshBusSchedule } from './refresh-bus-schedule';

const { schedule: SERVER_SCHEDULE } = buildIndex([{ id: 'T', startTime: '09:00' }]);

async function createContext() {
  const services = createTestServices();
  services.bus.setSchedule(SERVER_SCHEDULE);
  return { services, context: await seedContext(services) };
}

async function listFeedIds(context: AppContext) {
  return [...(await loadBusSchedule(context)).index.feedsById.keys()];
}

it('replaces the bundled schedule with the downloaded one', async () => {
  const { context } = await createContext();
  await refreshBusSchedule(context);
  expect(await listFeedIds(context)).toEqual(['f']);
});

it('announces no change for an unchanged schedule', async () => {
  const { context } = await createContext();
  await refreshBusSchedule(context);
  const listener = jest.fn();
  context.changes.subscribe(listener);

  await refreshBusSchedule(context);

  expect(listener).not.toHaveBeenCalled();
});

it.each([
  { kind: 'timeout' },
  { kind: 'http_status', status: 404 },
  { kind: 'http_status', status: 500 },
  { kind: 'invalid_body', reason: 'not_json' },
] as const)('keeps the previous schedule after the failure %j', async (failure) => {
  const { services, context } = await createContext();
  await refreshBusSchedule(context);
  services.bus.setFailure(failure);

  await refreshBusSchedule(context);

  expect(await listFeedIds(context)).toEqual(['f']);
});

it('logs a refusal', async () => {
  const { services, context } = await createContext();
  services.bus.setFailure({ kind: 'http_status', status: 403 });
  await refreshBusSchedule(context);
  expect(services.logger.messages).toEqual(['Job "bus schedule" failed: HTTP 403']);
});

it.each([
  { fault: 'no feed', body: mergeSchedules([]) },
  { fault: 'an undefined stop', body: { ...SERVER_SCHEDULE, stops: [] } },
])('keeps the bundled schedule when the download has $fault', async ({ body }) => {
  const { services, context } = await createContext();
  services.bus.fetchSchedule = async () => ({ kind: 'ok', body });
  await refreshBusSchedule(context);
  expect(await listFeedIds(context)).toEqual(['campus-loop']);
});
