import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { RequireJourney } from '@/features/journeys/RequireJourney';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <RequireJourney title={t('tabs.index')}>
      {(journey) => <Screen header={<ScreenHeader title={journey.name} />} />}
    </RequireJourney>
  );
}
