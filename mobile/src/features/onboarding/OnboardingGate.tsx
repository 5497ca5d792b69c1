import type { PropsWithChildren, ReactNode } from 'react';

import { useAccountState } from '@/providers/accountContext';

import { FirstJourneyStep } from './FirstJourneyStep';
import { NameStep } from './NameStep';

/** Shows the first step of onboarding that the account still lacks, then `children`. */
export function OnboardingGate({ children }: PropsWithChildren): ReactNode {
  const { profile, journeys } = useAccountState();
  if (!profile.displayName) {
    return <NameStep />;
  }
  if (journeys.length === 0) {
    return <FirstJourneyStep />;
  }
  return children;
}
