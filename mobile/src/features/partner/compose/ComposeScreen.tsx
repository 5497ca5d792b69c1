import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { addDaysToDate } from '@/domain/localDates';
import { usePhrase } from '@/features/phrases/queries';
import { useAccount, useAccountState } from '@/providers/accountContext';
import { getToday } from '@/storage/localStore';
import { useTheme } from '@/theme/useTheme';

import { COMPOSE_TYPES } from '../itemTypes';
import { useLinkState, usePartnerLink } from '../link/queries';
import type { ComposeParams } from '../routes';
import { ComposeForm } from './ComposeForm';
import { toSnapshot, type Draft } from './drafts';

const DEFAULT_CHALLENGE_DAYS = 3;

export function ComposeScreen(): ReactNode {
  const { t } = useTranslation();
  const { locale } = useTheme();
  const { store } = useAccount();
  const { journeys, activeJourney } = useAccountState();
  const params = useLocalSearchParams<ComposeParams>();
  const linkState = useLinkState();
  const link = usePartnerLink();
  const { data: phrase, isPending } = usePhrase(params.phraseId ?? '');

  if (!link || isPending) {
    return (
      <Screen header={<ScreenHeader title={t('partner.title')} />}>
        <QueryContent query={linkState}>
          {(state) =>
            !state.link && (
              <EmptyState pose="together" message={t('partner.compose.notLinked')}>
                <Button
                  label={t('partner.invite.create')}
                  tone="partner"
                  onPress={() => router.dismissTo('/partner')}
                />
              </EmptyState>
            )
          }
        </QueryContent>
      </Screen>
    );
  }

  const phraseLanguage = journeys.find(({ id }) => id === phrase?.journeyId)?.targetLang;
  const initialDraft: Draft = {
    type: COMPOSE_TYPES.find((type) => type === params.type) ?? 'note',
    text: params.text ?? '',
    language: phraseLanguage ?? link.partnerTargetLang ?? activeJourney?.targetLang ?? locale,
    phrases: phrase ? [toSnapshot(phrase)] : [],
    dueDate: addDaysToDate(getToday(store), DEFAULT_CHALLENGE_DAYS),
  };
  return <ComposeForm key={link.id} initialDraft={initialDraft} partnerName={link.partnerName} />;
}
