import type { Journey } from '@/domain/journeys';
import type { Phrase } from '@/domain/phrases';
import { type Grade, INITIAL_REVIEW_STATE, type Schedule } from '@/domain/scheduling';
import type { PracticeSession } from '@/domain/sessions';

import type { LessonProgressRow, SyncedRow, SyncedTable } from './rows';

export type JourneyFields = Omit<Journey, 'id' | 'updatedAt'>;
export type JourneyChanges = Partial<Omit<JourneyFields, 'createdAt' | 'targetLang' | 'baseLang'>>;
export type PhraseFields = Omit<Phrase, 'id' | 'updatedAt' | keyof Schedule>;
export type PhraseChanges = Partial<Omit<PhraseFields, 'journeyId' | 'source' | 'createdAt'>>;

/** `grade` is null for an undo, whose schedule is the one from before the undone review. */
type ReviewFields = Schedule & { phraseId: string; grade: Grade | null; reviewedAt: string };

/** One write by the user. It changes a local row and is replayed on the server. */
export type Operation = { entityId: string } & (
  | { entity: 'journey'; action: 'create'; fields: JourneyFields }
  | { entity: 'journey'; action: 'update'; fields: JourneyChanges }
  | { entity: 'phrase'; action: 'create'; fields: PhraseFields }
  | { entity: 'phrase'; action: 'update'; fields: PhraseChanges }
  | { entity: 'phrase'; action: 'delete'; fields: Record<string, never> }
  | { entity: 'review'; action: 'create'; fields: ReviewFields }
  | { entity: 'session'; action: 'create'; fields: Omit<PracticeSession, 'id'> }
  | { entity: 'lessonProgress'; action: 'create'; fields: Omit<LessonProgressRow, 'id'> }
);

export type QueuedOperation = Operation & {
  operationId: string;
  /** The `updatedAt` of the row that the user edited, by which the server detects a conflict. */
  baseUpdatedAt: string | null;
};

const TABLES_BY_ENTITY: Record<Operation['entity'], SyncedTable> = {
  journey: 'journeys',
  phrase: 'phrases',
  review: 'phrases',
  session: 'sessions',
  lessonProgress: 'lessonProgress',
};

export function getTable(operation: Operation): SyncedTable {
  return TABLES_BY_ENTITY[operation.entity];
}

/** The id of the row that `operation` changes: a review has no row, and changes its phrase. */
export function getRowId(operation: Operation): string {
  return operation.entity === 'review' ? operation.fields.phraseId : operation.entityId;
}

export function createsRow(operation: Operation): boolean {
  return operation.action === 'create' && operation.entity !== 'review';
}

/** The row after `operation`. Null stands for a row that does not exist. */
export function applyOperation(row: SyncedRow | null, operation: Operation): SyncedRow | null {
  if (operation.action === 'delete') return null;
  if (operation.action === 'update') return row && { ...row, ...operation.fields };

  const id = operation.entityId;
  switch (operation.entity) {
    case 'review': {
      const { ease, intervalDays, reps, lapses, dueAt } = operation.fields;
      return row && { ...row, ease, intervalDays, reps, lapses, dueAt };
    }
    case 'journey':
      return row ?? { id, ...operation.fields, updatedAt: null };
    case 'phrase':
      return row ?? buildPhrase(id, operation.fields);
    case 'session':
      return { id, ...operation.fields };
    case 'lessonProgress':
      return { id, ...operation.fields };
  }
}

export function buildPhrase(id: string, fields: PhraseFields): Phrase {
  return { id, ...fields, updatedAt: null, ...INITIAL_REVIEW_STATE, dueAt: fields.createdAt };
}

/** The entries of `changes` that differ from `row`, so that an update sends nothing else. */
export function getChangedFields<Changes extends object>(
  row: Changes,
  changes: Changes,
): Partial<Changes> {
  const entries = Object.entries(changes).filter(
    ([field, value]) =>
      value !== undefined && JSON.stringify(value) !== JSON.stringify(row[field as keyof Changes]),
  );
  return Object.fromEntries(entries) as Partial<Changes>;
}
