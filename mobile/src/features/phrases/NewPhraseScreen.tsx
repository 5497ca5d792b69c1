import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Journey } from '@/domain/journeys';
import { RequireJourney } from '@/features/journeys/RequireJourney';

import { PhraseForm } from './PhraseForm';
import { useAddPhrase } from './useAddPhrase';

/** The route's parameters prefill the form, for a coach reply that is plain text. */
type NewPhraseParams = { target?: string; meaning?: string; tip?: string; source?: string };

function NewPhraseForm({ journey }: { journey: Journey }): ReactNode {
  const { target, meaning, tip, source } = useLocalSearchParams<NewPhraseParams>();
  const { mutate, isPending } = useAddPhrase(journey.id);
  return (
    <PhraseForm
      journey={journey}
      initialText={{ target, meaning, tip }}
      isSaving={isPending}
      save={(text, callbacks) =>
        mutate({ ...text, source: source === 'coach' ? 'coach' : 'manual' }, callbacks)
      }
    />
  );
}

export function NewPhraseScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <RequireJourney title={t('phrases.newTitle')}>
      {(journey) => <NewPhraseForm journey={journey} />}
    </RequireJourney>
  );
}
