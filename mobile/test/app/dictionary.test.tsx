import { screen } from 'expo-router/testing-library';

import { findPhraseByTarget } from '@/storage/phraseQueries';
import { getStore, press, renderApp, typeText } from '@test/renderApp';

const DICTIONARY = {
  targetLang: 'ja',
  meaningLang: 'en',
  sets: [
    { id: 'fruit', words: [{ id: 'banana', emoji: '🍌', target: 'バナナ', meaning: 'banana' }] },
    { id: 'farm', words: [{ id: 'dog', emoji: '🐕', target: 'イヌ', meaning: 'dog' }] },
  ],
};

function renderDictionary(dictionary = DICTIONARY) {
  return renderApp({ url: '/dictionary', handlers: { 'GET /dictionary': () => dictionary } });
}

test('a word is saved with the dictionary as its source', async () => {
  const { journeyId } = await renderDictionary();
  await press('Fruit, 1 word');

  await press('Save バナナ to Log');

  expect(await findPhraseByTarget(getStore(), journeyId, 'バナナ')).toMatchObject({
    meaning: 'banana',
    source: 'dictionary',
  });
});

test.each(['DOG', 'イヌ', '🐕'])('a search for %s finds only that word', async (query) => {
  await renderDictionary();

  await typeText('Search words', query);

  expect(await screen.findByText('イヌ')).toBeVisible();
  expect(screen.queryByText('バナナ')).toBeNull();
});

test('the dictionary credits Unicode CLDR', async () => {
  await renderDictionary();

  expect(await screen.findByText(/Unicode CLDR/)).toBeVisible();
});

test('a language without words says so', async () => {
  await renderDictionary({ ...DICTIONARY, sets: [] });

  expect(await screen.findByText(/no picture dictionary in Japanese/)).toBeVisible();
});
