import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionHeader } from '@/components/SectionHeader';
import type { Journey } from '@/domain/journeys';
import { useAccountState } from '@/providers/accountContext';

import { JourneyCard } from './JourneyCard';
import { useJourneyLimit } from './useJourneyLimit';

function renderCard(journey: Journey): ReactNode {
  return <JourneyCard key={journey.id} journey={journey} />;
}

export function JourneysScreen(): ReactNode {
  const { t } = useTranslation();
  const { journeys } = useAccountState();
  const { usedCount, limit, isReached, canUpgrade } = useJourneyLimit();
  const archivedJourneys = journeys.filter(({ status }) => status === 'archived');
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('journeys.title')}
          subtitle={t('journeys.usage', { used: Math.min(usedCount, limit), limit })}
        />
      }
      footer={
        <Button
          label={t('journeys.new')}
          icon={isReached && canUpgrade ? 'lock' : 'plus'}
          onPress={() => router.push('/journeys/new')}
        />
      }
    >
      {journeys.length === 0 && <EmptyState message={t('common.noJourney.message')} />}
      {journeys.filter(({ status }) => status === 'active').map(renderCard)}
      {archivedJourneys.length > 0 && <SectionHeader title={t('journeys.archived')} />}
      {archivedJourneys.map(renderCard)}
    </Screen>
  );
}
