import { getAppContext } from '../data/app-context';
import type { Services } from '../services';
import { refreshContent } from './content-refresh/refresh-content';
import { refreshDerivedState } from './derived-state';
import { syncLms } from './lms-sync/sync-lms';
import { runLogged } from './run-logged';

/** The background task's body. It runs without React, for guests too. */
export async function runBackgroundJobs(services: Services): Promise<void> {
  const context = await getAppContext(services);
  // iOS ends a background task after about 30 seconds, so the refill precedes the network.
  await refreshDerivedState(context);
  await Promise.all([
    runLogged(context, 'manaba sync', () => syncLms(context, 'background')),
    runLogged(context, 'content refresh', () => refreshContent(context)),
  ]);
  await refreshDerivedState(context);
}
