import { randomUUID } from 'node:crypto';

import { sql, type RawBuilder } from 'kysely';

import { createDatabase, type Database } from '../src/database/database.ts';
import { migrateDatabase } from '../src/database/migrate.ts';

export type TemporaryDatabase = {
  database: Database;
  databaseUrl: string;
  drop: () => Promise<void>;
};

/** Creates a migrated database on the PostgreSQL server that `DATABASE_URL` names. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const databaseName = `campus_test_${randomUUID().replaceAll('-', '')}`;
  await executeAsAdministrator(sql`create database ${sql.id(databaseName)}`);

  const url = new URL(getAdministratorUrl());
  url.pathname = databaseName;
  const database = createDatabase(url.href);

  async function drop(): Promise<void> {
    await database.destroy();
    // `with (force)` fails for an ordinary role while autovacuum runs. A plain drop stops it.
    await executeAsAdministrator(sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = ${databaseName} and pg_has_role(usesysid, 'member')
    `);
    await executeAsAdministrator(sql`drop database ${sql.id(databaseName)}`);
  }

  try {
    await migrateDatabase(database);
  } catch (error) {
    await drop();
    throw error;
  }
  return { database, databaseUrl: url.href, drop };
}

export async function executeAsAdministrator(statement: RawBuilder<unknown>): Promise<void> {
  const database = createDatabase(getAdministratorUrl());
  try {
    await statement.execute(database);
  } finally {
    await database.destroy();
  }
}

function getAdministratorUrl(): string {
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) {
    throw new Error(
      'DATABASE_URL is not set. Set it to a PostgreSQL role that may create databases and roles.',
    );
  }
  return databaseUrl;
}
