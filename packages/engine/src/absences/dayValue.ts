import type { Agorot, Month, Seconds } from '@shiftpay/records';

import { wageOf } from '../hours/wages';
import { reserveDayLimits } from '../law/labour';
import { WHOLE, fractionOf, payFor, rounded } from '../money/exact';
import type { Ledger } from '../payslip/ledger';
import { daysIn, payDaysOf } from '../payslip/payMonth';
import { AVERAGED_MONTHS, RESERVE_MONTHS } from '../payslip/range';
import { addMonths, dateOfDay, type Day } from '../time/days';

export interface AverageDay {
  amount: Agorot;
  seconds: Seconds;
  /** Zero when nothing is logged and a standard day stands in. */
  averagedDays: number;
  hourlyRate: Agorot;
}

/** The average regular work day of `month` and the two before it, at the rate in force on `day`. */
export function averageDay({ job, workDays }: Ledger, month: Month, day: Day): AverageDay {
  const { first } = payDaysOf(job.workplace, addMonths(month, 1 - AVERAGED_MONTHS));
  const averaged = daysIn(workDays, { first, end: payDaysOf(job.workplace, month).end })
    // A clock that is still running is not a day's length yet.
    .filter(({ shifts }) => shifts[shifts.length - 1]?.shift.end !== null);
  const { hourlyRate, dailyStandard } = job.termsOn(day);
  const count = averaged.length || 1;
  const seconds =
    averaged.length === 0
      ? dailyStandard
      : averaged.reduce((sum, { regularSeconds }) => sum + regularSeconds, 0);
  return {
    amount: rounded(fractionOf(payFor(seconds * hourlyRate, 0, WHOLE), 1, count)),
    seconds: Math.round(seconds / count),
    averagedDays: averaged.length,
    hourlyRate,
  };
}

const QUARTER_DAYS = 90;
const FULL_QUARTER_WORK_DAYS = 60;

/**
 * Reserve duty pays calendar days, so its day is a quarter's wage over 90: the last three months,
 * or the best three of six for someone who worked under 60 days in them.
 */
export function reserveDay({ job, workDays }: Ledger, month: Month, day: Day): Agorot {
  const months = Array.from({ length: RESERVE_MONTHS }, (_, back) =>
    daysIn(workDays, payDaysOf(job.workplace, addMonths(month, -1 - back))),
  );
  const wages = months.map((days) =>
    wageOf(days.flatMap(({ shifts }) => shifts.flatMap(({ segments }) => segments))),
  );
  if (months.slice(0, 3).flat().length < FULL_QUARTER_WORK_DAYS)
    wages.sort((a, b) => Number(b - a));
  const quarter = wages.slice(0, 3).reduce((sum, wage) => sum + wage, 0n);
  const { floor, ceiling } = reserveDayLimits(dateOfDay(day));
  return Math.min(ceiling, Math.max(floor, rounded(fractionOf(quarter, 1, QUARTER_DAYS))));
}
