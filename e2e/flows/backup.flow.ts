import { expect, type Page } from '@playwright/test';

import { test } from '../support/fixtures.ts';

async function clickButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

async function openSettings(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Settings' }).click();
}

test('a backup brings the timetable and the deadlines back after clearing all data', async ({
  page,
  openApp,
}) => {
  const assignments = [{ title: 'Final essay', due: '2027-01-27T17:00' }];
  const course = page.getByRole('button', { name: 'Information Theory' }).first();
  await openApp({ settings: { isOnboarded: true }, typicalWeek: true, assignments });

  await openSettings(page);
  await clickButton(page, 'Backup and export');
  const download = page.waitForEvent('download');
  await clickButton(page, 'Save a backup');
  const backupPath = await (await download).path();

  await clickButton(page, 'Back');
  await clickButton(page, 'Clear all data');
  await clickButton(page, 'Clear');

  await clickButton(page, 'Restore data');
  await expect(page.getByText('Moving from another phone?')).toBeVisible();
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Restore from a backup');
  await (await fileChooser).setFiles(backupPath);
  await clickButton(page, 'Restore');
  await clickButton(page, 'Open timetable');

  await expect(course).toBeVisible();
  await page.getByRole('tab', { name: 'Deadlines' }).click();
  await expect(page.getByText('Final essay')).toBeVisible();
});
