import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { Phrase } from '@/domain/phrases';
import { useAccount } from '@/providers/accountContext';
import { useLocalQuery } from '@/providers/queries';
import {
  findPhraseByTarget,
  getPhrase,
  getPhraseCounts,
  listTags,
  searchPhrases,
  type PhraseCounts,
  type PhraseFilter,
} from '@/storage/phraseQueries';

export function usePhrase(phraseId: string): UseQueryResult<Phrase | null> {
  return useLocalQuery(['phrase', phraseId], ['phrases'], (reader) => getPhrase(reader, phraseId));
}

export function useSavedPhrase(journeyId: string, target: string): UseQueryResult<Phrase | null> {
  return useLocalQuery(['savedPhrase', journeyId, target], ['phrases'], (reader) =>
    findPhraseByTarget(reader, journeyId, target),
  );
}

export function usePhraseCounts(journeyId: string): UseQueryResult<PhraseCounts> {
  return useLocalQuery(['phraseCounts', journeyId], ['phrases'], (reader) =>
    getPhraseCounts(reader, journeyId),
  );
}

export function useTags(journeyId: string): UseQueryResult<string[]> {
  return useLocalQuery(['tags', journeyId], ['phrases'], (reader) => listTags(reader, journeyId));
}

export function usePhraseSearch(
  journeyId: string,
  filter: PhraseFilter,
): UseInfiniteQueryResult<Phrase[]> {
  const { store } = useAccount();
  return useInfiniteQuery({
    queryKey: ['phraseSearch', journeyId, filter],
    queryFn: ({ pageParam }) => searchPhrases(store, journeyId, filter, pageParam),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    select: ({ pages }) => pages.flatMap((page) => page.phrases),
    placeholderData: keepPreviousData,
    meta: { tables: ['phrases'] },
    subscribed: useIsFocused(),
  });
}
