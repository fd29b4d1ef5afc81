import { CAMPUS_CENTER } from '../campus.ts';
import {
  getDistanceMeters,
  getTravelMinutes,
  type Coordinates,
  type TravelMode,
} from '../geography.ts';
import type { Instant } from '../time.ts';
import { getMealMinutes, type LunchBreak } from './lunch-break.ts';
import { getOpeningStatus, isOpen, type OpeningStatus } from './opening-hours.ts';
import type { Cuisine, Restaurant } from './restaurant.ts';

/** An empty list matches every restaurant. */
export type RestaurantFilters = {
  cuisines: Cuisine[];
  priceBands: number[];
  isOpenNow: boolean;
  fitsLunch: boolean;
};

export const EMPTY_FILTERS: RestaurantFilters = {
  cuisines: [],
  priceBands: [],
  isOpenNow: false,
  fitsLunch: false,
};

export type ListingContext = {
  now: Instant;
  travelMode: TravelMode;
  position: Coordinates | null;
  /** When null, `fitsLunch` has no effect. */
  lunchBreak: LunchBreak | null;
};

export type RestaurantListing = {
  restaurant: Restaurant;
  status: OpeningStatus;
  /** From the morning's last room while `fitsLunch` applies, otherwise from the position. */
  travelMinutes: number | null;
  /** Null unless `fitsLunch` applies. */
  mealMinutes: number | null;
};

function isSelected<Value>(selection: readonly Value[], value: Value): boolean {
  return selection.length === 0 || selection.includes(value);
}

/** Sorts nearest first. Without a starting point, open restaurants come before the others. */
export function listRestaurants(
  restaurants: readonly Restaurant[],
  filters: RestaurantFilters,
  context: ListingContext,
): RestaurantListing[] {
  const { now, travelMode, position } = context;
  const lunchBreak = filters.fitsLunch ? context.lunchBreak : null;
  const origin = lunchBreak?.origin.building ?? position;

  const getDistance = ({ restaurant }: RestaurantListing): number =>
    getDistanceMeters(origin ?? CAMPUS_CENTER, restaurant);
  const getRank = ({ status }: RestaurantListing): number => (origin || isOpen(status) ? 0 : 1);

  return restaurants
    .filter(({ cuisine }) => isSelected(filters.cuisines, cuisine))
    .filter(({ priceBand }) => isSelected(filters.priceBands, priceBand))
    .map((restaurant) => ({
      restaurant,
      status: getOpeningStatus(restaurant.hours, now),
      travelMinutes: origin && getTravelMinutes(origin, restaurant, travelMode),
      mealMinutes: lunchBreak && getMealMinutes(restaurant, lunchBreak, travelMode),
    }))
    .filter(({ status }) => !filters.isOpenNow || isOpen(status))
    .filter(({ mealMinutes }) => !lunchBreak || mealMinutes !== null)
    .sort(
      (left, right) => getRank(left) - getRank(right) || getDistance(left) - getDistance(right),
    );
}
