import { startLmsBridge } from '../mock-manaba/lms-bridge.ts';
import { SAMPLE_CREDENTIALS } from '../mock-manaba/mock-state.ts';
import { parseCatalogPath, startDevelopmentBackend } from './development-backend.ts';
import { PREVIEW_DIRECTORY } from './expo-cli.ts';
import { findMetroPort, runMetro } from './metro.ts';
import { runScript } from './run-script.ts';
import { copyVendorFiles } from './vendor-files.ts';

await runScript(async () => {
  const catalogPath = parseCatalogPath();
  const baseDatabaseUrl = process.env.DATABASE_URL;
  if (!baseDatabaseUrl && catalogPath) {
    throw new Error('--catalog imports into PostgreSQL, but DATABASE_URL is not set.');
  }
  if (!baseDatabaseUrl) {
    console.log('DATABASE_URL is not set, so the preview runs on sample data without the server.');
  }

  const backend = baseDatabaseUrl
    ? await startDevelopmentBackend({ baseDatabaseUrl, host: '127.0.0.1', catalogPath })
    : null;
  const lmsBridge = await startLmsBridge();
  await copyVendorFiles();

  const port = await findMetroPort();
  console.log(
    `manaba:    ID ${SAMPLE_CREDENTIALS.userId}, password ${SAMPLE_CREDENTIALS.password}`,
  );
  console.log(
    `Preview:   http://localhost:${port} (the first load builds the app; Ctrl-C stops)\n`,
  );
  await runMetro({
    projectDirectory: PREVIEW_DIRECTORY,
    port,
    expoArguments: ['--localhost'],
    variables: {
      EXPO_PUBLIC_API_URL: backend?.apiUrl,
      EXPO_PUBLIC_LMS_BRIDGE_URL: lmsBridge.url,
      EXPO_PUBLIC_TILE_SERVER_URL: process.env.TILES_PATH ? backend?.apiUrl : undefined,
    },
  });

  await Promise.all([backend?.close(), lmsBridge.close()]);
});
