import { createDatabase } from '@campus/server/src/database/database.ts';
import { sql } from 'kysely';

export type DevelopmentDatabase = { databaseName: string; databaseUrl: string };

/** Returns the database on the same server whose name ends in `_dev`. */
export function getDevelopmentDatabase(baseDatabaseUrl: string): DevelopmentDatabase {
  const url = new URL(baseDatabaseUrl);
  // PostgreSQL's default database has the role's name.
  const baseName = decodeURIComponent(url.pathname.slice(1) || url.username);
  const databaseName = `${baseName}_dev`;
  url.pathname = encodeURIComponent(databaseName);
  return { databaseName, databaseUrl: url.href };
}

export async function createDatabaseIfAbsent(
  baseDatabaseUrl: string,
  databaseName: string,
): Promise<void> {
  const database = createDatabase(baseDatabaseUrl);
  try {
    const { rows } = await sql`select 1 from pg_database where datname = ${databaseName}`.execute(
      database,
    );
    if (rows.length === 0) await sql`create database ${sql.id(databaseName)}`.execute(database);
  } finally {
    await database.destroy();
  }
}
