import { getTripKey } from '@campus/domain/bus/trip-instance';
import {
  getBusAdvice,
  listMonitoredTrips,
  type BusAdvice,
} from '@campus/domain/commute/bus-advice';
import { listCommutes } from '@campus/domain/commute/commute';
import type { CourseOccurrence } from '@campus/domain/timetable/occurrences';
import { useQuery } from '@tanstack/react-query';

import { useAppContext } from '../app-context-hooks';
import { useBusScheduleQuery } from '../bus/bus-schedule';
import { useRealtimeResource } from '../bus/realtime-hooks';
import { useBuildingsQuery } from '../content/content-queries';
import { useNow } from '../device-hooks';
import { COMMUTE_TRIPS_RESOURCE, downloadCommuteTrips, readCommuteTrips } from './commute-trips';

export function useBusAdvice(firstClass: CourseOccurrence, homeStopName: string): BusAdvice | null {
  const context = useAppContext();
  const schedule = useBusScheduleQuery().data;
  const buildings = useBuildingsQuery().data?.items;
  const commutes =
    schedule && buildings ? listCommutes(firstClass, { ...schedule, buildings, homeStopName }) : [];

  const now = useNow();
  const references = listMonitoredTrips(commutes, firstClass.startsAt, now);
  useRealtimeResource(
    ['commute', ...references.map(getTripKey)],
    () => downloadCommuteTrips(context, references),
    { isEnabled: references.length > 0 },
  );
  const { data: trips = [] } = useQuery({
    queryKey: ['cache', COMMUTE_TRIPS_RESOURCE],
    queryFn: () => readCommuteTrips(context),
  });
  return getBusAdvice(commutes, firstClass.startsAt, trips, now);
}
