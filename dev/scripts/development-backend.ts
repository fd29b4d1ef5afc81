import { parseArgs } from 'node:util';

import { getAcademicYear } from '@campus/domain/calendar/term';
import { toLocalDate } from '@campus/domain/time';
import { importCatalogFile } from '@campus/server/src/catalog/import-catalog.ts';
import { createDatabase, type Database } from '@campus/server/src/database/database.ts';
import { migrateDatabase } from '@campus/server/src/database/migrate.ts';
import { parseEnvironment } from '@campus/server/src/environment.ts';
import getPort from 'get-port';

import { startBackend, type Backend } from './backend.ts';
import { createDatabaseIfAbsent, getDevelopmentDatabase } from './development-database.ts';

const PREFERRED_API_PORT = 3000;

type DevelopmentBackendOptions = { baseDatabaseUrl: string; host: string; catalogPath?: string };

/** Returns the value of the `--catalog` argument. */
export function parseCatalogPath(): string | undefined {
  return parseArgs({ options: { catalog: { type: 'string' } } }).values.catalog;
}

async function loadCatalog(database: Database, filePath: string): Promise<void> {
  const academicYear = getAcademicYear(toLocalDate(Date.now()));
  const { addedCount, changedCount, unchangedCount } = await importCatalogFile(database, {
    filePath,
    academicYear,
    // The file replaces the sample courses and their exams.
    allowMassDeletion: true,
    allowExamDeletion: true,
  });
  console.log(
    `Catalog:   ${addedCount + changedCount + unchangedCount} courses of ${academicYear}`,
  );
}

/** Starts the backend on the `_dev` database, so sample data never reaches `baseDatabaseUrl`. */
export async function startDevelopmentBackend(
  options: DevelopmentBackendOptions,
): Promise<Backend> {
  const { baseDatabaseUrl, host, catalogPath } = options;
  const { databaseName, databaseUrl } = getDevelopmentDatabase(baseDatabaseUrl);
  await createDatabaseIfAbsent(baseDatabaseUrl, databaseName);
  console.log(`Database:  ${databaseName}`);

  const database = createDatabase(databaseUrl);
  await migrateDatabase(database);
  if (catalogPath) await loadCatalog(database, catalogPath);

  const environment = parseEnvironment({
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL: databaseUrl,
    HOST: host,
    PORT: await getPort({ port: Number(process.env.PORT ?? PREFERRED_API_PORT) }),
  });
  const backend = await startBackend({ database, environment, getNow: Date.now });
  console.log(`API:       ${backend.apiUrl}`);

  return {
    apiUrl: backend.apiUrl,
    async close() {
      await backend.close();
      await database.destroy();
    },
  };
}
