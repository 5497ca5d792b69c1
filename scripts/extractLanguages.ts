/**
 * Writes the app's language list and its localized names from the server's catalog and CLDR.
 *
 * Usage: npx tsx scripts/extractLanguages.ts <directory of the cldr-localenames-full package>
 */
import { readFileSync, writeFileSync } from 'node:fs';

import catalog from '../server/src/pairakeet/data/languages.json';
import { UI_LOCALES } from '../mobile/src/i18n/uiLocales';

const cldrDirectory = process.argv[2];
if (!cldrDirectory) {
  throw new Error('Pass the directory of the unpacked cldr-localenames-full package');
}

function readNames(locale: string, file: string): Record<string, string> {
  const path = `${cldrDirectory}/main/${locale}/${file}.json`;
  return JSON.parse(readFileSync(path, 'utf8')).main[locale].localeDisplayNames[file];
}

function getLanguageNames(uiLocale: string): Record<string, string> {
  const locale = uiLocale.split('-')[0] ?? uiLocale;
  const languages = readNames(locale, 'languages');
  const subtags = { ...readNames(locale, 'scripts'), ...readNames(locale, 'territories') };
  return Object.fromEntries(
    catalog.map(({ tag }) => {
      const [language = tag, subtag = ''] = tag.split('-');
      return [tag, languages[tag] ?? `${languages[language]} (${subtags[subtag]})`];
    }),
  );
}

function writeJson(path: string, value: unknown): void {
  writeFileSync(path, `${JSON.stringify(value, null, 2)}\n`);
}

writeJson(
  'mobile/src/domain/languages.json',
  catalog.map(({ tag, autonym, script, direction }) => ({
    tag,
    autonym,
    script,
    isRtl: direction === 'rtl',
  })),
);
writeJson(
  'mobile/src/i18n/languageNames.json',
  Object.fromEntries(UI_LOCALES.map((locale) => [locale, getLanguageNames(locale)])),
);
