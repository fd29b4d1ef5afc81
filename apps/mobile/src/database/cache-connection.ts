import { getErrorMessage, type Logger } from '../platform/logger/logger';
import type { SqlConnection, SqlDriver } from '../platform/sql/sql-driver';
import { CACHE_MIGRATIONS } from './cache-schema';
import { openMigratedConnection } from './migrate';

// SQLite's messages for SQLITE_CORRUPT and SQLITE_NOTADB.
const CORRUPTION_PATTERN = /database disk image is malformed|file is not a database/;

/**
 * Opens `cache.db`, and replaces it with an empty one when it fails to open or is corrupt. If the
 * empty one also fails to open, as on a full disk, each statement tries again and can reject.
 */
export async function openCacheConnection(
  driver: SqlDriver,
  logger: Logger,
): Promise<SqlConnection> {
  let connection: SqlConnection | null = null;

  async function deleteCache(cause: unknown): Promise<void> {
    logger.logError(`Rebuilding cache.db: ${getErrorMessage(cause)}`);
    await closeConnection();
    await driver.deleteDatabase('cache.db');
  }

  async function openOrRebuild(): Promise<SqlConnection> {
    try {
      return await openMigratedConnection(driver, 'cache.db', CACHE_MIGRATIONS);
    } catch (error) {
      await deleteCache(error);
      return openMigratedConnection(driver, 'cache.db', CACHE_MIGRATIONS);
    }
  }

  async function closeConnection(): Promise<void> {
    const closingConnection = connection;
    connection = null;
    await closingConnection?.close();
  }

  try {
    connection = await openOrRebuild();
  } catch (error) {
    logger.logError(`Opening cache.db failed: ${getErrorMessage(error)}`);
  }

  return {
    async executeSql(statement, parameters) {
      connection ??= await openOrRebuild();
      try {
        return await connection.executeSql(statement, parameters);
      } catch (error) {
        // Damage to a data page shows only when a statement reads that page.
        if (CORRUPTION_PATTERN.test(getErrorMessage(error))) await deleteCache(error);
        throw error;
      }
    },
    close: closeConnection,
  };
}
