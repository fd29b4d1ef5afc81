import type { Building } from '../buildings/building.ts';
import { locateRoom } from '../buildings/locate-room.ts';
import { listBoardings, listRides, type BusRide } from '../bus/rides.ts';
import type { ScheduleIndex } from '../bus/schedule-index.ts';
import type { StopGroup, StopGroupsByName } from '../bus/stop-groups.ts';
import { getTravelMinutes } from '../geography.ts';
import { MINUTE_MS } from '../time.ts';
import type { CourseOccurrence, Occurrence } from '../timetable/occurrences.ts';

const MAX_WALK_MINUTES = 12;
// A bus that leaves earlier than this before the class is not a way to get there.
export const MAX_LEAD_MS = 120 * MINUTE_MS;

export type CommuteSources = {
  index: ScheduleIndex;
  stopGroups: StopGroupsByName;
  buildings: readonly Building[];
  homeStopName: string;
};

/** A ride from the home stop, followed by a walk to the classroom's building. */
export type Commute = { ride: BusRide; alightingStop: StopGroup; walkMinutes: number };

/** `occurrences` is sorted by start, as `listOccurrences` returns it. */
export function listFirstClasses(occurrences: readonly Occurrence[]): CourseOccurrence[] {
  return occurrences
    .filter((occurrence) => occurrence.kind === 'course')
    .filter(({ date }, index, classes) => date !== classes[index - 1]?.date);
}

/** Lists every route's scheduled rides before the class. Empty when the room or home stop is unknown. */
export function listCommutes(firstClass: CourseOccurrence, sources: CommuteSources): Commute[] {
  const homeStop = sources.stopGroups.get(sources.homeStopName);
  const location = locateRoom(firstClass.room, sources.buildings);
  if (!homeStop || location.kind !== 'located') return [];
  const homeWalkMinutes = getTravelMinutes(homeStop, location.building, 'walk');
  const boardings = listBoardings(sources.index, {
    stopIds: homeStop.stopIds,
    serviceDate: firstClass.date,
    earliestTime: firstClass.startsAt - MAX_LEAD_MS,
    latestTime: firstClass.startsAt,
  });

  return [...sources.stopGroups.values()].flatMap((alightingStop) => {
    const walkMinutes = getTravelMinutes(alightingStop, location.building, 'walk');
    if (walkMinutes > MAX_WALK_MINUTES || walkMinutes >= homeWalkMinutes) return [];
    return listRides(boardings, alightingStop.stopIds).map((ride) => ({
      ride,
      alightingStop,
      walkMinutes,
    }));
  });
}
