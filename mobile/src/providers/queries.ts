import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { ApiClient } from '@/api/apiClient';
import type { QueryState } from '@/components/QueryContent';
import { getDocument, setDocument } from '@/storage/documents';
import type { Reader } from '@/storage/localStore';
import type { TableName } from '@/storage/migrations';

import { useAccount } from './accountContext';

/**
 * Reads the local store, and reads again after each write to one of `tables`. A screen that is
 * covered waits until it is focused, so a game's answers do not reload the screens under it.
 */
export function useLocalQuery<Data>(
  queryKey: QueryKey,
  tables: TableName[],
  read: (reader: Reader) => Promise<Data>,
): UseQueryResult<Data> {
  const { store } = useAccount();
  return useQuery({
    queryKey,
    queryFn: () => store.read(read),
    meta: { tables },
    staleTime: Infinity,
    subscribed: useIsFocused(),
  });
}

export function useDocument<Value>(key: string): UseQueryResult<Value | null> {
  return useLocalQuery(['document', key], ['documents'], (reader) =>
    getDocument<Value>(reader, key),
  );
}

/**
 * A server resource that shows at once, and offline, from the document `key`, while `request`
 * refreshes it. Invalidate the query key `[key]` to refresh it again.
 */
export function useCachedQuery<Data>(
  key: string,
  request: (client: ApiClient) => Promise<{ data: Data }>,
): QueryState<Data> {
  const { apiClient, store } = useAccount();
  const cached = useDocument<Data>(key);
  const remote = useQuery({
    queryKey: [key],
    queryFn: async ({ signal }) => {
      const { data } = await request(apiClient);
      // A cancelled request may predate a newer value of the document.
      if (!signal.aborted) {
        await setDocument(store, key, data);
      }
      return data;
    },
  });
  return {
    data: cached.data ?? remote.data,
    error: cached.isPending ? null : remote.error,
    refetch: remote.refetch,
  };
}
