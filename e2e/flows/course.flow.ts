import { expect, type Page } from '@playwright/test';

import { test } from '../support/fixtures.ts';

const scenario = { settings: { isOnboarded: true }, typicalWeek: true };
const FRIDAY_CELL = /^Friday, Periods 3–4, Information Theory/;

async function clickButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

test('a typed room appears in the timetable', async ({ page, openApp }) => {
  await openApp(scenario);
  await clickButton(page, FRIDAY_CELL);

  await clickButton(page, /^Room(?! map)/);
  await page.getByRole('textbox', { name: 'Room' }).fill('1H101');
  await page.keyboard.press('Enter');
  await clickButton(page, 'Back');

  await expect(page.getByRole('button', { name: FRIDAY_CELL })).toContainText('1H101');
});

test('an absence stays marked when the course is opened again', async ({ page, openApp }) => {
  await openApp(scenario);
  await clickButton(page, FRIDAY_CELL);

  await page.getByRole('checkbox', { name: 'Absent' }).click();
  await clickButton(page, 'Back');
  await clickButton(page, FRIDAY_CELL);

  await expect(page.getByRole('radio', { name: /Jan 26 · Absent/ })).toBeChecked();
});

test('Undo restores a removed course', async ({ page, openApp }) => {
  await openApp(scenario);
  await clickButton(page, FRIDAY_CELL);

  await clickButton(page, 'Remove from timetable');
  await expect(page.getByRole('button', { name: FRIDAY_CELL })).toBeHidden();
  await clickButton(page, 'Undo');

  await expect(page.getByRole('button', { name: FRIDAY_CELL })).toBeVisible();
});

test('a course created by hand counts toward the credits', async ({ page, openApp }) => {
  await openApp({ settings: { isOnboarded: true } }, '/course-editor');

  await page.getByRole('textbox', { name: 'Course title' }).fill('Lab seminar');
  await page.getByRole('textbox', { name: 'Credits' }).fill('1.5');
  await page.getByRole('checkbox', { name: 'Monday · Period 5' }).click();
  await clickButton(page, 'Save');
  await page.getByRole('tab', { name: 'More' }).click();
  await clickButton(page, /^Credits/);

  await expect(page.getByRole('button', { name: /^Lab seminar/ })).toContainText('1.5');
});
