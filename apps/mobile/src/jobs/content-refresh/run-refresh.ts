import { describeApiFailure, type ApiFailure } from '../../data/api/api-result';
import type { AppContext } from '../../data/app-context';
import {
  getRefreshStore,
  type RefreshKey,
  type RefreshOutcome,
} from '../../data/content/refresh-status';
import { getErrorMessage } from '../../platform/logger/logger';

/** Downloads and stores one resource. `reportProgress` takes a fraction from 0 to 1. */
type RefreshTask = (
  reportProgress: (progress: number) => void,
) => Promise<{ kind: 'ok' } | ApiFailure>;

async function executeTask(
  context: AppContext,
  key: RefreshKey,
  task: RefreshTask,
): Promise<RefreshOutcome> {
  const { network, logger } = context.services;
  if (!network.isOnline()) return { kind: 'failed' };

  const store = getRefreshStore(context);
  const reportProgress = (progress: number) =>
    store.setStatus(key, { kind: 'refreshing', progress });
  reportProgress(0);
  try {
    const result = await task(reportProgress);
    if (result.kind === 'ok') return { kind: 'idle' };
    logger.logError(`Refresh of ${key} failed: ${describeApiFailure(result)}.`);
  } catch (error) {
    logger.logError(`Refresh of ${key} failed: ${getErrorMessage(error)}`);
  }
  return { kind: 'failed' };
}

/**
 * Runs `task` and publishes its status under `key`. A call during a run of the same key joins that
 * run. A failure is logged and returned, never thrown.
 */
export function runRefresh(
  context: AppContext,
  key: RefreshKey,
  task: RefreshTask,
): Promise<RefreshOutcome> {
  const { pendingRuns, setStatus } = getRefreshStore(context);
  const run =
    pendingRuns.get(key) ??
    executeTask(context, key, task).then((outcome) => {
      pendingRuns.delete(key);
      setStatus(key, outcome);
      return outcome;
    });
  pendingRuns.set(key, run);
  return run;
}
