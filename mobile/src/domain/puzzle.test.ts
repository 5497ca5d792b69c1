import fc from 'fast-check';

import cases from '@test/domainCases.json';
import { PROPERTY_OPTIONS } from '@test/propertyOptions';

import { getKeyResults, getPuzzleTiles, getTileKey, scoreGuess } from './puzzle';
import { getPuzzleKeyboard } from './puzzleKeyboard';

const words = fc.array(fc.constantFrom(...'abcd'), { minLength: 5, maxLength: 5 });

function getTiles(target: string) {
  return getPuzzleTiles(target) ?? [];
}

test.each([
  ...cases.puzzleTiles,
  { target: 'suen\u0303o', expectedTileCount: 5 },
  { target: 'Merci ! ❤️', expectedTileCount: 5 },
  { target: "t'aime", expectedTileCount: null },
  { target: 'ʻāina', expectedTileCount: 5 },
  { target: 'ʻike', expectedTileCount: null },
  { target: 'شُكْرًا', expectedTileCount: 4 },
  { target: 'สวัสดี', expectedTileCount: 4 },
  { target: 'コーヒー', expectedTileCount: 4 },
  { target: '😘😘😘😘😘', expectedTileCount: null },
])('"$target" has $expectedTileCount tiles', ({ target, expectedTileCount }) => {
  expect(getPuzzleTiles(target)?.length ?? null).toBe(expectedTileCount);
});

test.each(cases.puzzleGuesses)(
  '"$guess" is scored against "$target"',
  ({ target, guess, expected }) => {
    expect(scoreGuess(getTiles(guess), getTiles(target))).toEqual(expected);
  },
);

test('a tile is correct exactly when it equals the tile at its index', () => {
  const property = fc.property(words, words, (guess, target) => {
    expect(scoreGuess(guess, target).map((result) => result === 'correct')).toEqual(
      guess.map((tile, index) => tile === target[index]),
    );
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('a letter is marked as often as both words contain it', () => {
  const countLetter = (tiles: string[]) => tiles.filter((tile) => tile === 'a').length;
  const property = fc.property(words, words, (guess, target) => {
    const results = scoreGuess(guess, target);
    const markedTiles = guess.filter((_, index) => results[index] !== 'absent');
    expect(countLetter(markedTiles)).toBe(Math.min(countLetter(guess), countLetter(target)));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('a key keeps its best result', () => {
  const results = getKeyResults([getTiles('sosos'), getTiles('sueño')], getTiles('besos'));
  expect([results.get('s'), results.get('e'), results.get('n')]).toEqual([
    'correct',
    'present',
    'absent',
  ]);
});

test.each([
  'Grüße',
  'ʻāina',
  'İyice',
  'љубав',
  'їжачок',
  'φίλος',
  'שָׁלוֹם',
  'پدربز',
  'Բարեւ',
  'მადლი',
  'ありがとう',
  '사랑해요',
  'வணக்கம்',
  'สวัสดี',
  'አመሰግናለ',
])('"%s" can be solved with its keyboard', (target) => {
  const tiles = getTiles(target);
  const keys = getPuzzleKeyboard(tiles, []).flat().map(getTileKey);
  expect(tiles).not.toHaveLength(0);
  expect(keys).toEqual(expect.arrayContaining(tiles.map(getTileKey)));
});

test('a Latin word gets the plain alphabet', () => {
  const rows = getPuzzleKeyboard(getTiles('sueño'), ['corazón']);
  expect(rows.map((row) => row.join(''))).toEqual(['qwertyuiop', 'asdfghjkl', 'zxcvbnm']);
});

test('a script without a small alphabet mixes in tiles from the log, in sorted order', () => {
  expect(getPuzzleKeyboard(getTiles('사랑해요'), ['안녕!', '고마워요']).flat().join('')).toBe(
    '고녕랑마사안요워해',
  );
});
