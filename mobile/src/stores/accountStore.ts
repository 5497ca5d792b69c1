import type { QueryClient } from '@tanstack/react-query';
import { create } from 'zustand';

import type { ApiClient } from '@/api/apiClient';
import type { LocalStore } from '@/storage/localStore';
import type { SyncEngine } from '@/sync/syncEngine';

/** Everything that belongs to the signed-in user. The next user gets none of it. */
export interface Account {
  token: string;
  apiClient: ApiClient;
  store: LocalStore;
  syncEngine: SyncEngine;
  queryClient: QueryClient;
}

interface AccountStoreState {
  account: Account | null;
}

export const useAccountStore = create<AccountStoreState>(() => ({ account: null }));
