import { isAxiosError } from 'axios';

import type { Client } from '@/api/generated/client';
import type { LocalStore } from '@/storage/localStore';
import { countQueuedOperations } from '@/storage/writeQueue';

import { exchangeChanges } from './exchange';
import { getRetryDelayMs } from '@/api/backoff';

export type SyncStatus = {
  /** `offline` covers every failure that is retried, and lasts until an attempt succeeds. */
  state: 'idle' | 'syncing' | 'offline' | 'unauthorized';
  pendingCount: number;
};

export type SyncEngine = {
  /** Syncs now. Resolves, and never rejects, when the queue is empty or an attempt has failed. */
  requestSync(): Promise<SyncStatus>;
  /** Returns the same object until the status changes. */
  getStatus(): SyncStatus;
  subscribe(listener: (status: SyncStatus) => void): () => void;
  /** Cancels the request in flight. The store can be closed once this resolves. */
  stop(): Promise<void>;
};

export type SyncEngineOptions = {
  store: LocalStore;
  apiClient: Client;
  /** Receives failures other than those of a request, such as a full disk. */
  onError?: (error: unknown) => void;
};

// Writes within this delay of each other share a request.
const WRITE_DELAY_MS = 300;
const BACKOFF = { firstDelayMs: 2000, maxDelayMs: 60_000 };

/** Syncs after each write and retries with backoff. Call `requestSync` at start and on reconnect. */
export function createSyncEngine({ store, apiClient, onError }: SyncEngineOptions): SyncEngine {
  const listeners = new Set<(status: SyncStatus) => void>();
  const abortController = new AbortController();
  const { signal } = abortController;
  let status: SyncStatus = { state: 'idle', pendingCount: 0 };
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let currentRun: Promise<SyncStatus> = Promise.resolve(status);
  let nextRun: Promise<SyncStatus> | undefined;

  function updateStatus(changes: Partial<SyncStatus>): void {
    const nextStatus = { ...status, ...changes };
    if (JSON.stringify(nextStatus) === JSON.stringify(status)) return;
    status = nextStatus;
    listeners.forEach((listener) => listener(status));
  }

  async function loadPendingCount(): Promise<void> {
    updateStatus({ pendingCount: await countQueuedOperations(store) });
  }

  function scheduleSync(delayMs: number): void {
    if (!signal.aborted) timer ??= setTimeout(requestSync, delayMs);
  }

  function cancelScheduledSync(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  function handleFailure(error: unknown): void {
    cancelScheduledSync();
    if (isAxiosError(error) && error.response?.status === 401) {
      updateStatus({ state: 'unauthorized' });
      return;
    }
    if (!isAxiosError(error)) onError?.(error);
    failureCount += 1;
    updateStatus({ state: 'offline' });
    scheduleSync(getRetryDelayMs(failureCount, BACKOFF));
  }

  async function runSync(): Promise<SyncStatus> {
    cancelScheduledSync();
    if (status.state === 'idle') updateStatus({ state: 'syncing' });
    try {
      let isComplete = false;
      while (!isComplete && !signal.aborted) {
        ({ isComplete } = await exchangeChanges(store, apiClient, signal));
        failureCount = 0;
        await loadPendingCount();
        updateStatus({ state: isComplete ? 'idle' : 'syncing' });
      }
      if (status.pendingCount > 0) scheduleSync(WRITE_DELAY_MS);
    } catch (error) {
      if (!signal.aborted) handleFailure(error);
    }
    return status;
  }

  // A run in progress may have started before the change that the caller expects to pull, so
  // callers share the run after it.
  function requestSync(): Promise<SyncStatus> {
    nextRun ??= currentRun.then(() => {
      nextRun = undefined;
      currentRun = runSync();
      return currentRun;
    });
    return nextRun;
  }

  async function handleQueueChange(): Promise<void> {
    await loadPendingCount();
    if (status.state === 'idle' && status.pendingCount > 0) scheduleSync(WRITE_DELAY_MS);
  }

  const unsubscribe = store.subscribe((changedTables) => {
    if (changedTables.has('syncOperations')) handleQueueChange().catch(onError);
  });
  handleQueueChange().catch(onError);

  return {
    requestSync,
    getStatus: () => status,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async stop() {
      unsubscribe();
      listeners.clear();
      abortController.abort();
      cancelScheduledSync();
      await currentRun;
    },
  };
}
