import { defineConfig } from 'vitest/config';

const REAL_DATA_TESTS = '{packages,apps/server,dev}/**/*.real-data.test.ts';
const MEMORY_CAP_TESTS = 'dev/**/*.memory-cap.test.ts';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: [
            '{packages,apps/server,dev}/**/*.test.ts',
            'apps/mobile/scripts/**/*.test.{ts,mts}',
          ],
          exclude: ['**/node_modules/**', REAL_DATA_TESTS, MEMORY_CAP_TESTS],
          testTimeout: 30_000,
          hookTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'memory-cap',
          include: [MEMORY_CAP_TESTS],
          // V8 aborts the test's process at this heap size.
          execArgv: ['--max-old-space-size=128'],
          testTimeout: 120_000,
        },
      },
      {
        test: {
          name: 'real-data',
          include: [REAL_DATA_TESTS],
          testTimeout: 120_000,
          hookTimeout: 120_000,
        },
      },
    ],
  },
});
