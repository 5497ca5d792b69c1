import type { Item, PhraseSnapshot } from '@/api/generated';
import { getDuplicateKey, type Phrase } from '@/domain/phrases';
import type { Reader } from '@/storage/localStore';
import type { PhraseChanges } from '@/storage/operations';
import { findPhraseByTarget } from '@/storage/phraseQueries';
import type { NewPhrase } from '@/storage/phrases';

/** What it takes to bring an item's phrase into a journey. */
export type SavePlan =
  | { action: 'create'; phrase: NewPhrase }
  | { action: 'update'; phraseId: string; changes: PhraseChanges }
  | { action: 'none'; phraseId: string };

/** A note's recording is a message, not the pronunciation of the attached phrase. */
export function getPronunciationId(item: Item): string | null {
  return item.type === 'note' ? null : (item.recording?.id ?? null);
}

function getChanges(saved: Phrase, received: NewPhrase): PhraseChanges {
  const {
    target,
    meaning,
    reading = null,
    romanization = null,
    recordingId,
    confirmedBy,
  } = received;
  if (getDuplicateKey(saved.target) !== getDuplicateKey(target)) {
    // The old reading and recording belong to the old wording, so they go even without new ones.
    return { target, meaning, reading, romanization, recordingId, confirmedBy };
  }
  return {
    ...(recordingId && recordingId !== saved.recordingId && { recordingId }),
    ...(confirmedBy && confirmedBy !== saved.confirmedBy && { confirmedBy }),
  };
}

/** A phrase that is already in the Log keeps its schedule, and gains the voice or the answer. */
export async function planSave(
  reader: Reader,
  journeyId: string,
  item: Item,
  snapshot: PhraseSnapshot,
): Promise<SavePlan> {
  const phrase: NewPhrase = {
    ...snapshot,
    source: 'partner',
    recordingId: getPronunciationId(item),
    confirmedBy: item.type === 'answer' ? item.senderName : null,
  };
  const saved =
    (await findPhraseByTarget(reader, journeyId, snapshot.target)) ??
    (await findPhraseByTarget(reader, journeyId, item.checkedTarget ?? snapshot.target));
  if (!saved) {
    return { action: 'create', phrase };
  }
  const changes = getChanges(saved, phrase);
  return Object.keys(changes).length > 0
    ? { action: 'update', phraseId: saved.id, changes }
    : { action: 'none', phraseId: saved.id };
}
