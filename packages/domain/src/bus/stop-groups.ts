import { getDistanceMeters, type Coordinates } from '../geography.ts';
import { normalizeText } from '../search/normalize-text.ts';
import type { Settings } from '../settings.ts';
import { groupBy } from './group-by.ts';
import { listPatternStops, type ScheduleIndex } from './schedule-index.ts';
import type { BusRoute, BusStop } from './schedule.ts';

/** The stops that share a name, which the app shows as one stop. */
export type StopGroup = Pick<BusStop, 'name' | 'nameEn' | 'nameKana' | 'lat' | 'lng'> & {
  stopIds: string[];
  routes: BusRoute[];
};

export type StopGroupsByName = ReadonlyMap<string, StopGroup>;

type StopSettings = Pick<Settings, 'selectedStopName' | 'homeStopName' | 'favoriteStopNames'>;

const SUGGESTED_STOP_NAMES = ['第三エリア前', 'つくばセンター', '平砂学生宿舎前', '筑波大学中央'];

/** Omits a stop that no trip visits. */
export function createStopGroups(index: ScheduleIndex): StopGroupsByName {
  const groups = new Map<string, StopGroup>();
  for (const [name, stops] of groupBy(index.schedule.stops, (stop) => stop.name)) {
    const stopIds = stops.map((stop) => stop.id);
    const routes = new Set(listPatternStops(index, stopIds).map(({ pattern }) => pattern.route));
    const [firstStop] = stops;
    if (firstStop === undefined || routes.size === 0) continue;
    groups.set(name, {
      name,
      nameEn: stops.find((stop) => stop.nameEn !== null)?.nameEn ?? null,
      nameKana: stops.find((stop) => stop.nameKana !== null)?.nameKana ?? null,
      lat: firstStop.lat,
      lng: firstStop.lng,
      stopIds,
      routes: [...routes],
    });
  }
  return groups;
}

/** Omits null, duplicate and unknown names. */
export function listNamedStops(groups: StopGroupsByName, names: (string | null)[]): StopGroup[] {
  return [...new Set(names)].flatMap((name) => (name === null ? [] : (groups.get(name) ?? [])));
}

/** Returns the home stop and the favourites, followed by suggestions when there is no favourite. */
export function listShortcutStops(groups: StopGroupsByName, settings: StopSettings): StopGroup[] {
  const hasFavorite = settings.favoriteStopNames.some((name) => groups.has(name));
  const names = hasFavorite ? settings.favoriteStopNames : SUGGESTED_STOP_NAMES;
  return listNamedStops(groups, [settings.homeStopName, ...names]);
}

/** Returns null only for a schedule without stops. */
export function findSelectedStop(
  groups: StopGroupsByName,
  settings: StopSettings,
): StopGroup | null {
  const candidates = [
    ...listNamedStops(groups, [settings.selectedStopName]),
    ...listShortcutStops(groups, settings),
    ...groups.values(),
  ];
  return candidates[0] ?? null;
}

/** Follows the route's longest pattern, then adds the stops that only shorter patterns visit. */
export function listRouteStops(
  index: ScheduleIndex,
  groups: StopGroupsByName,
  routeId: string,
): StopGroup[] {
  const names = index.patterns
    .filter((pattern) => pattern.routeId === routeId)
    .sort((first, second) => second.stopTimes.length - first.stopTimes.length)
    .flatMap((pattern) => pattern.stopTimes)
    .map(({ stopId }) => index.stopsById.get(stopId)?.name ?? null);
  return listNamedStops(groups, names);
}

/** Matches the Japanese name, its reading and the English name. Prefix matches come first. */
export function searchStops(groups: StopGroupsByName, query: string): StopGroup[] {
  const normalizedQuery = normalizeText(query);
  const prefixMatches: StopGroup[] = [];
  const otherMatches: StopGroup[] = [];
  for (const group of groups.values()) {
    const names = [group.name, group.nameKana ?? '', group.nameEn ?? ''].map(normalizeText);
    if (names.some((name) => name.startsWith(normalizedQuery))) prefixMatches.push(group);
    else if (names.some((name) => name.includes(normalizedQuery))) otherMatches.push(group);
  }
  return [...prefixMatches, ...otherMatches];
}

export function findNearestStop(groups: StopGroupsByName, position: Coordinates): StopGroup | null {
  const stops = [...groups.values()].sort(
    (first, second) => getDistanceMeters(position, first) - getDistanceMeters(position, second),
  );
  return stops[0] ?? null;
}
