import { listUsableJourneys, type Journey } from '@/domain/journeys';
import { useAccountState } from '@/providers/accountContext';

/** The journeys that can take new phrases. */
export function useUsableJourneys(): Journey[] {
  const { journeys, entitlement } = useAccountState();
  return listUsableJourneys(journeys, entitlement.limits.journeys);
}
