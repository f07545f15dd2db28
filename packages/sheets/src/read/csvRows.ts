import Papa from 'papaparse';

import { MAX_LINE_LENGTH } from './table';

interface CsvRow {
  fields: string[];
  /** The row as written, with its line break. */
  source: string;
  unclosed: boolean;
  broken: boolean;
}

function rowsIn(piece: string, delimiter: string): CsvRow[] {
  const rows: CsvRow[] = [];
  let start = 0;
  // Papa takes a byte-order mark off before it counts, so it is given one that is not the piece's.
  Papa.parse<string[]>(`\ufeff${piece}`, {
    delimiter,
    newline: '\n',
    step({ data: fields, errors, meta }) {
      // A bare quote, as in "סה"כ", is an error to Papa, which still reads the cell rightly.
      const unclosed = errors.some(({ code }) => code === 'MissingQuotes');
      const broken = unclosed || (errors.length > 0 && fields.some((cell) => cell.includes('\n')));
      rows.push({ fields, source: piece.slice(start, meta.cursor), unclosed, broken });
      start = meta.cursor;
    },
  });
  return rows;
}

/**
 * Papa holds an error for each stray quote until its row ends, and an open quote can make one row of
 * the whole file. So it gets whole lines, a longest row's worth at a time, and a longer row is broken.
 */
export function* csvRows(text: string, delimiter: string): Generator<CsvRow> {
  for (let start = 0; start < text.length;) {
    const end = text.indexOf('\n', start + MAX_LINE_LENGTH) + 1 || text.length;
    const rows = rowsIn(text.slice(start, end), delimiter);
    // Its quote may close in the next piece.
    if (rows.length > 1 && rows.at(-1)?.unclosed) rows.pop();
    for (const row of rows) {
      start += row.source.length;
      yield row;
    }
  }
}
