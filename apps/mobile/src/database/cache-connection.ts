import { getErrorMessage, type Logger } from '../platform/logger/logger';
import type { SqlConnection, SqlDriver } from '../platform/sql/sql-driver';
import { CACHE_MIGRATIONS } from './cache-schema';
import { openMigratedConnection } from './migrate';

// SQLite's messages for SQLITE_CORRUPT and SQLITE_NOTADB.
const CORRUPTION_PATTERN = /database disk image is malformed|file is not a database/;

/** Opens `cache.db`, and replaces it with an empty one when it fails to open or is corrupt. */
export async function openCacheConnection(
  driver: SqlDriver,
  logger: Logger,
): Promise<SqlConnection> {
  const open = (): Promise<SqlConnection> =>
    openMigratedConnection(driver, 'cache.db', CACHE_MIGRATIONS);

  async function rebuild(cause: unknown): Promise<SqlConnection> {
    logger.logError(`Rebuilding cache.db: ${getErrorMessage(cause)}`);
    await driver.deleteDatabase('cache.db');
    return open();
  }

  let connection = await open().catch(rebuild);
  return {
    async executeSql(statement, parameters) {
      try {
        return await connection.executeSql(statement, parameters);
      } catch (error) {
        // Damage to a data page shows only when a statement reads that page.
        if (CORRUPTION_PATTERN.test(getErrorMessage(error))) {
          await connection.close();
          connection = await rebuild(error);
        }
        throw error;
      }
    },
    close: () => connection.close(),
  };
}
