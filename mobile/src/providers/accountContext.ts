import { createContext, use } from 'react';

import type { Entitlement, UserProfile } from '@/api/generated';
import type { Journey } from '@/domain/journeys';
import type { Account } from '@/stores/accountStore';

/** The stored facts that most screens need, read once so that they render without a loading state. */
export interface AccountState {
  profile: UserProfile;
  entitlement: Entitlement;
  /** Archived ones included, oldest first. */
  journeys: Journey[];
  /** Null for a partner who does not study. */
  activeJourney: Journey | null;
}

export const AccountContext = createContext<Account | null>(null);
export const AccountStateContext = createContext<AccountState | null>(null);

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) {
    throw new Error('useAccount was called outside AccountContext');
  }
  return account;
}

export function useAccountState(): AccountState {
  const state = use(AccountStateContext);
  if (!state) {
    throw new Error('useAccountState was called outside AccountStateContext');
  }
  return state;
}
