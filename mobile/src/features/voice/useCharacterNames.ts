import { useTranslation } from 'react-i18next';

import type { CoachTurn } from '@/api/generated';
import type { Journey } from '@/domain/journeys';

export type Character = CoachTurn['character'];

/** Each character's name, with the partner's own where the journey has it. */
export function useCharacterNames({ partnerName: name }: Journey): Record<Character, string> {
  const { t } = useTranslation();
  return {
    partner: name || t('voice.characters.partner'),
    mother: name ? t('voice.namedCharacters.mother', { name }) : t('voice.characters.mother'),
    father: name ? t('voice.namedCharacters.father', { name }) : t('voice.characters.father'),
    waiter: t('voice.characters.waiter'),
  };
}
