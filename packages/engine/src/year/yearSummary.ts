import type { Agorot, Instant, Month, RecordSet, Seconds } from '@shiftpay/records';

import { taxTableFor } from '../law/taxTables';
import { exact, fractionOf, rounded, type Exact } from '../money/exact';
import type { Payslip } from '../payslip/payslip';
import { payslipsOf } from '../payslip/payslips';
import { untilNow } from '../payslip/preview';
import { incomeTax } from '../tax/incomeTax';
import { HOUR, monthFrom } from '../time/days';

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
  /** The logged months taxed as one period. A negative refund is tax still due. */
  tax: { months: number; withheld: Agorot; due: Agorot; refund: Agorot } | null;
}

export function totalsOf(slips: readonly Totals[]): Totals {
  const sum = (name: keyof Totals) => slips.reduce((total, slip) => total + slip[name], 0);
  return { gross: sum('gross'), net: sum('net'), paidSeconds: sum('paidSeconds') };
}

/** A month that is not logged earns no points here: its income is unknown, and may have used them. */
function yearTax(records: RecordSet, months: YearSummary['months']): YearSummary['tax'] {
  const firsts = months.flatMap(({ slips }) => slips.slice(0, 1));
  const last = firsts[firsts.length - 1];
  if (!last) return null;
  const slips = months.flatMap((month) => month.slips);
  const sum = (amount: (slip: Payslip) => Exact) =>
    slips.reduce((total, slip) => total + amount(slip), 0n);
  const typedTax = ({ workplaceId, month }: Payslip) =>
    records.employerSlips.find(
      (typed) => typed.workplaceId === workplaceId && typed.month === month,
    )?.incomeTax;
  const withheld = rounded(sum((slip) => exact(typedTax(slip) ?? slip.incomeTax.amount)));
  const earlier = {
    count: firsts.length - 1,
    taxablePay: sum((slip) => slip.taxablePay),
    pension: sum((slip) => exact(slip.pension.amount)),
    shiftPay: sum((slip) => slip.basis.shiftPay),
    creditPoints: firsts
      .slice(0, -1)
      .reduce((total, { basis }) => total + basis.taxTerms.creditPoints, 0),
    incomeTaxPaid: 0,
  };
  const input = {
    ...last.basis,
    shiftPay: 0n,
    terms: { ...last.terms, taxRole: 'main' as const },
    earlier,
  };
  const due = incomeTax(input, taxTableFor(last.month), 0n, 0n).figure.amount;
  return { months: firsts.length, withheld, due, refund: withheld - due };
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
    tax: yearTax(records, months),
  };
}
