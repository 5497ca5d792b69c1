import { randomUUID } from 'node:crypto';

import { updateJourney, listJourneys } from '@/storage/journeys';
import { getPhrase, listAllPhrases } from '@/storage/phraseQueries';
import { deletePhrase, updatePhrase } from '@/storage/phrases';
import { recordReview } from '@/storage/reviews';
import { upsertRows } from '@/storage/rows';
import { addPhrase, playSession } from '@test/testStore';

import { listSyncedRows, openDevice, openDevicePair, signIn, syncDevices } from './device';

const NO_ROWS = [[], [], [], []];

test('a refused token keeps the queue until the user signs in again', async () => {
  const { account, phone, tablet, journeyId } = await openDevicePair();
  const phrase = await addPhrase(phone.store, journeyId);
  phone.network.token = randomUUID();
  expect(await phone.sync()).toMatchObject({ state: 'unauthorized', pendingCount: 1 });

  phone.network.token = (await signIn({ email: account.email })).token;
  await syncDevices(phone, tablet);
  expect(await getPhrase(tablet.store, phrase.id)).not.toBeNull();
});

test('a second account on the device sees and sends nothing of the first', async () => {
  const { phone, journeyId } = await openDevicePair();
  await addPhrase(phone.store, journeyId);
  await phone.store.close();

  const secondUser = await openDevice(await signIn(), phone.databaseFiles);
  await syncDevices(secondUser);
  expect(await listSyncedRows(secondUser.store)).toEqual(NO_ROWS);
  await phone.restart();
  expect(await phone.sync('lostRequest')).toMatchObject({ pendingCount: 1 });
});

test("no user can read or write another's rows", async () => {
  const { phone, journeyId } = await openDevicePair();
  const { id: phraseId } = await addPhrase(phone.store, journeyId);
  await syncDevices(phone);
  const rowsBefore = await listSyncedRows(phone.store);

  // The other user's device is given copies of the rows, so that it sends writes with their ids.
  const other = await openDevice(await signIn());
  await other.store.write(async (transaction) => {
    await upsertRows(transaction, 'journeys', await listJourneys(phone.store));
    await upsertRows(transaction, 'phrases', await listAllPhrases(phone.store, journeyId));
    await recordReview(transaction, phraseId, 5);
  });
  await updateJourney(other.store, journeyId, { name: 'Renamed' });
  await updatePhrase(other.store, phraseId, { meaning: 'changed' });
  await deletePhrase(other.store, phraseId);
  await addPhrase(other.store, journeyId, { target: 'merci' });
  await playSession(other.store, journeyId);
  const onExchange = jest.fn();
  other.network.onExchange = onExchange;
  await syncDevices(other, phone);

  expect(onExchange.mock.calls[0][1]).toMatchObject({
    results: Array(6).fill({ status: 'rejected', code: 'not_found' }),
    changes: { journeys: [], phrases: [], sessions: [] },
  });
  expect(await listSyncedRows(phone.store)).toEqual(rowsBefore);
});
