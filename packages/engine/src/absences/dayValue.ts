import type { Agorot, IsoDate, Month, Seconds } from '@shiftpay/records';

import { reserveDayLimits } from '../law/labour';
import { WHOLE, fractionOf, payFor, rounded } from '../money/exact';
import { earningsWith } from '../payslip/earnings';
import type { Ledger } from '../payslip/ledger';
import { daysIn, payDaysOf, payMonthOf } from '../payslip/payMonth';
import { AVERAGED_MONTHS, RESERVE_MONTHS } from '../payslip/range';
import { addMonths, type Day } from '../time/days';

interface AverageDay {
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
 * Reserve duty pays calendar days, so its day is a quarter's gross over 90: the three months before
 * the service began, or the best three of six for someone who worked under 60 days in them.
 */
function reserveDayFrom(ledger: Ledger, began: IsoDate): Agorot {
  const month = payMonthOf(ledger.job.workplace, began);
  const months = Array.from({ length: RESERVE_MONTHS }, (_, back) =>
    earningsWith(ledger, addMonths(month, -1 - back), []),
  );
  const worked = months.slice(0, 3).reduce((sum, { daysWorked }) => sum + daysWorked, 0);
  if (worked < FULL_QUARTER_WORK_DAYS) months.sort((a, b) => Number(b.gross - a.gross));
  const quarter = months.slice(0, 3).reduce((sum, { gross }) => sum + gross, 0n);
  const { floor, ceiling } = reserveDayLimits(began);
  return Math.min(ceiling, Math.max(floor, rounded(fractionOf(quarter, 1, QUARTER_DAYS))));
}

const reserveDays = new WeakMap<Ledger['absences'], Record<IsoDate, Agorot>>();

/** Worked out once for a ledger, however many of its months and ticks ask. */
export function reserveDay(ledger: Ledger, began: IsoDate): Agorot {
  const known = reserveDays.get(ledger.absences) ?? {};
  reserveDays.set(ledger.absences, known);
  return (known[began] ??= reserveDayFrom(ledger, began));
}
