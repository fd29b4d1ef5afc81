import type { BusTripResponse } from '@campus/domain/bus/responses';
import type { TripReference } from '@campus/domain/bus/trip-instance';
import type { LeaveReminderSources } from '@campus/domain/reminders/leave-reminders';
import type { Settings } from '@campus/domain/settings';

import { writeCachedData, type AppContext } from '../app-context';
import { downloadTrip, type Download } from '../bus/bus-downloads';
import type { LoadedBusSchedule } from '../bus/bus-schedule';
import { readBuildings } from '../content/content-repository';
import { readDocument, writeDocument } from '../content/document-repository';

export const COMMUTE_TRIPS_RESOURCE = 'commuteTrips';

/** Also stores the trips, so that the leave reminder follows a delay or cancellation. */
export async function downloadCommuteTrips(
  context: AppContext,
  references: TripReference[],
): Promise<Download<BusTripResponse[]>> {
  const downloads = await Promise.all(references.map((trip) => downloadTrip(context, trip)));
  const download = {
    value: downloads.map(({ value }) => value),
    fetchedAt: context.services.clock.getNow(),
  };
  await writeCachedData(context, COMMUTE_TRIPS_RESOURCE, (transaction) =>
    writeDocument(transaction, { key: COMMUTE_TRIPS_RESOURCE, ...download }),
  );
  return download;
}

export async function readCommuteTrips(context: AppContext): Promise<BusTripResponse[]> {
  const document = await readDocument<BusTripResponse[]>(
    context.cacheDatabase,
    COMMUTE_TRIPS_RESOURCE,
  );
  return document?.value ?? [];
}

/** Returns null, without reading the bus schedule, while the leave reminder is off. */
export async function readLeaveReminderSources(
  context: AppContext,
  { homeStopName, isLeaveReminderEnabled }: Settings,
  loadSchedule: () => Promise<LoadedBusSchedule>,
): Promise<LeaveReminderSources | null> {
  if (homeStopName === null || !isLeaveReminderEnabled) return null;
  const [schedule, buildings, trips] = await Promise.all([
    loadSchedule(),
    readBuildings(context.cacheDatabase),
    readCommuteTrips(context),
  ]);
  return { ...schedule, buildings: buildings.items, homeStopName, trips };
}
