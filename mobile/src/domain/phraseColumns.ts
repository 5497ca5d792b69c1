import { normalizeText } from './normalization';
import { OPTIONAL_PHRASE_FIELDS, type PhraseText, REQUIRED_PHRASE_FIELDS } from './phrases';

export type PhraseField = keyof PhraseText;

/** The field that each column of a table fills, or null for a column that is not imported. */
export type ColumnMapping = (PhraseField | null)[];

/** More headings for a field, such as the names of the journey's languages. */
export type ExtraHeadings = Partial<Record<PhraseField, string[]>>;

export const PHRASE_FIELDS: PhraseField[] = [
  ...REQUIRED_PHRASE_FIELDS,
  ...OPTIONAL_PHRASE_FIELDS,
  'tags',
];

/** In order of preference, so that "Meaning" wins over "Back" in a table that has both. */
const HEADINGS: Record<PhraseField, string[]> = {
  target: ['target', 'target text', 'phrase', 'expression', 'word', 'term', 'vocabulary', 'front'],
  meaning: ['meaning', 'translation', 'definition', 'back'],
  reading: ['reading', 'kana', 'furigana'],
  romanization: ['romanization', 'romanisation', 'romaji', 'pinyin', 'transliteration'],
  example: ['example', 'example sentence', 'sentence'],
  exampleMeaning: ['example meaning', 'example translation', 'sentence meaning'],
  tip: ['tip', 'tips', 'note', 'notes'],
  tags: ['tags', 'tag', 'category'],
};

/** Matches `cells` to fields by their text, ignoring case, spaces and punctuation. */
export function mapHeadings(cells: string[], extraHeadings: ExtraHeadings): ColumnMapping {
  const keys = cells.map(normalizeText);
  const mapping: ColumnMapping = cells.map(() => null);
  for (const field of PHRASE_FIELDS) {
    const index = [...HEADINGS[field], ...(extraHeadings[field] ?? [])]
      .map((heading) => keys.indexOf(normalizeText(heading)))
      .find((candidate) => candidate !== -1 && mapping[candidate] === null);
    if (index !== undefined) mapping[index] = field;
  }
  return mapping;
}

/** Gives the required fields that `mapping` lacks the first unassigned of `freeIndexes`. */
export function assignRequiredFields(mapping: ColumnMapping, freeIndexes: number[]): ColumnMapping {
  const result = [...mapping];
  for (const field of REQUIRED_PHRASE_FIELDS) {
    const index = freeIndexes.find((candidate) => result[candidate] === null);
    if (!result.includes(field) && index !== undefined) result[index] = field;
  }
  return result;
}

/** Sets the field of one column. A column that had this field takes the replaced one. */
export function assignColumn(
  mapping: ColumnMapping,
  columnIndex: number,
  field: PhraseField | null,
): ColumnMapping {
  return mapping.map((currentField, index) => {
    if (index === columnIndex) return field;
    return field !== null && currentField === field ? (mapping[columnIndex] ?? null) : currentField;
  });
}
