import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@test/propertyOptions';

import { formatAnkiText, formatPhraseCsv } from './phraseExport';
import { cleanPhraseText, validatePhraseText } from './phrases';
import { parsePhraseTable } from './phraseTable';

const SYNTAX = [...',;|"\'=+-@#\t\r\n ', '<b>', '&amp;', 'target', 'meaning', '\ufeff', '＝'];
const characters = fc
  .string({ unit: 'grapheme', minLength: 1, maxLength: 1 })
  .filter((text) => text !== '\ufffd');
const texts = fc.string({ unit: fc.oneof(fc.constantFrom(...SYNTAX), characters) });
const phrases = fc
  .record({
    target: texts,
    meaning: texts,
    reading: texts,
    romanization: texts,
    example: texts,
    exampleMeaning: texts,
    tip: texts,
    tags: fc.array(texts, { maxLength: 3 }),
  })
  .map(cleanPhraseText)
  .filter((phrase) => validatePhraseText(phrase).length === 0);

test('exporting as CSV and importing again changes nothing', () => {
  const property = fc.property(fc.array(phrases, { minLength: 1 }), (original) => {
    expect(parsePhraseTable(formatPhraseCsv(original))).toEqual({ phrases: original, errors: [] });
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('exporting for Anki and importing again changes no text field', () => {
  const untaggedPhrases = phrases.map((phrase) => ({ ...phrase, tags: [] }));
  const property = fc.property(fc.array(untaggedPhrases, { minLength: 1 }), (original) => {
    expect(parsePhraseTable(formatAnkiText(original))).toEqual({ phrases: original, errors: [] });
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('a cell that a spreadsheet would run as a formula is exported as text', () => {
  const csv = formatPhraseCsv([cleanPhraseText({ target: '=1+1', meaning: '-chan' })]);
  expect(csv.split('\r\n')[1]).toBe("'=1+1,'-chan,,,,,,");
});

test('a space in a tag becomes an underscore for Anki', () => {
  const phrase = cleanPhraseText({ target: 'oui', meaning: 'yes', tags: ['first date', 'basic'] });
  expect(formatAnkiText([phrase])).toContain('"first_date basic"');
});
