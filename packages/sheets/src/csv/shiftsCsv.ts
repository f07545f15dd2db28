import { dateAt, decimalHoursText, decimalText } from '@shiftpay/engine';
import Papa from 'papaparse';

import { breakMinutesOf, shiftHeaders, type ShiftRow } from '../shiftRow';
import { FORMULA_START } from './formulaGuard';
import { endText, startText } from './shiftTimes';

export type { ShiftRow };

/** One row a shift, oldest first. The byte-order mark makes Excel read the Hebrew as UTF-8. */
export function shiftsCsv(rows: readonly ShiftRow[]): string {
  const records = [...rows]
    .sort((a, b) => a.shift.start - b.shift.start)
    .map(({ workplace, shift, paidSeconds, gross }) => [
      workplace,
      dateAt(shift.start),
      startText(shift.start),
      shift.end === null ? '' : endText(shift.start, shift.end),
      breakMinutesOf(shift),
      decimalHoursText(paidSeconds),
      decimalText(gross),
      shift.note,
    ]);
  const table = Papa.unparse([Object.values(shiftHeaders), ...records], {
    escapeFormulae: FORMULA_START,
    // A spreadsheet that also splits on these must not find a formula after one.
    quotes: (value: unknown) => /[;\t]/.test(String(value)),
  });
  return `\ufeff${table}\r\n`;
}
