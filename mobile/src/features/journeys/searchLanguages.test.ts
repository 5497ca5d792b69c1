import { searchLanguages } from './searchLanguages';

const searchTags = (query, locale) => searchLanguages(query, locale).map(({ tag }) => tag);

test('an empty query lists all 112 languages', () => {
  expect(searchTags('', 'en')).toHaveLength(112);
});

test.each([
  ['localized name', 'japanisch'],
  ['English name', 'Japanese'],
  ['autonym', '日本'],
])('a language is found by its %s', (_kind, query) => {
  expect(searchTags(query, 'de')).toEqual(['ja']);
});

test('a query without accents finds an accented name', () => {
  expect(searchTags('espanol', 'en')).toEqual(['es']);
});
