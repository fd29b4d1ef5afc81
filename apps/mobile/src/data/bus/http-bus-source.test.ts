import { Check } from 'typebox/value';

import type { ApiClient } from '../api/api-client';
import { BUNDLED_BUS_SCHEDULE } from './bundled-schedule';
import { createHttpBusSource } from './http-bus-source';

const SCHEMA_MISMATCH = { kind: 'invalid_body', reason: 'schema_mismatch' } as const;

function fetchScheduleFrom(body: unknown) {
  const apiClient: ApiClient = {
    getJson: async ({ schema }) => (Check(schema, body) ? { kind: 'ok', body } : SCHEMA_MISMATCH),
  };
  return createHttpBusSource(apiClient).fetchSchedule();
}

it('returns a valid schedule whole', async () => {
  expect(await fetchScheduleFrom(BUNDLED_BUS_SCHEDULE)).toEqual({
    kind: 'ok',
    body: BUNDLED_BUS_SCHEDULE,
  });
});

it('rejects a schedule that lacks a collection', async () => {
  const body = { ...BUNDLED_BUS_SCHEDULE, trips: undefined };
  expect(await fetchScheduleFrom(body)).toEqual(SCHEMA_MISMATCH);
});

it('rejects a schedule whose last trip is malformed', async () => {
  const trips = [...BUNDLED_BUS_SCHEDULE.trips, { id: 'incomplete' }];
  expect(await fetchScheduleFrom({ ...BUNDLED_BUS_SCHEDULE, trips })).toEqual(SCHEMA_MISMATCH);
});
