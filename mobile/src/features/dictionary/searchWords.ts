import type { DictionaryWord, WordSet } from '@/api/generated';
import { normalizeText } from '@/domain/normalization';

/** The words that contain `query` in either language, or whose emoji it is. */
export function searchWords(sets: WordSet[], query: string): DictionaryWord[] {
  const words = sets.flatMap((set) => set.words);
  const searchKey = normalizeText(query);
  if (searchKey === '') {
    return words.filter(({ emoji }) => query.includes(emoji));
  }
  return words.filter(({ target, meaning }) =>
    [target, meaning].some((text) => normalizeText(text).includes(searchKey)),
  );
}
