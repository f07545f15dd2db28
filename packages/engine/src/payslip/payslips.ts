import type { Instant, IsoDate, Month, RecordSet, Workplace } from '@shiftpay/records';

import { workplaceIn } from '../hours/job';
import { shiftsByWorkplace } from '../hours/rateDays';
import { greatest, type Exact } from '../money/exact';
import { addDays, addMonths } from '../time/days';
import { dateAt } from '../time/jerusalem';
import { assemblePayslip, earningsIn, type TaxContext } from './assemble';
import { ledgerOf, ledgerOver, type Ledger } from './ledger';
import { payMonthOf } from './payMonth';
import type { Payslip } from './payslip';
import { firstMonthNeeded, payslipRange, usesYearToDate } from './range';
import { yearAfter, yearOpens } from './yearToDate';

function mainJobGrossOf(
  { records, job }: Ledger,
  from: Month,
  to: Month,
): TaxContext['mainJobGross'] {
  let others: Ledger[] | undefined;
  return (month) => {
    others ??= records.workplaces
      .filter((workplace) => workplace !== job.workplace)
      .map((workplace) =>
        ledgerOf(records, workplace.id, payslipRange(records, workplace, from, to), job.now),
      );
    return others
      .map((ledger) => earningsIn(ledger, month))
      .reduce(
        (most: Exact, { terms, gross }) =>
          terms.taxRole === 'main' ? greatest(most, gross) : most,
        0n,
      );
  };
}

/** Each month's payslip, with what its tax took from other months and other jobs. */
export function* runPayslips(
  ledger: Ledger,
  from: Month,
  to: Month,
): Generator<{ slip: Payslip; context: TaxContext }> {
  const { records, job } = ledger;
  const first = firstMonthNeeded(job.workplace, from);
  const mainJobGross = mainJobGrossOf(ledger, first, to);
  let earlier = usesYearToDate(job.workplace) ? yearOpens : null;
  for (let month = first; month <= to;) {
    const context = { earlier, mainJobGross };
    const slip = assemblePayslip(ledger, month, context);
    if (month >= from) yield { slip, context };
    month = addMonths(month, 1);
    earlier &&= yearAfter(records, job.workplace, earlier, slip, month);
  }
}

export function ledgerFor(
  records: RecordSet,
  workplaceId: string,
  from: Month,
  to: Month,
  now: Instant,
): Ledger {
  const range = payslipRange(records, workplaceIn(records, workplaceId), from, to);
  return ledgerOf(records, workplaceId, range, now);
}

/** One payslip for each month from `from` to `to`, empty ones too. See `shiftRangeFor`. */
export function payslipsOf(
  records: RecordSet,
  workplaceId: string,
  from: Month,
  to: Month,
  now: Instant,
): Payslip[] {
  return Array.from(
    runPayslips(ledgerFor(records, workplaceId, from, to, now), from, to),
    ({ slip }) => slip,
  );
}

export function payslipOf(
  records: RecordSet,
  workplaceId: string,
  month: Month,
  now: Instant,
): Payslip {
  const [slip] = payslipsOf(records, workplaceId, month, month, now);
  if (!slip) throw new Error(`Not a month: ${month}`);
  return slip;
}

export function loggedMonths(
  records: RecordSet,
  workplace: Workplace,
): { from: Month; to: Month } | null {
  let first = Infinity;
  let last = -Infinity;
  for (const { workplaceId, start } of records.shifts) {
    if (workplaceId !== workplace.id) continue;
    if (start < first) first = start;
    if (start > last) last = start;
  }
  // The last night may be paid in the month after it.
  const dates: IsoDate[] = first > last ? [] : [dateAt(first), addDays(dateAt(last), 1)];
  for (const absence of records.absences) {
    if (absence.workplaceId === workplace.id) dates.push(absence.from, absence.to);
  }
  const [from, to] = [dates.sort()[0], dates[dates.length - 1]];
  return from && to ? { from: payMonthOf(workplace, from), to: payMonthOf(workplace, to) } : null;
}

/** Every month with something logged. It yields a workplace at a time, so that only one is held in memory. */
export function* everyPayslip(records: RecordSet, now: Instant): Generator<Payslip> {
  const shiftsOf = shiftsByWorkplace(records.shifts, 0, now);
  for (const workplace of records.workplaces) {
    const own = shiftsOf(workplace.id);
    const months = loggedMonths(
      { ...records, shifts: [...own.shifts.slice(0, 1), ...own.shifts.slice(-1)] },
      workplace,
    );
    if (!months) continue;
    const ledger = ledgerOver(records, workplace.id, own, now);
    for (const { slip } of runPayslips(ledger, months.from, months.to)) if (!slip.empty) yield slip;
  }
}
