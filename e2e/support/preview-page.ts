import type { Scenario } from '@campus/dev/src/scenario/scenario.ts';
import type { Page } from '@playwright/test';

export const LOAD_TIMEOUT_MS = 60_000;
const IDLE_DURATION_MS = 250;
const MAX_IDLE_WAIT_MS = 4000;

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

/** Resolves once the DOM stops changing, or after `MAX_IDLE_WAIT_MS` for an endless animation. */
export async function waitForIdleDom(page: Page): Promise<void> {
  await page.evaluate(
    async ({ idleDurationMs, maxWaitMs }) => {
      const startTime = performance.now();
      let lastMutationTime = startTime;
      const observer = new MutationObserver(() => (lastMutationTime = performance.now()));
      observer.observe(document, {
        subtree: true,
        childList: true,
        attributes: true,
        characterData: true,
      });
      do {
        await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 500 }));
        await new Promise((resolve) => setTimeout(resolve, 40));
      } while (
        performance.now() - lastMutationTime < idleDurationMs &&
        performance.now() - startTime < maxWaitMs
      );
      observer.disconnect();
    },
    { idleDurationMs: IDLE_DURATION_MS, maxWaitMs: MAX_IDLE_WAIT_MS },
  );
}

/** Waits for the status bar, which appears when the app hides its splash screen. */
export async function waitForApp(page: Page): Promise<void> {
  await page.locator('.status-bar').waitFor({ timeout: LOAD_TIMEOUT_MS });
  await waitForIdleDom(page);
}
