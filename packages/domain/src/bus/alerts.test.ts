import { describe, expect, it } from 'vitest';

import { buildIndex, TEST_FEED } from '../../test/bus-builders.ts';
import { listActiveAlerts, listRelevantAlerts } from './alerts.ts';
import type { EntitySelector, RealtimeAlert } from './realtime-message.ts';

const NOW_SEC = 1000;
const index = buildIndex([{ id: 'T', startTime: '09:00', routeId: 'R2' }]);

function listAlerts(alert: RealtimeAlert, feed = TEST_FEED) {
  const message = { header: { gtfsRealtimeVersion: '2.0' }, entity: [{ id: '1', alert }] };
  return listActiveAlerts(index, feed, message, NOW_SEC * 1000);
}

function isRelevant(informedEntity: EntitySelector[], routeId: string, stopId: string) {
  const subject = { routeId, directionId: 0, tripIds: [], stopIds: [stopId] };
  return listRelevantAlerts(index, listAlerts({ informedEntity }), [subject], 0).length > 0;
}

describe('active periods', () => {
  it.each([
    { activePeriod: undefined, expected: 1 },
    { activePeriod: [{ start: 1000 }], expected: 1 },
    { activePeriod: [{ start: 1001 }], expected: 0 },
    { activePeriod: [{ end: 1001 }], expected: 1 },
    { activePeriod: [{ end: 1000 }], expected: 0 },
    { activePeriod: [{ end: 500 }, { start: 900, end: 1100 }], expected: 1 },
    { activePeriod: [{ end: 500 }, { start: 1100 }], expected: 0 },
  ])('lists $expected alerts for $activePeriod', ({ activePeriod, expected }) => {
    expect(listAlerts({ activePeriod })).toHaveLength(expected);
  });

  it('reports the period that contains the current time', () => {
    const [alert] = listAlerts({ activePeriod: [{ end: 500 }, { start: 900, end: 1200 }] });
    expect(alert).toMatchObject({
      activeFrom: '1970-01-01T09:15:00+09:00',
      activeTo: '1970-01-01T09:20:00+09:00',
    });
  });

  it('treats the largest 64-bit end time as an open bound', () => {
    expect(listAlerts({ activePeriod: [{ end: 2 ** 64 }] })[0]?.activeTo).toBeNull();
  });
});

describe('selectors', () => {
  it.each([
    { routeId: 'f:R1', stopId: 'f:A', expected: true },
    { routeId: 'f:R1', stopId: 'f:B', expected: false },
    { routeId: 'f:R2', stopId: 'f:A', expected: false },
  ])('combines fields with AND: $routeId at $stopId', ({ routeId, stopId, expected }) => {
    expect(isRelevant([{ routeId: 'R1', stopId: 'A' }], routeId, stopId)).toBe(expected);
  });

  it.each([
    { routeId: 'f:R1', stopId: 'f:B', expected: true },
    { routeId: 'f:R2', stopId: 'f:A', expected: true },
    { routeId: 'f:R2', stopId: 'f:B', expected: false },
  ])('combines entities with OR: $routeId at $stopId', ({ routeId, stopId, expected }) => {
    expect(isRelevant([{ routeId: 'R1' }, { stopId: 'A' }], routeId, stopId)).toBe(expected);
  });

  it('does not match the opposite direction', () => {
    expect(isRelevant([{ routeId: 'R1', directionId: 1 }], 'f:R1', 'f:A')).toBe(false);
  });

  it('does not match other trips of the route that a trip selector names', () => {
    expect(isRelevant([{ trip: { tripId: 'T' } }], 'f:R2', 'f:A')).toBe(false);
  });

  it.each([
    { entity: { agencyId: 'X' }, expected: ['f:R1', 'f:R2'] },
    { entity: { agencyId: 'X', routeId: 'R2' }, expected: ['f:R2'] },
    { entity: { routeType: 3 }, expected: ['f:R1', 'f:R2', 'f:R3'] },
    { entity: { routeType: 0 }, expected: [] },
    { entity: { trip: { tripId: 'T' } }, expected: ['f:R2'] },
    { entity: { trip: { tripId: 'unknown' } }, expected: [] },
  ])('resolves $entity to the routes $expected', ({ entity, expected }) => {
    expect(listAlerts({ informedEntity: [entity] })[0]?.routeIds).toEqual(expected);
  });
});

describe('text', () => {
  const japanese = { language: 'ja', text: '迂回' };
  const english = { language: 'en-US', text: 'Detour' };
  const untagged = { text: 'Untagged' };

  it('picks the text of each interface language', () => {
    const [alert] = listAlerts({ headerText: { translation: [untagged, english, japanese] } });
    expect(alert).toMatchObject({ header: '迂回', headerEn: 'Detour' });
  });

  it("prefers the feed's language to the untagged text", () => {
    const [alert] = listAlerts({ headerText: { translation: [untagged, japanese] } });
    expect(alert?.headerEn).toBe('迂回');
  });

  it('uses the untagged text last', () => {
    const [alert] = listAlerts({ headerText: { translation: [english, untagged] } });
    expect(alert?.header).toBe('Untagged');
  });

  it('keeps an alert that has no text', () => {
    expect(listAlerts({})[0]).toMatchObject({ header: '', description: '' });
  });
});
