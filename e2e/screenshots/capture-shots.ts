import { join } from 'node:path';

import type { Scenario } from '@campus/dev/src/scenario/scenario.ts';
import type { Browser, Page } from '@playwright/test';

import {
  installScenario,
  LOAD_TIMEOUT_MS,
  subscribeToPageErrors,
  waitForApp,
  waitForIdleApp,
} from '../support/preview-page.ts';
import type { Shot } from './list-shots.ts';
import {
  findAccessibilityViolations,
  findOverflowingControls,
  findUntranslatedText,
} from './page-checks.ts';
import { createStepHelpers } from './step-helpers.ts';

const DEFAULT_NOW = '2027-01-26T09:52';
const STEP_TIMEOUT_MS = 10_000;

export type CaptureOptions = {
  browser: Browser;
  previewUrl: string;
  outputDirectory: string;
  isAxeEnabled: boolean;
  onCapture: (shot: Shot, problems: string[]) => void;
};

export function getShotPath(outputDirectory: string, shot: Shot): string {
  return join(outputDirectory, `${shot.name}.png`);
}

function createScenario({ state, variant }: Shot): Scenario {
  const { route, pickedFile, steps, expectedError, ...scenario } = state;
  return {
    now: DEFAULT_NOW,
    notificationPermission: 'granted',
    language: variant.language,
    textScale: variant.textScale,
    servers: { tileServerUrl: process.env.TILE_SERVER_URL },
    ...scenario,
    settings: { isOnboarded: true, ...scenario.settings },
  };
}

async function showState(page: Page, { state, variant }: Shot, previewUrl: string): Promise<void> {
  await page.setViewportSize(variant.viewport);
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await page.goto(previewUrl + state.route, { timeout: LOAD_TIMEOUT_MS });
  await waitForApp(page);
  if (state.steps) {
    await state.steps(createStepHelpers(page, variant.language));
    await waitForIdleApp(page);
  }
  const loadingMap = page.locator('[data-map][aria-busy=true]').first();
  await loadingMap.waitFor({ state: 'hidden', timeout: LOAD_TIMEOUT_MS });
}

/** Captures shots from `queue` until it is empty. One page serves them all, to reuse V8's cache. */
export async function captureShots(queue: Shot[], options: CaptureOptions): Promise<void> {
  const context = await options.browser.newContext({
    deviceScaleFactor: 2,
    reducedMotion: 'reduce',
    timezoneId: 'Asia/Tokyo',
  });
  const page = await context.newPage();
  page.setDefaultTimeout(STEP_TIMEOUT_MS);

  let shot = queue.shift();
  let problems: string[] = [];

  await installScenario(page, () => (shot ? createScenario(shot) : {}));
  subscribeToPageErrors(page, (message) => {
    if (!shot?.state.expectedError?.test(message)) problems.push(message);
  });
  page.on('dialog', (dialog) => dialog.accept());
  page.on('filechooser', async (fileChooser) => {
    if (!shot?.state.pickedFile) return;
    const { name, content } = shot.state.pickedFile;
    const buffer = Buffer.from(content);
    await fileChooser.setFiles({ name, buffer, mimeType: 'application/octet-stream' });
  });

  while (shot) {
    await showState(page, shot, options.previewUrl).catch((error) => problems.push(String(error)));
    await page.screenshot({
      path: getShotPath(options.outputDirectory, shot),
      timeout: LOAD_TIMEOUT_MS,
    });
    problems.push(...(await findOverflowingControls(page)), ...(await findUntranslatedText(page)));
    if (options.isAxeEnabled) problems.push(...(await findAccessibilityViolations(page)));
    options.onCapture(shot, [...new Set(problems)]);
    problems = [];
    shot = queue.shift();
  }
  await context.close();
}
