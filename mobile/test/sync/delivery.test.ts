import { getEntitlement } from '@/storage/entitlement';
import { listLessonProgress, saveLessonProgress } from '@/storage/lessonProgress';
import { getPhrase, getPhraseCounts, listAllPhrases } from '@/storage/phraseQueries';
import { createPhrases, deletePhrase, updatePhrase } from '@/storage/phrases';
import { getJourneyStats, listPracticeDays } from '@/storage/progress';
import { listUnsyncedChanges } from '@/sync/unsyncedChanges';
import { addPhrase, playSession } from '@test/testStore';

import { listSyncedRows, openDevicePair, syncDevices } from './device';

function buildPhrases(count: number, fields = {}) {
  return Array.from({ length: count }, (_, index) => ({
    target: `mot ${index}`,
    meaning: `word ${index}`,
    source: 'manual' as const,
    ...fields,
  }));
}

test('a phrase reaches the second device with every field', async () => {
  const { phone, tablet, journeyId } = await openDevicePair();
  const phrase = await addPhrase(phone.store, journeyId, {
    target: '会いたい',
    reading: 'あいたい',
    romanization: 'aitai',
    example: '早く会いたい 😘',
    exampleMeaning: 'I want to see you soon',
    tip: 'Casual',
    tags: ['love'],
    source: 'coach',
  });
  await syncDevices(phone, tablet);
  expect(await getPhrase(tablet.store, phrase.id)).toEqual({
    ...phrase,
    updatedAt: expect.any(String),
  });
});

test('a sync caches the entitlement', async () => {
  const { phone } = await openDevicePair({ isPremium: true });
  expect(await getEntitlement(phone.store)).toMatchObject({ tier: 'premium' });
});

test('a sync with nothing to do changes no table', async () => {
  const { phone } = await openDevicePair();
  const listener = jest.fn();
  phone.store.subscribe(listener);
  await syncDevices(phone);
  expect(listener).not.toHaveBeenCalled();
});

test('a lost response and its retry create nothing twice', async () => {
  const { phone, tablet, journeyId } = await openDevicePair();
  await addPhrase(phone.store, journeyId);
  await playSession(phone.store, journeyId);
  expect(await phone.sync('lostResponse')).toMatchObject({ state: 'offline', pendingCount: 2 });

  await syncDevices(phone, tablet);
  expect(await listAllPhrases(tablet.store, journeyId)).toHaveLength(1);
  expect((await getJourneyStats(tablet.store, journeyId)).xp).toBe(10);
  expect(await listUnsyncedChanges(phone.store)).toEqual([]);
});

test('queued writes survive a restart', async () => {
  const { phone, tablet, journeyId } = await openDevicePair();
  await addPhrase(phone.store, journeyId);
  await phone.sync('lostRequest');
  await phone.restart();
  await syncDevices(phone, tablet);
  expect(await listAllPhrases(tablet.store, journeyId)).toHaveLength(1);
});

test('an edit made while a request is in flight stays on top of its response', async () => {
  const { phone, journeyId } = await openDevicePair();
  const { id } = await addPhrase(phone.store, journeyId);
  const shownMeanings: unknown[] = [];
  phone.network.onExchange = async () => {
    shownMeanings.push((await getPhrase(phone.store, id))?.meaning);
    await updatePhrase(phone.store, id, { meaning: 'good morning' });
  };
  await syncDevices(phone);
  expect(shownMeanings).toEqual(['hello', 'good morning']);
});

test('a phrase created, edited and deleted offline reaches no other device', async () => {
  const { phone, tablet, journeyId } = await openDevicePair();
  const { id } = await addPhrase(phone.store, journeyId);
  await updatePhrase(phone.store, id, { meaning: 'hi' });
  await deletePhrase(phone.store, id);
  await syncDevices(phone, tablet);
  expect(await listAllPhrases(tablet.store, journeyId)).toEqual([]);
});

test('more writes than one request and one page hold all arrive', async () => {
  const { phone, tablet, journeyId } = await openDevicePair({ isPremium: true });
  await createPhrases(phone.store, journeyId, buildPhrases(2100));
  await syncDevices(phone, tablet);
  expect((await getPhraseCounts(tablet.store, journeyId)).total).toBe(2100);
  expect(await listSyncedRows(tablet.store)).toEqual(await listSyncedRows(phone.store));
});

test('writes that exceed the body limit together are sent in several requests', async () => {
  const { phone, tablet, journeyId } = await openDevicePair({ isPremium: true });
  const longText = '😘'.repeat(1000);
  const fields = { tip: longText, example: longText, exampleMeaning: longText };
  await createPhrases(phone.store, journeyId, buildPhrases(200, fields));
  await syncDevices(phone, tablet);
  expect((await getPhraseCounts(tablet.store, journeyId)).total).toBe(200);
});

test('a session practised offline on Monday and synced on Tuesday counts for Monday', async () => {
  const { phone, tablet, journeyId } = await openDevicePair();
  phone.clock.now = '2027-05-10T21:00:00.000Z';
  await playSession(phone.store, journeyId);
  phone.clock.now = '2027-05-11T08:00:00.000Z';
  await syncDevices(phone, tablet);
  const days = await listPracticeDays(tablet.store, journeyId, '2027-05-10', 2);
  expect(days.map((day) => day.xp)).toEqual([10, 0]);
});

test('XP from two devices adds up, with one daily bonus', async () => {
  const { phone, tablet, journeyId } = await openDevicePair();
  await playSession(phone.store, journeyId, { mode: 'daily', results: [true, true] });
  await playSession(tablet.store, journeyId, { mode: 'daily', results: [true] });
  await syncDevices(phone, tablet, phone);
  expect((await getJourneyStats(phone.store, journeyId)).xp).toBe(50);
  expect((await getJourneyStats(tablet.store, journeyId)).xp).toBe(50);
});

test('a lesson keeps the furthest progress of two devices', async () => {
  const { phone, tablet, journeyId } = await openDevicePair();
  const progress = { lessonId: 'missing-you', completedCount: 6, isCompleted: false };
  await saveLessonProgress(phone.store, journeyId, progress);
  await saveLessonProgress(tablet.store, journeyId, { ...progress, completedCount: 2 });
  await syncDevices(phone, tablet);
  expect(await listLessonProgress(tablet.store, journeyId)).toEqual([progress]);
});
