import type { Item } from '@/api/generated';
import { listUsableJourneys, type Journey } from '@/domain/journeys';
import { useAccountState } from '@/providers/accountContext';

/** The journeys that can take new phrases. */
export function useUsableJourneys(): Journey[] {
  const { journeys, entitlement } = useAccountState();
  return listUsableJourneys(journeys, entitlement.limits.journeys);
}

/** The user's journey in the item's language, if they have one. Of several, the active one. */
export function useItemJourney(item: Item): Journey | undefined {
  const { activeJourney } = useAccountState();
  const matches = useUsableJourneys().filter(({ targetLang }) => targetLang === item.language);
  return matches.find(({ id }) => id === activeJourney?.id) ?? matches[0];
}
