import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { isDue } from '@/domain/scheduling';
import { useAccount } from '@/providers/accountContext';

import type { GameProps } from '../rounds';
import { Deck } from './Deck';

/** Deals the phrases that are due or, if there are none, offers those that fall due next. */
export function FlashcardsGame({ journey, round }: GameProps): ReactNode {
  const { t } = useTranslation();
  const { store } = useAccount();
  const [phrases, setPhrases] = useState(() =>
    round.phrases.filter((phrase) => isDue(phrase, store.getNow())),
  );
  if (phrases.length > 0) {
    return <Deck journey={journey} phrases={phrases} />;
  }
  return (
    <Screen header={<ScreenHeader title={t('practice.modes.flashcards')} />}>
      <EmptyState
        pose="asleep"
        title={t('practice.flashcards.caughtUp')}
        message={t('practice.flashcards.aheadMessage', { count: round.phrases.length })}
      >
        <Button
          label={t('practice.flashcards.reviewAhead')}
          onPress={() => setPhrases(round.phrases)}
        />
      </EmptyState>
    </Screen>
  );
}
