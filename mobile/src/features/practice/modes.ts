import type { PlanLimits } from '@/api/generated';
import type { IconName } from '@/components/Icon';
import type { PracticeMode } from '@/domain/sessions';
import type { PhraseCounts } from '@/storage/phraseQueries';
import type { Tone } from '@/theme/tokens';

import { MIN_CHOICE_PHRASE_COUNT } from './quiz/questions';

/** The modes that `/play/[mode]` runs. */
export const GAME_MODES = ['daily', 'flashcards', 'match', 'speed', 'typing', 'puzzle'] as const;
export type GameMode = (typeof GAME_MODES)[number];
export type HubMode = Exclude<PracticeMode, 'challenge'>;

export const MODE_STYLES: Record<PracticeMode, { icon: IconName; tone: Tone }> = {
  daily: { icon: 'calendar-check', tone: 'info' },
  flashcards: { icon: 'clone', tone: 'primary' },
  match: { icon: 'shuffle', tone: 'info' },
  speed: { icon: 'stopwatch', tone: 'streak' },
  typing: { icon: 'keyboard', tone: 'premium' },
  puzzle: { icon: 'table-cells', tone: 'primary' },
  voice: { icon: 'microphone', tone: 'partner' },
  challenge: { icon: 'trophy', tone: 'partner' },
};

/** Why a mode cannot be played. */
export type Restriction =
  | { type: 'tooFewPhrases'; missingCount: number }
  | { type: 'emptyLog' }
  | { type: 'noPuzzleWord' }
  | { type: 'premium' };

/** Null if `mode` can be played. The log's size comes first: premium would not unlock the mode. */
export function getRestriction(
  mode: GameMode,
  counts: Pick<PhraseCounts, 'total' | 'puzzle'>,
  limits: Pick<PlanLimits, 'practiceModes'>,
): Restriction | null {
  if (mode === 'puzzle' && counts.puzzle === 0) {
    return { type: 'noPuzzleWord' };
  }
  if ((mode === 'match' || mode === 'speed') && counts.total < MIN_CHOICE_PHRASE_COUNT) {
    return { type: 'tooFewPhrases', missingCount: MIN_CHOICE_PHRASE_COUNT - counts.total };
  }
  if (counts.total === 0) {
    return { type: 'emptyLog' };
  }
  return limits.practiceModes.includes(mode) ? null : { type: 'premium' };
}
