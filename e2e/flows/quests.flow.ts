import { expect } from '@playwright/test';

import { test } from '../support/fixtures.ts';

test('a quest from the server opens its tab and counts the action', async ({ page, openApp }) => {
  await openApp({ settings: { isOnboarded: true } }, '/more');
  await page.getByRole('button', { name: /Quest points/ }).click();

  await page.getByRole('button', { name: /Check the bus on 3 days/ }).click();
  await expect(page.getByRole('tab', { name: 'Bus' })).toHaveAttribute('aria-selected', 'true');
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: /Quest points/ }).click();

  await expect(page.getByRole('button', { name: /Check the bus on 3 days/ }).last()).toContainText(
    '1/3',
  );
});
