import {
  everyPayslip,
  amountText,
  dateAt,
  hoursText,
  payslipOf,
  type Payslip,
  type Warning,
} from '@shiftpay/engine';
import type { Month, RecordSet } from '@shiftpay/records';
import { payslipRowOf } from '@shiftpay/sheets/payslip-row';

import type { Input } from '../input/loadRecords';
import type { PrintedPayslip } from './payslipOutput';

const warningTexts: Record<Warning['id'], string> = {
  overlap: 'overlapping shifts both count in full',
  absenceOnWorkDay: 'an absence falls on a day with a shift',
  belowMinimumWage: 'the hourly rate is below the minimum wage',
  longDay: 'the work day is longer than the legal limit',
  shortRestBetweenDays: 'the rest between work days is too short',
  weeklyOvertime: "the week's overtime passes the legal limit",
  tooManyNights: 'too many nights in two weeks',
  shortWeeklyRest: 'the weekly rest is shorter than the law gives',
  youthLongDay: 'the day is too long for a worker under 18',
  youthLongWeek: 'the week is too long for a worker under 18',
  youthNight: 'night work under the age of 18',
  youthRestDay: 'work in the weekly rest under the age of 18',
};

function warningText({ id, date, measure }: Warning): string {
  if (!measure) return `${date}: ${warningTexts[id]}`;
  const text = { agorot: amountText, seconds: hoursText, count: String }[measure.unit];
  return `${date}: ${warningTexts[id]} (${text(measure.found)} against ${text(measure.limit)})`;
}

function notes(slip: Payslip, { shifts }: RecordSet): string[] {
  const running =
    slip.hasRunningShift &&
    shifts.find(({ end, workplaceId }) => end === null && workplaceId === slip.workplaceId);
  return [
    ...(slip.locationMissing
      ? ['no locality is set, so Sabbath and holiday rates are missing']
      : []),
    ...(running ? [`${dateAt(running.start)}: the clock still runs, and counts until now`] : []),
  ];
}

export function printedPayslips({ records, workplaces }: Input, month?: Month): PrintedPayslip[] {
  const now = Math.floor(Date.now() / 1000);
  const wanted = new Set(workplaces.map(({ id }) => id));
  const slips = month
    ? [...wanted].map((id) => payslipOf(records, id, month, now))
    : everyPayslip(records, now);
  const printed: PrintedPayslip[] = [];
  for (const slip of slips) {
    if (slip.empty || !wanted.has(slip.workplaceId)) continue;
    const warnings = [...notes(slip, records), ...slip.warnings.map(warningText)];
    printed.push({ ...payslipRowOf(slip), warnings });
  }
  return printed;
}
