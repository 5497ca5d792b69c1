import type { Item } from '@/api/generated';
import type { PhraseLanguages } from '@/features/phrases/PhraseContent';
import { useTheme } from '@/theme/useTheme';

/** An item does not record the language of its meanings, so they are set like interface text. */
export function useItemLanguages(item: Item): PhraseLanguages {
  const { locale } = useTheme();
  return { targetLang: item.language ?? locale, baseLang: locale };
}
