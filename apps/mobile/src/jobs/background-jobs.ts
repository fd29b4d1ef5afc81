import { getAppContext } from '../data/app-context';
import type { Services } from '../services';
import { refreshDerivedState } from './derived-state';

/** The background task's body. It runs without React, for guests too. */
export async function runBackgroundJobs(services: Services): Promise<void> {
  const context = await getAppContext(services);
  await refreshDerivedState(context);
}
