import { defineConfig } from 'vitest/config';

const REAL_DATA_TESTS = '{packages,apps/server,dev}/**/*.real-data.test.ts';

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
          exclude: ['**/node_modules/**', REAL_DATA_TESTS],
          testTimeout: 30_000,
          hookTimeout: 60_000,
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
