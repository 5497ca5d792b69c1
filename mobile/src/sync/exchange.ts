import { syncChanges } from '@/api/generated';
import type { Client } from '@/api/generated/client';
import type { LocalStore } from '@/storage/localStore';
import type { QueuedOperation } from '@/storage/operations';
import { countQueuedOperations, listQueuedOperations } from '@/storage/writeQueue';

import { applySyncResponse } from './applyResponse';
import { getSyncState } from './syncState';

// The server accepts 500 operations and 2 MB per request.
const MAX_OPERATION_COUNT = 500;
const MAX_OPERATION_BYTES = 1_900_000;
const REQUEST_TIMEOUT_MS = 30_000;

/** The longest prefix of `operations` that fits in one request body. */
function limitBatchSize(operations: QueuedOperation[]): QueuedOperation[] {
  const encoder = new TextEncoder();
  let byteCount = 0;
  const overflowIndex = operations.findIndex((operation) => {
    byteCount += encoder.encode(JSON.stringify(operation)).length;
    return byteCount > MAX_OPERATION_BYTES;
  });
  return overflowIndex === -1 ? operations : operations.slice(0, overflowIndex);
}

/**
 * Sends one batch of queued operations and applies the response. If it throws, the device is
 * unchanged, and the next call sends the same operation ids again.
 */
export async function exchangeChanges(
  store: LocalStore,
  apiClient: Client,
  signal?: AbortSignal,
): Promise<{ isComplete: boolean }> {
  const { deviceId, cursor } = await getSyncState(store);
  const operations = limitBatchSize(await listQueuedOperations(store, MAX_OPERATION_COUNT));
  const { data: response } = await syncChanges({
    client: apiClient,
    body: { deviceId, cursor, operations },
    timeout: REQUEST_TIMEOUT_MS,
    signal,
  });
  return store.write(async (transaction) => {
    await applySyncResponse(transaction, operations, response);
    return { isComplete: !response.hasMore && (await countQueuedOperations(transaction)) === 0 };
  });
}
