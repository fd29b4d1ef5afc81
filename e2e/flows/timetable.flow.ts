import { expect, type Page } from '@playwright/test';

import { test } from '../support/fixtures.ts';

const scenario = { settings: { isOnboarded: true }, typicalWeek: true };
const FRIDAY_CELL = /^Friday, Periods 3–4, Information Theory/;

async function swipeLeft(page: Page, distance: number): Promise<void> {
  const box = await page.getByRole('button', { name: FRIDAY_CELL }).boundingBox();
  if (!box) throw new Error(`No cell matches ${FRIDAY_CELL}.`);
  const x = box.x + box.width / 2;
  const y = box.y + box.height / 2;
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x - distance, y, { steps: 10 });
  await page.mouse.up();
}

test('a swipe shows the next week', async ({ page, openApp }) => {
  await openApp(scenario);

  await swipeLeft(page, 160);

  await expect(page.getByText('Feb 1–6 · Week 5')).toBeVisible();
});

test('a short swipe does not open the cell under it', async ({ page, openApp }) => {
  await openApp(scenario);

  await swipeLeft(page, 40);
  await page.getByRole('button', { name: 'More actions' }).click();

  await expect(page.getByRole('button', { name: 'Next week' })).toBeVisible();
});
