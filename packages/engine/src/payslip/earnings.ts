import type { Agorot, Month, Terms } from '@shiftpay/records';

import type { Figure } from '../figures/figure';
import type { WorkDay } from '../hours/workDay';
import { exact, type Exact } from '../money/exact';
import type { Day } from '../time/days';
import { hoursLines } from './hoursLines';
import { NO_ITEMS, recurringLines, shiftItemLines } from './items';
import { daysPaidIn, oneADate } from './lastNight';
import type { Ledger } from './ledger';
import { payDaysOf, periodOf, type PayDays } from './payMonth';
import { totalOf, type HoursLine } from './payslip';
import { shiftTotals, type ShiftTotals } from './shiftTotals';
import { NO_TIPS, tipLines } from './tips';
import { travelLines } from './travel';

/** A month before tax. */
export interface Earnings {
  empty: boolean;
  payDays: PayDays;
  terms: Terms;
  workDays: WorkDay[];
  totals: ShiftTotals;
  daysWorked: number;
  hours: HoursLine[];
  absences: Figure[];
  travel: Figure[];
  additions: Figure[];
  deductions: Figure[];
  /** The sum of the rounded lines. */
  shownGross: Agorot;
  gross: Exact;
  regularPay: Exact;
}

/** The month's work, together with these absences. With `from`, only its work from that day on. */
export function earningsWith(
  ledger: Ledger,
  month: Month,
  absences: Figure[],
  from?: Day,
): Earnings {
  const { job, recurringItems } = ledger;
  const payDays = payDaysOf(job.workplace, month);
  const paid = daysPaidIn(ledger, payDays);
  const workDays = from === undefined ? paid : paid.filter(({ day }) => day >= from);
  const dates = oneADate(workDays);
  const terms = workDays[workDays.length - 1]?.terms ?? job.termsOn(payDays.end - 1);

  const empty = workDays.length === 0 && absences.length === 0;
  const totals = shiftTotals(workDays, job.now);
  const hours = hoursLines(workDays);
  const travel = travelLines(dates, terms);
  const tips = totals.tips === 0 ? NO_TIPS : tipLines(workDays);
  const oneOff = totals.items === 0 ? NO_ITEMS : shiftItemLines(workDays);
  const recurring =
    empty || recurringItems.length === 0
      ? NO_ITEMS
      : recurringLines(recurringItems, dates, periodOf(payDays, from));

  const additions = oneOff.additions.concat(recurring.additions, tips.additions);
  const recuperation = totalOf(absences.filter(({ id }) => id === 'recuperationPay'));
  const absencePay = totalOf(absences);
  const travelPay = totalOf(travel);
  const wageItems = exact(totalOf(recurring.additions) + absencePay - recuperation) + tips.total;
  return {
    empty,
    payDays,
    terms,
    workDays,
    totals,
    daysWorked: dates.length,
    hours: hours.lines,
    absences,
    travel,
    additions,
    deductions: oneOff.deductions.concat(recurring.deductions, tips.deductions),
    shownGross: totalOf(hours.lines) + absencePay + travelPay + totalOf(additions),
    gross: hours.total + wageItems + exact(travelPay + totalOf(oneOff.additions) + recuperation),
    regularPay: hours.regular + wageItems,
  };
}
