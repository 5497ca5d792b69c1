import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PictureDictionary, WordSet } from '@/api/generated';
import { RequireJourney } from '@/features/journeys/RequireJourney';

import { CardGrid } from './CardGrid';
import { DictionaryFrame } from './DictionaryFrame';
import { WordCard } from './WordCard';
import { getWordSetTone } from './wordSetTones';

interface WordGridProps {
  journeyId: string;
  dictionary: PictureDictionary;
  setId: string;
}

function WordGrid({ journeyId, dictionary, setId }: WordGridProps): ReactNode {
  const wordSet = dictionary.sets.find(({ id }) => id === setId);
  if (!wordSet) {
    return <Redirect href="/dictionary" />;
  }
  const tone = getWordSetTone(dictionary.sets.indexOf(wordSet));
  return (
    <CardGrid
      items={wordSet.words}
      renderCard={(word) => (
        <WordCard journeyId={journeyId} word={word} dictionary={dictionary} tone={tone} />
      )}
    />
  );
}

export function WordSetScreen(): ReactNode {
  const { t } = useTranslation();
  const { setId } = useLocalSearchParams<{ setId: WordSet['id'] }>();
  const title = t([`lessons.dictionary.sets.${setId}`, 'lessons.dictionary.title']);
  return (
    <RequireJourney title={title}>
      {(journey) => (
        <DictionaryFrame journey={journey} title={title}>
          {(dictionary) => (
            <WordGrid journeyId={journey.id} dictionary={dictionary} setId={setId} />
          )}
        </DictionaryFrame>
      )}
    </RequireJourney>
  );
}
