import type { Absence, AbsenceType, Agorot, BasisPoints, IsoDate, Month } from '@shiftpay/records';

import type { Figure, FigureId } from '../figures/figure';
import { recuperationDayRate, reservePaidDays } from '../law/labour';
import type { SourceId } from '../law/sources';
import { WHOLE, exact, fractionOf, percentOf, rounded } from '../money/exact';
import { absencesIn, type Ledger } from '../payslip/ledger';
import { payDaysOf, periodOf } from '../payslip/payMonth';
import { totalOf } from '../payslip/payslip';
import { dayOfDate, type Day } from '../time/days';
import { absenceDates } from './absenceDates';
import { inHundredths, shareCovered } from './balances';
import { averageDay, reserveDay } from './dayValue';

const kinds = {
  sick: { id: 'sickPay', law: ['sickPay'] },
  vacation: { id: 'vacationPay', law: ['annualLeave'] },
  holiday: { id: 'holidayPay', law: ['holidayPay'] },
  reserve: { id: 'reservePay', law: ['reserveDuty'] },
  recuperation: { id: 'recuperationPay', law: ['recuperation'] },
} as const satisfies Record<AbsenceType, { id: FigureId; law: readonly SourceId[] }>;

/** Sick Pay Law §2: nothing for the first day, half for the next two. Each note starts again. */
const SICK_LADDER: readonly BasisPoints[] = [0, 5000, 5000];

/** `days` may have two decimals. */
export function payForDays(days: number, dayAmount: Agorot, payRate: BasisPoints = WHOLE): Agorot {
  return rounded(percentOf(fractionOf(exact(dayAmount), Math.round(days * 100), 100), payRate));
}

function lineOf(
  { id, type }: Absence,
  amount: Agorot,
  inputs: Figure['inputs'],
  parts?: Figure[],
): Figure {
  return { id: kinds[type].id, amount, inputs, law: kinds[type].law, parts, absenceId: id };
}

function recuperationLine(absence: Absence): Figure {
  const days = absence.days ?? 0;
  const dayAmount = absence.dayAmount ?? recuperationDayRate(absence.from);
  return lineOf(absence, payForDays(days, dayAmount), { days, dayAmount });
}

function reserveLine(ledger: Ledger, absence: Absence, paid: IsoDate[]): Figure {
  const dates = absenceDates(absence);
  // The days that a part week earns on top are paid with the service's last day.
  const extra = paid.includes(dates[dates.length - 1] ?? '')
    ? reservePaidDays(dates.length) - dates.length
    : 0;
  const days = inHundredths(paid.length + extra);
  const dayAmount = absence.dayAmount ?? reserveDay(ledger, absence.from);
  return lineOf(absence, payForDays(days, dayAmount), {
    serviceDays: paid.length,
    days,
    dayAmount,
  });
}

function leaveLine(ledger: Ledger, month: Month, absence: Absence, paid: IsoDate[]): Figure {
  const { type, fullPay } = absence;
  const daysByRate = new Map<BasisPoints, number>();
  let beyondBalance = 0;
  absenceDates(absence).forEach((date, index) => {
    if (!paid.includes(date)) return;
    const share = type === 'sick' || type === 'vacation' ? shareCovered(ledger, type, date) : 1;
    const payRate = type === 'sick' && !fullPay ? (SICK_LADDER[index] ?? WHOLE) : WHOLE;
    if (share > 0) daysByRate.set(payRate, inHundredths((daysByRate.get(payRate) ?? 0) + share));
    beyondBalance += 1 - share;
  });
  const average = averageDay(ledger, month, dayOfDate(paid[0] ?? absence.from));
  const dayAmount = absence.dayAmount ?? average.amount;
  const parts: Figure[] = [];
  daysByRate.forEach((days, payRate) =>
    parts.push(lineOf(absence, payForDays(days, dayAmount, payRate), { days, dayAmount, payRate })),
  );
  const inputs: Figure['inputs'] = { days: paid.length, dayAmount };
  if (absence.dayAmount === null) {
    inputs.averageDay = average.seconds;
    inputs.averagedDays = average.averagedDays;
    inputs.hourlyRate = average.hourlyRate;
  }
  if (beyondBalance > 0) inputs.daysBeyondBalance = inHundredths(beyondBalance);
  return lineOf(absence, totalOf(parts), inputs, parts);
}

/** One line for each absence in the month, from day `since` on. A date in two absences is paid once. */
export function absenceLines(ledger: Ledger, month: Month, since?: Day): Figure[] {
  const lines: Figure[] = [];
  if (ledger.absences.length === 0) return lines;
  const { from, to } = periodOf(payDaysOf(ledger.job.workplace, month), since);
  const counted: IsoDate[] = [];
  for (const absence of absencesIn(ledger, { from, to })) {
    if (absence.type === 'recuperation') {
      if (absence.from >= from) lines.push(recuperationLine(absence));
      continue;
    }
    const paid = absenceDates(absence).filter(
      (date) => date >= from && date <= to && !counted.includes(date),
    );
    if (paid.length === 0) continue;
    counted.push(...paid);
    lines.push(
      absence.type === 'reserve'
        ? reserveLine(ledger, absence, paid)
        : leaveLine(ledger, month, absence, paid),
    );
  }
  return lines;
}
