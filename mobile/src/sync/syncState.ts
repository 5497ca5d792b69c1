import type { Reader, Transaction } from '@/storage/localStore';

export type SyncState = { deviceId: string; cursor: number; hasCompletedPull: boolean };

export async function getSyncState(reader: Reader): Promise<SyncState> {
  const [record] = await reader.getAll<{
    deviceId: string;
    cursor: number;
    hasCompletedPull: number;
  }>('SELECT deviceId, cursor, hasCompletedPull FROM syncState');
  if (!record) throw new Error('Table syncState has no row; open the store with openLocalStore');
  return { ...record, hasCompletedPull: record.hasCompletedPull === 1 };
}

export function saveCursor(
  transaction: Transaction,
  cursor: number,
  hasMore: boolean,
): Promise<void> {
  return transaction.modify(
    'syncState',
    `UPDATE syncState SET cursor = ?1, hasCompletedPull = max(hasCompletedPull, ?2)
     WHERE cursor != ?1 OR hasCompletedPull < ?2`,
    [cursor, hasMore ? 0 : 1],
  );
}
