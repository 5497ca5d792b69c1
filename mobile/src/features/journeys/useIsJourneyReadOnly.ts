import { listUsableJourneys } from '@/domain/journeys';
import { useAccountState } from '@/providers/accountContext';

/** True for an archived journey, and for one that a downgrade left over the plan's limit. */
export function useIsJourneyReadOnly(journeyId: string): boolean {
  const { journeys, entitlement } = useAccountState();
  return !listUsableJourneys(journeys, entitlement.limits.journeys).some(
    ({ id }) => id === journeyId,
  );
}
