import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { memo, useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SearchInput } from '@/components/SearchInput';
import { TextButton } from '@/components/TextButton';
import type { Journey } from '@/domain/journeys';
import type { Phrase } from '@/domain/phrases';
import { RequireJourney } from '@/features/journeys/RequireJourney';

import { LogFilters, NO_FILTER } from './LogFilters';
import { PhraseRow } from './PhraseRow';
import { usePhraseCounts, usePhraseSearch } from './queries';
import { ReviewStatus } from './ReviewStatus';

interface JourneyProps {
  journey: Journey;
}

const LogRow = memo(function LogRow({ journey, phrase }: JourneyProps & { phrase: Phrase }) {
  return (
    <View className="pb-3">
      <PhraseRow
        phrase={phrase}
        languages={journey}
        onPress={() => router.push(`/phrases/${phrase.id}`)}
      >
        <ReviewStatus schedule={phrase} />
      </PhraseRow>
    </View>
  );
});

interface LogRowsProps extends JourneyProps {
  phrases: Phrase[];
  onEndReached: () => void;
  onShowAll: () => void;
}

/** Memoized, so that a keystroke lays the list out once: when its results arrive. */
const LogRows = memo(function LogRows({ journey, phrases, onEndReached, onShowAll }: LogRowsProps) {
  const { t } = useTranslation();
  return (
    <FlashList
      data={phrases}
      keyExtractor={(phrase) => phrase.id}
      renderItem={({ item }) => <LogRow journey={journey} phrase={item} />}
      onEndReached={onEndReached}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      // A phrase that was just added must appear, not be scrolled out of view above.
      maintainVisibleContentPosition={{ disabled: true }}
      ListEmptyComponent={
        <EmptyState message={t('phrases.noMatches')}>
          <Button label={t('phrases.showAll')} appearance="surface" onPress={onShowAll} />
        </EmptyState>
      }
    />
  );
});

function PhraseList({ journey }: JourneyProps): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(NO_FILTER);
  const search = usePhraseSearch(journey.id, { ...filter, query });
  const { fetchNextPage } = search;

  const loadNextPage = useCallback(
    () => void fetchNextPage({ cancelRefetch: false }),
    [fetchNextPage],
  );
  const clearSearch = useCallback(() => {
    setQuery('');
    setFilter(NO_FILTER);
  }, []);

  return (
    <View className="flex-1 gap-3">
      <View className="px-4">
        <SearchInput label={t('phrases.search')} value={query} onChangeText={setQuery} />
      </View>
      <LogFilters journeyId={journey.id} filter={filter} onChange={setFilter} />
      <View className="flex-1 px-4">
        <QueryContent query={search}>
          {(phrases) => (
            <LogRows
              journey={journey}
              phrases={phrases}
              onEndReached={loadNextPage}
              onShowAll={clearSearch}
            />
          )}
        </QueryContent>
      </View>
    </View>
  );
}

function JourneyLog({ journey }: JourneyProps): ReactNode {
  const { t } = useTranslation();
  const counts = usePhraseCounts(journey.id).data;
  const isEmpty = counts?.total === 0;
  const subtitle =
    counts &&
    `${t('phrases.count', { count: counts.total })} · ${t('phrases.dueCount', { count: counts.due })}`;
  const header = (
    <ScreenHeader title={t('phrases.title')} subtitle={subtitle}>
      <IconButton
        icon="plus"
        label={t('phrases.add')}
        appearance="fill"
        size={48}
        onPress={() => router.push('/phrases/new')}
      />
    </ScreenHeader>
  );
  return (
    <Screen header={header} layout={isEmpty ? 'scroll' : 'fixed'}>
      {isEmpty && (
        <EmptyState message={t('phrases.empty')}>
          <Button
            label={t('phrases.askCoach')}
            icon="comments"
            onPress={() => router.navigate('/coach')}
          />
          <TextButton label={t('phrases.import')} onPress={() => router.push('/settings/import')} />
        </EmptyState>
      )}
      {counts && !isEmpty && <PhraseList journey={journey} />}
    </Screen>
  );
}

export function LogScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <RequireJourney title={t('phrases.title')}>
      {(journey) => <JourneyLog journey={journey} />}
    </RequireJourney>
  );
}
