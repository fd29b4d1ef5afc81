import { getDistanceMeters, getTravelMinutes, type Coordinates } from '../geography.ts';

export type NearestStop<Stop> = { stop: Stop; walkMinutes: number };

/** Returns null when `stops` is empty. */
export function findNearestStop<Stop extends Coordinates>(
  building: Coordinates,
  stops: readonly Stop[],
): NearestStop<Stop> | null {
  const [stop] = [...stops].sort(
    (left, right) => getDistanceMeters(building, left) - getDistanceMeters(building, right),
  );
  return stop ? { stop, walkMinutes: getTravelMinutes(stop, building, 'walk') } : null;
}
