import { mergeSchedules, type BusSchedule } from '@campus/domain/bus/schedule';

import type { Database } from '../database/database.ts';

export type FeedImport = {
  id: string;
  schedule: BusSchedule;
  /** An undefined URL keeps the stored one. */
  tripUpdatesUrl?: string;
  alertsUrl?: string;
};

function serializeById(items: { id: string }[]): Map<string, string> {
  return new Map(items.map((item) => [item.id, JSON.stringify(item)]));
}

/** Pattern identifiers are positional, so a trip is compared by its pattern's content. */
function serializeTrips({ patterns, trips }: BusSchedule): Map<string, string> {
  const patternContents = new Map(patterns.map(({ id, ...rest }) => [id, JSON.stringify(rest)]));
  return new Map(
    trips.map(({ id, patternId, serviceId, startSec }) => [
      id,
      [serviceId, startSec, patternContents.get(patternId)].join(),
    ]),
  );
}

function describeChanges(name: string, previous: Map<string, string>, next: Map<string, string>) {
  const keptIds = [...next.keys()].filter((id) => previous.has(id));
  const changedCount = keptIds.filter((id) => previous.get(id) !== next.get(id)).length;
  const addedCount = next.size - keptIds.length;
  const removedCount = previous.size - keptIds.length;
  return `${next.size} ${name} (${addedCount} added, ${changedCount} changed, ${removedCount} removed)`;
}

function describeImport({ id, schedule }: FeedImport, previous: BusSchedule): string {
  const changes = (['routes', 'stops', 'services'] as const).map((name) =>
    describeChanges(name, serializeById(previous[name]), serializeById(schedule[name])),
  );
  const tripChanges = describeChanges('trips', serializeTrips(previous), serializeTrips(schedule));
  const endDate = schedule.feeds[0]?.endDate;
  return `Bus feed ${id}: ${[...changes, tripChanges].join(', ')}. Valid until ${endDate}.`;
}

/** Replaces one feed and returns the report. */
export async function saveFeed(transaction: Database, feed: FeedImport): Promise<string> {
  const previous = await transaction
    .selectFrom('bus_feeds')
    .select('schedule')
    .where('id', '=', feed.id)
    .forUpdate()
    .executeTakeFirst();

  const columns = {
    schedule: JSON.stringify(feed.schedule),
    trip_updates_url: feed.tripUpdatesUrl,
    alerts_url: feed.alertsUrl,
  };
  await transaction
    .insertInto('bus_feeds')
    .values({ id: feed.id, ...columns })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(columns))
    .execute();
  return describeImport(feed, previous?.schedule ?? mergeSchedules([]));
}
