import type { Grade } from '@/domain/scheduling';
import type { PracticeMode, PracticeSession } from '@/domain/sessions';
import { DAILY_BONUS_XP, getAnswerXp } from '@/domain/xp';

import { getToday, type LocalStore, type Reader, type Transaction } from './localStore';
import { getPracticeDay } from './progress';
import { type RecordedReview, recordReview, undoReview } from './reviews';
import { replaceRows, selectRows, upsertRows } from './rows';
import { commitOperations } from './writeQueue';

export type NewSession = { journeyId: string; mode: PracticeMode; challengeId?: string | null };

export type Answer = {
  isCorrect: boolean;
  /** Foreground time of the whole session so far. */
  activeSeconds: number;
  /** Reschedules a phrase in the same transaction. */
  review?: { phraseId: string; grade: Grade } | null;
};

export type RecordedAnswer = {
  sessionId: string;
  isCorrect: boolean;
  review: RecordedReview | null;
};
export type EndedSession = PracticeSession & { bonusXp: number };

/** Opens a session and returns its id. It is queued for sync when it ends. */
export async function startSession(store: LocalStore, newSession: NewSession): Promise<string> {
  const startedAt = store.getNow().toISOString();
  const session: PracticeSession = {
    id: store.createUuid(),
    journeyId: newSession.journeyId,
    mode: newSession.mode,
    startedAt,
    endedAt: startedAt,
    localDate: getToday(store),
    activeSeconds: 0,
    correct: 0,
    total: 0,
    xp: 0,
    isFinished: false,
    challengeId: newSession.challengeId ?? null,
  };
  await store.write((transaction) => saveOpenSession(transaction, session));
  return session.id;
}

export function recordAnswer(
  store: LocalStore,
  sessionId: string,
  { isCorrect, activeSeconds, review }: Answer,
): Promise<RecordedAnswer> {
  return store.write(async (transaction) => {
    const session = await requireOpenSession(transaction, sessionId);
    const updated = addAnswers(advanceSession(transaction, session, activeSeconds), isCorrect, 1);
    await saveOpenSession(transaction, updated);
    return {
      sessionId,
      isCorrect,
      review: review ? await recordReview(transaction, review.phraseId, review.grade) : null,
    };
  });
}

/** Takes back an answer of a session that is still open, with its XP and its review. */
export function undoAnswer(store: LocalStore, answer: RecordedAnswer): Promise<void> {
  return store.write(async (transaction) => {
    const session = await requireOpenSession(transaction, answer.sessionId);
    await saveOpenSession(transaction, addAnswers(session, answer.isCorrect, -1));
    if (answer.review) await undoReview(transaction, answer.review);
  });
}

/** Returns null if the session has already ended, or has no answer and is therefore discarded. */
export function endSession(
  store: LocalStore,
  sessionId: string,
  { isFinished, activeSeconds }: { isFinished: boolean; activeSeconds: number },
): Promise<EndedSession | null> {
  return store.write(async (transaction) => {
    const openSession = await getOpenSession(transaction, sessionId);
    if (!openSession) return null;
    const session = { ...advanceSession(transaction, openSession, activeSeconds), isFinished };
    const day = await getPracticeDay(transaction, session.journeyId, session.localDate);
    await closeSession(transaction, session);
    if (session.total === 0) return null;
    const earnsBonus = session.mode === 'daily' && isFinished && !day.isDailyDone;
    return { ...session, bonusXp: earnsBonus ? DAILY_BONUS_XP : 0 };
  });
}

/** Ends the sessions that were open when the app was killed, as of their last answer. */
export function endInterruptedSessions(store: LocalStore): Promise<void> {
  return store.write(async (transaction) => {
    for (const session of await selectRows(transaction, 'sessions', 'WHERE isOpen')) {
      await closeSession(transaction, session);
    }
  });
}

async function getOpenSession(reader: Reader, sessionId: string): Promise<PracticeSession | null> {
  const [session] = await selectRows(reader, 'sessions', 'WHERE id = ? AND isOpen', [sessionId]);
  return session ?? null;
}

async function requireOpenSession(reader: Reader, sessionId: string): Promise<PracticeSession> {
  const session = await getOpenSession(reader, sessionId);
  if (!session) throw new Error(`Session ${sessionId} is not open`);
  return session;
}

function saveOpenSession(transaction: Transaction, session: PracticeSession): Promise<void> {
  return upsertRows(transaction, 'sessions', [{ ...session, isOpen: true }]);
}

function closeSession(transaction: Transaction, { id, ...fields }: PracticeSession): Promise<void> {
  if (fields.total === 0) return replaceRows(transaction, 'sessions', new Map([[id, null]]));
  return commitOperations(transaction, [
    { entity: 'session', action: 'create', entityId: id, fields },
  ]);
}

function advanceSession(
  reader: Reader,
  session: PracticeSession,
  activeSeconds: number,
): PracticeSession {
  // The wall clock can be set back during a session, which must not end before it started.
  const endTime = Math.max(reader.getNow().getTime(), Date.parse(session.startedAt));
  return {
    ...session,
    endedAt: new Date(endTime).toISOString(),
    localDate: getToday(reader),
    activeSeconds: Math.round(activeSeconds),
  };
}

function addAnswers(session: PracticeSession, isCorrect: boolean, count: number): PracticeSession {
  const correct = isCorrect ? session.correct + count : session.correct;
  return { ...session, correct, total: session.total + count, xp: getAnswerXp(correct) };
}
