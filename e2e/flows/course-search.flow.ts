import { expect } from '@playwright/test';

import { test } from '../support/fixtures.ts';

test('scrolling loads every page of the results', async ({ page, openApp }) => {
  await openApp({ settings: { isOnboarded: true } }, '/course-search');
  await page.getByRole('button', { name: 'Browse Fall C' }).click();
  await page.getByText('Introduction to Business Law').hover();

  // The sample catalog has over 50 courses in fall C, and this one has the last code.
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText('Architectural Design Studio')).toBeInViewport({ timeout: 500 });
  }).toPass();
});
