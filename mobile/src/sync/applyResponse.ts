import type { SyncChanges, SyncResponse } from '@/api/generated';
import { writeDocument } from '@/storage/documents';
import { ENTITLEMENT_KEY } from '@/storage/entitlement';
import type { Transaction } from '@/storage/localStore';
import { applyOperation, getRowId, getTable, type QueuedOperation } from '@/storage/operations';
import { replaceRows, SYNCED_TABLES, type SyncedRow, type SyncedTable } from '@/storage/rows';
import {
  dequeueOperations,
  getConfirmedRows,
  listQueuedOperationsOfRows,
  saveConfirmedRows,
} from '@/storage/writeQueue';

import { saveCursor } from './syncState';
import { recordRefusals } from './unsyncedChanges';

type RowsById = Map<string, SyncedRow | null>;

/**
 * Rebuilds every row that was sent or pulled: the state that the server confirmed, with the
 * operations still queued applied on top. A refused operation is in neither, so it is rolled back.
 */
export async function applySyncResponse(
  transaction: Transaction,
  sentOperations: QueuedOperation[],
  response: SyncResponse,
): Promise<void> {
  const resultsById = new Map(response.results.map((result) => [result.operationId, result]));
  const outcomes = sentOperations.map((operation) => {
    const result = resultsById.get(operation.operationId);
    if (!result)
      throw new Error(`The response has no result for operation ${operation.operationId}`);
    return { operation, result };
  });
  await recordRefusals(
    transaction,
    outcomes.filter(({ result }) => result.status !== 'applied'),
  );
  await dequeueOperations(transaction, sentOperations);

  for (const table of SYNCED_TABLES) {
    const tableOutcomes = outcomes.filter(({ operation }) => getTable(operation) === table);
    const sentIds = tableOutcomes.map(({ operation }) => getRowId(operation));
    const confirmedRows = await getConfirmedRows(transaction, sentIds);
    // The server's copy of an applied write can be on a later page, so it is computed here too.
    const applied = tableOutcomes.filter(({ result }) => result.status === 'applied');
    applyOperations(
      confirmedRows,
      applied.map(({ operation }) => operation),
    );
    const pulledRows = getPulledRows(response.changes, table);
    await rebuildRows(transaction, table, new Map([...confirmedRows, ...pulledRows]));
  }

  await writeDocument(transaction, ENTITLEMENT_KEY, response.entitlement);
  await saveCursor(transaction, response.cursor, response.hasMore);
}

function getPulledRows(changes: SyncChanges, table: SyncedTable): RowsById {
  // The schema marks nullable fields as optional, but a response always includes them.
  const rows = changes[table] as SyncedRow[];
  const rowsById: RowsById = new Map(rows.map((row) => [row.id, row]));
  if (table === 'phrases') changes.deletedPhraseIds.forEach((id) => rowsById.set(id, null));
  return rowsById;
}

async function rebuildRows(
  transaction: Transaction,
  table: SyncedTable,
  confirmedRows: RowsById,
): Promise<void> {
  if (confirmedRows.size === 0) return;
  const queuedOperations = await listQueuedOperationsOfRows(transaction, [...confirmedRows.keys()]);
  await saveConfirmedRows(transaction, confirmedRows, new Set(queuedOperations.map(getRowId)));

  const rows = new Map(confirmedRows);
  applyOperations(rows, queuedOperations);
  await replaceRows(transaction, table, rows);
}

function applyOperations(rows: RowsById, operations: QueuedOperation[]): void {
  for (const operation of operations) {
    const id = getRowId(operation);
    rows.set(id, applyOperation(rows.get(id) ?? null, operation));
  }
}
