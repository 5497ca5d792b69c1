import { type AnkiHeader, getAnkiFieldText, readAnkiHeader } from './ankiText';
import { detectDelimiter, readRows, type TableRow } from './delimitedText';
import { parseTagsCell, unescapeFormula } from './phraseCells';
import {
  assignRequiredFields,
  type ColumnMapping,
  type ExtraHeadings,
  mapHeadings,
  type PhraseField,
} from './phraseColumns';
import { cleanPhraseText, type PhraseError, type PhraseText, validatePhraseText } from './phrases';

export const IMPORT_LIMITS = { byteCount: 10_000_000, rowCount: 20_000 } as const;

export type FileErrorCode = 'tooLarge' | 'tooManyRows' | 'notUtf8' | 'empty';
export type RowError = { line: number } & (
  PhraseError | { code: 'invalidQuotes' | 'extraCells' | 'garbled' }
);

export type PhraseTable = {
  /** The header row, if there is one. Rows above it are titles and are not imported. */
  header: TableRow | null;
  rows: TableRow[];
  /** The detected mapping, which the user can change. */
  mapping: ColumnMapping;
  isAnki: boolean;
};

const HEADER_SEARCH_ROW_COUNT = 10;
const MAX_COLUMN_COUNT = 50;
const EXCEL_DELIMITER_LINE = /^"?sep=(.)"?\n/i;

/** Reads CSV, TSV or Anki text with the detected column mapping. */
export function parsePhraseTable(text: string): {
  phrases: PhraseText[];
  errors: (RowError | { code: FileErrorCode })[];
} {
  const table = readPhraseTable(text);
  if ('code' in table) return { phrases: [], errors: [table] };
  return extractPhrases(table);
}

export function decodeTableFile(bytes: Uint8Array): { text: string } | { code: FileErrorCode } {
  try {
    return { text: new TextDecoder('utf-8', { fatal: true }).decode(bytes) };
  } catch {
    return { code: 'notUtf8' };
  }
}

export function readPhraseTable(
  rawText: string,
  extraHeadings: ExtraHeadings = {},
): PhraseTable | { code: FileErrorCode } {
  if (rawText.length > IMPORT_LIMITS.byteCount) return { code: 'tooLarge' };
  // UTF-16 and binary files can be valid UTF-8, but text never contains NUL.
  if (rawText.includes('\0')) return { code: 'notUtf8' };

  const text = rawText.replace(/^\ufeff+/, '').replace(/\r\n?/g, '\n');
  const ankiHeader = readAnkiHeader(text);
  const excelDelimiter = EXCEL_DELIMITER_LINE.exec(text)?.[1];
  const body = clearLines(text, ankiHeader?.lineCount ?? (excelDelimiter ? 1 : 0));
  // Saving from a spreadsheet changes the delimiter but keeps the line that declared the old one.
  const declaredDelimiter = ankiHeader?.delimiter ?? excelDelimiter;
  const delimiter =
    declaredDelimiter && body.includes(declaredDelimiter)
      ? declaredDelimiter
      : detectDelimiter(body, (rows) => findHeaderIndex(rows, extraHeadings) !== -1);
  const allRows = readRows(body, delimiter, IMPORT_LIMITS.rowCount + HEADER_SEARCH_ROW_COUNT + 1);

  const headerIndex = ankiHeader ? -1 : findHeaderIndex(allRows, extraHeadings);
  const header = allRows[headerIndex] ?? null;
  const rows = allRows.slice(headerIndex + 1).map((row) => decodeRow(row, ankiHeader));
  if (rows.length > IMPORT_LIMITS.rowCount) return { code: 'tooManyRows' };
  if (rows.length === 0) return { code: 'empty' };

  const headings = header?.cells ?? ankiHeader?.columnNames?.split(delimiter) ?? [];
  const columnCount = getColumnCount(headings, rows, delimiter);
  const cells = Array.from({ length: columnCount }, (_, index) => headings[index] ?? '');
  const mapping = detectMapping(mapHeadings(cells, extraHeadings), rows, ankiHeader);
  return { header, rows, mapping, isAnki: ankiHeader !== null };
}

/** Corrects the detection of a header: it becomes the first row, or the first row becomes it. */
export function toggleHeader(table: PhraseTable): PhraseTable {
  if (table.header) return { ...table, header: null, rows: [table.header, ...table.rows] };
  return { ...table, header: table.rows[0] ?? null, rows: table.rows.slice(1) };
}

/** Each row gives either one phrase or one error. */
export function extractPhrases(table: PhraseTable): { phrases: PhraseText[]; errors: RowError[] } {
  const phrases: PhraseText[] = [];
  const errors: RowError[] = [];
  const headerText = table.header?.cells.join('\n');
  for (const row of table.rows) {
    // Files that were joined together repeat their header.
    if (!row.hasInvalidQuotes && row.cells.join('\n') === headerText) continue;
    const phrase = buildPhraseText(row, table.mapping, table.isAnki);
    const error = findRowError(row, phrase, table.mapping.length);
    if (error) errors.push(error);
    else phrases.push(phrase);
  }
  return { phrases, errors };
}

/** Empties the first `lineCount` lines, so that the others keep their line numbers. */
function clearLines(text: string, lineCount: number): string {
  const clearedLength = text.split('\n', lineCount).join('\n').length;
  return '\n'.repeat(Math.max(0, lineCount - 1)) + text.slice(clearedLength);
}

function findHeaderIndex(rows: TableRow[], extraHeadings: ExtraHeadings): number {
  return rows.slice(0, HEADER_SEARCH_ROW_COUNT).findIndex((row, index) => {
    const mapping = mapHeadings(row.cells.slice(0, MAX_COLUMN_COUNT), extraHeadings);
    const requiredCount = Number(mapping.includes('target')) + Number(mapping.includes('meaning'));
    // Below the first row the rule is stricter, because a match hides every row above it.
    if (index > 0) return requiredCount === 2;
    return requiredCount > 0 && mapping.filter((field) => field !== null).length > 1;
  });
}

function decodeRow(row: TableRow, ankiHeader: AnkiHeader | null): TableRow {
  const cells = row.cells.map((cell) =>
    ankiHeader ? getAnkiFieldText(cell, ankiHeader.isHtml) : unescapeFormula(cell),
  );
  return { ...row, cells };
}

/**
 * A row with more cells than this is an error, since an unquoted delimiter has probably cut its
 * text. Sentences contain no tabs, so in a tab-separated table the widest row counts.
 */
function getColumnCount(headings: string[], rows: TableRow[], delimiter: string): number {
  const cellCounts = rows.map((row) => row.cells.length).sort((left, right) => left - right);
  const medianCount = cellCounts[Math.floor((cellCounts.length - 1) / 2)] ?? 0;
  const count =
    delimiter === '\t'
      ? Math.max(headings.length, cellCounts.at(-1) ?? 0)
      : headings.length || medianCount;
  return Math.min(MAX_COLUMN_COUNT, Math.max(2, count));
}

function detectMapping(
  headingMapping: ColumnMapping,
  rows: TableRow[],
  ankiHeader: AnkiHeader | null,
): ColumnMapping {
  const mapping = headingMapping.map((field, index) =>
    index === ankiHeader?.tagsIndex ? 'tags' : field,
  );
  const textIndexes = [...mapping.keys()].filter(
    (index) =>
      !ankiHeader?.metadataIndexes.includes(index) && rows.some((row) => row.cells[index]?.trim()),
  );
  return assignRequiredFields(mapping, textIndexes);
}

function buildPhraseText(row: TableRow, mapping: ColumnMapping, isAnki: boolean): PhraseText {
  const getCell = (field: PhraseField): string => row.cells[mapping.indexOf(field)] ?? '';
  return cleanPhraseText({
    target: getCell('target'),
    meaning: getCell('meaning'),
    reading: getCell('reading'),
    romanization: getCell('romanization'),
    example: getCell('example'),
    exampleMeaning: getCell('exampleMeaning'),
    tip: getCell('tip'),
    tags: isAnki ? getCell('tags').split(/\s+/) : parseTagsCell(getCell('tags')),
  });
}

function findRowError(
  row: TableRow,
  phrase: PhraseText,
  columnCount: number,
): RowError | undefined {
  const { line, cells } = row;
  if (row.hasInvalidQuotes) return { line, code: 'invalidQuotes' };
  if (cells.slice(columnCount).some((cell) => cell.trim())) return { line, code: 'extraCells' };
  // U+FFFD marks a character that an earlier program failed to decode.
  if (cells.some((cell) => cell.includes('\ufffd'))) return { line, code: 'garbled' };
  const [error] = validatePhraseText(phrase);
  return error && { line, ...error };
}
