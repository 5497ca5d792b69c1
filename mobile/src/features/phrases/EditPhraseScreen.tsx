import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import type { Journey } from '@/domain/journeys';
import type { Phrase, PhraseText } from '@/domain/phrases';
import { useAccount } from '@/providers/accountContext';
import { getChangedFields, type PhraseChanges } from '@/storage/operations';
import { updatePhrase } from '@/storage/phrases';

import { PhraseForm } from './PhraseForm';
import { RoutePhrase } from './RoutePhrase';
import { normalizeText } from '@/domain/normalization';

function EditPhraseForm({ phrase, journey }: { phrase: Phrase; journey: Journey }): ReactNode {
  const { store } = useAccount();
  // Only the fields edited here are saved, so an edit that syncs in meanwhile is not reverted.
  const [initialPhrase] = useState(phrase);
  const { mutate, isPending } = useMutation({
    mutationFn: (text: PhraseText) => {
      const changes = getChangedFields<PhraseChanges>(initialPhrase, text);
      // The partner recorded and confirmed the old wording, not the new one.
      const isReworded = normalizeText(text.target) !== normalizeText(initialPhrase.target);
      const partnerChanges = isReworded ? { recordingId: null, confirmedBy: null } : {};
      return updatePhrase(store, phrase.id, { ...changes, ...partnerChanges });
    },
  });
  return (
    <PhraseForm
      journey={journey}
      phraseId={phrase.id}
      initialText={initialPhrase}
      isSaving={isPending}
      save={mutate}
    />
  );
}

export function EditPhraseScreen(): ReactNode {
  return (
    <RoutePhrase>
      {(phrase, journey) => <EditPhraseForm phrase={phrase} journey={journey} />}
    </RoutePhrase>
  );
}
