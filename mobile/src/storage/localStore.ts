import { getLocalDate } from '@/domain/localDates';

import type { TableName } from './migrations';
import { runInTransaction, type SqlDatabase, type SqlValue } from './sqlDatabase';
import { createTaskQueue } from '@/domain/taskQueue';

export type StoreEnvironment = {
  createUuid(): string;
  getNow(): Date;
  /** The device's current IANA time zone. */
  getTimeZone(): string;
};

/** A store or a transaction: a function that only reads accepts either. */
export type Reader = StoreEnvironment & {
  getAll<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
};

export type Transaction = Reader & {
  /** Runs a statement that writes `table`. Subscribers are notified if it changed any row. */
  modify(table: TableName, sql: string, parameters?: SqlValue[]): Promise<void>;
};

export type ChangeListener = (changedTables: ReadonlySet<TableName>) => void;

/**
 * All work on the connection runs one task at a time, so a read never sees part of a write.
 * Inside `read` and `write`, use the callback's argument: a call on the store would deadlock.
 */
export type LocalStore = Reader & {
  userId: string;
  /** Runs several queries with no write between them. */
  read<Result>(action: (reader: Reader) => Promise<Result>): Promise<Result>;
  /** Commits everything that `action` writes, or nothing if it throws. */
  write<Result>(action: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** Calls `listener` after each commit that changed a row. Returns the unsubscribe function. */
  subscribe(listener: ChangeListener): () => void;
  /** Closes the connection after the tasks already queued. */
  close(): Promise<void>;
};

export function createLocalStore(
  database: SqlDatabase,
  userId: string,
  environment: StoreEnvironment,
): LocalStore {
  const listeners = new Set<ChangeListener>();
  const reader: Reader = {
    ...environment,
    getAll: (sql, parameters = []) => database.getAll(sql, parameters),
  };
  const enqueueTask = createTaskQueue();

  async function write<Result>(
    action: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const changedTables = new Set<TableName>();
    const transaction: Transaction = {
      ...reader,
      async modify(table, sql, parameters = []) {
        if ((await database.run(sql, parameters)) > 0) changedTables.add(table);
      },
    };
    const result = await enqueueTask(() => runInTransaction(database, () => action(transaction)));
    if (changedTables.size > 0) listeners.forEach((listener) => listener(changedTables));
    return result;
  }

  return {
    ...environment,
    userId,
    getAll: (sql, parameters) => enqueueTask(() => reader.getAll(sql, parameters)),
    read: (action) => enqueueTask(() => action(reader)),
    write,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close() {
      listeners.clear();
      return enqueueTask(() => database.close());
    },
  };
}

/** The first column of the first row of a query that selects a number; 0 for NULL or no row. */
export async function getNumber(
  reader: Reader,
  sql: string,
  parameters: SqlValue[] = [],
): Promise<number> {
  const [row = {}] = await reader.getAll<Record<string, number | null>>(sql, parameters);
  return Object.values(row)[0] ?? 0;
}

export function getToday(environment: StoreEnvironment): string {
  return getLocalDate(environment.getNow(), environment.getTimeZone());
}
