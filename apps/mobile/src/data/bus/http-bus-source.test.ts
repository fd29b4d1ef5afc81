import type { ApiClient } from '../api/api-client';
import { BUNDLED_BUS_SCHEDULE } from './bundled-schedule';
import { createHttpBusSource } from './http-bus-source';

const SCHEMA_MISMATCH = { kind: 'invalid_body', reason: 'schema_mismatch' } as const;

function createSource(body: unknown) {
  const apiClient: ApiClient = {
    getJson: async ({ isValidBody }) =>
      isValidBody(body) ? { kind: 'ok', body } : SCHEMA_MISMATCH,
  };
  return createHttpBusSource(apiClient);
}

function fetchScheduleFrom(body: unknown) {
  return createSource(body).fetchSchedule();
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

it.each([
  { scheduledTime: '2027-01-26T10:00:00+09:00', expected: 'ok' },
  { scheduledTime: '10:00', expected: 'invalid_body' },
])('returns $expected for a departure at $scheduledTime', async ({ scheduledTime, expected }) => {
  const departure = {
    routeId: 'f:R1',
    tripId: 'f:T1',
    serviceDate: '2027-01-26',
    directionId: null,
    headsign: '山口',
    headsignEn: null,
    stopId: 'f:A',
    stopSequence: 1,
    scheduledTime,
    delaySec: 240,
    status: 'live',
    fetchedAt: '2027-01-26T09:52:00+09:00',
  };
  const source = createSource({ items: [departure], feedTimestamp: null });
  expect((await source.fetchDepartures('f:A')).kind).toBe(expected);
});
