import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PictureDictionary, WordSet } from '@/api/generated';
import { Button } from '@/components/Button';
import { PressableCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { SearchInput } from '@/components/SearchInput';
import { Text } from '@/components/Text';
import { RequireJourney } from '@/features/journeys/RequireJourney';
import type { Tone } from '@/theme/tokens';

import { CardGrid } from './CardGrid';
import { DictionaryFrame } from './DictionaryFrame';
import { Picture } from './Picture';
import { searchWords } from './searchWords';
import { WordCard } from './WordCard';
import { getWordSetTone } from './wordSetTones';

const COVER_WORD_COUNT = 2;

function WordSetCard({ wordSet, tone }: { wordSet: WordSet; tone: Tone }): ReactNode {
  const { t } = useTranslation();
  const title = t(`lessons.dictionary.sets.${wordSet.id}`);
  const wordCount = t('lessons.dictionary.wordCount', { count: wordSet.words.length });
  const emojis = wordSet.words.slice(0, COVER_WORD_COUNT).map(({ emoji }) => emoji);
  return (
    <PressableCard
      label={`${title}, ${wordCount}`}
      onPress={() => router.push(`/dictionary/${wordSet.id}`)}
      containerClassName="grow"
      className="p-1.5"
    >
      <Picture emojis={emojis} size={40} tone={tone} />
      <View className="px-1.5 py-2">
        <Text variant="button">{title}</Text>
        <Text variant="small" color="muted">
          {wordCount}
        </Text>
      </View>
    </PressableCard>
  );
}

interface DictionaryIndexProps {
  journeyId: string;
  dictionary: PictureDictionary;
}

function DictionaryIndex({ journeyId, dictionary }: DictionaryIndexProps): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const noMatches = (
    <EmptyState message={t('lessons.dictionary.noMatches')}>
      <Button
        label={t('lessons.dictionary.showSets')}
        appearance="surface"
        onPress={() => setQuery('')}
      />
    </EmptyState>
  );
  return (
    <>
      <View className="px-4 pb-3">
        <SearchInput label={t('lessons.dictionary.search')} value={query} onChangeText={setQuery} />
      </View>
      {query.trim() === '' ? (
        <CardGrid
          key="sets"
          items={dictionary.sets}
          renderCard={(wordSet, index) => (
            <WordSetCard wordSet={wordSet} tone={getWordSetTone(index)} />
          )}
        />
      ) : (
        <CardGrid
          key="matches"
          items={searchWords(dictionary.sets, query)}
          renderCard={(word) => (
            <WordCard journeyId={journeyId} word={word} dictionary={dictionary} tone="info" />
          )}
          emptyState={noMatches}
        />
      )}
    </>
  );
}

export function DictionaryScreen(): ReactNode {
  const { t } = useTranslation();
  const title = t('lessons.dictionary.title');
  return (
    <RequireJourney title={title}>
      {(journey) => (
        <DictionaryFrame journey={journey} title={title}>
          {(dictionary) => <DictionaryIndex journeyId={journey.id} dictionary={dictionary} />}
        </DictionaryFrame>
      )}
    </RequireJourney>
  );
}
