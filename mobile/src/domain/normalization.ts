// A consonant, a virama and a zero-width joiner are the legacy encoding of these letters.
const LEGACY_SEQUENCE = /[ണനരലള]\u0d4d\u200d|ত\u09cd\u200d/gu;
const LETTERS_BY_LEGACY_CONSONANT: Record<string, string> = {
  ണ: 'ൺ',
  ന: 'ൻ',
  ര: 'ർ',
  ല: 'ൽ',
  ള: 'ൾ',
  ত: 'ৎ',
};

// U+02B9–02BF are letters by category but are typed as apostrophes (Hawaiian, Uzbek, Ukrainian).
// U+104C–104F are punctuation by category but are Burmese words.
const IGNORED_CHARACTER =
  /(?![\u104c-\u104f])[\p{P}\p{S}\p{Z}\p{Cc}\p{Cf}\p{Me}\p{Default_Ignorable_Code_Point}\u02b9-\u02bf\u0640]/gu;

/** Applied to decomposed text. Any mark not listed here distinguishes words, and is kept. */
const OPTIONAL_MARK_RULES: [pattern: RegExp, replacement: string][] = [
  [/([\p{Script=Latin}\p{Script=Greek}])\p{M}+/gu, '$1'],
  // Cyrillic stress accents. The acute on г and к forms the Macedonian letters ѓ and ќ.
  [/((?![гк])[\u0400-\u052f][\u0304\u0308]?)[\u0300\u0301\u030f\u0311]+/gu, '$1'],
  [/е\u0308+/gu, 'е'],
  // Hebrew points and cantillation.
  [/[\u0591-\u05c7]/gu, ''],
  // Arabic vowel and recitation marks. Hamza and madda (U+0653–0655) are optional only on alef.
  [/[\u0610-\u061a\u064b-\u0652\u0656-\u065f\u0670\u06d6-\u06ed]/gu, ''],
  [/[اٱ][\u0653-\u0655]*/gu, 'ا'],
  // Thai and Lao "am" is typed with its ring before or after the tone mark.
  [/([\u0e4d\u0ecd])([\u0e48-\u0e4b\u0ec8-\u0ecb])/gu, '$2$1'],
];

/** Letters that Unicode does not decompose, with what a keyboard without them types. */
const LETTER_FOLDS: Record<string, string> = {
  ı: 'i',
  ß: 'ss',
  ς: 'σ',
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ħ: 'h',
  æ: 'ae',
  œ: 'oe',
  ɓ: 'b',
  ɗ: 'd',
  ƙ: 'k',
  ƴ: 'y',
  '\u06cc': '\u064a', // Persian yeh
  '\u06a9': '\u0643', // Persian kaf
  '\u05f0': '\u05d5\u05d5', // Yiddish ligatures
  '\u05f1': '\u05d5\u05d9',
  '\u05f2': '\u05d9\u05d9',
};
const FOLDED_LETTER = new RegExp(`[${Object.keys(LETTER_FOLDS).join('')}]`, 'g');

const PRINTABLE_ASCII = /^[ -~]*$/;

/** Reduces `text` to what typed answers, puzzle tiles and searches compare. */
export function normalizeText(text: string): string {
  // Most meanings and tips are ASCII, and a first sync normalizes tens of thousands of them.
  if (PRINTABLE_ASCII.test(text)) return text.toLowerCase().replace(/[^a-z0-9]/g, '');

  const letters = text
    .replace(LEGACY_SEQUENCE, (sequence) => LETTERS_BY_LEGACY_CONSONANT[sequence.charAt(0)] ?? '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTER, '')
    .normalize('NFD');

  return OPTIONAL_MARK_RULES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    letters,
  )
    .replace(FOLDED_LETTER, (letter) => LETTER_FOLDS[letter] ?? letter)
    .normalize('NFC');
}
