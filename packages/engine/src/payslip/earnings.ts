import type { Month, Terms } from '@shiftpay/records';

import { absenceLines } from '../absences/absenceLines';
import type { Figure } from '../figures/figure';
import { wageOf } from '../hours/wages';
import type { Segment, WorkDay } from '../hours/workDay';
import { exact, type Exact } from '../money/exact';
import { HOUR, type Day } from '../time/days';
import { timeOfDayAt } from '../time/jerusalem';
import { hoursLines } from './hoursLines';
import { recurringLines, shiftItemLines } from './items';
import type { Ledger } from './ledger';
import { daysPaidIn, oneADate, payDaysOf, periodOf } from './payMonth';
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
  gross: Exact;
  regularPay: Exact;
}

/** With `from`, only what the month earns from that day on. */
export function earningsIn(ledger: Ledger, month: Month, from: Day = -Infinity): Earnings {
  const { job } = ledger;
  const wholeMonth = payDaysOf(job.workplace, month);
  const payDays = { first: Math.max(wholeMonth.first, from), end: wholeMonth.end };
  const workDays = daysPaidIn(ledger.workDays, wholeMonth).filter(({ day }) => day >= from);
  const dates = oneADate(workDays);
  const terms = workDays[workDays.length - 1]?.terms ?? job.termsOn(payDays.end - 1);

  const absences = absenceLines(ledger, month, payDays);
  const empty = workDays.length === 0 && absences.length === 0;
  const hours = hoursLines(workDays);
  const travel = travelLines(dates, terms);
  const tips = tipLines(workDays);
  const oneOff = shiftItemLines(workDays);
  const recurring = recurringLines(empty ? [] : ledger.recurringItems, dates, periodOf(payDays));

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
    additions: [...oneOff.additions, ...recurring.additions, ...tips.additions],
    deductions: [...oneOff.deductions, ...recurring.deductions, ...tips.deductions],
    gross:
      hours.total + wageItems + exact(totalOf(travel) + totalOf(oneOff.additions) + recuperation),
    regularPay: hours.regular + wageItems,
  };
}

/** Pay for second shifts (7 hours from 14:00 on) and third shifts (6 hours through the night). */
export function laterShiftPay(workDays: readonly WorkDay[]): Exact {
  const later: Segment[] = [];
  for (const { shifts } of workDays) {
    for (const { start, end, segments } of shifts) {
      const time = timeOfDayAt(start);
      const third = (time >= 21 * HOUR || time < 2 * HOUR) && end - start >= 6 * HOUR;
      if (third || (time >= 14 * HOUR && end - start >= 7 * HOUR)) later.push(...segments);
    }
  }
  return wageOf(later);
}
