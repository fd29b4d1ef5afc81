import type { AppContext } from '../data/app-context';
import { refreshContent } from './content-refresh/refresh-content';
import { deleteOrphanedPhotos } from './delete-orphaned-photos';
import { refreshDerivedState } from './derived-state';
import { syncLms } from './lms-sync/sync-lms';
import { deleteOrphanedLmsCredentials } from './lms-sync/unlink-account';
import { refreshBusSchedule } from './refresh-bus-schedule';
import { runLogged } from './run-logged';

/** Runs after the first frame, and whenever the app returns to the foreground or the network. */
export async function runOpenJobs(context: AppContext): Promise<void> {
  await Promise.all([
    refreshDerivedState(context),
    runLogged(context, 'content refresh', () => refreshContent(context)),
    refreshBusSchedule(context),
    runLogged(context, 'photo cleanup', () => deleteOrphanedPhotos(context)),
    runLogged(context, 'manaba credentials', () => deleteOrphanedLmsCredentials(context)),
    runLogged(context, 'manaba sync', () => syncLms(context, 'open')),
  ]);
}
