import { expect } from '@playwright/test';

import { test } from '../support/fixtures.ts';

test('a guest registers a course, adds a deadline and sees a delayed bus', async ({
  page,
  openApp,
}) => {
  await openApp();
  await page.getByRole('button', { name: 'Continue as guest' }).click();

  await test.step('register GB40601 from the search for 情報理論', async () => {
    await page.getByRole('button', { name: 'Add a course' }).first().click();
    await page.getByLabel('Title, code or instructor').fill('情報理論');
    await expect(page.getByText('GB40601')).toBeVisible();
    await page.getByRole('button', { name: 'Add Information Theory' }).click();
    await page.getByRole('button', { name: 'Close' }).click();
  });

  await test.step('see it on Tuesday and Friday', async () => {
    await expect(page.getByRole('button', { name: /^Tuesday.*Information Theory/ })).toBeVisible();
    await expect(page.getByRole('button', { name: /^Friday.*Information Theory/ })).toBeVisible();
  });

  await test.step('add a deadline with the default reminders', async () => {
    await page.getByRole('tab', { name: 'Deadlines' }).click();
    await page.getByRole('button', { name: 'Add an assignment' }).first().click();
    await page.getByRole('textbox', { name: 'Title' }).fill('Huffman coding report');
    await page.getByLabel('Due date').fill('2027-01-29');
    await page.getByLabel('Due time').fill('17:00');
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(page.getByRole('checkbox', { name: /Huffman coding report/ })).toBeVisible();

    await page.getByRole('button', { name: 'Sample data' }).click();
    const reminders = page.getByRole('group', { name: 'Pending' }).getByRole('button');
    await expect(reminders.filter({ hasText: 'Huffman coding report' })).toContainText([
      '01-28 17:00',
      '01-29 16:00',
    ]);
    await page.getByRole('button', { name: 'Close' }).click();
  });

  await test.step('see a delay from the protobuf feed', async () => {
    await page.getByRole('tab', { name: 'Bus' }).click();
    await expect(page.getByText('4 min late').first()).toBeVisible();
  });
});
