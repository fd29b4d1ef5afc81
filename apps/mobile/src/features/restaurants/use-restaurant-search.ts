import type { Coordinates } from '@campus/domain/geography';
import { findLunchBreak, type LunchBreakResult } from '@campus/domain/restaurants/lunch-break';
import {
  EMPTY_FILTERS,
  listRestaurants,
  type RestaurantFilters,
  type RestaurantListing,
} from '@campus/domain/restaurants/restaurant-listings';
import { useState } from 'react';

import { useBuildingsQuery, useRestaurantsQuery } from '../../data/content/content-queries';
import { useNow } from '../../data/device-hooks';
import { usePosition } from '../../data/map/position';
import { useSettings } from '../../data/settings/settings-hooks';
import { useTimetable } from '../../data/timetable/timetable-hooks';

export type RestaurantSearch = {
  filters: RestaurantFilters;
  setFilters: (filters: RestaurantFilters) => void;
  hasRestaurants: boolean;
  listings: RestaurantListing[];
  /** Null while the lunch filter is off. */
  lunchBreak: LunchBreakResult | null;
  position: Coordinates | null;
  /** Also finds a restaurant that the filters exclude, such as one that has just closed. */
  findListing: (restaurantId: string) => RestaurantListing | null;
};

export function useRestaurantSearch(): RestaurantSearch {
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  const restaurants = useRestaurantsQuery().data?.items ?? [];
  const buildings = useBuildingsQuery().data?.items ?? [];
  const timetable = useTimetable();
  const { travelMode } = useSettings();
  const { position } = usePosition();
  const now = useNow();

  const lunchBreak = filters.fitsLunch ? findLunchBreak(timetable, buildings, now) : null;
  const context = {
    now,
    travelMode,
    position,
    lunchBreak: lunchBreak?.kind === 'available' ? lunchBreak : null,
  };
  const listings = listRestaurants(restaurants, filters, context);

  function findListing(restaurantId: string): RestaurantListing | null {
    const matches = restaurants.filter(({ id }) => id === restaurantId);
    const [filteredListing] = listRestaurants(matches, filters, context);
    const [unfilteredListing] = listRestaurants(matches, EMPTY_FILTERS, context);
    return filteredListing ?? unfilteredListing ?? null;
  }

  const hasRestaurants = restaurants.length > 0;
  return { filters, setFilters, hasRestaurants, listings, lunchBreak, position, findListing };
}
