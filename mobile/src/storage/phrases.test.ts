import { addPhrase, JOURNEY, openTestStore } from '@test/testStore';

import { setDocument } from './documents';
import { ENTITLEMENT_KEY } from './entitlement';
import { createJourney } from './journeys';
import type { LocalStore } from './localStore';
import { getPhrase, getPhraseCounts, listAllPhrases } from './phraseQueries';
import { createPhrase, createPhrases, deletePhrase, updatePhrase } from './phrases';
import { countQueuedOperations, listQueuedOperations } from './writeQueue';

function buildPhrase(target: string) {
  return { target, meaning: `meaning of ${target}`, source: 'manual' as const };
}

function setPhraseLimit(store: LocalStore, phrasesPerJourney: number) {
  return setDocument(store, ENTITLEMENT_KEY, { limits: { phrasesPerJourney } });
}

test('a created phrase is stored as returned, trimmed and due now', async () => {
  const { store, journeyId, clock } = await openTestStore();
  const phrase = await addPhrase(store, journeyId, {
    target: ' salut ',
    tip: ' ',
    tags: ['a', 'a'],
  });
  expect(phrase).toMatchObject({ target: 'salut', tip: null, tags: ['a'], dueAt: clock.now });
  expect(await getPhrase(store, phrase.id)).toEqual(phrase);
});

test.each(['007', 'null', '[1]', "'; DROP TABLE phrases; --", '"\\', '😘'])(
  'the text %s is stored unchanged',
  async (target) => {
    const { store, journeyId } = await openTestStore();
    const { id } = await addPhrase(store, journeyId, { target, tags: [target] });
    expect(await getPhrase(store, id)).toMatchObject({ target, tags: [target] });
  },
);

test('saving a target again in another case returns the existing phrase', async () => {
  const { store, journeyId } = await openTestStore();
  const phrase = await addPhrase(store, journeyId, { target: 'bonjour' });
  const result = await createPhrase(store, journeyId, buildPhrase('Bonjour '));
  expect(result).toEqual({ status: 'duplicate', phrase });
});

test('targets that differ by an accent are not duplicates', async () => {
  const { store, journeyId } = await openTestStore();
  await addPhrase(store, journeyId, { target: 'ou' });
  expect((await createPhrase(store, journeyId, buildPhrase('où'))).status).toBe('created');
});

test('another journey can hold the same target', async () => {
  const { store, journeyId } = await openTestStore();
  await addPhrase(store, journeyId, { target: 'bonjour' });
  const { id } = await createJourney(store, JOURNEY);
  expect((await createPhrase(store, id, buildPhrase('bonjour'))).status).toBe('created');
});

test('a phrase over the plan limit is refused', async () => {
  const { store, journeyId } = await openTestStore();
  await setPhraseLimit(store, 1);
  await addPhrase(store, journeyId);
  expect(await createPhrase(store, journeyId, buildPhrase('merci'))).toEqual({
    status: 'limitReached',
  });
});

test('a phrase stays editable after a downgrade below the phrase count', async () => {
  const { store, journeyId } = await openTestStore();
  const phrase = await addPhrase(store, journeyId);
  await setPhraseLimit(store, 0);
  expect((await updatePhrase(store, phrase.id, { meaning: 'hi' })).status).toBe('updated');
});

test('createPhrases skips duplicates and stops at the plan limit', async () => {
  const { store, journeyId } = await openTestStore();
  await setPhraseLimit(store, 3);
  await addPhrase(store, journeyId, { target: 'un' });
  const drafts = ['un', 'deux', 'Deux', 'trois', 'quatre'].map(buildPhrase);
  expect(await createPhrases(store, journeyId, drafts)).toEqual({
    createdCount: 2,
    duplicateCount: 2,
    overLimitCount: 1,
  });
});

test('createPhrases keeps the order of its input and reports progress', async () => {
  const { store, journeyId } = await openTestStore();
  const targets = Array.from({ length: 600 }, (_, index) => `mot ${index}`);
  const onProgress = jest.fn();
  await createPhrases(store, journeyId, targets.map(buildPhrase), onProgress);
  expect((await listAllPhrases(store, journeyId)).map((phrase) => phrase.target)).toEqual(targets);
  expect(onProgress.mock.calls).toEqual([
    [500, 600],
    [600, 600],
  ]);
});

test('createPhrases saves nothing when its last phrase is invalid', async () => {
  const { store, journeyId } = await openTestStore();
  const targets = [...Array.from({ length: 600 }, (_, index) => `mot ${index}`), 'x'.repeat(301)];
  await expect(createPhrases(store, journeyId, targets.map(buildPhrase))).rejects.toThrow(
    'tooLong',
  );
  expect((await getPhraseCounts(store, journeyId)).total).toBe(0);
});

test('an update queues only the fields that changed', async () => {
  const { store, journeyId } = await openTestStore();
  const phrase = await addPhrase(store, journeyId, { tip: 'formal' });
  await updatePhrase(store, phrase.id, { target: 'bonjour', meaning: 'hi', tip: '', tags: [] });
  expect((await listQueuedOperations(store, 10)).at(-1)?.fields).toEqual({
    meaning: 'hi',
    tip: null,
  });
});

test('an update that changes nothing queues nothing', async () => {
  const { store, journeyId } = await openTestStore();
  const phrase = await addPhrase(store, journeyId);
  const operationCount = await countQueuedOperations(store);
  await updatePhrase(store, phrase.id, { meaning: 'hello ' });
  expect(await countQueuedOperations(store)).toBe(operationCount);
});

test("an update to another phrase's target is refused", async () => {
  const { store, journeyId } = await openTestStore();
  const phrase = await addPhrase(store, journeyId, { target: 'un' });
  const { id } = await addPhrase(store, journeyId, { target: 'deux' });
  expect(await updatePhrase(store, id, { target: 'Un' })).toEqual({ status: 'duplicate', phrase });
});

test('an update of a deleted phrase reports that it is gone', async () => {
  const { store, journeyId } = await openTestStore();
  const { id } = await addPhrase(store, journeyId);
  await deletePhrase(store, id);
  expect(await updatePhrase(store, id, { meaning: 'hi' })).toEqual({ status: 'notFound' });
});
