import type { Grade } from '@/domain/scheduling';
import { addPhrase, JOURNEY, openTestStore } from '@test/testStore';

import { createJourney } from './journeys';
import type { LocalStore } from './localStore';
import {
  getPhraseCounts,
  getReviewForecast,
  listDailyPhrases,
  listRandomPhrases,
  listRandomPuzzlePhrases,
  listTags,
  type PhraseFilter,
  searchPhrases,
} from './phraseQueries';
import { createPhrases, deletePhrase, updatePhrase } from './phrases';
import { recordReview } from './reviews';

function gradePhrase(store: LocalStore, phraseId: string, grade: Grade) {
  return store.write((transaction) => recordReview(transaction, phraseId, grade));
}

function addNumberedPhrases(store: LocalStore, journeyId: string, count: number) {
  const phrases = Array.from({ length: count }, (_, index) => ({
    target: `mot ${index}`,
    meaning: `word ${index}`,
    source: 'manual' as const,
  }));
  return createPhrases(store, journeyId, phrases);
}

test.each<[PhraseFilter, string[]]>([
  [{}, ['100% 😘', 'ありがとう', 'café']],
  [{ query: 'CAFE' }, ['café']],
  [{ query: 'arigatou' }, ['ありがとう']],
  [{ query: 'arigato' }, ['ありがとう']],
  [{ query: 'counter' }, ['café']],
  [{ query: 'foo' }, ['café']],
  [{ query: 'cafecoffee' }, []],
  [{ query: '😘' }, ['100% 😘']],
  [{ query: '%' }, ['100% 😘']],
  [{ tag: 'food' }, ['café']],
  [{ tag: 'foo' }, []],
  [{ source: 'coach' }, ['ありがとう']],
  [{ isDue: true }, ['100% 😘', 'ありがとう']],
  [{ isDue: false }, ['café']],
  [{ query: 'cafe', source: 'coach' }, []],
])('the filter %j finds %j', async (filter, expectedTargets) => {
  const { store, journeyId } = await openTestStore();
  const coffee = { target: 'café', meaning: 'coffee', tip: 'At the counter', tags: ['food'] };
  await gradePhrase(store, (await addPhrase(store, journeyId, coffee)).id, 4);
  await addPhrase(store, journeyId, {
    target: 'ありがとう',
    romanization: 'arigatō',
    source: 'coach',
  });
  await addPhrase(store, journeyId, { target: '100% 😘' });

  const { phrases } = await searchPhrases(store, journeyId, filter);
  expect(phrases.map((phrase) => phrase.target)).toEqual(expectedTargets);
});

test('search finds an edited phrase by its new text', async () => {
  const { store, journeyId } = await openTestStore();
  const { id } = await addPhrase(store, journeyId);
  await updatePhrase(store, id, { meaning: 'good morning' });
  expect((await searchPhrases(store, journeyId, { query: 'morning' })).phrases).toHaveLength(1);
});

test('the last page has no next offset', async () => {
  const { store, journeyId } = await openTestStore();
  await addNumberedPhrases(store, journeyId, 100);
  expect((await searchPhrases(store, journeyId)).nextOffset).toBe(50);
  const lastPage = await searchPhrases(store, journeyId, {}, 50);
  expect([lastPage.phrases.at(-1)?.target, lastPage.nextOffset]).toEqual(['mot 0', null]);
});

test('tags are listed once, the most used first', async () => {
  const { store, journeyId } = await openTestStore();
  await addPhrase(store, journeyId, { target: 'un', tags: ['family', 'love'] });
  await addPhrase(store, journeyId, { target: 'deux', tags: ['love'] });
  expect(await listTags(store, journeyId)).toEqual(['love', 'family']);
});

test('counts follow creation, review, editing and deletion', async () => {
  const { store, journeyId } = await openTestStore();
  const learned = await addPhrase(store, journeyId, { target: 'bonjour' });
  const edited = await addPhrase(store, journeyId, { target: 'oui' });
  const deleted = await addPhrase(store, journeyId, { target: 'salut' });
  await gradePhrase(store, learned.id, 4);
  await gradePhrase(store, learned.id, 4);
  await updatePhrase(store, edited.id, { target: 'merci' });
  await deletePhrase(store, deleted.id);
  expect(await getPhraseCounts(store, journeyId)).toEqual({
    total: 2,
    due: 1,
    learned: 1,
    puzzle: 1,
  });
});

test('daily practice takes the due phrases, then the oldest', async () => {
  const { store, journeyId } = await openTestStore();
  await addNumberedPhrases(store, journeyId, 12);
  const { phrases } = await searchPhrases(store, journeyId);
  for (const phrase of phrases.slice(2)) await gradePhrase(store, phrase.id, 4);
  expect((await listDailyPhrases(store, journeyId)).map((phrase) => phrase.target)).toEqual(
    [10, 11, 0, 1, 2, 3, 4, 5, 6, 7].map((index) => `mot ${index}`),
  );
});

test('a random sample holds distinct phrases of its own journey', async () => {
  const { store, journeyId } = await openTestStore();
  await addNumberedPhrases(store, journeyId, 30);
  await addNumberedPhrases(store, (await createJourney(store, JOURNEY)).id, 30);
  const phrases = await listRandomPhrases(store, journeyId, 40);
  expect(phrases.map((phrase) => phrase.journeyId)).toEqual(Array(30).fill(journeyId));
  expect(new Set(phrases.map((phrase) => phrase.id)).size).toBe(30);
});

test('only eligible words are puzzle phrases', async () => {
  const { store, journeyId } = await openTestStore();
  await addPhrase(store, journeyId, { target: 'bonjour' });
  const phrase = await addPhrase(store, journeyId, { target: 'Merci !' });
  expect(await listRandomPuzzlePhrases(store, journeyId, 5)).toEqual([phrase]);
});

test('the forecast counts by local date, with overdue phrases today', async () => {
  const { store, journeyId, clock } = await openTestStore();
  clock.timeZone = 'Asia/Tokyo';
  await addPhrase(store, journeyId, { target: 'un' });
  clock.now = '2027-05-12T16:00:00.000Z';
  await gradePhrase(store, (await addPhrase(store, journeyId, { target: 'deux' })).id, 4);
  const forecast = await getReviewForecast(store, journeyId);
  expect(forecast[0]?.date).toBe('2027-05-13');
  expect(forecast.map((day) => day.dueCount)).toEqual([1, 1, 0, 0, 0, 0, 0]);
});
