import { DatabaseSync } from 'node:sqlite';

import type { DatabaseName, SqlDriver } from '../../src/platform/sql/sql-driver';

type ExecutedStatement = { databaseName: DatabaseName; statement: string };

export type NodeSqlDriver = SqlDriver & {
  statements: ExecutedStatement[];
  deletedDatabases: DatabaseName[];
  /** `createFault` sees each later statement before it runs, and fails it by returning an error. */
  setFault: (createFault: ((executed: ExecutedStatement) => Error | null) | null) => void;
  /** Fails the statement at `index`, counted from this call, once. */
  failStatementAt: (index: number) => void;
};

/** Real SQLite. A database is in memory unless `paths` names a file, and survives `close`. */
export function createNodeSqlDriver(
  paths: Partial<Record<DatabaseName, string>> = {},
): NodeSqlDriver {
  const databases = new Map<DatabaseName, DatabaseSync>();
  const statements: ExecutedStatement[] = [];
  const deletedDatabases: DatabaseName[] = [];
  let createFault: ((executed: ExecutedStatement) => Error | null) | null = null;

  return {
    statements,
    deletedDatabases,
    setFault(nextCreateFault) {
      createFault = nextCreateFault;
    },
    failStatementAt(index) {
      const failingCount = statements.length + index + 1;
      createFault = () =>
        statements.length === failingCount ? new Error('database or disk is full') : null;
    },
    async openDatabase(databaseName) {
      const isDeleted = deletedDatabases.includes(databaseName);
      const path = (!isDeleted && paths[databaseName]) || ':memory:';
      const database = databases.get(databaseName) ?? new DatabaseSync(path);
      databases.set(databaseName, database);
      return {
        async executeSql(statement, parameters) {
          statements.push({ databaseName, statement });
          const fault = createFault?.({ databaseName, statement });
          if (fault) throw fault;
          return database.prepare(statement).all(...parameters);
        },
        close: async () => {},
      };
    },
    async deleteDatabase(databaseName) {
      databases.get(databaseName)?.close();
      databases.delete(databaseName);
      deletedDatabases.push(databaseName);
    },
  };
}
