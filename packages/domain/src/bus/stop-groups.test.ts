import { describe, expect, it } from 'vitest';

import { buildIndex } from '../../test/bus-builders.ts';
import { DEFAULT_SETTINGS } from '../settings.ts';
import { createScheduleIndex } from './schedule-index.ts';
import type { BusStop } from './schedule.ts';
import {
  createStopGroups,
  findNearestStop,
  findSelectedStop,
  listRouteStops,
  searchStops,
} from './stop-groups.ts';

const STOP_OVERRIDES: Partial<BusStop>[] = [
  { name: 'つくばセンター', nameEn: 'Tsukuba Center', lat: 36.08 },
  { name: '第三エリア前', nameEn: 'Area 3', nameKana: 'ダイサンエリアマエ', lat: 36.11 },
  { name: 'センター病院', nameEn: 'Center Hospital', lat: 36.09 },
  { name: 'つくばセンター', lat: 36.08 },
  { name: '休止中' },
];

const { schedule } = buildIndex([{ id: 'T', startTime: '09:00', stopIds: [...'ACBD'] }]);
const index = createScheduleIndex({
  ...schedule,
  stops: schedule.stops.map((stop, stopIndex) => ({ ...stop, ...STOP_OVERRIDES[stopIndex] })),
});
const groups = createStopGroups(index);

it('groups the stops that share a name', () => {
  expect(groups.get('つくばセンター')?.stopIds).toEqual(['f:A', 'f:D']);
});

it('omits a stop that no trip visits', () => {
  expect(groups.has('休止中')).toBe(false);
});

it("lists a route's stops once each, in the order of travel", () => {
  expect(listRouteStops(index, groups, 'f:R1').map((stop) => stop.name)).toEqual([
    'つくばセンター',
    'センター病院',
    '第三エリア前',
  ]);
});

it('finds the nearest stop', () => {
  expect(findNearestStop(groups, { lat: 36.093, lng: 140.1 })?.name).toBe('センター病院');
});

describe('searchStops', () => {
  it.each(['第三', 'だいさん', 'ｴﾘｱ', 'AREA3'])('finds Area 3 by %s', (query) => {
    expect(searchStops(groups, query).map((stop) => stop.name)).toEqual(['第三エリア前']);
  });

  it('ranks a prefix match first', () => {
    expect(searchStops(groups, 'center').map((stop) => stop.name)).toEqual([
      'センター病院',
      'つくばセンター',
    ]);
  });

  it('does not read the query as a pattern', () => {
    expect(searchStops(groups, '.*')).toEqual([]);
  });
});

it.each([
  { settings: {}, expected: '第三エリア前' },
  { settings: { favoriteStopNames: ['センター病院'] }, expected: 'センター病院' },
  { settings: { homeStopName: 'つくばセンター' }, expected: 'つくばセンター' },
  {
    settings: { selectedStopName: 'センター病院', homeStopName: 'つくばセンター' },
    expected: 'センター病院',
  },
  { settings: { selectedStopName: '廃止されたバス停' }, expected: '第三エリア前' },
])('selects $expected for the settings $settings', ({ settings, expected }) => {
  expect(findSelectedStop(groups, { ...DEFAULT_SETTINGS, ...settings })?.name).toBe(expected);
});
