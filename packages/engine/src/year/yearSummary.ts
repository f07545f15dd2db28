import type { Agorot, Instant, IsoDate, Month, RecordSet, Seconds } from '@shiftpay/records';

import { taxTableFor } from '../law/taxTables';
import { exact, fractionOf, rounded, type Exact } from '../money/exact';
import type { Payslip } from '../payslip/payslip';
import { payslipsOf } from '../payslip/payslips';
import { untilNow } from '../payslip/untilNow';
import { taxOn } from '../tax/incomeTax';
import { noMonths, withMonth, type TaxedPay } from '../tax/taxedPeriod';
import { taxTermsIn } from '../terms/inForce';
import { HOUR, monthFrom } from '../time/days';
import { dateAt } from '../time/jerusalem';

export interface Totals {
  gross: Agorot;
  net: Agorot;
  paidSeconds: Seconds;
}

export interface YearSummary extends Totals {
  /** All twelve, each with the payslips of the workplaces that paid in it. */
  months: (Totals & { month: Month; slips: Payslip[] })[];
  /** For an hour worked. Null with no hours. */
  effectiveRate: { gross: Agorot; net: Agorot } | null;
  /** The logged months that are over, taxed as one period. A negative refund is tax still due. */
  tax: { months: number; withheld: Agorot; due: Agorot; refund: Agorot } | null;
}

export function totalsOf(slips: readonly Totals[]): Totals {
  const sum = (name: keyof Totals) => slips.reduce((total, slip) => total + slip[name], 0);
  return { gross: sum('gross'), net: sum('net'), paidSeconds: sum('paidSeconds') };
}

/** Tax typed from a real payslip was withheld from that payslip's gross, not from ours. */
function taxedOn(records: RecordSet, slip: Payslip): TaxedPay & { withheld: Exact } {
  const typed = records.employerSlips.find(
    ({ workplaceId, month, incomeTax }) =>
      workplaceId === slip.workplaceId && month === slip.month && incomeTax !== null,
  );
  return {
    taxablePay: slip.taxablePay + exact((typed?.gross ?? slip.gross) - slip.gross),
    pension: exact(typed?.pension ?? slip.pension.amount),
    shiftPay: slip.basis.shiftPay,
    withheld: exact(typed?.incomeTax ?? slip.incomeTax.amount),
  };
}

/** A month that is not logged, or not over, earns no points here: its income may yet use them. */
function yearTax(
  records: RecordSet,
  months: YearSummary['months'],
  today: IsoDate,
): YearSummary['tax'] {
  const ended = months.filter(
    ({ slips }) => slips.length > 0 && slips.every(({ period }) => period.to < today),
  );
  const last = ended[ended.length - 1];
  if (!last) return null;
  let period = noMonths;
  let withheld = 0;
  for (const { month, slips } of ended) {
    const jobs = slips.map((slip) => taxedOn(records, slip));
    const sum = (name: keyof (typeof jobs)[number]) =>
      jobs.reduce((total, job) => total + job[name], 0n);
    period = withMonth(period, month, taxTermsIn(records.taxProfile, month), {
      taxablePay: sum('taxablePay'),
      pension: sum('pension'),
      shiftPay: sum('shiftPay'),
    });
    withheld += rounded(sum('withheld'));
  }
  const due = taxOn(period, taxTableFor(last.month)).figure.amount;
  return { months: period.months, withheld, due, refund: withheld - due };
}

/** Every workplace together, without shifts that are only planned. */
export function yearSummary(records: RecordSet, year: number, now: Instant): YearSummary {
  const worked = untilNow(records, now);
  const all = records.workplaces.flatMap(({ id }) =>
    payslipsOf(worked, id, monthFrom(year, 1), monthFrom(year, 12), now),
  );
  const months = Array.from({ length: 12 }, (_, index) => {
    const month = monthFrom(year, index + 1);
    const slips = all.filter((slip) => slip.month === month && !slip.empty);
    return { month, slips, ...totalsOf(slips) };
  });
  const totals = totalsOf(months);
  const hourly = (amount: Agorot) => rounded(fractionOf(exact(amount), HOUR, totals.paidSeconds));
  return {
    ...totals,
    months,
    effectiveRate:
      totals.paidSeconds === 0 ? null : { gross: hourly(totals.gross), net: hourly(totals.net) },
    tax: yearTax(records, months, dateAt(now)),
  };
}
