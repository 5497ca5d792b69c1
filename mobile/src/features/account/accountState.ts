import type { UserProfile } from '@/api/generated';
import { listUsableJourneys } from '@/domain/journeys';
import type { AccountState } from '@/providers/accountContext';
import { getDocument, setDocument } from '@/storage/documents';
import { getEntitlement } from '@/storage/entitlement';
import { listJourneys } from '@/storage/journeys';
import type { LocalStore, Reader } from '@/storage/localStore';
import { getSyncState } from '@/sync/syncState';

export const PROFILE_KEY = 'profile';
const SELECTED_JOURNEY_KEY = 'selectedJourneyId';

/** Null until the device has pulled the whole account once. */
export async function readAccountState(reader: Reader): Promise<AccountState | null> {
  const { hasCompletedPull } = await getSyncState(reader);
  const profile = await getDocument<UserProfile>(reader, PROFILE_KEY);
  const entitlement = await getEntitlement(reader);
  if (!hasCompletedPull || !profile || !entitlement) {
    return null;
  }
  const journeys = await listJourneys(reader);
  const selectedId = await getDocument<string>(reader, SELECTED_JOURNEY_KEY);
  const activeJourney =
    journeys.find(({ id, status }) => id === selectedId && status === 'active') ??
    listUsableJourneys(journeys, entitlement.limits.journeys)[0] ??
    null;
  return { profile, entitlement, journeys, activeJourney };
}

/** Makes a journey the active one on this device. */
export function selectJourney(store: LocalStore, journeyId: string): Promise<void> {
  return setDocument(store, SELECTED_JOURNEY_KEY, journeyId);
}
