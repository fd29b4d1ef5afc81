import type { LmsLink } from '@campus/domain/lms/lms-link';

import type { PersonalDatabase } from '../app-context';

/** Returns null while no account is linked. */
export async function readLmsLink(database: PersonalDatabase): Promise<LmsLink | null> {
  const row = await database
    .selectFrom('lmsLink')
    .select(['syncState', 'lastSyncAt', 'lastAttemptAt', 'hasSynced'])
    .$narrowType<Pick<LmsLink, 'syncState'>>()
    .executeTakeFirst();
  return row ? { ...row, hasSynced: row.hasSynced === 1 } : null;
}

export async function putLmsLink(database: PersonalDatabase, link: LmsLink): Promise<void> {
  await database
    .replaceInto('lmsLink')
    .values({ ...link, id: 1, hasSynced: link.hasSynced ? 1 : 0 })
    .execute();
}

export async function deleteLmsLink(database: PersonalDatabase): Promise<void> {
  await database.deleteFrom('lmsLink').execute();
}

export async function deleteSyncedAssignments(database: PersonalDatabase): Promise<void> {
  await database.deleteFrom('assignments').where('source', '=', 'lms').execute();
}
