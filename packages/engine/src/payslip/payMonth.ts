import type { IsoDate, Month, Workplace } from '@shiftpay/records';

import type { WorkDay } from '../hours/workDay';
import {
  addMonths,
  dateOfDay,
  dayFrom,
  monthNumberOf,
  monthOf,
  yearOf,
  type Day,
} from '../time/days';
import { firstIndex } from '../time/firstIndex';

type PayCycle = Pick<Workplace, 'payMonthStart'>;

/** A pay month's days, `end` left out. */
export interface PayDays {
  first: Day;
  end: Day;
}

export function payDaysOf({ payMonthStart }: PayCycle, month: Month): PayDays {
  const year = yearOf(month);
  const opening = monthNumberOf(month) - (payMonthStart === 1 ? 0 : 1);
  return {
    first: dayFrom(year, opening, payMonthStart),
    end: dayFrom(year, opening + 1, payMonthStart),
  };
}

export function payMonthOf({ payMonthStart }: PayCycle, date: IsoDate): Month {
  const late = payMonthStart > 1 && Number(date.slice(8)) >= payMonthStart;
  return late ? addMonths(monthOf(date), 1) : monthOf(date);
}

/** With `since`, only the dates from that day on. */
export function periodOf(
  { first, end }: PayDays,
  since: Day = first,
): { from: IsoDate; to: IsoDate } {
  return { from: dateOfDay(Math.max(first, since)), to: dateOfDay(end - 1) };
}

export function payPeriodOf(cycle: PayCycle, month: Month): { from: IsoDate; to: IsoDate } {
  return periodOf(payDaysOf(cycle, month));
}

/** Where the work days from `first` on begin. */
export function indexOfDay(workDays: readonly WorkDay[], first: Day): number {
  return firstIndex(workDays, ({ day }) => day >= first);
}

export function daysIn(workDays: readonly WorkDay[], { first, end }: PayDays): WorkDay[] {
  return workDays.slice(indexOfDay(workDays, first), indexOfDay(workDays, end));
}
