import type { Journey } from '@/domain/journeys';
import { getDuplicateKey, getSearchText, type Phrase } from '@/domain/phrases';
import { getPuzzleTiles } from '@/domain/puzzle';
import type { PracticeSession } from '@/domain/sessions';

import type { Reader, Transaction } from './localStore';
import type { SqlValue } from './sqlDatabase';

export type LessonProgressRow = {
  id: string;
  journeyId: string;
  lessonId: string;
  completedCount: number;
  isCompleted: boolean;
  createdAt: string;
};

export type RowsByTable = {
  journeys: Journey;
  phrases: Phrase;
  /** `isOpen` is true while the session is being played, before it is queued for sync. */
  sessions: PracticeSession & { isOpen?: boolean };
  lessonProgress: LessonProgressRow;
};
export type SyncedTable = keyof RowsByTable;
export type SyncedRow = RowsByTable[SyncedTable];

type TableDefinition<Row> = {
  columns: (keyof Row & string)[];
  /** Columns that are computed from the row on every write. */
  derivedColumns: Record<string, (row: Row) => string | boolean>;
  /** Restores the values that SQLite has no type for. */
  parseValues(record: Record<string, SqlValue>): Partial<Row>;
};

// prettier-ignore
const TABLES: { [Table in SyncedTable]: TableDefinition<RowsByTable[Table]> } = {
  journeys: {
    columns: [
      'id', 'name', 'targetLang', 'baseLang', 'partnerName', 'dailyGoalMin', 'status', 'variety',
      'level', 'speakerGender', 'partnerGender', 'keptAt', 'createdAt', 'updatedAt',
    ],
    derivedColumns: {},
    parseValues: () => ({}),
  },
  phrases: {
    columns: [
      'id', 'journeyId', 'target', 'meaning', 'reading', 'romanization', 'example',
      'exampleMeaning', 'tip', 'tags', 'source', 'recordingId', 'confirmedBy', 'createdAt',
      'updatedAt', 'ease', 'intervalDays', 'reps', 'lapses', 'dueAt',
    ],
    derivedColumns: {
      duplicateKey: (phrase) => getDuplicateKey(phrase.target),
      searchText: getSearchText,
      isPuzzleWord: (phrase) => getPuzzleTiles(phrase.target) !== null,
    },
    parseValues: (record) => ({ tags: JSON.parse(String(record.tags)) }),
  },
  sessions: {
    columns: [
      'id', 'journeyId', 'mode', 'startedAt', 'endedAt', 'localDate', 'activeSeconds', 'correct',
      'total', 'xp', 'isFinished', 'challengeId',
    ],
    derivedColumns: { isOpen: (session) => session.isOpen ?? false },
    parseValues: (record) => ({ isFinished: record.isFinished === 1 }),
  },
  lessonProgress: {
    columns: ['id', 'journeyId', 'lessonId', 'completedCount', 'isCompleted', 'createdAt'],
    derivedColumns: {},
    parseValues: (record) => ({ isCompleted: record.isCompleted === 1 }),
  },
};

export const SYNCED_TABLES = Object.keys(TABLES) as SyncedTable[];

/** The right side of an IN test whose one parameter is a JSON array. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

/** `clauses` is the SQL that follows `FROM table`. */
export async function selectRows<Table extends SyncedTable>(
  reader: Reader,
  table: Table,
  clauses: string,
  parameters: SqlValue[] = [],
): Promise<RowsByTable[Table][]> {
  const { columns, parseValues } = TABLES[table];
  const records = await reader.getAll<Record<string, SqlValue>>(
    `SELECT ${columns.join(', ')} FROM ${table} ${clauses}`,
    parameters,
  );
  return records.map((record) => ({ ...record, ...parseValues(record) }) as RowsByTable[Table]);
}

export async function getRowsById<Table extends SyncedTable>(
  reader: Reader,
  table: Table,
  ids: string[],
): Promise<Map<string, RowsByTable[Table]>> {
  if (ids.length === 0) return new Map();
  const rows = await selectRows(reader, table, `WHERE id IN ${JSON_LIST}`, [JSON.stringify(ids)]);
  return new Map(rows.map((row) => [row.id, row]));
}

/** Inserts or updates `rows` with one statement: each call to SQLite crosses the native bridge. */
export async function upsertRows<Table extends SyncedTable>(
  transaction: Transaction,
  table: Table,
  rows: RowsByTable[Table][],
): Promise<void> {
  if (rows.length === 0) return;
  const { columns, derivedColumns } = TABLES[table];
  const names = [...columns, ...Object.keys(derivedColumns)];
  const values = rows.map((row) => [
    ...columns.map((column) => row[column]),
    ...Object.values(derivedColumns).map((getValue) => getValue(row)),
  ]);
  // Materialized as JSONB, each row is parsed once rather than once per column.
  // "WHERE true" keeps SQLite from parsing ON CONFLICT as a join condition.
  await transaction.modify(
    table,
    `WITH input AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(?))
     INSERT INTO ${table} (${names.join(', ')})
     SELECT ${names.map((_, index) => `value ->> ${index}`).join(', ')} FROM input WHERE true
     ON CONFLICT (id) DO UPDATE SET ${names.map((name) => `${name} = excluded.${name}`).join(', ')}`,
    [JSON.stringify(values)],
  );
}

/** Stores each row of `rowsById`, and deletes the ids that map to null. */
export async function replaceRows(
  transaction: Transaction,
  table: SyncedTable,
  rowsById: Map<string, SyncedRow | null>,
): Promise<void> {
  const rows = [...rowsById.values()].filter((row) => row !== null);
  await upsertRows(transaction, table, rows);

  const deletedIds = [...rowsById.keys()].filter((id) => rowsById.get(id) === null);
  if (deletedIds.length === 0) return;
  await transaction.modify(table, `DELETE FROM ${table} WHERE id IN ${JSON_LIST}`, [
    JSON.stringify(deletedIds),
  ]);
}
