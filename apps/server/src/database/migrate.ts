import { Migrator, type Migration } from 'kysely/migration';

import type { Database } from './database.ts';

/** Applied in name order. A released migration is never edited. */
const MIGRATIONS: Record<string, Migration> = {};

/** Applies the pending migrations in one transaction and returns their names. */
export async function migrateDatabase(database: Database): Promise<string[]> {
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: () => Promise.resolve(MIGRATIONS) },
  });
  const { error, results = [] } = await migrator.migrateToLatest();
  if (error) throw error;
  return results.map((result) => result.migrationName);
}
