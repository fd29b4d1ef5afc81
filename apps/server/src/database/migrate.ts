import { Migrator, type Migration } from 'kysely/migration';

import type { Database } from './database.ts';
import { contentMigration } from './migrations/0001-content.ts';
import { contentRevisionsMigration } from './migrations/0002-content-revisions.ts';
import { busMigration } from './migrations/0003-bus.ts';

/** Applied in name order. A released migration is never edited. */
const MIGRATIONS: Record<string, Migration> = {
  '0001-content': contentMigration,
  '0002-content-revisions': contentRevisionsMigration,
  '0003-bus': busMigration,
};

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
