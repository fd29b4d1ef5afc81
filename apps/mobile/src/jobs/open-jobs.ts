import type { AppContext } from '../data/app-context';
import { refreshDerivedState } from './derived-state';

/** Runs after the first frame, and whenever the app returns to the foreground or the network. */
export async function runOpenJobs(context: AppContext): Promise<void> {
  await Promise.all([refreshDerivedState(context)]);
}
