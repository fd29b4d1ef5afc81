import type { DatabaseName, SqlDriver } from '@campus/mobile/src/platform/sql/sql-driver';
import type { Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm';

import type { Conditions } from '../conditions';
import type { Persistence } from '../persistence';
import type { Store } from '../store';
import { waitForever } from './faults';

const SQLITE_MODULE_URL = '/vendor/sqlite/index.mjs';

async function loadSqlite(): Promise<Sqlite3Static> {
  const sqliteModule: { default: () => Promise<Sqlite3Static> } = await import(
    /* @metro-ignore */ SQLITE_MODULE_URL
  );
  return sqliteModule.default();
}

/**
 * `personal.db` uses `persistence`. `cache.db` is always in memory, because a real catalog exceeds
 * the 5 MB quota of localStorage.
 */
export async function createWasmSqlDriver(
  conditions: Store<Conditions>,
  persistence: Persistence,
  onStatement: () => void,
): Promise<SqlDriver> {
  const { oo1 } = await loadSqlite();
  const databases = new Map<DatabaseName, Database>();

  function getDatabase(name: DatabaseName): Database {
    const isPersistent = name === 'personal.db' && persistence === 'local_storage';
    const database =
      databases.get(name) ?? (isPersistent ? new oo1.JsStorageDb('local') : new oo1.DB(':memory:'));
    databases.set(name, database);
    return database;
  }

  async function applyStatementFault(statement: string): Promise<void> {
    const { statementFault } = conditions.getState();
    if (!statementFault || !new RegExp(statementFault.pattern, 'i').test(statement)) return;
    if (statementFault.fault === 'hang') await waitForever();
    throw new Error('SQLITE_FULL: database or disk is full');
  }

  return {
    async openDatabase(name) {
      if (conditions.getState().unopenableDatabase === name) {
        throw new Error(`SQLITE_CANTOPEN: unable to open ${name}`);
      }
      const database = getDatabase(name);
      return {
        async executeSql(statement, parameters) {
          onStatement();
          await applyStatementFault(statement);
          return database.selectObjects(statement, parameters.length > 0 ? parameters : undefined);
        },
        // Closing an in-memory database would delete its content, so the handle stays open.
        close: async () => {},
      };
    },
    async deleteDatabase(name) {
      const database = getDatabase(name);
      database.close();
      if (database instanceof oo1.JsStorageDb) database.clearStorage();
      databases.delete(name);
    },
  };
}
