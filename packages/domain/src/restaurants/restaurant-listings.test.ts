import { expect, it } from 'vitest';

import { buildDailyHours, BUILDING_3A, buildRestaurant } from '../../test/map-builders.ts';
import { toInstant } from '../time.ts';
import type { LunchBreak } from './lunch-break.ts';
import {
  EMPTY_FILTERS,
  listRestaurants,
  type ListingContext,
  type RestaurantFilters,
} from './restaurant-listings.ts';

// From north to south.
const RESTAURANTS = [
  buildRestaurant({ name: 'cafe', cuisine: 'cafe', priceBand: 2, lat: 36.112 }),
  buildRestaurant({
    name: 'closed',
    cuisine: 'ramen',
    hours: buildDailyHours('11:00', '14:00'),
    lat: 36.109,
  }),
  buildRestaurant({ name: 'unknown', hours: null, lat: 36.107 }),
  buildRestaurant({ name: 'distant', cuisine: 'ramen', priceBand: 2, lat: 36.08 }),
];
const CONTEXT: ListingContext = {
  now: toInstant('2027-01-26', '09:52'),
  travelMode: 'walk',
  position: null,
  lunchBreak: null,
};
const ROOM = { kind: 'located', name: '3A204', building: BUILDING_3A, floor: 2 } as const;
const LUNCH_BREAK: LunchBreak = {
  kind: 'available',
  startsAt: toInstant('2027-01-26', '11:25'),
  endsAt: toInstant('2027-01-26', '12:15'),
  origin: ROOM,
  destination: ROOM,
};

function listNames(
  filters: Partial<RestaurantFilters>,
  context: Partial<ListingContext> = {},
): string[] {
  const listings = listRestaurants(
    RESTAURANTS,
    { ...EMPTY_FILTERS, ...filters },
    { ...CONTEXT, ...context },
  );
  return listings.map(({ restaurant }) => restaurant.name);
}

it('lists open restaurants first without a position', () => {
  expect(listNames({})).toEqual(['cafe', 'distant', 'closed', 'unknown']);
});

it('lists the nearest first with a position', () => {
  const position = { lat: 36.08, lng: 140.1 };

  expect(listNames({}, { position })).toEqual(['distant', 'unknown', 'closed', 'cafe']);
});

it('excludes closed restaurants and unknown hours from open now', () => {
  expect(listNames({ isOpenNow: true })).toEqual(['cafe', 'distant']);
});

it('matches any selected cuisine', () => {
  expect(listNames({ cuisines: ['cafe', 'cafeteria'] })).toEqual(['cafe', 'unknown']);
});

it('requires both the cuisine and the price band', () => {
  expect(listNames({ cuisines: ['ramen'], priceBands: [2] })).toEqual(['distant']);
});

it('keeps what is open and reachable in the lunch break, even when closed now', () => {
  expect(listNames({ fitsLunch: true }, { lunchBreak: LUNCH_BREAK })).toEqual(['cafe', 'closed']);
});

it('ignores the lunch filter without a lunch break', () => {
  expect(listNames({ fitsLunch: true })).toHaveLength(4);
});
