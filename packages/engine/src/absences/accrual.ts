import { observedHoliday } from '../calendar/restWindows';
import type { Job } from '../hours/job';
import { MOST_SICK_DAYS, annualLeave, sickDaysEarned } from '../law/labour';
import {
  dateOfDay,
  dayFrom,
  firstDayOf,
  monthNumberOf,
  monthOf,
  weekdayOf,
  yearOf,
  type Day,
} from '../time/days';
import { firstIndex } from '../time/firstIndex';

/** The days earned from an account's opening until a day opens. */
type Accrual = (until: Day) => number;

/** Counts distinct days in a range. */
function counter(days: readonly Day[]): (from: Day, to: Day) => number {
  const sorted = [...new Set(days)].sort((a, b) => a - b);
  const indexOf = (day: Day) => firstIndex(sorted, (other) => other >= day);
  return (from, to) => indexOf(to) - indexOf(from);
}

/** Works out each whole period once. `totalAt` adds a period, or the start of one, to those before it. */
function byPeriods(
  since: Day,
  endOf: (from: Day) => Day,
  totalAt: (from: Day, to: Day, before: number) => number,
): Accrual {
  let last = { from: since, end: endOf(since), before: 0 };
  const periods = [last];
  return (until) => {
    while (last.end < until) {
      const before = totalAt(last.from, last.end, last.before);
      periods.push((last = { from: last.end, end: endOf(last.end), before }));
    }
    const { from, before } = periods[firstIndex(periods, ({ end }) => end >= until)] ?? last;
    return totalAt(from, until, before);
  };
}

function monthEnd(day: Day): Day {
  const date = dateOfDay(day);
  return dayFrom(yearOf(date), monthNumberOf(date) + 1, 1);
}

/** Sick days accrue by the month, and stop while the balance is full. */
export function sickAccrual(
  job: Job,
  since: Day,
  earningDays: readonly Day[],
  openingLessUsed: (until: Day) => number,
): Accrual {
  const worked = counter(earningDays);
  return byPeriods(since, monthEnd, (from, to, before) => {
    const terms = job.termsOn(from);
    let fullMonth = 0;
    for (let day = firstDayOf(monthOf(dateOfDay(from))), end = monthEnd(from); day < end; day++) {
      if (weekdayOf(day) < terms.workWeek && !observedHoliday(day, terms)) fullMonth++;
    }
    const earned = sickDaysEarned(worked(from, to), fullMonth, terms.workWeek);
    return Math.max(before, Math.min(before + earned, MOST_SICK_DAYS - openingLessUsed(to)));
  });
}

/** Vacation accrues by the calendar year. */
export function vacationAccrual(job: Job, since: Day, earningDays: readonly Day[]): Accrual {
  const worked = counter(earningDays);
  const yearAt = (day: Day) => yearOf(dateOfDay(day));
  const firstYear = yearOf(job.workplace.startDate ?? dateOfDay(since));
  return byPeriods(
    since,
    (day) => dayFrom(yearAt(day) + 1, 1, 1),
    (from, to, before) =>
      before +
      annualLeave({
        serviceYear: yearAt(from) - firstYear + 1,
        workWeek: job.termsOn(from).workWeek,
        wholeYear: to - from >= 365,
        daysWorked: worked(from, to),
      }).workDays,
  );
}
