import type { Agorot, Month, Terms } from '@shiftpay/records';

import type { Figure } from '../figures/figure';
import type { WorkDay } from '../hours/workDay';
import { exact, type Exact } from '../money/exact';
import type { Day } from '../time/days';
import { hoursLines } from './hoursLines';
import { recurringLines, shiftItemLines } from './items';
import { daysPaidIn, oneADate } from './lastNight';
import type { Ledger } from './ledger';
import { payDaysOf, periodOf } from './payMonth';
import { totalOf, type HoursLine } from './payslip';
import { tipLines } from './tips';
import { travelLines } from './travel';

/** A month before tax. */
export interface Earnings {
  empty: boolean;
  terms: Terms;
  workDays: WorkDay[];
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
  from: Day = -Infinity,
): Earnings {
  const { job } = ledger;
  const wholeMonth = payDaysOf(job.workplace, month);
  const payDays = { first: Math.max(wholeMonth.first, from), end: wholeMonth.end };
  const workDays = daysPaidIn(ledger.workDays, wholeMonth).filter(({ day }) => day >= from);
  const dates = oneADate(workDays);
  const terms = workDays[workDays.length - 1]?.terms ?? job.termsOn(payDays.end - 1);

  const empty = workDays.length === 0 && absences.length === 0;
  const hours = hoursLines(workDays);
  const travel = travelLines(dates, terms);
  const tips = tipLines(workDays);
  const oneOff = shiftItemLines(workDays);
  const recurring = recurringLines(empty ? [] : ledger.recurringItems, dates, periodOf(payDays));

  const additions = oneOff.additions.concat(recurring.additions, tips.additions);
  const recuperation = totalOf(absences.filter(({ id }) => id === 'recuperationPay'));
  const wageItems =
    exact(totalOf(recurring.additions) + totalOf(absences) - recuperation) + tips.total;
  return {
    empty,
    terms,
    workDays,
    daysWorked: dates.length,
    hours: hours.lines,
    absences,
    travel,
    additions,
    deductions: oneOff.deductions.concat(recurring.deductions, tips.deductions),
    shownGross: totalOf(hours.lines) + totalOf(absences) + totalOf(travel) + totalOf(additions),
    gross:
      hours.total + wageItems + exact(totalOf(travel) + totalOf(oneOff.additions) + recuperation),
    regularPay: hours.regular + wageItems,
  };
}
