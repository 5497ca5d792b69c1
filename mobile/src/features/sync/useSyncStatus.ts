import type { UseQueryResult } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { useAccount } from '@/providers/accountContext';
import { useLocalQuery } from '@/providers/queries';
import type { SyncStatus } from '@/sync/syncEngine';
import { listUnsyncedChanges, type UnsyncedChange } from '@/sync/unsyncedChanges';

export function useSyncStatus(): SyncStatus {
  const { syncEngine } = useAccount();
  return useSyncExternalStore(syncEngine.subscribe, syncEngine.getStatus);
}

/** The writes that the server refused. */
export function useUnsyncedChanges(): UseQueryResult<UnsyncedChange[]> {
  return useLocalQuery(['unsyncedChanges'], ['unsyncedChanges'], listUnsyncedChanges);
}
