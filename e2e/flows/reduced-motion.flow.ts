import { expect } from '@playwright/test';

import { test } from '../support/fixtures.ts';

const CASES = [
  { reducedMotion: 'no-preference', expectedTransform: 'matrix(0.97, 0, 0, 0.97, 0, 0)' },
  { reducedMotion: 'reduce', expectedTransform: 'none' },
] as const;

for (const { reducedMotion, expectedTransform } of CASES) {
  test.describe(`with reducedMotion ${reducedMotion}`, () => {
    test.use({ contextOptions: { reducedMotion } });

    test(`a pressed button has the transform ${expectedTransform}`, async ({ page, openApp }) => {
      await openApp();
      const button = page.getByRole('button', { name: 'Continue as guest' });

      await button.hover();
      await page.mouse.down();

      await expect(button).not.toHaveCSS('opacity', '1');
      await expect(button).toHaveCSS('transform', expectedTransform);
    });
  });
}
