import { normalizeText } from './normalization';

/** How a long vowel of romanized Japanese is typed without its macron, the usual form first. */
const LONG_VOWEL_SPELLINGS: Record<string, string[]> = {
  a: ['aa', 'a'],
  i: ['ii', 'i'],
  u: ['uu', 'u'],
  e: ['ee', 'ei', 'e'],
  o: ['ou', 'oo', 'o'],
};
const LONG_VOWEL = /([aiueo])[\u0302\u0304]/;

/** Splits `romanization` into parts, each with its accepted normalized spellings. */
function getPartSpellings(romanization: string): string[][] {
  // The capture group makes split() return each long vowel at an odd index.
  return romanization
    .normalize('NFKD')
    .toLowerCase()
    .split(LONG_VOWEL)
    .map((part, index) =>
      index % 2 === 1 ? (LONG_VOWEL_SPELLINGS[part] ?? []) : [normalizeText(part)],
    );
}

/** Whether `text` spells `romanization`, with each long vowel in any of its typed forms. */
export function matchesLongVowels(romanization: string, text: string): boolean {
  const normalizedText = normalizeText(text);
  let offsets = new Set([0]);
  for (const spellings of getPartSpellings(romanization)) {
    offsets = new Set(
      [...offsets].flatMap((offset) =>
        spellings
          .filter((spelling) => normalizedText.startsWith(spelling, offset))
          .map((spelling) => offset + spelling.length),
      ),
    );
  }
  return offsets.has(normalizedText.length);
}

/** The normalized `romanization` with its long vowels spelled out: arigatō becomes arigatou. */
export function expandLongVowels(romanization: string): string {
  return getPartSpellings(romanization)
    .map((spellings) => spellings[0])
    .join('');
}
