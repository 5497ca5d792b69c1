import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAccount } from '@/providers/accountContext';
import { updateJourney } from '@/storage/journeys';
import type { JourneyChanges } from '@/storage/operations';

export function useUpdateJourney(
  journeyId: string,
): UseMutationResult<void, Error, JourneyChanges> {
  const { store } = useAccount();
  return useMutation({ mutationFn: (changes) => updateJourney(store, journeyId, changes) });
}
