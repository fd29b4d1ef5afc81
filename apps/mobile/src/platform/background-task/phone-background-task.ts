import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { getErrorMessage, type Logger } from '../logger/logger';

const TASK_NAME = 'background-jobs';
// A lower bound: the system chooses the time, and iOS often waits until the phone is charging.
const MINIMUM_INTERVAL_MINUTES = 180;

/** Call this while the entry module loads: a background launch mounts no component. */
export function registerBackgroundTask(runJobs: () => Promise<void>, logger: Logger): void {
  defineTask(TASK_NAME, async () => {
    try {
      await runJobs();
      return BackgroundTaskResult.Success;
    } catch (error) {
      logger.logError(`Task "${TASK_NAME}" failed: ${getErrorMessage(error)}`);
      return BackgroundTaskResult.Failed;
    }
  });
  registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(
    (error: unknown) =>
      logger.logError(`Registering task "${TASK_NAME}" failed: ${getErrorMessage(error)}`),
  );
}
