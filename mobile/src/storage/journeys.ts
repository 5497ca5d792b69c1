import type { Journey } from '@/domain/journeys';

import type { LocalStore, Reader } from './localStore';
import { getChangedFields, type JourneyChanges, type JourneyFields } from './operations';
import { selectRows } from './rows';
import { commitOperations } from './writeQueue';

export type NewJourney = Pick<Journey, 'name' | 'targetLang' | 'baseLang' | 'dailyGoalMin'> &
  JourneyChanges;

/** All journeys, archived ones included, oldest first. */
export function listJourneys(reader: Reader): Promise<Journey[]> {
  return selectRows(reader, 'journeys', 'ORDER BY createdAt, id');
}

export async function getJourney(reader: Reader, journeyId: string): Promise<Journey | null> {
  const [journey] = await selectRows(reader, 'journeys', 'WHERE id = ?', [journeyId]);
  return journey ?? null;
}

export async function createJourney(store: LocalStore, journey: NewJourney): Promise<Journey> {
  const id = store.createUuid();
  const fields: JourneyFields = {
    partnerName: null,
    status: 'active',
    variety: null,
    level: null,
    speakerGender: null,
    partnerGender: null,
    keptAt: null,
    ...journey,
    createdAt: store.getNow().toISOString(),
  };
  await store.write((transaction) =>
    commitOperations(transaction, [{ entity: 'journey', action: 'create', entityId: id, fields }]),
  );
  return { id, ...fields, updatedAt: null };
}

export function updateJourney(
  store: LocalStore,
  journeyId: string,
  changes: JourneyChanges,
): Promise<void> {
  return store.write(async (transaction) => {
    const journey = await getJourney(transaction, journeyId);
    if (!journey) throw new Error(`Journey ${journeyId} does not exist`);
    const fields = getChangedFields<JourneyChanges>(journey, changes);
    if (Object.keys(fields).length === 0) return;
    await commitOperations(transaction, [
      { entity: 'journey', action: 'update', entityId: journeyId, fields },
    ]);
  });
}
