import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';

import { chromium } from '@playwright/test';

import { getLaunchOptions } from '../support/chromium.ts';
import { startPreviewServer } from '../support/preview-server.ts';
import { captureShots, getShotPath } from './capture-shots.ts';
import { writeContactSheet } from './contact-sheet.ts';
import { listShots, type Shot } from './list-shots.ts';
import { getVariant } from './variants.ts';

const MAX_PROBLEM_LENGTH = 700;

const { values: options, positionals: filters } = parseArgs({
  allowPositionals: true,
  allowNegative: true,
  options: {
    variants: { type: 'string' },
    compose: { type: 'string' },
    axe: { type: 'boolean', default: true },
    workers: { type: 'string', default: '2' },
    'output-directory': {
      type: 'string',
      default: fileURLToPath(new URL('../../artifacts/screenshots', import.meta.url)),
    },
  },
});
const outputDirectory = options['output-directory'];

const shots = await listShots(filters, options.variants?.split(',').map(getVariant) ?? null);
const [server, browser] = await Promise.all([
  startPreviewServer(),
  chromium.launch(getLaunchOptions()),
]);

let failureCount = 0;
function reportCapture(shot: Shot, problems: string[]): void {
  if (problems.length === 0) return;
  failureCount += 1;
  console.error(`FAIL ${shot.name}`);
  for (const problem of problems) console.error(`  ${problem.slice(0, MAX_PROBLEM_LENGTH)}`);
}

const queue = [...shots];
await Promise.all(
  Array.from({ length: Math.min(Number(options.workers), shots.length) }, () =>
    captureShots(queue, {
      browser,
      previewUrl: server.url,
      outputDirectory,
      isAxeEnabled: options.axe,
      onCapture: reportCapture,
    }),
  ),
);

const shotsBySheetPath = Map.groupBy(
  shots,
  ({ screenName }) => options.compose ?? join(outputDirectory, 'sheets', `${screenName}.png`),
);
for (const [sheetPath, sheetShots] of shotsBySheetPath) {
  const imagePaths = sheetShots.map((shot) => getShotPath(outputDirectory, shot));
  await writeContactSheet(browser, imagePaths, sheetPath);
}

await Promise.all([browser.close(), server.close()]);
console.log(`Wrote ${shots.length} screenshots to ${outputDirectory}; ${failureCount} failed.`);
process.exitCode = failureCount > 0 ? 1 : 0;
