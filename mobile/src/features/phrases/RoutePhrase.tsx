import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { Journey } from '@/domain/journeys';
import type { Phrase } from '@/domain/phrases';
import { useAccountState } from '@/providers/accountContext';

import { usePhrase } from './queries';

interface RoutePhraseProps {
  children: (phrase: Phrase, journey: Journey) => ReactNode;
}

/** Renders a screen for the phrase that the route names, or says that it is gone. */
export function RoutePhrase({ children }: RoutePhraseProps): ReactNode {
  const { t } = useTranslation();
  const { phraseId } = useLocalSearchParams<{ phraseId: string }>();
  const query = usePhrase(phraseId);
  const journey = useAccountState().journeys.find(({ id }) => id === query.data?.journeyId);
  if (query.data && journey) {
    return children(query.data, journey);
  }
  return (
    <Screen header={<ScreenHeader title={t('phrases.detailTitle')} />}>
      <QueryContent query={query} skeletonHeights={[260, 100]}>
        {() => (
          <EmptyState title={t('phrases.gone.title')} message={t('phrases.gone.message')}>
            <Button label={t('phrases.gone.action')} onPress={() => router.dismissTo('/log')} />
          </EmptyState>
        )}
      </QueryContent>
    </Screen>
  );
}
