import { startLmsBridge, type LmsBridge } from '@campus/dev/mock-manaba/lms-bridge.ts';
import { startBackend, type Backend } from '@campus/dev/scripts/backend.ts';
import type { Scenario } from '@campus/dev/src/scenario/scenario.ts';
import { parseEnvironment } from '@campus/server/src/environment.ts';
import { createTemporaryDatabase } from '@campus/server/test/temporary-database.ts';
import { test as base, expect } from '@playwright/test';

import { installScenario, subscribeToPageErrors, waitForApp } from './preview-page.ts';
import { findPrivacyViolation } from './privacy-guard.ts';

/** A Tuesday in fall C. The server, the feed simulator and the app all read this time. */
const FLOW_TIME = '2027-01-26T09:52';

type TestFixtures = {
  lmsBridge: LmsBridge;
  /** Launches a fresh install, in English, against the real server and the mock manaba. */
  openApp: (scenario?: Scenario, route?: string) => Promise<void>;
  guard: void;
};

export const test = base.extend<TestFixtures, { backend: Backend }>({
  backend: [
    async ({}, provide) => {
      const { database, databaseUrl, drop } = await createTemporaryDatabase();
      const backend = await startBackend({
        database,
        environment: parseEnvironment({ DATABASE_URL: databaseUrl, PORT: 0, LOG_LEVEL: 'error' }),
        getNow: () => Date.parse(`${FLOW_TIME}:00+09:00`),
      });
      await provide(backend);
      await backend.close();
      await drop();
    },
    { scope: 'worker' },
  ],

  lmsBridge: async ({}, provide) => {
    const lmsBridge = await startLmsBridge();
    await provide(lmsBridge);
    await lmsBridge.close();
  },

  openApp: async ({ page, backend, lmsBridge }, provide) => {
    await provide(async (scenario = {}, route = '/') => {
      const servers = { apiUrl: backend.apiUrl, lmsBridgeUrl: lmsBridge.url };
      await installScenario(page, () => ({
        now: FLOW_TIME,
        language: 'en',
        cachedAt: null,
        servers,
        ...scenario,
      }));
      await page.goto(route);
      await waitForApp(page);
    });
  },

  // Fails every flow that logs an error or sends a request that breaks the privacy rules.
  guard: [
    async ({ page, baseURL, backend, lmsBridge }, provide) => {
      const origins = {
        previewUrl: String(baseURL),
        apiUrl: backend.apiUrl,
        lmsBridgeUrl: lmsBridge.url,
      };
      const problems: string[] = [];
      subscribeToPageErrors(page, (message) => problems.push(message));
      page.context().on('request', (request) => {
        const observed = { url: request.url(), method: request.method(), body: request.postData() };
        const violation = findPrivacyViolation(observed, origins);
        if (violation) problems.push(`${observed.method} ${observed.url} ${violation}.`);
      });
      await provide();
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});
