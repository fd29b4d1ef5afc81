import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';

import type { Browser } from '@playwright/test';

const SHEET_STYLE = `
  body { margin: 0; }
  main { display: inline-grid; gap: 12px; padding: 12px; background: #dcdae6; }
  figure { margin: 0; font: 600 13px Inter, sans-serif; }
  img { display: block; zoom: 0.5; margin-top: 8px; border-radius: 32px; }
`;

async function createFigureHtml(imagePath: string): Promise<string> {
  const base64 = await readFile(imagePath, 'base64');
  return `<figure>${basename(imagePath, '.png')}<img src="data:image/png;base64,${base64}"></figure>`;
}

/** Writes the screenshots at `imagePaths` side by side, each under its name, as one PNG. */
export async function writeContactSheet(
  browser: Browser,
  imagePaths: string[],
  outputPath: string,
): Promise<void> {
  const columnCount = Math.min(imagePaths.length, imagePaths.length > 12 ? 8 : 4);
  const figures = await Promise.all(imagePaths.map(createFigureHtml));
  const page = await browser.newPage();
  await page.setContent(`
    <style>${SHEET_STYLE}</style>
    <main style="grid-template-columns: repeat(${columnCount}, max-content)">${figures.join('')}</main>
  `);
  await page.locator('main').screenshot({ path: outputPath });
  await page.close();
}
