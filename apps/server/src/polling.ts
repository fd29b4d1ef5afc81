import type { FastifyBaseLogger } from 'fastify';

type PollingOptions = {
  /** Names the task in the log. */
  name: string;
  intervalMs: number;
  logger: FastifyBaseLogger;
  poll: () => Promise<void>;
};

export type Polling = {
  /** Resolves when the first poll has succeeded or failed. */
  firstPoll: Promise<void>;
  /** Counts the polls that failed since the last one that succeeded. */
  getFailureCount: () => number;
  /** Resolves when the poll in progress has ended. */
  stop: () => Promise<void>;
};

/** Calls `poll` now and `intervalMs` after each call ends. A failure is logged and retried. */
export function startPolling({ name, intervalMs, logger, poll }: PollingOptions): Polling {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;
  let failureCount = 0;
  let currentPoll = runPoll();

  async function runPoll(): Promise<void> {
    try {
      await poll();
      failureCount = 0;
    } catch (error) {
      failureCount += 1;
      logger.error({ err: error }, `Polling ${name} failed`);
    }
    if (isStopped) return;
    timer = setTimeout(() => {
      currentPoll = runPoll();
    }, intervalMs);
  }

  async function stop(): Promise<void> {
    isStopped = true;
    clearTimeout(timer);
    await currentPoll;
  }

  return { firstPoll: currentPoll, getFailureCount: () => failureCount, stop };
}
