import { LANGUAGES, type Language } from '@/domain/languages';
import { normalizeText } from '@/domain/normalization';
import { getLanguageName } from '@/i18n/languageNames';
import type { UiLocale } from '@/i18n/uiLocales';

/** The languages whose localized name, English name or autonym holds `query`, alphabetically. */
export function searchLanguages(query: string, locale: UiLocale): Language[] {
  const normalizedQuery = normalizeText(query);
  const { compare } = new Intl.Collator(locale);
  return LANGUAGES.filter(({ tag, autonym }) =>
    [getLanguageName(tag, locale), getLanguageName(tag, 'en'), autonym].some((name) =>
      normalizeText(name).includes(normalizedQuery),
    ),
  ).sort((left, right) =>
    compare(getLanguageName(left.tag, locale), getLanguageName(right.tag, locale)),
  );
}
