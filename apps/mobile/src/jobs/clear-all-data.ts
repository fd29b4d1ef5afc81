import { sql } from 'kysely';

import { writeCachedData, writePersonalData, type AppContext } from '../data/app-context';
import { DEPARTURES_KEY_PREFIX } from '../data/bus/bus-downloads';
import { COMMUTE_TRIPS_RESOURCE } from '../data/commute/commute-trips';
import { PERSONAL_TABLE_NAMES } from '../database/personal-schema';
import { refreshDerivedState } from './derived-state';
import { unlinkLmsAccount } from './lms-sync/unlink-account';

/** Deletes everything about the student. The public catalog and calendar stay cached. */
export async function clearAllData(context: AppContext): Promise<void> {
  const { photos, notifications } = context.services;
  await unlinkLmsAccount(context, { syncedAssignments: 'delete' });
  await writePersonalData(context, async (transaction) => {
    for (const tableName of PERSONAL_TABLE_NAMES) await transaction.deleteFrom(tableName).execute();
  });
  // These documents reveal which stops and buses the student uses.
  await writeCachedData(context, COMMUTE_TRIPS_RESOURCE, (transaction) =>
    transaction
      .deleteFrom('documents')
      .where((where) =>
        where.or([
          where('key', 'like', `${DEPARTURES_KEY_PREFIX}%`),
          where('key', '=', COMMUTE_TRIPS_RESOURCE),
        ]),
      )
      .execute(),
  );
  for (const photoPath of await photos.listPhotoPaths()) await photos.deletePhoto(photoPath);
  await refreshDerivedState(context);
  for (const id of await notifications.listScheduledIds()) await notifications.cancel(id);
  await notifications.dismissAll();
  // Deleted rows remain readable in the file's free pages until it is rebuilt. This comes last
  // because it needs free disk space.
  await sql`vacuum`.execute(context.personalDatabase);
}
