export type SqlValue = string | number | Uint8Array | null;

/** One connection to a SQLite database. */
export type SqlDatabase = {
  /** Runs one or more statements that take no parameters. */
  execute(script: string): Promise<void>;
  /** Runs one statement and returns the number of rows that it changed. */
  run(sql: string, parameters: SqlValue[]): Promise<number>;
  getAll<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
};

export type DatabaseFiles = {
  /** Creates the file if it does not exist. */
  open(name: string): Promise<SqlDatabase>;
  /** The file must be closed. */
  delete(name: string): Promise<void>;
};

export async function runInTransaction<Result>(
  database: SqlDatabase,
  action: () => Promise<Result>,
): Promise<Result> {
  await database.execute('BEGIN IMMEDIATE');
  try {
    const result = await action();
    await database.execute('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite has already rolled back; `error` is the one to report.
    await database.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
