import { getDistanceMeters, type Coordinates } from './geography.ts';

export const CAMPUS_CENTER: Coordinates = { lat: 36.1086, lng: 140.1024 };

// Approximately the area that the tile archive covers.
const CAMPUS_AREA_RADIUS_METERS = 5000;

export function isNearCampus(coordinates: Coordinates): boolean {
  return getDistanceMeters(CAMPUS_CENTER, coordinates) <= CAMPUS_AREA_RADIUS_METERS;
}
