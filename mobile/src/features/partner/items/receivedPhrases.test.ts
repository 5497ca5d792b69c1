import { buildItem, WORD } from '@test/partnerFixtures';
import { addPhrase, openTestStore } from '@test/testStore';

import { planSave } from './receivedPhrases';

const RECORDING = { id: 'new-recording', durationMs: 1000 };

async function planWithSavedPhrase(savedFields, itemFields, snapshot = WORD) {
  const { store, journeyId } = await openTestStore();
  await addPhrase(store, journeyId, savedFields);
  return planSave(store, journeyId, buildItem(itemFields), snapshot);
}

test('a word that is already saved gains only the recording', async () => {
  const plan = await planWithSavedPhrase(
    { ...WORD, meaning: 'My own meaning' },
    { type: 'word', recording: RECORDING },
  );

  expect(plan.changes).toEqual({ recordingId: RECORDING.id });
});

test("a note's recording does not become the phrase's pronunciation", async () => {
  const plan = await planWithSavedPhrase(WORD, { type: 'note', recording: RECORDING });

  expect(plan.action).toBe('none');
});

test('a confirmation only marks the phrase', async () => {
  const plan = await planWithSavedPhrase(WORD, { type: 'answer', checkedTarget: WORD.target });

  expect(plan.changes).toEqual({ confirmedBy: 'Yuki' });
});

test("a correction replaces the wording and drops the old wording's sounds", async () => {
  const plan = await planWithSavedPhrase(
    { ...WORD, romanization: 'okaeri', recordingId: 'old-recording' },
    { type: 'answer', checkedTarget: WORD.target },
    { ...WORD, target: 'おかえりなさい' },
  );

  expect(plan.changes).toMatchObject({
    target: 'おかえりなさい',
    romanization: null,
    recordingId: null,
  });
});

test('an answer about a phrase that is not in the Log adds it as confirmed', async () => {
  const plan = await planWithSavedPhrase({}, { type: 'answer', checkedTarget: WORD.target });

  expect(plan).toMatchObject({ action: 'create', phrase: { ...WORD, confirmedBy: 'Yuki' } });
});
