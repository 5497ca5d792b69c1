import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseFiles } from './sqlDatabase';

export const expoSqliteFiles: DatabaseFiles = {
  async open(name) {
    const database = await openDatabaseAsync(name);
    await database.execAsync('PRAGMA journal_mode = WAL');
    return {
      execute: (script) => database.execAsync(script),
      run: async (sql, parameters) => (await database.runAsync(sql, parameters)).changes,
      getAll: (sql, parameters) => database.getAllAsync(sql, parameters),
      close: () => database.closeAsync(),
    };
  },
  delete: (name) => deleteDatabaseAsync(name),
};
