import { cleanTyped, parsed, refused, type Parsed } from '@shiftpay/engine';
import Papa from 'papaparse';

import { withoutFormulaGuard } from '../csv/formulaGuard';
import { fileLimits } from '../limits';
import { roleOfHeader } from './headerNames';
import { readMoment } from './moment';
import type { FileProblem } from './problems';
import {
  cutCells,
  isBlank,
  MAX_LINE_LENGTH,
  MAX_LINES,
  MAX_ROWS,
  type Table,
  type TableRow,
} from './table';

const DELIMITERS = [',', ';', '\t', '|'];
const SEP_LINE = /^"?sep=([^\n"])"?[,;\t ]*\n/i;
const HOLDS_TIMES = /\d:\d| \d{1,4} ?[-–] ?\d{1,4}(?: |$)/;
const SPACED_RANGE = /( [\d:]{1,8}) ?- ?(?=\d)/g;
const SAMPLE_LENGTH = 8000;

/**
 * The delimiter that lays bare the most headers, dates and times. Counting fields, as Papa does,
 * is misled by title rows and decimal commas.
 */
function delimiterOf(text: string): string | undefined {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const scores = DELIMITERS.map((delimiter) => {
    const rows = Papa.parse<string[]>(sample, { delimiter, newline: '\n' }).data;
    const cells = rows.filter((row) => row.length > 1).flat();
    return cells.filter((cell) => roleOfHeader(cell) ?? readMoment(cell)).length;
  });
  return DELIMITERS[scores.indexOf(Math.max(1, ...scores))];
}

/**
 * A list from a notes app or a PDF has only spaces. A header's own words cannot be told from its
 * columns, so it is left whole, and the worker points at them.
 */
function spacesAsTabs(text: string): string {
  const split = (line: string): string =>
    cleanTyped(line).replace(SPACED_RANGE, '$1-').replace(/ /g, '\t');
  return text.replace(/.+/g, (line) => (HOLDS_TIMES.test(line) ? split(line) : line));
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
  if (lines.split('\n').some(({ length }) => length > MAX_LINE_LENGTH)) return refused('notATable');
  const [sepLine = '', declared] = SEP_LINE.exec(lines) ?? [];
  const body = lines.slice(sepLine.length);
  const delimiter = declared ?? delimiterOf(body.trimStart());
  const text = delimiter ? body : spacesAsTabs(body);

  const rows: TableRow[] = [];
  let line = sepLine ? 2 : 1;
  let cursor = 0;
  Papa.parse<string[]>(text, {
    delimiter: delimiter ?? '\t',
    newline: '\n',
    step({ data, errors, meta }, parser) {
      const cells = cutCells(data, withoutFormulaGuard);
      // A bare quote, as in "סה"כ", is an error to Papa, which still reads the cell rightly.
      const unclosed = errors.some(({ code }) => code === 'MissingQuotes');
      const broken = unclosed || (errors.length > 0 && data.some((cell) => cell.includes('\n')));
      if (!cells.every(isBlank)) rows.push({ line, cells, broken });
      line += lineBreaksIn(text.slice(cursor, meta.cursor));
      cursor = meta.cursor;
      if (rows.length > MAX_ROWS) parser.abort();
    },
  });
  if (rows.length > MAX_ROWS) return refused('tooManyRows');
  return rows.length === 0 ? refused('empty') : parsed([{ name: null, rows }]);
}
