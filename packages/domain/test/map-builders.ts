import type { Building } from '../src/buildings/building.ts';
import type { OpeningInterval, Restaurant } from '../src/restaurants/restaurant.ts';
import type { LocalTime } from '../src/time.ts';

export function buildDailyHours(open: LocalTime, close: LocalTime): OpeningInterval[] {
  return [1, 2, 3, 4, 5, 6, 7].map((day) => ({ day, open, close }));
}

/** The default is next to building 3A. */
export function buildRestaurant(overrides: Partial<Restaurant> = {}): Restaurant {
  const { name = 'Test Cafeteria' } = overrides;
  return {
    id: name,
    name,
    nameEn: null,
    lat: 36.11045,
    lng: 140.10125,
    cuisine: 'cafeteria',
    priceBand: 1,
    hours: buildDailyHours('08:00', '20:00'),
    note: '',
    noteEn: null,
    ...overrides,
  };
}

export const BUILDING_3A: Building = {
  id: '3a',
  name: '3A棟',
  nameEn: 'Building 3A',
  lat: 36.11053,
  lng: 140.10072,
  roomPrefixes: ['3A'],
};

/** 2.7 km south of building 3A. */
export const BUILDING_7A: Building = {
  id: '7a',
  name: '7A棟',
  nameEn: 'Building 7A',
  lat: 36.08651,
  lng: 140.10601,
  roomPrefixes: ['7A'],
};
