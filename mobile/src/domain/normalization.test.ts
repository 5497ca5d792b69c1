import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@test/propertyOptions';

import { isAnswerCorrect } from './answers';
import { normalizeText } from './normalization';

const SYLLABLES = 'a É ß ł ệ ǐ Ά ς й ё ї ќ תּ שׁ أ شُ ی का क़ ข้ น้ำ で パ ー 家 한 ፍ ქ 2'.split(' ');
const words = fc.string({ unit: fc.constantFrom(...SYLLABLES), minLength: 1 });
const anyText = fc.string({ unit: 'grapheme', minLength: 1 });

test('normalizing twice equals normalizing once', () => {
  const property = fc.property(words, (text) => {
    expect(normalizeText(normalizeText(text))).toBe(normalizeText(text));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('every Unicode form of a text normalizes alike', () => {
  const forms = fc.constantFrom('NFC', 'NFD', 'NFKC', 'NFKD');
  const property = fc.property(fc.oneof(words, anyText), forms, (text, form) => {
    expect(normalizeText(text.normalize(form))).toBe(normalizeText(text));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('case does not matter', () => {
  const property = fc.property(words, (text) => {
    expect(normalizeText(text.toUpperCase())).toBe(normalizeText(text));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('spaces, punctuation and invisible characters between words do not matter', () => {
  const separators = fc.constantFrom(' ', '\u00a0', '、', '؟', '।', '’', '\u200b', '\u200f', '❤️');
  const property = fc.property(words, separators, words, (first, separator, second) => {
    expect(normalizeText(first + separator + second)).toBe(normalizeText(first + second));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('any target is a correct answer to itself', () => {
  const property = fc.property(anyText, (target) => isAnswerCorrect(target, { target }, 'ja'));
  fc.assert(property, PROPERTY_OPTIONS);
});

test('ASCII text normalizes alike with and without a non-ASCII character', () => {
  const property = fc.property(fc.string(), (text) => {
    expect(normalizeText(text)).toBe(normalizeText(`${text}。`));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
