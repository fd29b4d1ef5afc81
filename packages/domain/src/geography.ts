export type Coordinates = { lat: number; lng: number };

const EARTH_RADIUS_METERS = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

// Paths on campus are about 30% longer than the straight line.
const DETOUR_FACTOR = 1.3;
const METERS_PER_MINUTE = { walk: 80, bicycle: 200 };

export type TravelMode = keyof typeof METERS_PER_MINUTE;

/** Uses the equirectangular approximation, which is accurate at the scale of a city. */
export function getDistanceMeters(origin: Coordinates, destination: Coordinates): number {
  const longitudeScale = Math.cos(((origin.lat + destination.lat) / 2) * RADIANS_PER_DEGREE);
  const distanceDegrees = Math.hypot(
    (destination.lng - origin.lng) * longitudeScale,
    destination.lat - origin.lat,
  );
  return distanceDegrees * RADIANS_PER_DEGREE * EARTH_RADIUS_METERS;
}

export function getTravelMinutes(
  origin: Coordinates,
  destination: Coordinates,
  travelMode: TravelMode,
): number {
  const pathMeters = getDistanceMeters(origin, destination) * DETOUR_FACTOR;
  return Math.ceil(pathMeters / METERS_PER_MINUTE[travelMode]);
}
