import { cleanTyped, parsed, refused, type Parsed } from '@shiftpay/engine';
import Papa from 'papaparse';

import { withoutFormulaGuard } from '../csv/formulaGuard';
import { fileLimits } from '../limits';
import { csvRows } from './csvRows';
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
const LINE_BREAK = /\r{0,2}\n|\r/;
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
function spacesAsTabs(line: string): string {
  if (!HOLDS_TIMES.test(line)) return line;
  return cleanTyped(line).replace(SPACED_RANGE, '$1-').split(' ').join('\t');
}

function lineBreaksIn(text: string): number {
  let count = 0;
  for (let at = text.indexOf('\n'); at >= 0; at = text.indexOf('\n', at + 1)) count++;
  return count;
}

/** Reads a CSV file's text, or a table pasted from a spreadsheet. */
export function textTables(whole: string): Parsed<Table[], FileProblem> {
  if (whole.length > fileLimits.timesheetBytes) return refused('tooLarge');
  // The last line's break leaves an empty one after it.
  const lines = whole.replace(/^\ufeff+/, '').split(LINE_BREAK, MAX_LINES + 2);
  if (lines.length > MAX_LINES + 1) return refused('tooManyRows');
  if (lines.some(({ length }) => length > MAX_LINE_LENGTH)) return refused('notATable');
  const joined = lines.join('\n');
  const [sepLine = '', declared] = SEP_LINE.exec(joined) ?? [];
  const body = joined.slice(sepLine.length);
  const delimiter = declared ?? delimiterOf(body.trimStart());
  const text = delimiter ? body : body.split('\n').map(spacesAsTabs).join('\n');

  const rows: TableRow[] = [];
  let line = sepLine ? 2 : 1;
  for (const { fields, source, broken } of csvRows(text, delimiter ?? '\t')) {
    const cells = cutCells(fields, withoutFormulaGuard);
    if (!cells.every(isBlank)) rows.push({ line, cells, broken });
    if (rows.length > MAX_ROWS) return refused('tooManyRows');
    line += lineBreaksIn(source);
  }
  return rows.length === 0 ? refused('empty') : parsed([{ name: null, rows }]);
}
