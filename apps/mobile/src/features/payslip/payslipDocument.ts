import {
  dateAt,
  hoursText,
  pricedShifts,
  type Figure,
  type Payslip,
  type PricedShift,
} from '@shiftpay/engine';

import type { DocumentModel, Row, Table } from '../../documents';
import { dateText, inOrder, money, timeText } from '../../messages/format';
import { t } from '../../messages/he';
import { ratesText } from '../../pay/ratesText';
import { deductedLines, earnedLines, inputsText, lineLabel } from './lineText';

function linesTable(
  title: string,
  figures: Figure[],
  total: [label: string, amount: number],
): Table {
  return {
    kind: 'table',
    columns: [
      { label: title, width: 4 },
      { label: t.pdf.amount, width: 1, numeric: true },
    ],
    rows: [
      ...figures.map((figure) => ({
        cells: [lineLabel(figure), money(figure.amount)],
        note: inputsText(figure) || undefined,
      })),
      { cells: [total[0], money(total[1])], total: true },
    ],
  };
}

function attendanceRow({ rated }: PricedShift): Row {
  const times = inOrder(`${timeText(rated.start)}–${timeText(rated.end)}`);
  return {
    cells: [dateText(dateAt(rated.start)), times, ratesText(rated), hoursText(rated.paidSeconds)],
  };
}

export function payslipDocument(slip: Payslip): DocumentModel {
  const subtitle = `${slip.workplaceName} · ${t.month(slip.month)}`;
  const notes = [
    slip.locationMissing && t.location.missing,
    slip.futureShifts > 0 && t.payslip.future(slip.futureShifts),
    slip.hasRunningShift && t.shift.running,
    ...slip.warnings
      .filter(({ id }) => id === 'overlap')
      .map(({ date }) => `${dateText(date)}: ${t.warnings.overlap}`),
    t.disclaimer,
  ];
  return {
    fileName: `${t.pdf.payslip} ${slip.month}`,
    language: 'he',
    direction: 'rtl',
    footer: t.payslip.rates(slip.ratesYear),
    sheets: [
      {
        title: t.pdf.payslip,
        subtitle,
        blocks: [
          {
            kind: 'figures',
            items: [
              { label: t.payslip.hours, value: hoursText(slip.paidSeconds) },
              { label: t.payslip.gross, value: money(slip.gross) },
              { label: t.payslip.net, value: money(slip.net), emphasis: true },
            ],
          },
          linesTable(t.pdf.earned, earnedLines(slip), [t.payslip.gross, slip.gross]),
          linesTable(t.pdf.deducted, deductedLines(slip), [t.payslip.net, slip.net]),
          ...notes
            .filter((text) => text !== false)
            .map((text) => ({ kind: 'paragraph' as const, text, muted: true })),
        ],
      },
      {
        title: t.pdf.attendance,
        subtitle,
        blocks: [
          {
            kind: 'table',
            columns: [
              { label: t.shift.date, width: 2 },
              { label: t.pdf.times, width: 2 },
              { label: t.pdf.byRate, width: 6 },
              { label: t.payslip.hours, width: 1, numeric: true },
            ],
            rows: pricedShifts(slip.workDays).map(attendanceRow),
          },
        ],
      },
    ],
  };
}
