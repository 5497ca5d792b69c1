import { Parser } from 'htmlparser2';

/** What the "#key:value" lines at the top of Anki's "Notes in Plain Text" export declare. */
export type AnkiHeader = {
  lineCount: number;
  delimiter: string | undefined;
  isHtml: boolean;
  columnNames: string | undefined;
  /** Column indexes are 0-based here and 1-based in the file. */
  tagsIndex: number | undefined;
  metadataIndexes: number[];
};

const HEADER_LINES =
  /^(?:#(?:separator|html|tags|columns|notetype|deck|if matches|match scope|\w+ column):.*\n)+/i;
const DELIMITERS_BY_NAME = new Map(
  Object.entries({ tab: '\t', comma: ',', semicolon: ';', pipe: '|', colon: ':', space: ' ' }),
);
// Parsing is quadratic in nesting depth. A longer field is left as is, and reported as too long.
const MAX_MARKUP_LENGTH = 20_000;
const LINE_BREAK_TAGS = ['br', 'div', 'p', 'li', 'tr'];
// "rt" and "rp" hold furigana, which would otherwise run into the word.
const HIDDEN_TAGS = ['script', 'style', 'rt', 'rp'];

/** Null unless `text` starts with Anki's header lines. */
export function readAnkiHeader(text: string): AnkiHeader | null {
  const lines = HEADER_LINES.exec(`${text}\n`)?.[0].split('\n').slice(0, -1);
  if (!lines) return null;

  const getValue = (key: string): string | undefined =>
    lines.find((line) => line.toLowerCase().startsWith(`#${key}:`))?.slice(key.length + 2);
  const getIndex = (name: string): number | undefined => {
    const columnNumber = parseInt(getValue(`${name} column`) ?? '', 10);
    return columnNumber > 0 ? columnNumber - 1 : undefined;
  };
  const separator = getValue('separator') ?? '';
  const separatorName = /\w*/.exec(separator.trim().toLowerCase())?.[0] ?? '';

  return {
    lineCount: lines.length,
    delimiter:
      DELIMITERS_BY_NAME.get(separatorName) ?? (separator.length === 1 ? separator : undefined),
    isHtml: /^\s*true/i.test(getValue('html') ?? ''),
    columnNames: getValue('columns'),
    tagsIndex: getIndex('tags'),
    metadataIndexes: ['guid', 'notetype', 'deck']
      .map(getIndex)
      .filter((index) => index !== undefined),
  };
}

/** The visible text of an Anki field: no markup, sound references or cloze markers. */
export function getAnkiFieldText(field: string, isHtml: boolean): string {
  if (field.length > MAX_MARKUP_LENGTH) return field;
  return (isHtml ? convertHtmlToText(field) : field)
    .replace(/\[sound:[^[\]]*\]/g, '')
    .replace(/\{\{c\d+::([^{}]*)\}\}/g, (_, content: string) => content.split('::')[0] ?? '');
}

function convertHtmlToText(html: string): string {
  let text = '';
  let hiddenDepth = 0;
  const handleTag = (name: string, depthChange: number): void => {
    if (HIDDEN_TAGS.includes(name)) hiddenDepth += depthChange;
    if (LINE_BREAK_TAGS.includes(name)) text += '\n';
  };
  new Parser({
    onopentagname: (name) => handleTag(name, 1),
    onclosetag: (name) => handleTag(name, -1),
    ontext(content) {
      if (hiddenDepth === 0) text += content.replace(/[ \t\n\u00a0]+/g, ' ');
    },
  }).end(html);
  return text
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line !== '')
    .join('\n');
}
