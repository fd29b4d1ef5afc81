import type { AppContext } from '../data/app-context';
import { getErrorMessage } from '../platform/logger/logger';

/** Logs a failure instead of rejecting, so that one failed job does not stop the others. */
export async function runLogged(
  context: AppContext,
  jobName: string,
  job: () => Promise<unknown>,
): Promise<void> {
  try {
    await job();
  } catch (error) {
    context.services.logger.logError(`Job "${jobName}" failed: ${getErrorMessage(error)}`);
  }
}
