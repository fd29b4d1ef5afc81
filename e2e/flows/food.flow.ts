import { expect } from '@playwright/test';

import { test } from '../support/fixtures.ts';

test.beforeEach(async ({ page, openApp }) => {
  await openApp({ settings: { isOnboarded: true } }, '/food');
  await page.getByRole('heading', { name: '30 places' }).waitFor();
});

test('a pin opens the card of a restaurant that came from the server', async ({ page }) => {
  await page.getByRole('button', { name: 'Map pin: Sample Cafe', exact: true }).click();

  await expect(page.getByText('Power outlets and Wi-Fi.')).toBeInViewport();
});

test('dragging the list upward expands it', async ({ page }) => {
  await page.getByRole('heading', { name: '30 places' }).hover();

  await page.mouse.down();
  await page.mouse.move(200, 100, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('button', { name: 'Show the map' })).toBeVisible();
});

test('closing the card restores the expanded list at the same row', async ({ page }) => {
  await page.getByRole('button', { name: 'Expand the list' }).click();
  await page.getByText('Trial Dormitory Canteen').click();

  await page.getByRole('button', { name: 'Close', exact: true }).click();

  await expect(page.getByText('Trial Dormitory Canteen')).toBeInViewport();
});
