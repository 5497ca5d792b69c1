import openApi from '../../../server/openapi.json';
import { CATALOG_LOADERS } from './catalogs';
import { applyLocale, i18n } from './index';
import { matchUiLocale, UI_LOCALES } from './uiLocales';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
// Arabic words these counts without a numeral.
const COUNTLESS_FORM = /_(zero|one|two)$/;

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[`${prefix}${key}`, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

const loadMessages = (locale) => new Map(flattenMessages(CATALOG_LOADERS[locale]()));
const english = loadMessages('en');

function listExpectedKeys(locale) {
  const { pluralCategories } = new Intl.PluralRules(locale).resolvedOptions();
  const keys = [...english.keys()].flatMap((key) =>
    PLURAL_SUFFIX.test(key)
      ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
      : key,
  );
  return [...new Set(keys)].sort();
}

function listPlaceholders(key, message) {
  const placeholders = [...new Set(message.match(/\{\{.*?\}\}/g))].sort();
  return placeholders.filter((name) => !(COUNTLESS_FORM.test(key) && name.startsWith('{{count')));
}

describe.each(UI_LOCALES)('%s', (locale) => {
  const messages = loadMessages(locale);

  test('has every key, in each of its CLDR plural forms, and no other', () => {
    expect([...messages.keys()].sort()).toEqual(listExpectedKeys(locale));
  });

  test('has the placeholders of the English message', () => {
    const mismatches = [...messages].filter(([key, message]) => {
      const englishMessage = english.get(key.replace(PLURAL_SUFFIX, '_other')) ?? '';
      return `${listPlaceholders(key, message)}` !== `${listPlaceholders(key, englishMessage)}`;
    });

    expect(mismatches).toEqual([]);
  });
});

test("every one of the server's error codes has a sentence", () => {
  const codes = openApi.components.schemas.ErrorCode.enum;

  expect(codes.filter((code) => !english.has(`errors.${code}`))).toEqual([]);
});

test("a count picks the locale's plural form", () => {
  applyLocale('ru');

  expect([1, 3, 5].map((count) => i18n.t('common.days', { count }))).toEqual([
    '1 день',
    '3 дня',
    '5 дней',
  ]);
});

test("the first supported one of the device's languages is the default", () => {
  expect(matchUiLocale(['am', 'pt', 'de'])).toBe('pt-BR');
});

test('a device in no supported language gets English', () => {
  expect(matchUiLocale(['am'])).toBe('en');
});
