import type { Instant, Month, RecordSet } from '@shiftpay/records';

import { workplaceIn } from '../hours/job';
import { greatest, type Exact } from '../money/exact';
import { addMonths } from '../time/days';
import { assemblePayslip, earningsIn, type TaxContext } from './assemble';
import { ledgerOf, type Ledger } from './ledger';
import type { Payslip } from './payslip';
import { firstMonthNeeded, payslipRange, usesYearToDate } from './range';
import { yearAfter, yearOpens } from './yearToDate';

function mainJobGrossOf(
  { records, job }: Ledger,
  from: Month,
  to: Month,
): TaxContext['mainJobGross'] {
  let others: Ledger[] | undefined;
  const known: Record<Month, Exact> = {};
  return (month) => {
    others ??= records.workplaces
      .filter((workplace) => workplace !== job.workplace)
      .map((workplace) =>
        ledgerOf(records, workplace.id, payslipRange(records, workplace, from, to), job.now),
      );
    return (known[month] ??= others
      .map((ledger) => earningsIn(ledger, month))
      .reduce(
        (most: Exact, { terms, gross }) =>
          terms.taxRole === 'main' ? greatest(most, gross) : most,
        0n,
      ));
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
