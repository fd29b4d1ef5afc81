import { expect } from '@playwright/test';

import { test } from '../support/fixtures.ts';

const TITLE_BY_CODE = {
  GB11956: 'Data Structures Lab',
  GB40601: 'Information Theory',
  GB13024: 'Object-Oriented Programming',
  FA01511: 'Calculus 3',
  GA18312: 'Intro to Programming B',
  GB30311: 'Databases II',
  GB31701: 'Information Retrieval',
  GB42101: 'Information Security',
  GC50701: 'Music and Acoustic Processing',
  FF25011: 'Solid State Physics',
  EE21101: 'Atmospheric Science',
  CC21231: 'Cognitive Psychology',
};

test('a fresh install turns a 12-course TWINS file into a timetable in four taps', async ({
  page,
  openApp,
}) => {
  const rows = Object.keys(TITLE_BY_CODE).map((code) => `"${code}"`);
  const buffer = Buffer.from(`\uFEFF${rows.join('\r\n')}`);
  await openApp();
  await page.getByRole('button', { name: 'Continue as guest' }).click();

  await page.getByRole('button', { name: 'Import from TWINS' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose file' }).click();
  await (await fileChooser).setFiles({ name: 'RSReferCsv.csv', mimeType: 'text/csv', buffer });
  await page.getByRole('button', { name: 'Add 12 courses' }).click();

  await expect(page.getByRole('tab', { name: 'Timetable' })).toBeVisible();
  for (const title of Object.values(TITLE_BY_CODE)) {
    await expect(page.getByRole('button', { name: title }).first()).toBeVisible();
  }
});
