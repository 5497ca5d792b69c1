import { useTranslation } from 'react-i18next';

import { scoreGuess } from '@/domain/puzzle';

/** Returns a function that words a guess's results for a screen reader, tile by tile. */
export function useGuessLabel(targetTiles: string[]): (guess: string[]) => string {
  const { t } = useTranslation();
  return (guess) =>
    scoreGuess(guess, targetTiles)
      .map((result, index) => t(`practice.puzzle.tile.${result}`, { tile: guess[index] }))
      .join('. ');
}
