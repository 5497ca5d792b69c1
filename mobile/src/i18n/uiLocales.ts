export const UI_LOCALES = [
  'en',
  'es',
  'fr',
  'de',
  'it',
  'pt-BR',
  'ru',
  'tr',
  'ja',
  'ko',
  'zh-Hans',
  'ar',
] as const;

export type UiLocale = (typeof UI_LOCALES)[number];

/** The first of the user's preferred languages that the app speaks, else English. */
export function matchUiLocale(languageCodes: (string | null)[]): UiLocale {
  const matches = languageCodes.map((code) =>
    UI_LOCALES.find((locale) => locale.split('-')[0] === code),
  );
  return matches.find((locale) => locale !== undefined) ?? 'en';
}
