import type { Static } from 'typebox';

import type { OpeningIntervalSchema, RestaurantSchema } from '../api/restaurant-schema.ts';

export const CUISINES = [
  'cafeteria',
  'japanese',
  'ramen',
  'chinese',
  'curry',
  'western',
  'asian',
  'fast_food',
  'cafe',
  'bakery',
  'izakaya',
  'other',
] as const;

export type Cuisine = (typeof CUISINES)[number];
export type OpeningInterval = Static<typeof OpeningIntervalSchema>;
export type Restaurant = Static<typeof RestaurantSchema>;
