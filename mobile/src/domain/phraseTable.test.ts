import cases from '@test/domainCases.json';

import { assignColumn } from './phraseColumns';
import { decodeTableFile, parsePhraseTable, readPhraseTable } from './phraseTable';

const CLEAN_PAIRS = [
  ['oui, merci', 'yes, please'],
  ['à demain', 'see you tomorrow'],
];

function parsePairs(text: string) {
  return parsePhraseTable(text).phrases.map((phrase) => [phrase.target, phrase.meaning]);
}

test.each(cases.phraseTables)('$text is read', ({ text, expected }) => {
  expect(parsePairs(text)).toEqual(expected);
  expect(parsePhraseTable(text).errors).toEqual([]);
});

test.each([
  ['quoted commas', '"oui, merci","yes, please"\nà demain,see you tomorrow'],
  ['semicolons', 'oui, merci;yes, please\nà demain;see you tomorrow\n'],
  ['tabs', 'oui, merci\tyes, please\nà demain\tsee you tomorrow\n'],
  ['pipes', 'oui, merci | yes, please\nà demain | see you tomorrow\n'],
  ['typed dashes', 'oui, merci - yes, please\nà demain - see you tomorrow\n'],
  [
    'a BOM and CRLF',
    '\ufefftarget;meaning\r\noui, merci;yes, please\r\nà demain;see you tomorrow\r\n',
  ],
  ['CR line ends', 'oui, merci;yes, please\rà demain;see you tomorrow\r'],
  [
    'a header in another case and order',
    ' MEANING ;Target\nyes, please;oui, merci\nsee you tomorrow;à demain',
  ],
  ['empty rows and columns', '\n;;\n;oui, merci;yes, please\n \n;à demain;see you tomorrow\n;;\n'],
  [
    'a title with commas',
    'Words, May, 2027\n\nFront;Back\noui, merci;yes, please\nà demain;see you tomorrow',
  ],
  ["Excel's sep line", 'sep=;\noui, merci;yes, please\nà demain;see you tomorrow'],
  ['an unknown column', 'id;target;meaning\n1;oui, merci;yes, please\n2;à demain;see you tomorrow'],
  [
    'a repeated header',
    'target;meaning\noui, merci;yes, please\ntarget;meaning\nà demain;see you tomorrow',
  ],
])('a file with %s gives the same phrases', (_description, text) => {
  expect(parsePairs(text)).toEqual(CLEAN_PAIRS);
  expect(parsePhraseTable(text).errors).toEqual([]);
});

test('text that looks like a number, a date or markup stays text', () => {
  expect(parsePairs('007,1/2\n<3,TRUE\n<b>,a &amp; b\n#1,null')).toEqual([
    ['007', '1/2'],
    ['<3', 'TRUE'],
    ['<b>', 'a &amp; b'],
    ['#1', 'null'],
  ]);
});

test('a first phrase that resembles one heading is not taken for a header', () => {
  expect(parsePairs('mot,word\ndos,back')).toHaveLength(2);
});

test("the journey's language names are headings", () => {
  const extraHeadings = { target: ['French'], meaning: ['English'] };
  const table = readPhraseTable('English,French\nyes,oui', extraHeadings);
  expect(table).toMatchObject({ mapping: ['meaning', 'target'], rows: [{ line: 2 }] });
});

test("an Anki export's metadata columns are skipped and its tags are split", () => {
  const header =
    '#separator:tab\n#html:true\n#guid column:1\n#notetype column:2\n#deck column:3\n#tags column:6\n';
  const { phrases } = parsePhraseTable(
    `${header}x7Q\tBasic\tSpanish\thola\thi\tgreeting a1::easy\n`,
  );
  expect(phrases).toMatchObject([
    { target: 'hola', meaning: 'hi', tags: ['greeting', 'a1::easy'] },
  ]);
});

test.each([
  ['<div>one</div><div>two<br>three</div>', 'one\ntwo\nthree'],
  ['hola&nbsp;amor[sound:hola.mp3]<img src=a.jpg>', 'hola amor'],
  ['<ruby>家族<rt>かぞく</rt></ruby>', '家族'],
  ['<style>b { color: red }</style>a &lt; b', 'a < b'],
  ['te {{c1::quiero::verb}}', 'te quiero'],
])('the Anki field %s is read as its visible text', (field, expected) => {
  expect(parsePairs(`#separator:tab\n#html:true\n${field}\tmeaning\n`)).toEqual([
    [expected, 'meaning'],
  ]);
});

test.each([
  ['un,\n', { code: 'required', field: 'meaning' }],
  [`${'a'.repeat(301)},long\n`, { code: 'tooLong', field: 'target' }],
  ['oui, merci,yes\n', { code: 'extraCells' }],
  ['"oui,yes\n', { code: 'invalidQuotes' }],
  ['caf\ufffd,coffee\n', { code: 'garbled' }],
])('an unreadable row is reported with its line, and the others are kept', (row, expected) => {
  const { phrases, errors } = parsePhraseTable(
    `target,meaning\n"deux\nlignes",two lines\n\n${row}non,no\n`,
  );
  expect(errors).toEqual([{ line: 5, ...expected }]);
  expect(phrases.map((phrase) => phrase.target)).toEqual(['deux\nlignes', 'non']);
});

test("line numbers count Anki's header lines", () => {
  const { errors } = parsePhraseTable('#separator:tab\n#html:false\nhola\thi\nadiós\t\n');
  expect(errors).toMatchObject([{ line: 4 }]);
});

test('20,000 rows are accepted', () => {
  expect(parsePhraseTable(`target,meaning\n${'oui,yes\n'.repeat(20_000)}`).phrases).toHaveLength(
    20_000,
  );
});

test.each([
  ['tooManyRows', 'oui,yes\n'.repeat(20_001)],
  ['tooLarge', 'a'.repeat(10_000_001)],
  ['empty', 'target,meaning\n\n'],
  ['notUtf8', Buffer.from('oui,yes', 'utf16le').toString()],
])('a file is refused as %s', (code, text) => {
  expect(parsePhraseTable(text)).toEqual({ phrases: [], errors: [{ code }] });
});

test.each(['latin1', 'utf16le'] as const)('bytes in %s are refused', (encoding) => {
  expect(decodeTableFile(Buffer.from('café,coffee', encoding))).toEqual({ code: 'notUtf8' });
});

test('assigning a field that another column has swaps the two', () => {
  expect(assignColumn(['target', 'meaning', null], 0, 'meaning')).toEqual([
    'meaning',
    'target',
    null,
  ]);
});

test('an Anki export that a spreadsheet saved with another delimiter is read', () => {
  expect(parsePairs('#separator:tab;\n#html:true;\n<b>hola</b>;hi\n')).toEqual([['hola', 'hi']]);
});

test('an Anki field with a huge amount of markup is reported as too long', () => {
  const { errors } = parsePhraseTable(`#html:true\n${'<b>'.repeat(100_000)}hola\thi`);
  expect(errors).toMatchObject([{ code: 'tooLong' }]);
});
