import { addPhrase, openTestStore, playSession } from '@test/testStore';

import { openLocalStore } from './openLocalStore';
import { getPhrase } from './phraseQueries';
import { deletePhrase } from './phrases';
import { getJourneyStats, getSpeedBest, listModeAccuracy, listPracticeDays } from './progress';
import { endSession, recordAnswer, startSession, undoAnswer } from './sessions';
import { listQueuedOperations } from './writeQueue';

const CORRECT_ANSWER = { isCorrect: true, activeSeconds: 5 };

test('each correct answer earns 10 XP', async () => {
  const { store, journeyId } = await openTestStore();
  const session = await playSession(store, journeyId, { results: [true, false, true] });
  expect(session).toMatchObject({ correct: 2, total: 3, xp: 20, bonusXp: 0 });
  expect(await getJourneyStats(store, journeyId)).toMatchObject({
    xp: 20,
    today: { activeSeconds: 60 },
  });
});

test('the daily bonus is paid once a day', async () => {
  const { store, journeyId } = await openTestStore();
  const first = await playSession(store, journeyId, { mode: 'daily' });
  const second = await playSession(store, journeyId, { mode: 'daily' });
  expect([first?.bonusXp, second?.bonusXp]).toEqual([20, 0]);
  expect((await getJourneyStats(store, journeyId)).xp).toBe(40);
});

test('daily practice that is left early earns no bonus', async () => {
  const { store, journeyId } = await openTestStore();
  await playSession(store, journeyId, { mode: 'daily', isFinished: false });
  expect((await getJourneyStats(store, journeyId)).today).toMatchObject({
    xp: 10,
    isDailyDone: false,
  });
});

test('a session without an answer does not start a streak', async () => {
  const { store, journeyId } = await openTestStore();
  expect(await playSession(store, journeyId, { results: [] })).toBeNull();
  expect(await getJourneyStats(store, journeyId)).toMatchObject({
    streak: 0,
    lastPracticeDate: null,
  });
});

test('ending a session twice queues it once', async () => {
  const { store, journeyId } = await openTestStore();
  const session = await playSession(store, journeyId);
  await endSession(store, session!.id, { isFinished: false, activeSeconds: 99 });
  const operations = await listQueuedOperations(store, 10);
  expect(operations.filter((operation) => operation.entity === 'session')).toHaveLength(1);
});

test('undoing an answer restores the schedule and takes back its XP', async () => {
  const { store, journeyId } = await openTestStore();
  const phrase = await addPhrase(store, journeyId);
  const sessionId = await startSession(store, { journeyId, mode: 'flashcards' });
  const review = { phraseId: phrase.id, grade: 5 as const };
  await undoAnswer(store, await recordAnswer(store, sessionId, { ...CORRECT_ANSWER, review }));
  expect(await getPhrase(store, phrase.id)).toEqual(phrase);
  expect(await getJourneyStats(store, journeyId)).toMatchObject({ xp: 0, streak: 0 });
});

test('an answer about a phrase deleted meanwhile still counts', async () => {
  const { store, journeyId } = await openTestStore();
  const phrase = await addPhrase(store, journeyId);
  const sessionId = await startSession(store, { journeyId, mode: 'flashcards' });
  await deletePhrase(store, phrase.id);
  await recordAnswer(store, sessionId, {
    ...CORRECT_ANSWER,
    review: { phraseId: phrase.id, grade: 4 },
  });
  expect((await getJourneyStats(store, journeyId)).xp).toBe(10);
});

test('killing the app mid-round keeps the answers given, on the day they were given', async () => {
  const { store, journeyId, clock, options } = await openTestStore();
  const sessionId = await startSession(store, { journeyId, mode: 'daily' });
  await recordAnswer(store, sessionId, CORRECT_ANSWER);
  await recordAnswer(store, sessionId, { isCorrect: false, activeSeconds: 12 });
  await store.close();

  clock.now = '2027-05-11T08:00:00.000Z';
  const restartedStore = await openLocalStore(options);
  expect((await listQueuedOperations(restartedStore, 10)).at(-1)).toMatchObject({
    entityId: sessionId,
    fields: { correct: 1, total: 2, activeSeconds: 12, localDate: '2027-05-10', isFinished: false },
  });
});

test('a session that crosses midnight counts for the day on which it ends', async () => {
  const { store, journeyId, clock } = await openTestStore();
  clock.now = '2027-05-10T23:59:00.000Z';
  const sessionId = await startSession(store, { journeyId, mode: 'match' });
  await recordAnswer(store, sessionId, CORRECT_ANSWER);
  clock.now = '2027-05-11T00:01:00.000Z';
  await endSession(store, sessionId, { isFinished: true, activeSeconds: 120 });
  const days = await listPracticeDays(store, journeyId, '2027-05-10', 3);
  expect(days.map((day) => [day.isPractised, day.xp])).toEqual([
    [false, 0],
    [true, 10],
    [false, 0],
  ]);
});

test.each([
  [
    'spring',
    ['2027-03-13T23:30:00-05:00', '2027-03-14T23:30:00-04:00', '2027-03-15T00:10:00-04:00'],
  ],
  [
    'autumn',
    ['2027-11-06T00:10:00-04:00', '2027-11-07T00:10:00-04:00', '2027-11-08T23:50:00-05:00'],
  ],
])('the %s daylight-saving change keeps the streak', async (_season, times) => {
  const { store, journeyId, clock } = await openTestStore();
  clock.timeZone = 'America/New_York';
  for (const time of times) {
    clock.now = time;
    await playSession(store, journeyId);
  }
  expect((await getJourneyStats(store, journeyId)).streak).toBe(3);
});

test('a flight west into the previous date keeps the streak', async () => {
  const { store, journeyId, clock } = await openTestStore();
  clock.timeZone = 'Asia/Tokyo';
  for (const day of ['08', '09', '10']) {
    clock.now = `2027-05-${day}T07:00:00+09:00`;
    await playSession(store, journeyId);
  }
  Object.assign(clock, { now: '2027-05-09T21:00:00-10:00', timeZone: 'Pacific/Honolulu' });
  await playSession(store, journeyId);
  expect((await getJourneyStats(store, journeyId)).streak).toBe(3);
});

test('accuracy is summed per mode', async () => {
  const { store, journeyId } = await openTestStore();
  await playSession(store, journeyId, { mode: 'match', results: [true, false] });
  await playSession(store, journeyId, { mode: 'match', results: [true] });
  await playSession(store, journeyId, { mode: 'typing', results: [false] });
  expect(await listModeAccuracy(store, journeyId)).toEqual([
    { mode: 'match', correct: 2, total: 3 },
    { mode: 'typing', correct: 0, total: 1 },
  ]);
});

test('only a finished speed round sets the personal best', async () => {
  const { store, journeyId } = await openTestStore();
  await playSession(store, journeyId, { mode: 'speed', results: [true, true] });
  await playSession(store, journeyId, {
    mode: 'speed',
    results: [true, true, true],
    isFinished: false,
  });
  expect(await getSpeedBest(store, journeyId)).toBe(2);
});
