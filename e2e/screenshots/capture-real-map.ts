import { fileURLToPath } from 'node:url';

import { buildApp } from '@campus/server/src/app.ts';
import { parseEnvironment } from '@campus/server/src/environment.ts';
import { createTemporaryDatabase } from '@campus/server/test/temporary-database.ts';
import { execaNode } from 'execa';

const SCREENSHOT_SCRIPT_URL = new URL('./main.ts', import.meta.url);
const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../artifacts/real-map', import.meta.url));
const SCREENSHOT_ARGUMENTS = [
  'food/map-with-list,restaurant-card',
  'room/located',
  '--variants=ja-light,ja-dark',
  `--output-directory=${OUTPUT_DIRECTORY}`,
];

const environment = parseEnvironment({ ...process.env, LOG_LEVEL: 'error' });
if (!environment.TILES_PATH || !environment.GLYPH_DIRECTORY) {
  throw new Error('Set TILES_PATH to a PMTiles archive and GLYPH_DIRECTORY to its glyphs.');
}

const { database, drop } = await createTemporaryDatabase();
try {
  const app = await buildApp({ database, environment: { ...environment, PUBLIC_URL: undefined } });
  const tileServerUrl = await app.listen({ host: '127.0.0.1', port: 0 });
  const { exitCode } = await execaNode(SCREENSHOT_SCRIPT_URL, SCREENSHOT_ARGUMENTS, {
    env: { TILE_SERVER_URL: tileServerUrl },
    stdio: 'inherit',
    reject: false,
  });
  await app.close();
  process.exitCode = exitCode ?? 1;
} finally {
  await drop();
}
