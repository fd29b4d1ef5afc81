import type { Scenario } from '@campus/dev/src/scenario/scenario.ts';
import type { Page } from '@playwright/test';

export const LOAD_TIMEOUT_MS = 60_000;
const IDLE_ROUND_COUNT = 6;
const ROUND_INTERVAL_MS = 40;

/** Makes each later page load start from `getScenario()`, on empty in-memory storage. */
export async function installScenario(page: Page, getScenario: () => Scenario): Promise<void> {
  await page.exposeFunction('getPreviewScenario', getScenario);
  // A socket without a server keeps Metro's Fast Refresh from reloading the page.
  await page.routeWebSocket(/\/(hot|message)/, () => {});
}

/** Reports each console error and uncaught exception of `page`. */
export function subscribeToPageErrors(page: Page, listener: (message: string) => void): void {
  page.on('pageerror', (error) => listener(`Uncaught exception: ${error.stack ?? error.message}`));
  page.on('console', (message) => {
    if (message.type() !== 'error') return;
    // Chromium logs every 404, which is the API's answer for an unpublished calendar.
    if (message.location().url.includes('/calendar?') && message.text().includes('404')) return;
    listener(`Console error: ${message.text()}`);
  });
}

/**
 * Resolves when the main thread has been idle for `IDLE_ROUND_COUNT` consecutive rounds without a DOM
 * mutation or a SQL statement. Counting rounds instead of elapsed time keeps a slow CPU from passing
 * for an idle app.
 */
export async function waitForIdleApp(page: Page): Promise<void> {
  await page.evaluate(
    async ({ roundCount, roundIntervalMs, timeoutMs }) => {
      const deadline = performance.now() + timeoutMs;
      let idleRoundCount = 0;
      const resetCount = () => (idleRoundCount = 0);
      const unsubscribe = window.preview?.subscribeToStatements(resetCount);
      const observer = new MutationObserver(resetCount);
      observer.observe(document, {
        subtree: true,
        childList: true,
        attributes: true,
        characterData: true,
      });
      while (idleRoundCount < roundCount && performance.now() < deadline) {
        await new Promise((resolve) => setTimeout(resolve, roundIntervalMs));
        await new Promise((resolve) => requestAnimationFrame(resolve));
        await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 500 }));
        idleRoundCount += 1;
      }
      observer.disconnect();
      unsubscribe?.();
      if (idleRoundCount < roundCount)
        throw new Error(`The app is not idle after ${timeoutMs} ms.`);
    },
    {
      roundCount: IDLE_ROUND_COUNT,
      roundIntervalMs: ROUND_INTERVAL_MS,
      timeoutMs: LOAD_TIMEOUT_MS,
    },
  );
}

/** Waits for the status bar, which appears when the app hides its splash screen. */
export async function waitForApp(page: Page): Promise<void> {
  await page.locator('.status-bar').waitFor({ timeout: LOAD_TIMEOUT_MS });
  await waitForIdleApp(page);
}
