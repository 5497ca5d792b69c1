import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { getTileKey } from './puzzle';

/** Key rows from left to right, one layout for each script with a small alphabet. */
const ALPHABET_LAYOUTS = [
  ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'],
  ['йцукенгшщзх', 'фывапролджэ', 'ячсмитьбюъ'],
  ['ερτυθιοπ', 'ασδφγηξκλ', 'ζχψωβνμ'],
  ['קראטוןםפ', 'שדגכעיחלךף', 'זסבהנמצתץ'],
  ['ضصثقفغعهخحج', 'شسيبلاتنمكة', 'ءظطذدزروى'],
  ['աբգդեզէըթժ', 'իլխծկհձղճմ', 'յնշոչպջռսվ', 'տրցւփքօֆ'],
  ['ქწერტყუიოპჭ', 'ასდფგჰჯკლშჟ', 'ზხცვბნმღთძჩ'],
].map((rows) => rows.map((row) => [...row]));

const EXTRA_KEY_COUNT = 8;
const MIXED_KEY_COUNT = 24;
const KEYS_PER_ROW = 8;
const LETTER = /^\p{L}/u;

/**
 * Rows of keys that always include `targetTiles`: the alphabet of their script where it has one,
 * plus tiles from `otherTargets` (phrases of the same journey) that hide which keys are needed.
 */
export function getPuzzleKeyboard(targetTiles: string[], otherTargets: string[]): string[][] {
  const targetKeys = targetTiles.map(getTileKey);
  const alphabetRows =
    ALPHABET_LAYOUTS.find((rows) => rows.flat().some((key) => targetKeys.includes(key))) ?? [];
  const alphabetKeys = new Set(alphabetRows.flat());
  const otherTiles = otherTargets
    .flatMap((target) => [...splitGraphemes(target.normalize('NFC'))])
    .filter((tile) => LETTER.test(tile));

  const tilesByKey = new Map<string, string>();
  for (const tile of [...targetTiles, ...otherTiles]) {
    const key = getTileKey(tile);
    if (!alphabetKeys.has(key) && !tilesByKey.has(key)) tilesByKey.set(key, tile.toLowerCase());
  }
  const keyCount = alphabetRows.length > 0 ? EXTRA_KEY_COUNT : MIXED_KEY_COUNT;
  // Sorted, so that the order of the keys does not reveal the word.
  const tiles = [...tilesByKey.values()].slice(0, keyCount).sort();

  const tileRows = Array.from({ length: Math.ceil(tiles.length / KEYS_PER_ROW) }, (_, rowIndex) =>
    tiles.slice(rowIndex * KEYS_PER_ROW, (rowIndex + 1) * KEYS_PER_ROW),
  );
  return [...tileRows, ...alphabetRows];
}
