import { useUsableJourneys } from './useUsableJourneys';

/** True for an archived journey, and for one that a downgrade left over the plan's limit. */
export function useIsJourneyReadOnly(journeyId: string): boolean {
  return !useUsableJourneys().some(({ id }) => id === journeyId);
}
