import type { FastifyBaseLogger } from 'fastify';

import type { RealtimeMessage } from '@campus/domain/bus/realtime-message';
import type { Instant } from '@campus/domain/time';

import { startPolling } from '../polling.ts';
import { fetchRealtimeMessage } from './realtime-feed.ts';

export type RealtimeTiming = { intervalMs: number; timeoutMs: number };
export type ReceivedMessage = { message: RealtimeMessage; receivedAt: Instant };

type RealtimePollerOptions = {
  name: string;
  url: string;
  timing: RealtimeTiming;
  logger: FastifyBaseLogger;
  getNow: () => Instant;
  onMessage: () => void;
};

export type RealtimePoller = {
  /** Returns the last valid message. A failed poll does not replace it. */
  getLatest: () => ReceivedMessage | null;
  /** Counts the polls that failed since the last valid message. */
  getFailureCount: () => number;
  stop: () => Promise<void>;
};

export function startRealtimePoller(options: RealtimePollerOptions): RealtimePoller {
  const { name, url, timing, logger, getNow, onMessage } = options;
  const shutdown = new AbortController();
  let latest: ReceivedMessage | null = null;

  async function poll(): Promise<void> {
    try {
      const signal = AbortSignal.any([shutdown.signal, AbortSignal.timeout(timing.timeoutMs)]);
      latest = { message: await fetchRealtimeMessage(url, signal), receivedAt: getNow() };
      onMessage();
    } catch (error) {
      if (error !== shutdown.signal.reason) throw error;
    }
  }

  const polling = startPolling({ name, intervalMs: timing.intervalMs, logger, poll });
  return {
    getLatest: () => latest,
    getFailureCount: polling.getFailureCount,
    stop() {
      shutdown.abort();
      return polling.stop();
    },
  };
}
