import type { FastifyInstance } from 'fastify';

import type { Database } from '../database/database.ts';
import { HttpError } from '../http/http-error.ts';
import { startPolling, type Polling } from '../polling.ts';
import { loadContentSnapshot, type ContentSnapshot } from './content-snapshot.ts';

/** Both functions throw a 503 error until the first load succeeds. */
export type ContentStore = {
  getSnapshot: () => ContentSnapshot;
  /** `stale` while the server answers from a snapshot that it could not refresh. */
  getStatus: () => 'ok' | 'stale';
};

const NOT_LOADED_MESSAGE = 'The content has not been loaded from PostgreSQL.';

/** Keeps the content in memory and refreshes it from `app`'s start until it closes. */
export function createContentStore(
  app: FastifyInstance,
  database: Database,
  intervalMs: number,
): ContentStore {
  let snapshot: ContentSnapshot | null = null;
  let polling: Polling | undefined;

  async function refreshSnapshot(): Promise<void> {
    snapshot = await loadContentSnapshot(database, snapshot);
  }

  app.addHook('onReady', async () => {
    polling = startPolling({ name: 'content', intervalMs, logger: app.log, poll: refreshSnapshot });
    await polling.firstPoll;
  });
  app.addHook('onClose', async () => polling?.stop());

  return {
    getSnapshot() {
      if (!snapshot) throw new HttpError(503, NOT_LOADED_MESSAGE);
      return snapshot;
    },
    getStatus() {
      if (!snapshot) throw new HttpError(503, NOT_LOADED_MESSAGE);
      return polling?.getFailureCount() === 0 ? 'ok' : 'stale';
    },
  };
}
