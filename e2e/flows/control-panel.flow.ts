import { expect } from '@playwright/test';

import { test } from '../support/fixtures.ts';

test('the typical week schedules reminders', async ({ page, openApp }) => {
  await openApp({ notificationPermission: 'granted' });

  await page.getByRole('button', { name: 'Sample data' }).click();
  await page.getByRole('button', { name: 'Load a typical week' }).click();

  await expect(page.getByRole('group', { name: 'Pending' })).toContainText('Report 4');
});
