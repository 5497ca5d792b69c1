import Papa from 'papaparse';

/** `line` is 1-based. `cells` is empty when `hasInvalidQuotes` is true. */
export type TableRow = { line: number; cells: string[]; hasInvalidQuotes: boolean };

/** In order of preference. The spaced ones are how people type a list by hand. */
const DELIMITERS = ['\t', ';', '|', ',', ' = ', ' - ', ' – ', ' — '];
const SAMPLE_ROW_COUNT = 50;
const SAMPLE_LENGTH = 100_000;

/** The non-empty rows of `text`, whose lines end in "\n". Stops once it has `maxRowCount`. */
export function readRows(text: string, delimiter: string, maxRowCount: number): TableRow[] {
  const config = { delimiter, newline: '\n' } as const;
  const rows: TableRow[] = [];
  let rowStart = 0;
  let line = 1;

  function addRow(rowLine: number, cells: string[], hasInvalidQuotes: boolean): void {
    if (hasInvalidQuotes) rows.push({ line: rowLine, cells: [], hasInvalidQuotes });
    else if (cells.some((cell) => cell.trim()))
      rows.push({ line: rowLine, cells, hasInvalidQuotes });
  }

  Papa.parse<string[]>(text, {
    ...config,
    step({ data, errors, meta }, parser) {
      const sourceLines = text.slice(rowStart, meta.cursor).split('\n');
      if (errors.length === 0) {
        addRow(line, data, false);
      } else {
        // A stray quote swallows the lines after it, so each of them is read again on its own.
        for (const [index, sourceLine] of sourceLines.entries()) {
          if (rows.length >= maxRowCount) break;
          const result = Papa.parse<string[]>(sourceLine, config);
          addRow(line + index, result.data[0] ?? [], result.errors.length > 0);
        }
      }
      rowStart = meta.cursor;
      line += sourceLines.length - 1;
      if (rows.length >= maxRowCount) parser.abort();
    },
  });
  return rows;
}

/**
 * The delimiter that yields a header, or else splits the most rows. Papa Parse's own guess is
 * misled by titles and by the commas that sentences contain.
 */
export function detectDelimiter(text: string, hasHeader: (rows: TableRow[]) => boolean): string {
  const candidates = DELIMITERS.map((delimiter) => {
    const rows = readRows(text.slice(0, SAMPLE_LENGTH), delimiter, SAMPLE_ROW_COUNT);
    // Punctuation inside a sentence is followed by a space, and a delimiter seldom is.
    const tightCells = rows.flatMap((row) => row.cells.slice(1)).filter((cell) => /^\S/.test(cell));
    const splitRowCount = rows.filter((row) => row.cells.length > 1).length;
    return {
      delimiter,
      headerScore: Number(hasHeader(rows)),
      // Sentences seldom contain tabs, so tabs in most rows outweigh commas in all of them.
      splitScore: delimiter === '\t' ? splitRowCount * 2 : splitRowCount,
      tightCellCount: tightCells.length,
    };
  });

  return candidates.reduce((best, candidate) => {
    const difference =
      candidate.headerScore - best.headerScore ||
      candidate.splitScore - best.splitScore ||
      candidate.tightCellCount - best.tightCellCount;
    return difference > 0 ? candidate : best;
  }).delimiter;
}
