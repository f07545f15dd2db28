import { parsed, refused, type Parsed } from '@shiftpay/engine';
import Papa from 'papaparse';

import { withoutFormulaGuard } from '../csv/formulaGuard';
import { fileLimits } from '../limits';
import { roleOfHeader } from './headerNames';
import { readMoment } from './moment';
import type { FileProblem } from './problems';
import { cutCells, isBlank, SPARE_ROWS, type Table, type TableRow } from './table';

const DELIMITERS = [',', ';', '\t', '|'];
const SEP_LINE = /^"?sep=([^\n"])"?[,;\t ]*\n/i;
const SAMPLE_LENGTH = 8000;
/** A spreadsheet's last row. Blank lines do not count as rows, but they have this limit. */
const MAX_LINES = 1_048_576;

/**
 * The delimiter that lays bare the most headers, dates and times. Counting fields, as Papa does,
 * is misled by title rows and decimal commas.
 */
function delimiterOf(text: string): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const scores = DELIMITERS.map((delimiter) => {
    const rows = Papa.parse<string[]>(sample, { delimiter, newline: '\n' }).data;
    const cells = rows.filter((row) => row.length > 1).flat();
    return cells.filter((cell) => roleOfHeader(cell) ?? readMoment(cell)).length;
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

function lineBreaksIn(text: string): number {
  let count = 0;
  for (let at = text.indexOf('\n'); at >= 0; at = text.indexOf('\n', at + 1)) count++;
  return count;
}

/** Reads a CSV file's text, or a table pasted from a spreadsheet. */
export function textTables(whole: string): Parsed<Table[], FileProblem> {
  if (whole.length > fileLimits.timesheetBytes) return refused('tooLarge');
  const lines = whole.replace(/^\ufeff+/, '').replace(/\r{1,2}\n|\r/g, '\n');
  if (lineBreaksIn(lines) > MAX_LINES) return refused('tooManyRows');
  const [sepLine = '', declared] = SEP_LINE.exec(lines) ?? [];
  const text = lines.slice(sepLine.length);

  const rows: TableRow[] = [];
  let line = sepLine ? 2 : 1;
  let cursor = 0;
  Papa.parse<string[]>(text, {
    delimiter: declared ?? delimiterOf(text),
    newline: '\n',
    step({ data, errors, meta }, parser) {
      const cells = cutCells(data, withoutFormulaGuard);
      // A bare quote, as in "סה"כ", is an error to Papa, which still reads the cell rightly.
      const broken = errors.length > 0 && data.some((cell) => cell.includes('\n'));
      if (!cells.every(isBlank)) rows.push({ line, cells, broken });
      line += lineBreaksIn(text.slice(cursor, meta.cursor));
      cursor = meta.cursor;
      if (rows.length > fileLimits.rows + SPARE_ROWS) parser.abort();
    },
  });
  if (rows.length > fileLimits.rows + SPARE_ROWS) return refused('tooManyRows');
  return rows.length === 0 ? refused('empty') : parsed([{ name: null, rows }]);
}
