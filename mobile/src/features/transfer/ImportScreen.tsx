import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LeaveGuard } from '@/components/LeaveGuard';
import type { Journey } from '@/domain/journeys';
import type { PhraseText } from '@/domain/phrases';
import { RequireJourney } from '@/features/journeys/RequireJourney';
import { useAccount } from '@/providers/accountContext';
import { createPhrases } from '@/storage/phrases';

import { ImportPreview } from './ImportPreview';
import { ImportProgress, ImportResult } from './ImportResult';
import { ImportSourceForm } from './ImportSourceForm';
import type { ImportSource } from './importSource';

function ImportSteps({ journey }: { journey: Journey }): ReactNode {
  const { store } = useAccount();
  const [pastedText, setPastedText] = useState('');
  const [source, setSource] = useState<ImportSource | null>(null);
  const [savedRatio, setSavedRatio] = useState(0);
  const importPhrases = useMutation({
    mutationFn: (phrases: PhraseText[]) => {
      setSavedRatio(0);
      const newPhrases = phrases.map((phrase) => ({ ...phrase, source: 'manual' as const }));
      return createPhrases(store, journey.id, newPhrases, (savedCount, totalCount) =>
        setSavedRatio(savedCount / totalCount),
      );
    },
    onSuccess: () => {
      setPastedText('');
      setSource(null);
    },
  });

  if (importPhrases.data) {
    return (
      <ImportResult
        createdCount={importPhrases.data.createdCount}
        onRestart={importPhrases.reset}
      />
    );
  }
  return (
    <>
      {source ? (
        <ImportPreview
          journey={journey}
          source={source}
          progress={importPhrases.isPending && <ImportProgress ratio={savedRatio} />}
          onImport={importPhrases.mutate}
          onBack={() => setSource(null)}
        />
      ) : (
        <ImportSourceForm
          journey={journey}
          pastedText={pastedText}
          onChangePastedText={setPastedText}
          onRead={setSource}
        />
      )}
      <LeaveGuard isActive={pastedText.trim() !== ''} />
    </>
  );
}

export function ImportScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <RequireJourney title={t('transfer.import.title')}>
      {(journey) => <ImportSteps journey={journey} />}
    </RequireJourney>
  );
}
