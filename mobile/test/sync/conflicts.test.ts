import { createJourney, listJourneys, updateJourney } from '@/storage/journeys';
import { getPhrase, listAllPhrases } from '@/storage/phraseQueries';
import { deletePhrase, updatePhrase } from '@/storage/phrases';
import { recordReview } from '@/storage/reviews';
import {
  discardUnsyncedChanges,
  listUnsyncedChanges,
  retryUnsyncedChanges,
} from '@/sync/unsyncedChanges';
import { addPhrase, JOURNEY, playSession } from '@test/testStore';

import { type Device, listSyncedRows, openDevicePair, signIn, syncDevices } from './device';

async function openPairWithPhrase() {
  const pair = await openDevicePair();
  const phrase = await addPhrase(pair.phone.store, pair.journeyId);
  await syncDevices(pair.phone, pair.tablet);
  return { ...pair, phraseId: phrase.id };
}

/** Both devices edit one phrase offline, and the phone syncs first. */
async function openPairWithConflict() {
  const pair = await openPairWithPhrase();
  await updatePhrase(pair.phone.store, pair.phraseId, { meaning: 'from the phone' });
  await updatePhrase(pair.tablet.store, pair.phraseId, { meaning: 'from the tablet' });
  await syncDevices(pair.phone, pair.tablet);
  return pair;
}

async function getFirstChangeId(device: Device) {
  const [change] = await listUnsyncedChanges(device.store);
  return change!.id;
}

test('a review on one device and an edit on another both survive', async () => {
  const { phone, tablet, phraseId } = await openPairWithPhrase();
  await phone.store.write((transaction) => recordReview(transaction, phraseId, 4));
  await updatePhrase(tablet.store, phraseId, { meaning: 'good morning' });
  await syncDevices(phone, tablet, phone);
  expect(await getPhrase(phone.store, phraseId)).toMatchObject({
    meaning: 'good morning',
    reps: 1,
  });
  expect(await listSyncedRows(tablet.store)).toEqual(await listSyncedRows(phone.store));
});

test('consecutive offline edits on one device do not conflict', async () => {
  const { phone, tablet, phraseId } = await openPairWithPhrase();
  await updatePhrase(phone.store, phraseId, { meaning: 'hi' });
  await updatePhrase(phone.store, phraseId, { tip: 'Before evening' });
  await syncDevices(phone, tablet);
  expect(await getPhrase(tablet.store, phraseId)).toMatchObject({
    meaning: 'hi',
    tip: 'Before evening',
  });
});

test('the server wins a conflict, and the losing text stays on its device', async () => {
  const { tablet, phraseId } = await openPairWithConflict();
  expect((await getPhrase(tablet.store, phraseId))?.meaning).toBe('from the phone');
  expect(await listUnsyncedChanges(tablet.store)).toMatchObject([
    {
      code: 'edit_conflict',
      title: 'bonjour',
      operation: { fields: { meaning: 'from the tablet' } },
    },
  ]);
});

test('retrying a conflicting edit replaces the winning text', async () => {
  const { phone, tablet, phraseId } = await openPairWithConflict();
  await retryUnsyncedChanges(tablet.store, [await getFirstChangeId(tablet)]);
  await syncDevices(tablet, phone);
  expect((await getPhrase(phone.store, phraseId))?.meaning).toBe('from the tablet');
  expect(await listUnsyncedChanges(tablet.store)).toEqual([]);
});

test('discarding a conflicting edit keeps the winning text', async () => {
  const { tablet, phraseId } = await openPairWithConflict();
  await discardUnsyncedChanges(tablet.store, [await getFirstChangeId(tablet)]);
  expect(await listUnsyncedChanges(tablet.store)).toEqual([]);
  expect((await getPhrase(tablet.store, phraseId))?.meaning).toBe('from the phone');
});

test('a deleted phrase stays deleted after a later edit and review elsewhere', async () => {
  const { phone, tablet, phraseId } = await openPairWithPhrase();
  await deletePhrase(phone.store, phraseId);
  await updatePhrase(tablet.store, phraseId, { meaning: 'hi' });
  await tablet.store.write((transaction) => recordReview(transaction, phraseId, 4));
  await syncDevices(phone, tablet, phone);
  expect([await getPhrase(phone.store, phraseId), await getPhrase(tablet.store, phraseId)]).toEqual(
    [null, null],
  );
  expect(await listUnsyncedChanges(tablet.store)).toMatchObject([
    { code: 'phrase_deleted', canRetry: false },
  ]);
});

test('a rejected write does not block the queue', async () => {
  const { phone, tablet, journeyId } = await openDevicePair();
  await updateJourney(phone.store, journeyId, { name: 'x'.repeat(41) });
  await addPhrase(phone.store, journeyId);
  await syncDevices(phone, tablet);
  expect(await listAllPhrases(tablet.store, journeyId)).toHaveLength(1);
});

test('a rejected edit is rolled back although the server sends no row', async () => {
  const { phone, journeyId } = await openDevicePair();
  await updateJourney(phone.store, journeyId, { name: 'x'.repeat(41) });
  await syncDevices(phone);
  expect(await listJourneys(phone.store)).toMatchObject([{ name: JOURNEY.name }]);
});

describe('a second journey on the free plan', () => {
  async function openPairWithRefusedJourney() {
    const pair = await openDevicePair();
    const { store } = pair.phone;
    const journey = await createJourney(store, { ...JOURNEY, name: 'Second' });
    const phrase = await addPhrase(store, journey.id);
    await updatePhrase(store, phrase.id, { meaning: 'hi' });
    await playSession(store, journey.id);
    await syncDevices(pair.phone);
    return { ...pair, phraseId: phrase.id };
  }

  test('is listed once, with the writes that depended on it', async () => {
    const { phone } = await openPairWithRefusedJourney();
    expect(await listUnsyncedChanges(phone.store)).toMatchObject([
      { code: 'journey_limit_reached', title: 'Second', dependentCount: 3 },
    ]);
  });

  test('returns whole when it is retried after an upgrade', async () => {
    const { account, phone, tablet, phraseId } = await openPairWithRefusedJourney();
    await signIn({ email: account.email, isPremium: true });
    await retryUnsyncedChanges(phone.store, [await getFirstChangeId(phone)]);
    await syncDevices(phone, tablet);
    expect((await getPhrase(tablet.store, phraseId))?.meaning).toBe('hi');
    expect((await listSyncedRows(tablet.store)).map((rows) => rows.length)).toEqual([2, 1, 1, 0]);
  });
});

test('a refused phrase that the user already deleted is not listed', async () => {
  const { phone, journeyId } = await openDevicePair();
  await updateJourney(phone.store, journeyId, { status: 'archived' });
  await deletePhrase(phone.store, (await addPhrase(phone.store, journeyId)).id);
  await syncDevices(phone);
  expect(await listUnsyncedChanges(phone.store)).toEqual([]);
});
