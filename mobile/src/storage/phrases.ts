import {
  cleanPhraseText,
  getDuplicateKey,
  type Phrase,
  type PhraseDraft,
  type PhraseSource,
  type PhraseText,
  validatePhraseText,
} from '@/domain/phrases';

import { getEntitlement } from './entitlement';
import { getNumber, type LocalStore, type Reader, type Transaction } from './localStore';
import { buildPhrase, getChangedFields, type PhraseChanges, type PhraseFields } from './operations';
import { findPhraseByTarget, getPhrase } from './phraseQueries';
import { JSON_LIST } from './rows';
import { commitOperations } from './writeQueue';

export type NewPhrase = PhraseDraft & {
  source: PhraseSource;
  recordingId?: string | null;
  confirmedBy?: string | null;
};

/** For `duplicate`, `phrase` is the one that already has the target. */
export type CreatePhraseResult =
  { status: 'created' | 'duplicate'; phrase: Phrase } | { status: 'limitReached' };
export type UpdatePhraseResult =
  { status: 'updated' | 'duplicate'; phrase: Phrase } | { status: 'notFound' };

export type PhraseClassification<Draft> = {
  fitting: Draft[];
  duplicates: Draft[];
  overLimit: Draft[];
};
export type CreatePhrasesResult = {
  createdCount: number;
  duplicateCount: number;
  overLimitCount: number;
};

const INSERT_BATCH_SIZE = 500;

export function createPhrase(
  store: LocalStore,
  journeyId: string,
  newPhrase: NewPhrase,
): Promise<CreatePhraseResult> {
  return store.write(async (transaction) => {
    const duplicate = await findPhraseByTarget(transaction, journeyId, newPhrase.target);
    if (duplicate) return { status: 'duplicate', phrase: duplicate };
    if ((await getRemainingCapacity(transaction, journeyId)) === 0) {
      return { status: 'limitReached' };
    }
    const entityId = transaction.createUuid();
    const fields = buildFields(journeyId, newPhrase, transaction.getNow());
    await commitOperations(transaction, [{ entity: 'phrase', action: 'create', entityId, fields }]);
    return { status: 'created', phrase: buildPhrase(entityId, fields) };
  });
}

/** Saves, in one transaction, the `newPhrases` that are not duplicates and fit the plan. */
export function createPhrases(
  store: LocalStore,
  journeyId: string,
  newPhrases: NewPhrase[],
  onProgress?: (savedCount: number, totalCount: number) => void,
): Promise<CreatePhrasesResult> {
  return store.write(async (transaction) => {
    const { fitting, duplicates, overLimit } = await classifyPhrases(
      transaction,
      journeyId,
      newPhrases,
    );
    // One millisecond apart and ending now, so that they keep their order and all are due.
    const firstTimestamp = transaction.getNow().getTime() - fitting.length + 1;
    for (let offset = 0; offset < fitting.length; offset += INSERT_BATCH_SIZE) {
      const batch = fitting.slice(offset, offset + INSERT_BATCH_SIZE);
      await insertPhrases(transaction, journeyId, batch, firstTimestamp + offset);
      onProgress?.(offset + batch.length, fitting.length);
    }
    return {
      createdCount: fitting.length,
      duplicateCount: duplicates.length,
      overLimitCount: overLimit.length,
    };
  });
}

/** What saving `drafts` would do. A draft also duplicates an earlier draft with its target. */
export async function classifyPhrases<Draft extends PhraseDraft>(
  reader: Reader,
  journeyId: string,
  drafts: Draft[],
): Promise<PhraseClassification<Draft>> {
  const entries = drafts.map((draft) => ({ draft, key: getDuplicateKey(draft.target) }));
  const records = await reader.getAll<{ duplicateKey: string }>(
    `SELECT duplicateKey FROM phrases WHERE journeyId = ? AND duplicateKey IN ${JSON_LIST}`,
    [journeyId, JSON.stringify(entries.map((entry) => entry.key))],
  );
  const usedKeys = new Set(records.map((record) => record.duplicateKey));
  const capacity = await getRemainingCapacity(reader, journeyId);

  const result: PhraseClassification<Draft> = { fitting: [], duplicates: [], overLimit: [] };
  for (const { draft, key } of entries) {
    if (usedKeys.has(key)) result.duplicates.push(draft);
    else if (result.fitting.length < capacity) result.fitting.push(draft);
    else result.overLimit.push(draft);
    usedKeys.add(key);
  }
  return result;
}

export function updatePhrase(
  store: LocalStore,
  phraseId: string,
  changes: PhraseChanges,
): Promise<UpdatePhraseResult> {
  return store.write(async (transaction) => {
    const phrase = await getPhrase(transaction, phraseId);
    if (!phrase) return { status: 'notFound' };

    const edited = { ...phrase, ...getChangedFields<PhraseChanges>(phrase, changes) };
    const updated = { ...edited, ...getValidText(edited) };
    if (getDuplicateKey(updated.target) !== getDuplicateKey(phrase.target)) {
      const duplicate = await findPhraseByTarget(transaction, phrase.journeyId, updated.target);
      if (duplicate) return { status: 'duplicate', phrase: duplicate };
    }
    const fields = getChangedFields<PhraseChanges>(phrase, updated);
    if (Object.keys(fields).length > 0) {
      await commitOperations(transaction, [
        { entity: 'phrase', action: 'update', entityId: phraseId, fields },
      ]);
    }
    return { status: 'updated', phrase: updated };
  });
}

export function deletePhrase(store: LocalStore, phraseId: string): Promise<void> {
  return store.write(async (transaction) => {
    if (!(await getPhrase(transaction, phraseId))) return;
    await commitOperations(transaction, [
      { entity: 'phrase', action: 'delete', entityId: phraseId, fields: {} },
    ]);
  });
}

/** How many more phrases the cached plan allows in the journey; Infinity without a limit. */
async function getRemainingCapacity(reader: Reader, journeyId: string): Promise<number> {
  const limit = (await getEntitlement(reader))?.limits.phrasesPerJourney ?? null;
  if (limit === null) return Infinity;
  const sql = 'SELECT total FROM phraseTotals WHERE journeyId = ?';
  return Math.max(0, limit - (await getNumber(reader, sql, [journeyId])));
}

function insertPhrases(
  transaction: Transaction,
  journeyId: string,
  newPhrases: NewPhrase[],
  firstTimestamp: number,
): Promise<void> {
  return commitOperations(
    transaction,
    newPhrases.map((newPhrase, index) => ({
      entity: 'phrase',
      action: 'create',
      entityId: transaction.createUuid(),
      fields: buildFields(journeyId, newPhrase, new Date(firstTimestamp + index)),
    })),
  );
}

function buildFields(journeyId: string, newPhrase: NewPhrase, createdAt: Date): PhraseFields {
  return {
    journeyId,
    ...getValidText(newPhrase),
    source: newPhrase.source,
    recordingId: newPhrase.recordingId ?? null,
    confirmedBy: newPhrase.confirmedBy ?? null,
    createdAt: createdAt.toISOString(),
  };
}

function getValidText(draft: PhraseDraft): PhraseText {
  const text = cleanPhraseText(draft);
  const [error] = validatePhraseText(text);
  if (error) throw new RangeError(`Phrase field "${error.field}" is invalid: ${error.code}`);
  return text;
}
