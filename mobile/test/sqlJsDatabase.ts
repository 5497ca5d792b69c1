import initSqlJs from 'sql.js';

import type { DatabaseFiles, SqlDatabase, SqlValue } from '@/storage/sqlDatabase';

const sqlJs = initSqlJs();

export type SqlJsFiles = DatabaseFiles & { listNames(): string[] };

/**
 * Real SQLite, in memory. Committed data outlives its connection, so opening a name again
 * behaves like restarting the app.
 */
export function createSqlJsFiles(): SqlJsFiles {
  const databases = new Map<string, initSqlJs.Database>();
  return {
    async open(name) {
      const database = databases.get(name) ?? new (await sqlJs).Database();
      databases.set(name, database);
      return createConnection(database);
    },
    async delete(name) {
      databases.get(name)?.close();
      databases.delete(name);
    },
    listNames: () => [...databases.keys()],
  };
}

function createConnection(database: initSqlJs.Database): SqlDatabase {
  let isClosed = false;

  function getDatabase() {
    if (isClosed) throw new Error('The database connection is closed');
    return database;
  }

  return {
    async execute(script) {
      getDatabase().run(script);
    },
    async run(sql, parameters) {
      return getDatabase().run(sql, parameters).getRowsModified();
    },
    async getAll<Row>(sql: string, parameters: SqlValue[]) {
      const statement = getDatabase().prepare(sql, parameters);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },
    async close() {
      isClosed = true;
    },
  };
}
