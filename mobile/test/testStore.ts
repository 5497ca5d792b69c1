import { randomUUID } from 'node:crypto';

import type { PracticeMode } from '@/domain/sessions';
import { createJourney } from '@/storage/journeys';
import type { LocalStore } from '@/storage/localStore';
import { openLocalStore } from '@/storage/openLocalStore';
import { createPhrase, type NewPhrase } from '@/storage/phrases';
import { endSession, recordAnswer, startSession } from '@/storage/sessions';

import { createSqlJsFiles } from './sqlJsDatabase';

export const JOURNEY = {
  name: 'French',
  targetLang: 'fr',
  baseLang: 'en',
  dailyGoalMin: 10,
} as const;

/** A store with one journey. Assign to `clock` to change its time or time zone. */
export async function openTestStore() {
  const clock = { now: '2027-05-10T12:00:00.000Z', timeZone: 'UTC' };
  const options = {
    databaseFiles: createSqlJsFiles(),
    userId: randomUUID(),
    createUuid: randomUUID,
    getNow: () => new Date(clock.now),
    getTimeZone: () => clock.timeZone,
  };
  const store = await openLocalStore(options);
  const journey = await createJourney(store, JOURNEY);
  return { store, journeyId: journey.id, clock, options };
}

export async function addPhrase(
  store: LocalStore,
  journeyId: string,
  fields: Partial<NewPhrase> = {},
) {
  const newPhrase: NewPhrase = { target: 'bonjour', meaning: 'hello', source: 'manual', ...fields };
  const result = await createPhrase(store, journeyId, newPhrase);
  if (result.status !== 'created') throw new Error(`createPhrase returned ${result.status}`);
  return result.phrase;
}

/** Plays a session of one minute with one answer for each entry of `results`. */
export async function playSession(
  store: LocalStore,
  journeyId: string,
  { mode = 'match' as PracticeMode, results = [true], isFinished = true } = {},
) {
  const sessionId = await startSession(store, { journeyId, mode });
  for (const isCorrect of results) {
    await recordAnswer(store, sessionId, { isCorrect, activeSeconds: 30 });
  }
  return endSession(store, sessionId, { isFinished, activeSeconds: 60 });
}
