import { IOS_LIBRARY_PATH, open, type DB } from '@op-engineering/op-sqlite';
import { Platform } from 'react-native';

import type { DatabaseName, SqlDriver } from './sql-driver';

function openNativeDatabase(name: DatabaseName): DB {
  // iOS excludes Library/Caches from device backups. Android backs up nothing (allowBackup).
  if (Platform.OS === 'ios' && name === 'cache.db') {
    return open({ name, location: `${IOS_LIBRARY_PATH}/Caches` });
  }
  // op-sqlite rejects `location: undefined`, so the key is absent.
  return open({ name });
}

export const phoneSqlDriver: SqlDriver = {
  openDatabase: async (name) => {
    const database = openNativeDatabase(name);
    // Older Android versions give SQLite no directory for the temporary files of large statements.
    await database.execute('pragma temp_store = memory');
    return {
      executeSql: async (statement, parameters) => {
        const { rows } = await database.execute(statement, [...parameters]);
        return rows;
      },
      close: () => database.closeAsync(),
    };
  },
  // Opening reads no page, so this also deletes a corrupt file, with its journal files.
  deleteDatabase: async (name) => openNativeDatabase(name).delete(),
};
