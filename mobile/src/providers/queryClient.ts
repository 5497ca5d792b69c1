import { MutationCache, QueryClient } from '@tanstack/react-query';

import { getErrorMessage } from '@/i18n/errorMessages';
import type { TableName } from '@/storage/migrations';
import { showToast } from '@/stores/toastStore';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** The local tables that the query reads. */
      tables?: TableName[];
    };
    mutationMeta: {
      /** The screen shows the mutation's error, so no toast does. */
      isErrorShown?: boolean;
    };
  }
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    // Local reads and writes must run offline, and a request must fail rather than pause.
    defaultOptions: {
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onError: (error, _variables, _result, mutation) => {
        if (!mutation.meta?.isErrorShown) {
          showToast('error', getErrorMessage(error));
        }
      },
    }),
  });
}

export function invalidateTables(queryClient: QueryClient, tables: ReadonlySet<TableName>): void {
  void queryClient.invalidateQueries({
    predicate: (query) => query.meta?.tables?.some((table) => tables.has(table)) ?? false,
  });
}
