import Papa from 'papaparse';

// A spreadsheet runs a cell that starts with one of these as a formula. Text that already starts
// with apostrophes gets one more, so that removing one always restores it.
const FORMULA_START = /^'*[=+\-@＝＋－＠]/;

export function escapeFormula(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_START.test(cell) ? cell.slice(1) : cell;
}

/** A tags cell is itself a CSV row, so that a tag can contain a comma. */
export function formatTagsCell(tags: string[]): string {
  return Papa.unparse([tags]);
}

export function parseTagsCell(cell: string): string[] {
  return Papa.parse<string[]>(cell, { delimiter: ',', newline: '\n' }).data.flat();
}
