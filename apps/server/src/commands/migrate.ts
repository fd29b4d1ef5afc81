import { migrateDatabase } from '../database/migrate.ts';
import { runCommand } from './run-command.ts';

await runCommand(async (database) => {
  const migrationNames = await migrateDatabase(database);
  return migrationNames.length > 0
    ? `Applied migrations: ${migrationNames.join(', ')}.`
    : 'The schema is up to date.';
});
