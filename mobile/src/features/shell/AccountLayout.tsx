import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { readAccountState } from '@/features/account/accountState';
import { useProfileSync } from '@/features/account/useProfile';
import { OnboardingGate } from '@/features/onboarding/OnboardingGate';
import { PartnerOverlay } from '@/features/partner/PartnerOverlay';
import { usePartnerSync } from '@/features/partner/usePartnerSync';
import { useReminderSchedule } from '@/features/reminders/useReminderSchedule';
import { FirstSyncScreen } from '@/features/sync/FirstSyncScreen';
import { useSyncTriggers } from '@/features/sync/useSyncTriggers';
import { AccountContext, AccountStateContext, type AccountState } from '@/providers/accountContext';
import { useLocalQuery } from '@/providers/queries';
import { useAccountStore } from '@/stores/accountStore';

import { STACK_OPTIONS } from './stackOptions';
import { useClockRefresh } from './useClockRefresh';

/** A component of its own, so that the updates of these hooks render nothing else. */
function BackgroundTasks(): ReactNode {
  useSyncTriggers();
  useProfileSync();
  usePartnerSync();
  useClockRefresh();
  useReminderSchedule();
  return null;
}

function AccountNavigator({ state }: { state: AccountState }): ReactNode {
  return (
    <AccountStateContext value={state}>
      <OnboardingGate>
        <Stack screenOptions={STACK_OPTIONS} />
        <PartnerOverlay />
      </OnboardingGate>
    </AccountStateContext>
  );
}

function AccountContent(): ReactNode {
  const { data: state, error } = useLocalQuery(
    ['accountState'],
    ['documents', 'journeys', 'syncState'],
    readAccountState,
  );
  if (error) {
    throw error;
  }
  if (state === undefined) {
    return null;
  }
  // Onboarding waits for the first sync, so that a second device creates no duplicate journey.
  // The tasks mount last, so that the store runs the first screen's queries before theirs.
  return (
    <>
      {state === null ? <FirstSyncScreen /> : <AccountNavigator state={state} />}
      <BackgroundTasks />
    </>
  );
}

export function AccountLayout(): ReactNode {
  const account = useAccountStore((state) => state.account);
  if (!account) {
    return null;
  }
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queryClient}>
        <AccountContent />
      </QueryClientProvider>
    </AccountContext>
  );
}
