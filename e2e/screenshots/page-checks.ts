import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const CONTROL_SELECTOR =
  'button, a, input, textarea, [role=button], [role=link], [role=tab], [role=checkbox], [role=radio], [role=switch]';

// The app reports a missing key as a console error. This finds a missing interpolation value.
const UNTRANSLATED_PATTERN = /\{\{\w+|\b(undefined|NaN)\b|\[object /;

export async function findOverflowingControls(page: Page): Promise<string[]> {
  const controlNames = await page.locator(CONTROL_SELECTOR).evaluateAll((controls) => {
    function isInHorizontalScroller(element: Element | null): boolean {
      if (!element) return false;
      const isScroller = ['auto', 'scroll'].includes(getComputedStyle(element).overflowX);
      return isScroller || isInHorizontalScroller(element.parentElement);
    }

    return controls
      .filter((control) => {
        const { left, right, width } = control.getBoundingClientRect();
        return width > 0 && (left < -1 || right > innerWidth + 1);
      })
      .filter((control) => !control.closest('[aria-hidden=true], [inert], .maplibregl-map'))
      .filter((control) => !isInHorizontalScroller(control.parentElement))
      .map((control) => control.ariaLabel ?? control.textContent);
  });
  return controlNames.map((name) => `Control outside the viewport's width: "${name}"`);
}

export async function findUntranslatedText(page: Page): Promise<string[]> {
  const texts = await page.evaluate(() => [
    ...document.body.innerText.split('\n'),
    ...Array.from(document.querySelectorAll('[aria-label]'), ({ ariaLabel }) => ariaLabel ?? ''),
  ]);
  return texts
    .filter((text) => UNTRANSLATED_PATTERN.test(text))
    .map((text) => `Missing translation or value: "${text}"`);
}

export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // The legacy mode skips a second page, which only cross-origin frames need.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    // A phone scrolls without keyboard focus.
    .disableRules(['scrollable-region-focusable'])
    .analyze();

  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => {
      const html = nodes[0]?.html.replaceAll(/ (class|style)="[^"]*"/g, '').slice(0, 200);
      const summary = nodes[0]?.failureSummary?.split('\n')[1]?.trim();
      return `axe ${id} (${nodes.length} elements): ${summary} ${html}`;
    });
}
