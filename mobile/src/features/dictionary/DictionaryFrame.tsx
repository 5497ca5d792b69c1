import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PictureDictionary } from '@/api/generated';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { Journey } from '@/domain/journeys';
import { useFormat } from '@/i18n/useFormat';

import { usePictureDictionary } from './queries';

interface DictionaryFrameProps {
  journey: Journey;
  title: string;
  children: (dictionary: PictureDictionary) => ReactNode;
}

/** A screen of the journey's dictionary, or the state that replaces it while there are no words. */
export function DictionaryFrame({ journey, title, children }: DictionaryFrameProps): ReactNode {
  const { t } = useTranslation();
  const { formatLanguageLabel, formatLanguageName } = useFormat();
  const query = usePictureDictionary(journey);
  const header = <ScreenHeader title={title} subtitle={formatLanguageLabel(journey.targetLang)} />;
  if (query.data && query.data.sets.length > 0) {
    return (
      <Screen header={header} layout="fixed">
        {children(query.data)}
      </Screen>
    );
  }
  const language = formatLanguageName(journey.targetLang);
  return (
    <Screen header={header}>
      <QueryContent query={query} skeletonHeights={[52, 150, 150, 150]}>
        {() => (
          <EmptyState message={t('lessons.dictionary.unavailable', { language })}>
            <Button
              label={t('phrases.add')}
              icon="plus"
              onPress={() => router.push('/phrases/new')}
            />
          </EmptyState>
        )}
      </QueryContent>
    </Screen>
  );
}
