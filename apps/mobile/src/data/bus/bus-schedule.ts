import type { BusSchedule } from '@campus/domain/bus/schedule';
import { createScheduleIndex, type ScheduleIndex } from '@campus/domain/bus/schedule-index';
import { createStopGroups, type StopGroupsByName } from '@campus/domain/bus/stop-groups';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { writeCachedData, type AppContext } from '../app-context';
import { useAppContext } from '../app-context-hooks';
import { readDocument, writeDocument } from '../content/document-repository';
import { BUNDLED_BUS_SCHEDULE } from './bundled-schedule';

const RESOURCE = 'busSchedule';

export type LoadedBusSchedule = { index: ScheduleIndex; stopGroups: StopGroupsByName };

/** Returns the downloaded schedule, or the bundled one before the first download. */
async function readSchedule(context: AppContext): Promise<BusSchedule> {
  const document = await readDocument<BusSchedule>(context.cacheDatabase, RESOURCE);
  return document?.value ?? BUNDLED_BUS_SCHEDULE;
}

export async function loadBusSchedule(context: AppContext): Promise<LoadedBusSchedule> {
  const index = createScheduleIndex(await readSchedule(context));
  return { index, stopGroups: createStopGroups(index) };
}

/** Returns a function that loads the schedule, and reuses it until a download replaces it. */
export function createBusScheduleLoader(context: AppContext): () => Promise<LoadedBusSchedule> {
  let schedule: Promise<LoadedBusSchedule> | null = null;
  context.changes.subscribe(([, resource]) => {
    if (resource === RESOURCE) schedule = null;
  });
  return () =>
    (schedule ??= loadBusSchedule(context).catch((error: unknown) => {
      schedule = null;
      throw error;
    }));
}

/** Rejects, and keeps the previous schedule, when `schedule` has an undefined reference. */
export async function saveBusSchedule(context: AppContext, schedule: BusSchedule): Promise<void> {
  if (JSON.stringify(schedule) === JSON.stringify(await readSchedule(context))) return;
  createScheduleIndex(schedule);
  const document = { key: RESOURCE, value: schedule, fetchedAt: context.services.clock.getNow() };
  await writeCachedData(context, RESOURCE, (transaction) => writeDocument(transaction, document));
}

export function useBusScheduleQuery(): UseQueryResult<LoadedBusSchedule> {
  const context = useAppContext();
  return useQuery({
    queryKey: ['cache', RESOURCE],
    queryFn: () => loadBusSchedule(context),
    // The index has circular references.
    structuralSharing: false,
  });
}
