import type english from './locales/en.json';
import type { UiLocale } from './uiLocales';

export type Messages = typeof english;

/** Each locale's messages, evaluated on first use. An import would evaluate all twelve. */
export const CATALOG_LOADERS: Record<UiLocale, () => Messages> = {
  en: () => require('./locales/en.json'),
  es: () => require('./locales/es.json'),
  fr: () => require('./locales/fr.json'),
  de: () => require('./locales/de.json'),
  it: () => require('./locales/it.json'),
  'pt-BR': () => require('./locales/pt-BR.json'),
  ru: () => require('./locales/ru.json'),
  tr: () => require('./locales/tr.json'),
  ja: () => require('./locales/ja.json'),
  ko: () => require('./locales/ko.json'),
  'zh-Hans': () => require('./locales/zh-Hans.json'),
  ar: () => require('./locales/ar.json'),
};
