import type { Item } from '@/api/generated';
import type { Journey } from '@/domain/journeys';
import { useAccountState } from '@/providers/accountContext';
import { useUsableJourneys } from '@/features/journeys/useUsableJourneys';

/** The user's journey in the item's language, if they have one. Of several, the active one. */
export function useItemJourney(item: Item): Journey | undefined {
  const { activeJourney } = useAccountState();
  const matches = useUsableJourneys().filter(({ targetLang }) => targetLang === item.language);
  return matches.find(({ id }) => id === activeJourney?.id) ?? matches[0];
}
