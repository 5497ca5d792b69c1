import type { ErrorCode, OperationResult } from '@/api/generated';
import type { LocalStore, Reader, Transaction } from '@/storage/localStore';
import { createsRow, getRowId, type Operation, type QueuedOperation } from '@/storage/operations';
import { getRowsById, JSON_LIST } from '@/storage/rows';
import { commitOperations } from '@/storage/writeQueue';

/** A write that the server refused. It is rolled back on the device and kept here. */
export type UnsyncedChange = {
  id: string;
  /** Its `fields` hold the text that was not saved. */
  operation: Operation;
  code: ErrorCode;
  /** The phrase's target or the journey's name; null for practice and lesson progress. */
  title: string | null;
  refusedAt: string;
  canRetry: boolean;
  /** Later writes that failed because this one did. They are retried or discarded with it. */
  dependentCount: number;
};

type Refusal = Pick<UnsyncedChange, 'code' | 'title' | 'refusedAt'> & {
  operation: QueuedOperation;
};

const PERMANENT_CODES: ErrorCode[] = ['phrase_deleted', 'invalid_request', 'id_in_use'];

/** Must run before the refused operations are rolled back, while their rows still exist. */
export async function recordRefusals(
  transaction: Transaction,
  outcomes: { operation: QueuedOperation; result: OperationResult }[],
): Promise<void> {
  if (outcomes.length === 0) return;
  const rowIds = outcomes.map(({ operation }) => getRowId(operation));
  const phrases = await getRowsById(transaction, 'phrases', rowIds);
  const journeys = await getRowsById(transaction, 'journeys', rowIds);
  const refusals = outcomes.map(({ operation, result }): Refusal => {
    const rowId = getRowId(operation);
    return {
      operation,
      code: result.code ?? 'invalid_request',
      title: phrases.get(rowId)?.target ?? journeys.get(rowId)?.name ?? null,
      refusedAt: transaction.getNow().toISOString(),
    };
  });
  await transaction.modify(
    'unsyncedChanges',
    `INSERT INTO unsyncedChanges (operationId, change)
     SELECT value ->> '$.operation.operationId', value FROM json_each(?) ORDER BY key`,
    [JSON.stringify(refusals)],
  );

  // A delete is refused only if the phrase never reached the server. Nothing of it needs saving.
  const deletions = refusals.filter(({ operation }) => operation.action === 'delete');
  if (deletions.length === 0) return;
  const deletedIds = new Set(deletions.map(({ operation }) => operation.entityId));
  const storedRefusals = await listRefusals(transaction);
  await deleteRefusals(
    transaction,
    storedRefusals.filter(({ operation }) => deletedIds.has(getRowId(operation))),
  );
}

/** Oldest first. */
export async function listUnsyncedChanges(reader: Reader): Promise<UnsyncedChange[]> {
  return groupRefusals(await listRefusals(reader)).map(([refusal, ...dependents]) => ({
    ...refusal,
    id: refusal.operation.operationId,
    canRetry: !PERMANENT_CODES.includes(refusal.code),
    dependentCount: dependents.length,
  }));
}

/** Applies each change again as a new write. A conflicting edit then replaces the other device's. */
export function retryUnsyncedChanges(store: LocalStore, changeIds: string[]): Promise<void> {
  return store.write(async (transaction) => {
    const refusals = await takeRefusals(transaction, changeIds);
    await commitOperations(
      transaction,
      refusals.map((refusal) => refusal.operation),
    );
  });
}

export async function discardUnsyncedChanges(
  store: LocalStore,
  changeIds: string[],
): Promise<void> {
  await store.write((transaction) => takeRefusals(transaction, changeIds));
}

async function listRefusals(reader: Reader): Promise<Refusal[]> {
  const records = await reader.getAll<{ change: string }>(
    'SELECT change FROM unsyncedChanges ORDER BY sequence',
  );
  return records.map((record) => JSON.parse(record.change));
}

/** Each group is a refusal followed by those that needed the row that it would have created. */
function groupRefusals(refusals: Refusal[]): [Refusal, ...Refusal[]][] {
  const groups: [Refusal, ...Refusal[]][] = [];
  const groupsByCreatedId = new Map<string, [Refusal, ...Refusal[]]>();
  for (const refusal of refusals) {
    const { operation } = refusal;
    const parentId =
      'journeyId' in operation.fields ? operation.fields.journeyId : getRowId(operation);
    let group = groupsByCreatedId.get(parentId);
    if (group) {
      group.push(refusal);
    } else {
      group = [refusal];
      groups.push(group);
    }
    if (createsRow(operation)) groupsByCreatedId.set(operation.entityId, group);
  }
  return groups;
}

/** Removes the changes `changeIds` with their dependents, and returns them oldest change first. */
async function takeRefusals(transaction: Transaction, changeIds: string[]): Promise<Refusal[]> {
  const takenIds = new Set(changeIds);
  const refusals = groupRefusals(await listRefusals(transaction))
    .filter(([refusal]) => takenIds.has(refusal.operation.operationId))
    .flat();
  await deleteRefusals(transaction, refusals);
  return refusals;
}

function deleteRefusals(transaction: Transaction, refusals: Refusal[]): Promise<void> {
  const sql = `DELETE FROM unsyncedChanges WHERE operationId IN ${JSON_LIST}`;
  const operationIds = refusals.map((refusal) => refusal.operation.operationId);
  return transaction.modify('unsyncedChanges', sql, [JSON.stringify(operationIds)]);
}
