import { getLanguage } from '@/domain/languages';

import namesByLocale from './languageNames.json';
import type { UiLocale } from './uiLocales';

/** CLDR's name for `tag` in `locale`, cased as it stands inside a sentence. */
export function getLanguageName(tag: string, locale: UiLocale): string {
  const names: Record<string, string> = namesByLocale[locale];
  return names[tag] ?? tag;
}

/** Cases a language's name for a list or a label, where it stands alone. */
export function capitalizeName(name: string, locale: string): string {
  // Georgian has capitals in Unicode but never uses one to start a word.
  return name.replace(/^(?!\p{Script=Georgian})./u, (first) => first.toLocaleUpperCase(locale));
}

/** The language's name in itself, as a label. */
export function getAutonymLabel(tag: string): string {
  return capitalizeName(getLanguage(tag).autonym, tag);
}
