import type { Tone } from '@/theme/tokens';

const TONES: Tone[] = ['partner', 'primary', 'streak', 'premium', 'info'];

/** The tone of the set at `setIndex`. Neighbours in the grid never share one. */
export function getWordSetTone(setIndex: number): Tone {
  return TONES[setIndex % TONES.length] ?? 'info';
}
