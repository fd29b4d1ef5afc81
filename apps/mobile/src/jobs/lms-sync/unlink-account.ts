import { writePersonalData, type AppContext } from '../../data/app-context';
import { deleteLmsCredentials } from '../../data/lms/lms-credentials';
import {
  deleteLmsLink,
  deleteSyncedAssignments,
  readLmsLink,
} from '../../data/lms/lms-link-repository';
import { getLmsQueue } from './lms-queue';

export type UnlinkOptions = { syncedAssignments: 'keep' | 'delete' };

/** Waits for a running sync, so that it cannot restore the link afterwards. */
export function unlinkLmsAccount(context: AppContext, options: UnlinkOptions): Promise<void> {
  const { lms, secureStorage } = context.services;
  return getLmsQueue(context).enqueueOperation(async () => {
    await deleteLmsCredentials(secureStorage);
    await lms.clearSession();
    await writePersonalData(context, async (transaction) => {
      await deleteLmsLink(transaction);
      if (options.syncedAssignments === 'delete') await deleteSyncedAssignments(transaction);
    });
  });
}

/** The iOS keychain survives an uninstall, so credentials can exist without a link. */
export function deleteOrphanedLmsCredentials(context: AppContext): Promise<void> {
  return getLmsQueue(context).enqueueOperation(async () => {
    const link = await readLmsLink(context.personalDatabase);
    if (link === null) await deleteLmsCredentials(context.services.secureStorage);
  });
}
