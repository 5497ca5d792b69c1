import { useTranslation } from 'react-i18next';

import type { CoachTurn } from '@/api/generated';
import type { Journey } from '@/domain/journeys';

export type Character = CoachTurn['character'];

export function useCharacterName(character: Character, { partnerName }: Journey): string {
  const { t } = useTranslation();
  if (!partnerName || character === 'waiter') {
    return t(`voice.characters.${character}`);
  }
  return character === 'partner'
    ? partnerName
    : t(`voice.namedCharacters.${character}`, { name: partnerName });
}
