import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { CATALOG_LOADERS, type Messages } from './catalogs';
import { getNumberFormat } from './intlFormats';
import type { UiLocale } from './uiLocales';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Messages };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: CATALOG_LOADERS.en() } },
  initAsync: false,
  // React Native renders text, never markup.
  interpolation: { escapeValue: false },
});

// The built-in formatter constructs an Intl.NumberFormat for each distinct value.
i18n.services.formatter?.add('number', (value, locale = 'en') =>
  getNumberFormat(locale).format(value),
);

export function applyLocale(locale: UiLocale): void {
  if (!i18n.hasResourceBundle(locale, 'translation')) {
    i18n.addResourceBundle(locale, 'translation', CATALOG_LOADERS[locale]());
  }
  void i18n.changeLanguage(locale);
}
