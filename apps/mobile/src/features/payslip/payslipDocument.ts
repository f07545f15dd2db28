import {
  dateAt,
  dayNameOn,
  pricedShifts,
  totalOf,
  type Figure,
  type Payslip,
} from '@shiftpay/engine';
import type { Absence, Agorot } from '@shiftpay/records';

import type { DocumentModel, Row, Sheet, Table } from '../../documents';
import { direction, language, t } from '../../messages';
import {
  dateRange,
  dateText,
  hours,
  joined,
  money,
  monthText,
  ownText,
  percent,
  shortDayText,
  timeRange,
} from '../../messages/format';
import { hoursByRate, inWholeMinutes } from '../../pay/hourParts';
import {
  deductedLines,
  earnedLines,
  lineLabel,
  warningText,
  workingText,
} from '../../pay/lineText';

const totalRow = (label: string, amount: Agorot): Row => ({
  cells: [label, '', money(amount)],
  total: true,
});

function linesTable(title: string, figures: Figure[], total: string, ...more: Row[]): Table {
  return {
    kind: 'table',
    columns: [
      { label: title, width: 2.3 },
      { label: t('pdf.working'), width: 5 },
      { label: t('item.amount'), width: 1.3, numeric: true },
    ],
    rows: [
      ...figures.map((figure) => ({
        cells: [lineLabel(figure), workingText(figure), money(figure.amount)],
      })),
      totalRow(total, totalOf(figures)),
      ...more,
    ],
  };
}

/** What a payslip says of itself, on screen and on paper. */
export function slipNotes(slip: Payslip): string[] {
  return [
    slip.futureShifts > 0 && t('payslip.future', { count: slip.futureShifts }),
    slip.hasRunningShift && t('payslip.running'),
    t('payslip.rates', { year: slip.ratesYear }),
    t(`payslip.taxedAs.${slip.terms.taxRole}`),
  ].filter((note) => note !== false);
}

function shiftsTable(slip: Payslip): Table {
  const shifts = pricedShifts(slip.workDays);
  const rates = [...new Set(slip.hours.map(({ payRate }) => payRate))].sort((a, b) => a - b);
  const cell = (seconds = 0) => (seconds === 0 ? '' : hours(seconds));
  const atRate = (rate: number) =>
    inWholeMinutes(slip.hours).reduce(
      (sum, line) => sum + (line.payRate === rate ? line.seconds : 0),
      0,
    );
  const rows = shifts.map(({ rated, workDay }) => {
    const byRate = inWholeMinutes(hoursByRate(rated));
    const named = dayNameOn(workDay.date);
    const remarks = joined(workDay.night && t('shift.night'), named && t(`days.${named}`));
    return {
      cells: [
        shortDayText(dateAt(rated.start)),
        timeRange(rated),
        remarks,
        cell(rated.end - rated.start - rated.paidSeconds),
        ...rates.map((rate) => cell(byRate.find((line) => line.rate === rate)?.seconds)),
        hours(rated.paidSeconds),
      ],
    };
  });
  const columns = [
    { label: t('date'), width: 1.3 },
    { label: t('pdf.times'), width: 1.8 },
    { label: '', width: 1.6 },
    ...[t('pdf.break'), ...rates.map(percent), t('pdf.total')].map((label) => ({
      label,
      width: 1.1,
      numeric: true,
    })),
  ];
  const total = {
    cells: [
      t('pdf.total'),
      t('count.shifts', { count: shifts.length }),
      '',
      '',
      ...rates.map((rate) => cell(atRate(rate))),
      hours(slip.paidSeconds),
    ],
    total: true,
  };
  return { kind: 'table', columns, rows: shifts.length > 0 ? [...rows, total] : [] };
}

function absencesTable(slip: Payslip, absences: readonly Absence[]): Table {
  const rows = absences
    .filter(
      ({ id, type }) =>
        type !== 'recuperation' && slip.absences.some(({ absenceId }) => absenceId === id),
    )
    .sort((a, b) => a.from.localeCompare(b.from))
    .map(({ type, from, to }) => ({ cells: [t(`absence.${type}`), dateRange(from, to)] }));
  const columns = [
    { label: t('pdf.absences'), width: 1 },
    { label: t('pdf.dates'), width: 3 },
  ];
  return { kind: 'table', columns, rows };
}

export function payslipDocument(slip: Payslip, absences: readonly Absence[]): DocumentModel {
  const subtitle = joined(
    ownText(slip.workplaceName),
    monthText(slip.month),
    dateRange(slip.period.from, slip.period.to),
  );
  const overlaps = slip.warnings
    .filter(({ id }) => id === 'overlap')
    .map((warning) => `${dateText(warning.date)}: ${warningText(warning)}.`);
  const notes = [
    ...(slip.locationMissing ? [t('location.missing')] : []),
    ...overlaps,
    ...slipNotes(slip),
  ];
  const figures = [
    { label: t('pdf.daysWorked'), value: String(slip.daysWorked) },
    { label: t('payslip.hours'), value: hours(slip.paidSeconds) },
    { label: t('payslip.gross'), value: money(slip.gross) },
    { label: t('payslip.net'), value: money(slip.net), emphasis: true },
  ];
  const payslip: Sheet = {
    title: t('pdf.payslip'),
    subtitle,
    blocks: [
      { kind: 'figures', items: figures },
      linesTable(t('payslip.earned'), earnedLines(slip), t('payslip.gross')),
      linesTable(
        t('payslip.deducted'),
        deductedLines(slip),
        t('payslip.allDeducted'),
        totalRow(t('payslip.net'), slip.net),
      ),
      { kind: 'paragraph', text: notes.join(' '), muted: true },
      { kind: 'paragraph', text: t('disclaimer'), muted: true },
    ],
  };
  const tables = [shiftsTable(slip), absencesTable(slip, absences)].filter(
    ({ rows }) => rows.length > 0,
  );
  const attendance: Sheet = {
    title: t('pdf.attendance'),
    subtitle,
    blocks: [...tables, { kind: 'paragraph', text: t('pdf.signature') }],
  };
  return {
    fileName: `${t('pdf.payslip')} ${slip.month} ${slip.workplaceName}`,
    language: language(),
    direction: direction(),
    footer: t('pdf.footer', { year: slip.ratesYear }),
    sheets: tables.length > 0 ? [payslip, attendance] : [payslip],
  };
}
