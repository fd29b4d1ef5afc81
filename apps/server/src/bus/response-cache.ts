import { SECOND_MS, type Instant } from '@campus/domain/time';

import { prepareResponse, type PreparedResponse } from '../http/prepared-response.ts';
import type { BusSnapshot } from './bus-store.ts';

export type ResponseCache = {
  /** Calls `createBody` at most once for each key, snapshot and second. */
  getResponse: (
    key: string,
    snapshot: BusSnapshot,
    createBody: (now: Instant) => object,
  ) => Promise<PreparedResponse>;
};

export function createResponseCache(getNow: () => Instant): ResponseCache {
  const responsesByKey = new Map<string, Promise<PreparedResponse>>();
  let cachedSnapshot: BusSnapshot | null = null;
  let cachedAt: Instant | null = null;

  return {
    getResponse(key, snapshot, createBody) {
      const now = Math.floor(getNow() / SECOND_MS) * SECOND_MS;
      if (snapshot !== cachedSnapshot || now !== cachedAt) {
        responsesByKey.clear();
        cachedSnapshot = snapshot;
        cachedAt = now;
      }
      const response = responsesByKey.get(key) ?? prepareResponse(JSON.stringify(createBody(now)));
      responsesByKey.set(key, response);
      return response;
    },
  };
}
