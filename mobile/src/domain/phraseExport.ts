import Papa from 'papaparse';

import { escapeFormula, formatTagsCell } from './phraseCells';
import { PHRASE_FIELDS } from './phraseColumns';
import type { PhraseText } from './phrases';

// Without it, Excel reads the file in the system's legacy encoding.
const BYTE_ORDER_MARK = '\ufeff';

function listCells(phrase: PhraseText, tagsCell: string): string[] {
  return PHRASE_FIELDS.map((field) => (field === 'tags' ? tagsCell : (phrase[field] ?? '')));
}

export function formatPhraseCsv(phrases: PhraseText[]): string {
  const rows = phrases.map((phrase) =>
    listCells(phrase, formatTagsCell(phrase.tags)).map(escapeFormula),
  );
  return `${BYTE_ORDER_MARK}${Papa.unparse([PHRASE_FIELDS, ...rows])}\r\n`;
}

/** The same columns under Anki's header lines. Anki separates tags with spaces. */
export function formatAnkiText(phrases: PhraseText[]): string {
  const rows = phrases.map((phrase) =>
    listCells(phrase, phrase.tags.map((tag) => tag.replace(/\s+/g, '_')).join(' ')),
  );
  return [
    '#separator:comma',
    '#html:false',
    `#columns:${PHRASE_FIELDS.join(',')}`,
    `#tags column:${PHRASE_FIELDS.indexOf('tags') + 1}`,
    // Quoted, because Anki skips a line that starts with "#".
    Papa.unparse(rows, { quotes: true, newline: '\n' }),
    '',
  ].join('\n');
}
