import type { Conditions } from '@campus/dev/src/conditions.ts';
import type { Language } from '@campus/domain/language';
import type { Locator, Page } from '@playwright/test';

import { waitForIdleApp } from '../support/preview-page.ts';

/** Each pair of strings is the same text in Japanese and English. A substring matches too. */
export type StepHelpers = {
  page: Page;
  selectText: (japanese: string, english: string) => string;
  /** Taps the first control with this accessible name or text. An exact match has priority. */
  tap: (japanese: string, english?: string) => Promise<void>;
  /** Replaces the value of the field with this label. */
  fill: (japanese: string, english: string, value: string) => Promise<void>;
  waitForText: (japanese: string, english?: string) => Promise<void>;
  scrollToText: (japanese: string, english?: string) => Promise<void>;
  setConditions: (changes: Partial<Conditions>) => Promise<void>;
};

// Inactive tabs and screens beneath the stack's top stay in the DOM.
const ACTIVE_ELEMENT_SELECTOR = ':not([aria-hidden="true"] *, [inert] *):visible';

export function createStepHelpers(page: Page, language: Language): StepHelpers {
  function selectText(japanese: string, english = japanese): string {
    return language === 'ja' ? japanese : english;
  }

  async function findElement(name: string, selector = ACTIVE_ELEMENT_SELECTOR): Promise<Locator> {
    const locateMatches = (exact: boolean): Locator =>
      page
        .getByLabel(name, { exact })
        .or(page.getByText(name, { exact }))
        .and(page.locator(selector));

    await locateMatches(false).first().waitFor();
    const hasExactMatch = (await locateMatches(true).count()) > 0;
    return locateMatches(hasExactMatch).first();
  }

  return {
    page,
    selectText,
    async tap(japanese, english) {
      await (await findElement(selectText(japanese, english))).click();
      await waitForIdleApp(page);
    },
    async fill(japanese, english, value) {
      const selector = `:is(input, textarea)${ACTIVE_ELEMENT_SELECTOR}`;
      await (await findElement(selectText(japanese, english), selector)).fill(value);
      await waitForIdleApp(page);
    },
    async waitForText(japanese, english) {
      await findElement(selectText(japanese, english));
    },
    async scrollToText(japanese, english) {
      const locator = await findElement(selectText(japanese, english));
      await locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    },
    async setConditions(changes) {
      await page.evaluate((value) => window.preview?.conditions.update(value), changes);
      await waitForIdleApp(page);
    },
  };
}
