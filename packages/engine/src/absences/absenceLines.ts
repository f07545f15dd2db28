import type { Absence, AbsenceType, Agorot, BasisPoints, IsoDate, Month } from '@shiftpay/records';

import type { Figure, FigureId } from '../figures/figure';
import { recuperationDayRate, reservePaidDays } from '../law/labour';
import type { SourceId } from '../law/sources';
import { WHOLE, exact, fractionOf, percentOf, rounded } from '../money/exact';
import { absencesIn, type Ledger } from '../payslip/ledger';
import { periodOf, type PayDays } from '../payslip/payMonth';
import { totalOf } from '../payslip/payslip';
import { dayOfDate } from '../time/days';
import { absenceDates } from './absenceDates';
import { daysCovered } from './balances';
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

function recuperationLine(absence: Absence): Figure {
  const days = absence.days ?? 0;
  const dayAmount = absence.dayAmount ?? recuperationDayRate(absence.from);
  return {
    ...kinds.recuperation,
    amount: payForDays(days, dayAmount),
    inputs: { days, dayAmount },
  };
}

function reserveLine(ledger: Ledger, month: Month, absence: Absence, paid: IsoDate[]): Figure {
  const dates = absenceDates(absence);
  // The days that a part week earns on top are paid with the service's last day.
  const extra = paid.includes(dates[dates.length - 1] ?? '')
    ? reservePaidDays(dates.length) - dates.length
    : 0;
  const days = Math.round((paid.length + extra) * 100) / 100;
  const dayAmount = absence.dayAmount ?? reserveDay(ledger, month, dayOfDate(absence.from));
  const inputs = { serviceDays: paid.length, days, dayAmount };
  return { ...kinds.reserve, amount: payForDays(days, dayAmount), inputs };
}

function leaveLine(ledger: Ledger, month: Month, absence: Absence, paid: IsoDate[]): Figure {
  const { type, fullPay } = absence;
  const covered =
    type === 'sick' || type === 'vacation'
      ? daysCovered(ledger, type, dayOfDate(absence.from))
      : Infinity;
  const daysByRate = new Map<BasisPoints, number>();
  const add = (payRate: BasisPoints, days: number): void => {
    if (days > 0)
      daysByRate.set(payRate, Math.round(((daysByRate.get(payRate) ?? 0) + days) * 100) / 100);
  };
  let beyondBalance = 0;
  absenceDates(absence).forEach((date, index) => {
    if (!paid.includes(date)) return;
    const share = Math.max(0, Math.min(1, covered - index));
    add(type === 'sick' && !fullPay ? (SICK_LADDER[index] ?? WHOLE) : WHOLE, share);
    beyondBalance += 1 - share;
  });
  const average = averageDay(ledger, month, dayOfDate(paid[0] ?? absence.from));
  const dayAmount = absence.dayAmount ?? average.amount;
  const parts = Array.from(daysByRate, ([payRate, days]): Figure => ({
    ...kinds[type],
    amount: payForDays(days, dayAmount, payRate),
    inputs: { days, dayAmount, payRate },
  }));
  const inputs: Figure['inputs'] = { days: paid.length, dayAmount };
  if (absence.dayAmount === null) {
    inputs.averageDay = average.seconds;
    inputs.averagedDays = average.averagedDays;
    inputs.hourlyRate = average.hourlyRate;
  }
  if (beyondBalance > 0) inputs.daysBeyondBalance = Math.round(beyondBalance * 100) / 100;
  return { id: kinds[type].id, law: kinds[type].law, amount: totalOf(parts), inputs, parts };
}

/** One line for each absence that touches these days. A date in two absences is paid once. */
export function absenceLines(ledger: Ledger, month: Month, payDays: PayDays): Figure[] {
  const lines: Figure[] = [];
  const { from, to } = periodOf(payDays);
  const counted = new Set<IsoDate>();
  for (const absence of absencesIn(ledger, { from, to })) {
    if (absence.type === 'recuperation') {
      if (absence.from >= from) lines.push({ ...recuperationLine(absence), absenceId: absence.id });
      continue;
    }
    const paid = absenceDates(absence).filter(
      (date) => date >= from && date <= to && !counted.has(date),
    );
    if (paid.length === 0) continue;
    for (const date of paid) counted.add(date);
    const line = (absence.type === 'reserve' ? reserveLine : leaveLine)(
      ledger,
      month,
      absence,
      paid,
    );
    line.absenceId = absence.id;
    lines.push(line);
  }
  return lines;
}
