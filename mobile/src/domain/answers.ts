import { diffArrays } from 'diff';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { matchesLongVowels } from './longVowels';
import { normalizeText } from './normalization';

type Spellings = { target: string; reading?: string | null; romanization?: string | null };

export type DiffSegment = {
  text: string;
  /** `missing` is only in the expected spelling; `extra` is only in the answer. */
  type: 'equal' | 'missing' | 'extra';
};

export function isAnswerCorrect(answer: string, phrase: Spellings, languageTag: string): boolean {
  const normalizedAnswer = normalizeText(answer);
  if (normalizedAnswer === '') return answer.trim() === phrase.target.trim();

  const isJapanese = languageTag.split('-')[0] === 'ja';
  return listSpellings(phrase).some(
    (spelling) =>
      normalizeText(spelling) === normalizedAnswer ||
      (isJapanese && (matchesLongVowels(spelling, answer) || matchesLongVowels(answer, spelling))),
  );
}

/** Whether `answer` is the target letter for letter, so that its spelling need not be shown. */
export function isExactAnswer(answer: string, target: string): boolean {
  return answer.trim().normalize('NFC') === target.trim().normalize('NFC');
}

/** Compares `answer` with whichever of the target, reading and romanization it is closest to. */
export function getSpellingDiff(answer: string, phrase: Spellings): DiffSegment[] {
  return listSpellings(phrase)
    .map((spelling) => diffGraphemes(answer.trim(), spelling, normalizeText))
    .reduce((closest, segments) =>
      countMatchedCharacters(segments) > countMatchedCharacters(closest) ? segments : closest,
    );
}

/** Compares an accepted `answer` with `target`, counting accents and punctuation but not case. */
export function getExactSpellingDiff(answer: string, target: string): DiffSegment[] {
  return diffGraphemes(answer.trim(), target, (text) => text.normalize('NFC').toLowerCase());
}

function listSpellings({ target, reading, romanization }: Spellings): string[] {
  return [target, ...(reading ? [reading] : []), ...(romanization ? [romanization] : [])];
}

function diffGraphemes(
  answer: string,
  spelling: string,
  getKey: (grapheme: string) => string,
): DiffSegment[] {
  const listGraphemes = (text: string): { text: string; key: string }[] =>
    [...splitGraphemes(text)].map((grapheme) => ({ text: grapheme, key: getKey(grapheme) }));
  const changes = diffArrays(listGraphemes(answer), listGraphemes(spelling), {
    comparator: (left, right) => left.key === right.key,
  });
  return changes.map(({ value, added, removed }) => {
    const text = value.map((grapheme) => grapheme.text).join('');
    if (added) return { text, type: 'missing' };
    return { text, type: removed ? 'extra' : 'equal' };
  });
}

function countMatchedCharacters(segments: DiffSegment[]): number {
  return segments
    .filter((segment) => segment.type === 'equal')
    .reduce((count, segment) => count + normalizeText(segment.text).length, 0);
}
