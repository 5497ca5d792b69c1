import type { PropsWithChildren, ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { useJoinRequest } from '@/features/partner/link/inviteCodes';
import { useHasHadPartner } from '@/features/partner/link/useHasHadPartner';
import { useAccountState } from '@/providers/accountContext';

import { FirstJourneyStep } from './FirstJourneyStep';
import { JoinStep } from './JoinStep';
import { NameStep } from './NameStep';

/** Shows the first step of onboarding that the account still lacks, then `children`. */
export function OnboardingGate({ children }: PropsWithChildren): ReactNode {
  const { profile, journeys } = useAccountState();
  const hasHadPartner = useHasHadPartner();
  const { code } = useJoinRequest();
  if (!profile.displayName) {
    return <NameStep />;
  }
  if (journeys.length > 0 || hasHadPartner) {
    return children;
  }
  if (hasHadPartner === undefined) {
    return (
      <Screen>
        <Skeleton />
      </Screen>
    );
  }
  return code === null ? <FirstJourneyStep /> : <JoinStep initialCode={code} />;
}
