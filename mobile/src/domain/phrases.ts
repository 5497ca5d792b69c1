import { expandLongVowels } from './longVowels';
import { normalizeText } from './normalization';
import type { Schedule } from './scheduling';

export type PhraseSource = 'coach' | 'partner' | 'manual' | 'dictionary';

export type PhraseText = {
  target: string;
  meaning: string;
  reading: string | null;
  romanization: string | null;
  example: string | null;
  exampleMeaning: string | null;
  tip: string | null;
  tags: string[];
};

/** A phrase's text as entered: only `target` and `meaning` are required. */
export type PhraseDraft = Pick<PhraseText, 'target' | 'meaning'> & Partial<PhraseText>;

export type Phrase = PhraseText &
  Schedule & {
    id: string;
    journeyId: string;
    source: PhraseSource;
    recordingId: string | null;
    confirmedBy: string | null;
    createdAt: string;
    /** Assigned by the server; null until the phrase has synced. */
    updatedAt: string | null;
  };

/** Lengths are in code points, as on the server. */
export const PHRASE_LIMITS = {
  requiredFieldLength: 300,
  optionalFieldLength: 1000,
  tagLength: 40,
  tagCount: 20,
} as const;

export const REQUIRED_PHRASE_FIELDS = ['target', 'meaning'] as const;
export const OPTIONAL_PHRASE_FIELDS = [
  'reading',
  'romanization',
  'example',
  'exampleMeaning',
  'tip',
] as const;

export type PhraseError = { field: keyof PhraseText; code: 'required' | 'tooLong' | 'tooMany' };

export function countCodePoints(text: string): number {
  return [...text].length;
}

export function truncateText(text: string, maxCodePointCount: number): string {
  return [...text].slice(0, maxCodePointCount).join('');
}

// PostgreSQL stores neither NUL nor an unpaired surrogate.
const UNSTORABLE_CHARACTER = /[\0\p{Cs}]/gu;

function cleanText(text: string | null | undefined): string {
  return (text ?? '').replace(UNSTORABLE_CHARACTER, '').replace(/\r\n?/g, '\n').trim();
}

/** Trims every field, turns empty optional fields into null and removes repeated tags. */
export function cleanPhraseText(draft: PhraseDraft): PhraseText {
  return {
    target: cleanText(draft.target),
    meaning: cleanText(draft.meaning),
    reading: cleanText(draft.reading) || null,
    romanization: cleanText(draft.romanization) || null,
    example: cleanText(draft.example) || null,
    exampleMeaning: cleanText(draft.exampleMeaning) || null,
    tip: cleanText(draft.tip) || null,
    tags: [...new Set((draft.tags ?? []).map(cleanText))].filter((tag) => tag !== ''),
  };
}

/** Every rule that the cleaned `text` breaks. */
export function validatePhraseText(text: PhraseText): PhraseError[] {
  const errors: PhraseError[] = [];
  for (const field of REQUIRED_PHRASE_FIELDS) {
    const length = countCodePoints(text[field]);
    if (length === 0) errors.push({ field, code: 'required' });
    if (length > PHRASE_LIMITS.requiredFieldLength) errors.push({ field, code: 'tooLong' });
  }
  for (const field of OPTIONAL_PHRASE_FIELDS) {
    if (countCodePoints(text[field] ?? '') > PHRASE_LIMITS.optionalFieldLength) {
      errors.push({ field, code: 'tooLong' });
    }
  }
  if (text.tags.length > PHRASE_LIMITS.tagCount) errors.push({ field: 'tags', code: 'tooMany' });
  if (text.tags.some((tag) => countCodePoints(tag) > PHRASE_LIMITS.tagLength)) {
    errors.push({ field: 'tags', code: 'tooLong' });
  }
  return errors;
}

/** Equal for duplicate targets. Unlike an answer, it keeps accents: "si" and "sí" are two words. */
export function getDuplicateKey(target: string): string {
  return cleanText(target).normalize('NFKC').toLowerCase().replace(/’/g, "'").replace(/\s+/g, ' ');
}

/** Every text field, normalized, one per line so that a query never matches across two fields. */
export function getSearchText(text: PhraseText): string {
  const fields = [...REQUIRED_PHRASE_FIELDS, ...OPTIONAL_PHRASE_FIELDS].map((field) => text[field]);
  const lines = [...fields, ...text.tags].map((value) => (value ? normalizeText(value) : ''));
  if (text.romanization) lines.push(expandLongVowels(text.romanization));
  return [...new Set(lines)].join('\n');
}

/** The first `count` of `candidates` that share no meaning or target with `answer` or each other. */
export function pickDistractors<Candidate extends Pick<PhraseText, 'target' | 'meaning'>>(
  answer: Pick<PhraseText, 'target' | 'meaning'>,
  candidates: Candidate[],
  count: number,
): Candidate[] {
  const getMeaningKey = (meaning: string): string => normalizeText(meaning) || meaning;
  const meaningKeys = new Set([getMeaningKey(answer.meaning)]);
  const targetKeys = new Set([getDuplicateKey(answer.target)]);
  const distractors: Candidate[] = [];
  for (const candidate of candidates) {
    if (distractors.length === count) break;
    const meaningKey = getMeaningKey(candidate.meaning);
    const targetKey = getDuplicateKey(candidate.target);
    if (meaningKeys.has(meaningKey) || targetKeys.has(targetKey)) continue;
    meaningKeys.add(meaningKey);
    targetKeys.add(targetKey);
    distractors.push(candidate);
  }
  return distractors;
}
