import { networkInterfaces } from 'node:os';

import { parseCatalogPath, startDevelopmentBackend } from './development-backend.ts';
import { MOBILE_DIRECTORY } from './expo-cli.ts';
import { findMetroPort, runMetro } from './metro.ts';
import { runScript } from './run-script.ts';

function findLanAddress(): string {
  const address =
    process.env.REACT_NATIVE_PACKAGER_HOSTNAME ??
    Object.values(networkInterfaces())
      .flat()
      .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal)?.address;
  if (!address) {
    throw new Error('No LAN address found. Set REACT_NATIVE_PACKAGER_HOSTNAME to this computer.');
  }
  return address;
}

await runScript(async () => {
  const baseDatabaseUrl = process.env.DATABASE_URL;
  if (!baseDatabaseUrl) {
    throw new Error(
      'DATABASE_URL is not set. Set it to a PostgreSQL role that may create databases.',
    );
  }

  const host = findLanAddress();
  const catalogPath = parseCatalogPath();
  const backend = await startDevelopmentBackend({ baseDatabaseUrl, host, catalogPath });

  const port = await findMetroPort();
  console.log(`Metro:     open http://${host}:${port} in the development build (Ctrl-C stops)\n`);
  await runMetro({
    projectDirectory: MOBILE_DIRECTORY,
    port,
    expoArguments: ['--dev-client'],
    variables: { EXPO_PUBLIC_API_URL: backend.apiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: host },
  });

  await backend.close();
});
