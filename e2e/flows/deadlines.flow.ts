import { expect, type Page } from '@playwright/test';

import { test } from '../support/fixtures.ts';

const scenario = {
  settings: { isOnboarded: true },
  assignments: [
    { title: 'Report 4', due: '2027-01-28T12:00' },
    { title: 'Quiz 2', due: '2027-01-29T12:00' },
  ],
};

async function swipeRight(page: Page, title: string, distance: number): Promise<void> {
  const box = await page.getByText(title).boundingBox();
  if (!box) throw new Error(`No row with the title "${title}" is visible.`);
  await page.mouse.move(box.x, box.y);
  await page.mouse.down();
  await page.mouse.move(box.x + distance, box.y, { steps: 10 });
  await page.mouse.up();
}

test('a swipe completes an assignment and undo restores it', async ({ page, openApp }) => {
  await openApp(scenario, '/deadlines');

  await swipeRight(page, 'Report 4', 200);
  await expect(page.getByText('1 to do')).toBeVisible();
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(page.getByRole('checkbox', { name: 'Mark Report 4 done' })).toBeInViewport();
});

test('a short swipe neither completes nor opens an assignment', async ({ page, openApp }) => {
  await openApp(scenario, '/deadlines');

  await swipeRight(page, 'Report 4', 50);
  await page.getByRole('checkbox', { name: 'Mark Quiz 2 done' }).click();

  await expect(page.getByText('1 to do')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Mark Report 4 done' })).toBeInViewport();
});

test('a tap after a short swipe opens the assignment', async ({ page, openApp }) => {
  await openApp(scenario, '/deadlines');
  await swipeRight(page, 'Report 4', 50);

  await page.getByText('Report 4').click();

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Report 4');
});

test.describe('with animations', () => {
  test.use({ contextOptions: { reducedMotion: 'no-preference' } });

  test('the next row moves up into the position of a completed one', async ({ page, openApp }) => {
    await openApp(scenario, '/deadlines');
    const firstCheckbox = page.getByRole('checkbox', { name: 'Mark Report 4 done' });
    const firstPosition = await firstCheckbox.boundingBox();

    await firstCheckbox.click();

    await expect(page.getByText('1 to do')).toBeVisible();
    await expect.poll(() => page.getByRole('checkbox').boundingBox()).toEqual(firstPosition);
  });
});
