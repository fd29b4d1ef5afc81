import { expect, test } from '@playwright/test';

import {
  findAccessibilityViolations,
  findOverflowingControls,
  findUntranslatedText,
} from './page-checks.ts';

const WIDE_BUTTON = '<button style="width: 500px">Save</button>';

test('reports a control outside the width of the viewport', async ({ page }) => {
  await page.setContent(WIDE_BUTTON);

  expect(await findOverflowingControls(page)).toEqual([
    `Control outside the viewport's width: "Save"`,
  ]);
});

test('accepts a control inside a horizontal scroller', async ({ page }) => {
  await page.setContent(`<div style="overflow-x: auto">${WIDE_BUTTON}</div>`);

  expect(await findOverflowingControls(page)).toEqual([]);
});

test('reports a missing interpolation value', async ({ page }) => {
  await page.setContent('<p>{{count}} min</p>');

  expect(await findUntranslatedText(page)).toEqual([
    'Missing translation or value: "{{count}} min"',
  ]);
});

test('reports a button without a name', async ({ page }) => {
  await page.setContent('<html lang="en"><title>Page</title><button></button></html>');

  expect(await findAccessibilityViolations(page)).toEqual([
    expect.stringContaining('axe button-name'),
  ]);
});
