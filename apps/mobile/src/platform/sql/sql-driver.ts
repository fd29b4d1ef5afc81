export type SqlValue = string | number | null;
export type DatabaseName = 'personal.db' | 'cache.db';

export type SqlConnection = {
  /** Runs one statement and returns its result rows, which are empty for a write. */
  executeSql: (statement: string, parameters: readonly SqlValue[]) => Promise<unknown[]>;
  close: () => Promise<void>;
};

export type SqlDriver = {
  openDatabase: (name: DatabaseName) => Promise<SqlConnection>;
  /** Deletes the file of a database that has no open connection. */
  deleteDatabase: (name: DatabaseName) => Promise<void>;
};
