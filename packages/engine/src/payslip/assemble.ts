import type { Month } from '@shiftpay/records';

import { absenceLines } from '../absences/absenceLines';
import { followsSky } from '../calendar/restWindows';
import type { WorkDay } from '../hours/workDay';
import type { Exact } from '../money/exact';
import { warningsFor } from '../rights/warnings';
import type { DeductionInput, EarlierMonths } from '../tax/deductionInput';
import { deductionsFor } from '../tax/deductions';
import { taxTermsIn } from '../terms/inForce';
import { HOUR, dayOfDate, type Day } from '../time/days';
import { overlaps } from '../time/interval';
import { dayAt, instantOn } from '../time/jerusalem';
import { earningsWith, type Earnings } from './earnings';
import { laterShiftPay } from './laterShifts';
import type { Ledger } from './ledger';
import { periodOf } from './payMonth';
import { totalOf, withheldLines, type Payslip } from './payslip';

export interface TaxContext {
  earlier: EarlierMonths | null;
  mainJobGross: (month: Month) => Exact;
}

/** With `from`, only what the month earns from that day on. */
export function earningsIn(ledger: Ledger, month: Month, from?: Day): Earnings {
  return earningsWith(ledger, month, absenceLines(ledger, month, from), from);
}

function pensionablePay(
  ledger: Ledger,
  month: Month,
  whole: Earnings,
): DeductionInput['pensionable'] {
  const { workplace } = ledger.job;
  const { first, end } = whole.payDays;
  const from = workplace.pensionStart === null ? first : dayOfDate(workplace.pensionStart);
  if (from >= end) return { gross: 0n, regularPay: 0n };
  const { gross, regularPay } = from <= first ? whole : earningsIn(ledger, month, from);
  return { gross, regularPay };
}

/** Anywhere in the country, a rest day lies between 15:00 on its eve and 22:00. */
function mayTouchSkyWindow(workDay: WorkDay): boolean {
  for (let day = workDay.day; day <= dayAt(workDay.end) + 1; day++) {
    const widest = { start: instantOn(day - 1, 15 * HOUR), end: instantOn(day, 22 * HOUR) };
    if (followsSky(day, workDay.terms) && overlaps(widest, workDay)) return true;
  }
  return workDay.terms.weeklyRest.mode === '36h' && followsSky(workDay.day - 1, workDay.terms);
}

export function assemblePayslip(ledger: Ledger, month: Month, context: TaxContext): Payslip {
  const { job, records } = ledger;
  const earnings = earningsIn(ledger, month);
  const { payDays, terms, workDays, totals, hours, absences, travel, additions, deductions } =
    earnings;
  const coordinated = terms.taxRole !== 'main' && terms.insuranceCoordinated;
  const basis: DeductionInput = {
    month,
    gross: earnings.gross,
    regularPay: earnings.regularPay,
    pensionable: pensionablePay(ledger, month, earnings),
    shiftPay: terms.shiftCredit ? laterShiftPay(workDays) : 0n,
    mainJobGross: coordinated ? context.mainJobGross(month) : 0n,
    terms,
    taxTerms: taxTermsIn(records.taxProfile, month),
    birthDate: records.taxProfile.birthDate,
    earlier: terms.yearToDateTax && !earnings.empty ? context.earlier : null,
  };
  const withheld = deductionsFor(basis);
  const gross = earnings.shownGross;
  return {
    workplaceId: job.workplace.id,
    workplaceName: job.workplace.name,
    month,
    period: periodOf(payDays),
    terms,
    empty: earnings.empty,
    workDays,
    paidSeconds: totals.paidSeconds,
    daysWorked: earnings.daysWorked,
    hours,
    absences,
    travel,
    additions,
    gross,
    ratesYear: withheld.ratesYear,
    taxablePay: withheld.taxablePay,
    incomeTax: withheld.incomeTax,
    nationalInsurance: withheld.nationalInsurance,
    healthTax: withheld.healthTax,
    pension: withheld.pension,
    studyFund: withheld.studyFund,
    deductions,
    net: gross - totalOf(withheldLines(withheld)) - totalOf(deductions),
    futureShifts: totals.futureShifts,
    hasRunningShift: totals.hasRunningShift,
    locationMissing: job.calendar.sky === null && workDays.some(mayTouchSkyWindow),
    warnings: warningsFor(ledger, payDays),
    basis,
  };
}
