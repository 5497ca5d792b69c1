import { getNumber, type Reader, type Transaction } from './localStore';
import {
  applyOperation,
  createsRow,
  getRowId,
  getTable,
  type Operation,
  type QueuedOperation,
} from './operations';
import { getRowsById, JSON_LIST, replaceRows, SYNCED_TABLES, type SyncedRow } from './rows';

/**
 * The only way to change synced data: applies `operations` to their rows and queues them.
 *
 * While a row has queued operations, `confirmedRows` holds its last state that the server
 * confirmed (NULL if it has none), so that a refused operation can be rolled back.
 */
export async function commitOperations(
  transaction: Transaction,
  operations: Operation[],
): Promise<void> {
  const originalRows = new Map<string, SyncedRow | null>();
  for (const table of SYNCED_TABLES) {
    const tableOperations = operations.filter((operation) => getTable(operation) === table);
    const existingIds = tableOperations.filter((operation) => !createsRow(operation)).map(getRowId);
    const storedRows = await getRowsById(transaction, table, existingIds);

    const changedRows = new Map<string, SyncedRow | null>();
    for (const operation of tableOperations) {
      const id = getRowId(operation);
      const storedRow = storedRows.get(id) ?? null;
      originalRows.set(id, storedRow);
      const row = changedRows.has(id) ? (changedRows.get(id) ?? null) : storedRow;
      changedRows.set(id, applyOperation(row, operation));
    }
    await replaceRows(transaction, table, changedRows);
  }

  await insertConfirmedRows(transaction, [...originalRows]);
  const queueEntries = operations.map((operation) => {
    const rowId = getRowId(operation);
    const queuedOperation: QueuedOperation = {
      ...operation,
      operationId: transaction.createUuid(),
      baseUpdatedAt: getUpdatedAt(originalRows.get(rowId)),
    };
    return [queuedOperation.operationId, rowId, queuedOperation];
  });
  await transaction.modify(
    'syncOperations',
    `INSERT INTO syncOperations (operationId, changedRowId, operation)
     SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?) ORDER BY key`,
    [JSON.stringify(queueEntries)],
  );
}

function getUpdatedAt(row: SyncedRow | null | undefined): string | null {
  return row && 'updatedAt' in row ? row.updatedAt : null;
}

export function countQueuedOperations(reader: Reader): Promise<number> {
  return getNumber(reader, 'SELECT count(*) FROM syncOperations');
}

/** The oldest `limit` operations, in the order in which they were committed. */
export function listQueuedOperations(reader: Reader, limit: number): Promise<QueuedOperation[]> {
  return selectOperations(reader, 'ORDER BY sequence LIMIT ?', limit);
}

export function listQueuedOperationsOfRows(
  reader: Reader,
  rowIds: string[],
): Promise<QueuedOperation[]> {
  const clauses = `WHERE changedRowId IN ${JSON_LIST} ORDER BY sequence`;
  return selectOperations(reader, clauses, JSON.stringify(rowIds));
}

async function selectOperations(
  reader: Reader,
  clauses: string,
  parameter: string | number,
): Promise<QueuedOperation[]> {
  const records = await reader.getAll<{ operation: string }>(
    `SELECT operation FROM syncOperations ${clauses}`,
    [parameter],
  );
  return records.map((record) => JSON.parse(record.operation));
}

export function dequeueOperations(
  transaction: Transaction,
  operations: QueuedOperation[],
): Promise<void> {
  const sql = `DELETE FROM syncOperations WHERE operationId IN ${JSON_LIST}`;
  const operationIds = operations.map((operation) => operation.operationId);
  return transaction.modify('syncOperations', sql, [JSON.stringify(operationIds)]);
}

export async function getConfirmedRows(
  reader: Reader,
  ids: string[],
): Promise<Map<string, SyncedRow | null>> {
  if (ids.length === 0) return new Map();
  const records = await reader.getAll<{ id: string; row: string | null }>(
    `SELECT id, row FROM confirmedRows WHERE id IN ${JSON_LIST}`,
    [JSON.stringify(ids)],
  );
  return new Map(records.map(({ id, row }) => [id, row === null ? null : JSON.parse(row)]));
}

/** Stores the entries of `confirmedRows` that are in `queuedRowIds`, and removes the others. */
export async function saveConfirmedRows(
  transaction: Transaction,
  confirmedRows: Map<string, SyncedRow | null>,
  queuedRowIds: Set<string>,
): Promise<void> {
  await transaction.modify('confirmedRows', `DELETE FROM confirmedRows WHERE id IN ${JSON_LIST}`, [
    JSON.stringify([...confirmedRows.keys()]),
  ]);
  await insertConfirmedRows(
    transaction,
    [...confirmedRows].filter(([id]) => queuedRowIds.has(id)),
  );
}

function insertConfirmedRows(
  transaction: Transaction,
  entries: [id: string, row: SyncedRow | null][],
): Promise<void> {
  return transaction.modify(
    'confirmedRows',
    'INSERT OR IGNORE INTO confirmedRows SELECT value ->> 0, value ->> 1 FROM json_each(?)',
    [JSON.stringify(entries)],
  );
}
