import { expect, it } from 'vitest';

import { findNearestStop } from './nearest-stop.ts';

const BUILDING_3A = { lat: 36.11053, lng: 140.10072 };
const STOPS = [
  { name: '第一エリア前', lat: 36.10767, lng: 140.09998 },
  { name: '第三エリア前', lat: 36.11015, lng: 140.09857 },
  { name: '筑波大学中央', lat: 36.11129, lng: 140.10358 },
];

it('returns the nearest stop with its walking time', () => {
  expect(findNearestStop(BUILDING_3A, STOPS)).toMatchObject({
    stop: { name: '第三エリア前' },
    walkMinutes: 4,
  });
});

it('returns null without stops', () => {
  expect(findNearestStop(BUILDING_3A, [])).toBeNull();
});
