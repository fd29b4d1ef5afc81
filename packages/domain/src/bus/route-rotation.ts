import type { ScheduleIndex } from './schedule-index.ts';

export type Rotation = 'clockwise' | 'counterclockwise';

/** Returns null unless every trip of the route is a loop with the same rotation. */
export function findRouteRotation(index: ScheduleIndex, routeId: string): Rotation | null {
  const rotations = index.patterns
    .filter((pattern) => pattern.routeId === routeId)
    .map(({ stopTimes }) => {
      const stops = stopTimes.flatMap(({ stopId }) => index.stopsById.get(stopId) ?? []);
      if (stops[0]?.name !== stops.at(-1)?.name) return null;
      // The shoelace formula, whose sum is positive for a clockwise polygon.
      const signedArea = stops.reduce((sum, stop, stopIndex) => {
        const next = stops[stopIndex + 1] ?? stop;
        return sum + (next.lng - stop.lng) * (next.lat + stop.lat);
      }, 0);
      return signedArea > 0 ? 'clockwise' : 'counterclockwise';
    });
  return new Set(rotations).size === 1 ? (rotations[0] ?? null) : null;
}
