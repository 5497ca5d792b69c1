import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';

import { useIsJourneyReadOnly } from '@/features/journeys/useIsJourneyReadOnly';
import { getErrorCodeMessage } from '@/i18n/errorMessages';
import { useAccount } from '@/providers/accountContext';
import { createPhrase, type CreatePhraseResult, type NewPhrase } from '@/storage/phrases';
import { showToast } from '@/stores/toastStore';

/** Adds a phrase to a journey. Where the plan forbids that, says why and opens the Paywall. */
export function useAddPhrase(
  journeyId: string,
): UseMutationResult<CreatePhraseResult, Error, NewPhrase> {
  const { store } = useAccount();
  const isReadOnly = useIsJourneyReadOnly(journeyId);
  return useMutation({
    mutationFn: async (phrase: NewPhrase): Promise<CreatePhraseResult> =>
      isReadOnly ? { status: 'limitReached' } : createPhrase(store, journeyId, phrase),
    onSuccess: ({ status }) => {
      if (status === 'limitReached') {
        const code = isReadOnly ? 'journey_read_only' : 'phrase_limit_reached';
        showToast('info', getErrorCodeMessage(code));
        router.push('/paywall');
      }
    },
  });
}
