import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { normalizeText } from './normalization';

export type TileResult = 'correct' | 'present' | 'absent';

export const MAX_GUESS_COUNT = 6;

// The zero-width non-joiner and joiner stay: they select letter shapes and belong to a grapheme.
const DECORATION = /(?![\u200c\u200d])[\p{Cf}\u0640\ufe0e\ufe0f]/gu;
const SINGLE_WORD = /^[^\p{L}\p{N}]*(\p{L}[\p{L}\p{M}\u200c\u200d]*)[^\p{L}\p{N}]*$/u;
const LATIN_LETTER = /\p{Script=Latin}/u;

/** The graphemes of `target`, or null unless it is one word of 5 (Latin) or 4–6 of them. */
export function getPuzzleTiles(target: string): string[] | null {
  const word = SINGLE_WORD.exec(target.normalize('NFC').replace(DECORATION, ''))?.[1];
  if (word === undefined) return null;

  const tiles = [...splitGraphemes(word)];
  const isLatin = tiles.every((tile) => LATIN_LETTER.test(tile) || normalizeText(tile) === '');
  const isEligible = isLatin ? tiles.length === 5 : tiles.length >= 4 && tiles.length <= 6;
  return isEligible ? tiles : null;
}

/** Tiles with the same key match. The ʻokina normalizes to nothing, so it is its own key. */
export function getTileKey(tile: string): string {
  return normalizeText(tile) || tile;
}

/** Each target tile is matched at most once, by a tile at its own index first. */
export function scoreGuess(guessTiles: string[], targetTiles: string[]): TileResult[] {
  const guessKeys = guessTiles.map(getTileKey);
  const targetKeys = targetTiles.map(getTileKey);
  const unmatchedKeys = targetKeys.filter((key, index) => key !== guessKeys[index]);

  return guessKeys.map((key, index) => {
    if (key === targetKeys[index]) return 'correct';
    const unmatchedIndex = unmatchedKeys.indexOf(key);
    if (unmatchedIndex === -1) return 'absent';
    unmatchedKeys.splice(unmatchedIndex, 1);
    return 'present';
  });
}

/** The best result so far of each guessed tile, by `getTileKey`, for marking the keyboard. */
export function getKeyResults(guesses: string[][], targetTiles: string[]): Map<string, TileResult> {
  const resultRanks = { absent: 0, present: 1, correct: 2 };
  const resultsByKey = new Map<string, TileResult>();
  for (const guessTiles of guesses) {
    scoreGuess(guessTiles, targetTiles).forEach((result, index) => {
      const key = getTileKey(guessTiles[index] ?? '');
      const bestResult = resultsByKey.get(key) ?? 'absent';
      if (resultRanks[result] >= resultRanks[bestResult]) resultsByKey.set(key, result);
    });
  }
  return resultsByKey;
}
