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
  /** Resolves when the poll in progress has ended. */
  stop: () => Promise<void>;
};

/** Calls `poll` now and `intervalMs` after each call ends. A failure is logged and retried. */
export function startPolling({ name, intervalMs, logger, poll }: PollingOptions): Polling {
  let timer: NodeJS.Timeout | undefined;
  let isStopped = false;
  let currentPoll = runPoll();

  async function runPoll(): Promise<void> {
    try {
      await poll();
    } catch (error) {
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

  return { firstPoll: currentPoll, stop };
}
