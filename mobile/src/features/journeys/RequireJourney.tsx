import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { Journey } from '@/domain/journeys';
import { useAccountState } from '@/providers/accountContext';

interface RequireJourneyProps {
  /** The screen's title while there is no journey. */
  title: string;
  children: (journey: Journey) => ReactNode;
}

/** Renders a screen for the active journey, anew for each, or offers to start one. */
export function RequireJourney({ title, children }: RequireJourneyProps): ReactNode {
  const { t } = useTranslation();
  const { activeJourney } = useAccountState();
  if (activeJourney) {
    return <Fragment key={activeJourney.id}>{children(activeJourney)}</Fragment>;
  }
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <EmptyState title={t('common.noJourney.title')} message={t('common.noJourney.message')}>
        <Button label={t('common.noJourney.action')} onPress={() => router.push('/journeys/new')} />
      </EmptyState>
    </Screen>
  );
}
