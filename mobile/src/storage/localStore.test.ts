import { addPhrase, openTestStore } from '@test/testStore';

import { getDocument, setDocument, updateDocument, writeDocument } from './documents';
import { listJourneys } from './journeys';
import { listLessonProgress, saveLessonProgress } from './lessonProgress';
import { deleteLocalStore, openLocalStore } from './openLocalStore';

test('a write that throws changes nothing and notifies nobody', async () => {
  const { store } = await openTestStore();
  const listener = jest.fn();
  store.subscribe(listener);
  const write = store.write(async (transaction) => {
    await writeDocument(transaction, 'theme', 'dark');
    throw new Error('Interrupted');
  });
  await expect(write).rejects.toThrow('Interrupted');
  expect(await getDocument(store, 'theme')).toBeNull();
  expect(listener).not.toHaveBeenCalled();
});

test('a read that starts during a write sees only its final state', async () => {
  const { store } = await openTestStore();
  let read;
  await store.write(async (transaction) => {
    await writeDocument(transaction, 'step', 1);
    read = getDocument(store, 'step');
    await writeDocument(transaction, 'step', 2);
  });
  expect(await read).toBe(2);
});

test('concurrent writes do not overwrite each other', async () => {
  const { store } = await openTestStore();
  const increment = () => updateDocument<number>(store, 'count', (count) => (count ?? 0) + 1);
  await Promise.all(Array.from({ length: 20 }, increment));
  expect(await getDocument(store, 'count')).toBe(20);
});

test('a subscriber is told once which tables a write changed', async () => {
  const { store, journeyId } = await openTestStore();
  const listener = jest.fn();
  store.subscribe(listener);
  await addPhrase(store, journeyId);
  expect(listener.mock.calls).toEqual([[new Set(['phrases', 'confirmedRows', 'syncOperations'])]]);
});

test('rewriting a document with its value notifies nobody', async () => {
  const { store } = await openTestStore();
  await setDocument(store, 'profile', { name: 'Ana' });
  const listener = jest.fn();
  store.subscribe(listener);
  await setDocument(store, 'profile', { name: 'Ana' });
  expect(listener).not.toHaveBeenCalled();
});

test('a deleted store reopens empty', async () => {
  const { store, options } = await openTestStore();
  await deleteLocalStore(store, options.databaseFiles);
  expect(await listJourneys(await openLocalStore(options))).toEqual([]);
});

test('replaying a lesson does not lower its progress', async () => {
  const { store, journeyId } = await openTestStore();
  const progress = { lessonId: 'first-date', completedCount: 8, isCompleted: true };
  await saveLessonProgress(store, journeyId, progress);
  await saveLessonProgress(store, journeyId, {
    ...progress,
    completedCount: 1,
    isCompleted: false,
  });
  expect(await listLessonProgress(store, journeyId)).toEqual([progress]);
});
