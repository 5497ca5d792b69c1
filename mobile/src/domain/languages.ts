import catalog from './languages.json';

export interface Language {
  tag: string;
  autonym: string;
  /** ISO 15924 code, such as `Latn`. */
  script: string;
  isRtl: boolean;
}

export const LANGUAGES: readonly Language[] = catalog;

const languagesByTag = new Map(LANGUAGES.map((language) => [language.tag, language]));

/** A tag that a newer server added reads as left-to-right Latin text, named by the tag itself. */
export function getLanguage(tag: string): Language {
  return languagesByTag.get(tag) ?? { tag, autonym: tag, script: 'Latn', isRtl: false };
}
