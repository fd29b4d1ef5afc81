import path from 'node:path';

import { chromium } from 'playwright-core';

import { ICONS } from './icon-artwork.mts';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../assets/icons');

const browser = await chromium.launch({
  executablePath: process.env.CHROMIUM_PATH ?? '/usr/bin/chromium',
});
try {
  const page = await browser.newPage();
  for (const { name, size, svg } of ICONS) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<body style="margin: 0"><svg viewBox="0 0 1024 1024" style="display: block">${svg}</svg>`,
    );
    const outputPath = path.join(OUTPUT_DIRECTORY, `${name}.png`);
    await page.screenshot({ path: outputPath, omitBackground: true });
    console.log(`Wrote ${outputPath}`);
  }
} finally {
  await browser.close();
}
