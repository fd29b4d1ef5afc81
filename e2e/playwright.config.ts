import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './support/chromium.ts';

export default defineConfig({
  testMatch: '*.{flow,test}.ts',
  outputDir: '../artifacts/flows',
  globalSetup: './support/global-setup.ts',
  forbidOnly: true,
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: getLaunchOptions(),
    viewport: { width: 390, height: 844 },
    timezoneId: 'Asia/Tokyo',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
