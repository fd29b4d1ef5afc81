import { expect, test as base } from '@playwright/test';

import { captureShots } from './capture-shots.ts';
import type { ScreenState } from './screen-state.ts';
import { getVariant } from './variants.ts';

type CaptureFixtures = { listProblems: (state: ScreenState) => Promise<string[]> };

// These tests capture the same bundle as `npm run screenshots`.
const test = base.extend<CaptureFixtures>({
  listProblems: async ({ browser, baseURL }, provide, { outputDir }) => {
    await provide(async (state) => {
      const problems: string[] = [];
      const shot = { name: 'shot', screenName: 'screen', state, variant: getVariant('en-light') };
      await captureShots([shot], {
        browser,
        previewUrl: String(baseURL),
        outputDirectory: outputDir,
        isAxeEnabled: false,
        onCapture: (_shot, shotProblems) => problems.push(...shotProblems),
      });
      return problems;
    });
  },
});

test('reports a console error', async ({ listProblems }) => {
  const problems = await listProblems({
    route: '/settings',
    steps: ({ page }) => page.evaluate(() => console.error('Injected')),
  });

  expect(problems).toEqual(['Console error: Injected']);
});

test('reports a key that has no translation', async ({ listProblems }) => {
  const problems = await listProblems({
    route: '/settings',
    // The screen builds a key from each offset, and the resources have none for 7 minutes.
    settings: { examReminderOffsets: JSON.parse('[7]') },
  });

  expect(problems).toEqual([
    'Console error: Missing translation: key "common.reminderOffsetShort.7", language "en".',
  ]);
});

test("reports a control that overflows the screen's scroll view", async ({ listProblems }) => {
  const problems = await listProblems({
    route: '/settings',
    steps: ({ page }) =>
      page
        .getByRole('button', { name: 'Clear all data' })
        .evaluate((button) => button.style.setProperty('width', '500px')),
  });

  expect(problems).toEqual([expect.stringMatching(/^Control outside .*Clear all data/)]);
});

test('reports a step that fails', async ({ listProblems }) => {
  const problems = await listProblems({
    route: '/settings',
    steps: () => Promise.reject(new Error('Injected')),
  });

  expect(problems).toEqual(['Error: Injected']);
});
