import pg from 'pg';

import { createDatabase, type Database } from '../database/database.ts';
import { parseEnvironment } from '../environment.ts';

const UNDEFINED_TABLE_CODE = '42P01';

/** Runs `command` on `DATABASE_URL`. Prints its report, or its error with exit code 1. */
export async function runCommand(command: (database: Database) => Promise<string>): Promise<void> {
  let database: Database | undefined;
  try {
    database = createDatabase(parseEnvironment(process.env).DATABASE_URL);
    console.log(await command(database));
  } catch (error) {
    console.error(describeError(error));
    process.exitCode = 1;
  } finally {
    await database?.destroy();
  }
}

function describeError(error: unknown): string {
  // A refused connection to a host with several addresses is an AggregateError without a message.
  if (error instanceof AggregateError) return error.errors.map(describeError).join('\n');
  if (error instanceof pg.DatabaseError && error.code === UNDEFINED_TABLE_CODE) {
    return `${error.message}. Run "npm run db:migrate" first.`;
  }
  return error instanceof Error ? error.message : String(error);
}
