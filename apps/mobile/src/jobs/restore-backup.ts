import { writePersonalData, type AppContext } from '../data/app-context';
import type { Backup, BackupTables, ProgressListener } from '../data/backup/backup';
import { replaceTables } from '../data/backup/replace-tables';
import { deleteUnusedPhotos } from '../data/events/event-photos';
import { requestNotificationPermission } from '../data/notifications/notification-permission';
import { refreshDerivedState } from './derived-state';
import { getLmsQueue } from './lms-sync/lms-queue';
import { runLogged } from './run-logged';

/**
 * Returns the backup's tables with the paths that the photos were written to. No existing file is
 * overwritten, since the current events need their photos until the transaction commits.
 */
async function writePhotos(
  { services: { photos, device } }: AppContext,
  backup: Backup,
  onProgress: ProgressListener,
): Promise<BackupTables> {
  const existingPaths = new Set(await photos.listPhotoPaths());
  const writtenPaths = new Map<string | null, string>();
  for (const [photoPath, bytes] of backup.photos) {
    const freePath = existingPaths.has(photoPath) ? `photos/${device.createUuid()}.jpg` : photoPath;
    await photos.writePhoto(freePath, bytes);
    writtenPaths.set(photoPath, freePath);
    // The transaction counts as one more step.
    onProgress(writtenPaths.size / (backup.photos.size + 1));
  }
  const events = backup.tables.events.map((event) => ({
    ...event,
    photoPath: writtenPaths.get(event.photoPath) ?? null,
  }));
  return { ...backup.tables, events };
}

async function replaceData(
  context: AppContext,
  backup: Backup,
  onProgress: ProgressListener,
): Promise<void> {
  try {
    const tables = await writePhotos(context, backup, onProgress);
    await writePersonalData(context, (transaction) => replaceTables(transaction, tables));
  } finally {
    // These are the old photos after a commit, and the new ones after a failure.
    await runLogged(context, 'photo cleanup', async () =>
      deleteUnusedPhotos(context, await context.services.photos.listPhotoPaths()),
    );
  }
}

/** Replaces the student's data with `backup`. It rejects only when the data is unchanged. */
export async function restoreBackup(
  context: AppContext,
  backup: Backup,
  onProgress: ProgressListener,
): Promise<void> {
  // A concurrent sync would overwrite the link, and a concurrent restore would delete the photos.
  await getLmsQueue(context).enqueueOperation(() => replaceData(context, backup, onProgress));
  onProgress(1);
  // A new phone has not asked yet, and the restored reminders need the permission.
  await runLogged(context, 'notification permission', () => requestNotificationPermission(context));
  await refreshDerivedState(context);
}
