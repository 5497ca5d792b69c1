import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

import { AddPhraseActions } from './AddPhraseActions';
import type { GameMode, Restriction } from './modes';
import { useRestrictionLabel } from './useRestrictionLabel';

interface RestrictedModeScreenProps {
  mode: GameMode;
  restriction: Restriction;
  targetLang: string;
}

/** Stands in for a game that a link opened although it cannot be played. */
export function RestrictedModeScreen({
  mode,
  restriction,
  targetLang,
}: RestrictedModeScreenProps): ReactNode {
  const { t } = useTranslation();
  const title = useRestrictionLabel(restriction, targetLang) ?? undefined;
  return (
    <Screen header={<ScreenHeader title={t(`practice.modes.${mode}`)} />}>
      {restriction.type === 'premium' ? (
        <EmptyState
          pose="together"
          title={title}
          message={t('practice.restriction.premiumMessage')}
        >
          <Button
            label={t('practice.restriction.seePlans')}
            tone="premium"
            icon="crown"
            onPress={() => router.push('/paywall')}
          />
        </EmptyState>
      ) : (
        <EmptyState title={title} message={t('practice.restriction.phrasesMessage')}>
          <AddPhraseActions />
        </EmptyState>
      )}
    </Screen>
  );
}
