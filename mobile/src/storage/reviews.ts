import { type Grade, type Schedule, scheduleReview } from '@/domain/scheduling';

import type { Transaction } from './localStore';
import { getPhrase } from './phraseQueries';
import { commitOperations } from './writeQueue';

export type RecordedReview = { phraseId: string; previousSchedule: Schedule; schedule: Schedule };

/** Reschedules the phrase. Returns null if it was deleted while it was being practised. */
export async function recordReview(
  transaction: Transaction,
  phraseId: string,
  grade: Grade,
): Promise<RecordedReview | null> {
  const phrase = await getPhrase(transaction, phraseId);
  if (!phrase) return null;
  const { ease, intervalDays, reps, lapses, dueAt } = phrase;
  const schedule = scheduleReview(phrase, grade, transaction.getNow());
  await commitReview(transaction, phraseId, grade, schedule);
  return { phraseId, previousSchedule: { ease, intervalDays, reps, lapses, dueAt }, schedule };
}

/** Reviews are append-only, so an undo is one more review that restores the earlier schedule. */
export async function undoReview(transaction: Transaction, review: RecordedReview): Promise<void> {
  if (!(await getPhrase(transaction, review.phraseId))) return;
  await commitReview(transaction, review.phraseId, null, review.previousSchedule);
}

function commitReview(
  transaction: Transaction,
  phraseId: string,
  grade: Grade | null,
  schedule: Schedule,
): Promise<void> {
  const fields = { phraseId, grade, reviewedAt: transaction.getNow().toISOString(), ...schedule };
  return commitOperations(transaction, [
    { entity: 'review', action: 'create', entityId: transaction.createUuid(), fields },
  ]);
}
