import { sql } from 'kysely';
import { afterAll, beforeEach } from 'vitest';

import { createTemporaryDatabase, type TemporaryDatabase } from './temporary-database.ts';

const MIGRATION_TABLES = ['kysely_migration', 'kysely_migration_lock'];

/**
 * Await at the top level of a test file. The database is emptied before each test, unless
 * `isSharedByTests` is set, and dropped after the last one.
 */
export async function setUpTestDatabase({
  isSharedByTests = false,
} = {}): Promise<TemporaryDatabase> {
  const temporaryDatabase = await createTemporaryDatabase();
  afterAll(temporaryDatabase.drop);
  if (isSharedByTests) return temporaryDatabase;

  const { database } = temporaryDatabase;
  const tables = (await database.introspection.getTables())
    .filter((table) => !table.isView && !MIGRATION_TABLES.includes(table.name))
    .map((table) => sql.table(table.name));
  beforeEach(async () => {
    await sql`truncate ${sql.join(tables)}`.execute(database);
  });
  return temporaryDatabase;
}
