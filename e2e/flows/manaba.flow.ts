import { CHANGED_PASSWORD, SAMPLE_CREDENTIALS } from '@campus/dev/mock-manaba/mock-state.ts';
import { expect, type Page } from '@playwright/test';

import { test } from '../support/fixtures.ts';

async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

async function pressControlPanelButton(page: Page, name: string): Promise<void> {
  await pressButton(page, 'Sample data');
  const button = page.getByRole('region', { name: 'manaba' }).getByRole('button', { name });
  await Promise.all([page.waitForResponse('**/apply-command'), button.click()]);
  await pressButton(page, 'Close');
}

test.beforeEach(async ({ page, openApp }) => {
  await openApp({ settings: { isOnboarded: true }, typicalWeek: true }, '/deadlines');
  await pressControlPanelButton(page, 'Reset manaba');
  await pressButton(page, 'Link manaba');
  await page.getByLabel('UTID or UTID-NAME').fill(SAMPLE_CREDENTIALS.userId);
  await page.getByLabel('Password', { exact: true }).fill(SAMPLE_CREDENTIALS.password);
  await pressButton(page, 'Link account');
  await expect(page.getByText('第5回レポート（ハフマン符号）')).toBeVisible();
});

test('a linked student receives a new assignment', async ({ page }) => {
  await pressControlPanelButton(page, 'Add an assignment');
  await pressButton(page, 'Sync now');

  await expect(page.getByText('追加レポート1', { exact: true })).toBeVisible();
});

test('a student relinks after a password change', async ({ page }) => {
  await pressControlPanelButton(page, 'Change the password');
  await pressButton(page, 'Sync now');
  await pressButton(page, 'Relink');
  await page.getByLabel('Password', { exact: true }).fill(CHANGED_PASSWORD);
  await pressButton(page, 'Sign in again');

  await expect(page.getByText('Synced just now')).toBeVisible();
  await expect(page.getByText('Can’t sign in to manaba')).toBeHidden();
});
