import type { Agorot } from '@shiftpay/records';

import { shiftGross } from '../hours/wages';
import type { WorkDay } from '../hours/workDay';
import { daysIn, payDaysOf } from '../payslip/payMonth';
import type { Loss } from './faults/timeFaults';
import type { Inquiry } from './inquiry';
import type { Cause } from './recompute';
import { distinctBy, sortedBy } from './sets';

function otherMonths({ ledger, payslip }: Inquiry): { cause: Cause; days: WorkDay[] }[] {
  const months = Array.from({ length: 27 }, (_, index) => {
    const workplace = { ...ledger.job.workplace, payMonthStart: index + 2 };
    const cause: Cause = {
      id: 'otherPayMonth',
      kind: 'fault',
      value: workplace.payMonthStart,
      question: 'payMonth',
      job: () => ({ workplace }),
    };
    return { cause, days: daysIn(ledger.workDays, payDaysOf(workplace, payslip.month)) };
  });
  return distinctBy(months, ({ days }) => `${days[0]?.day} ${days.length}`);
}

/** The pay month from each other day, where that changes its shifts. */
export function otherPayMonths(inquiry: Inquiry): Loss[] {
  return otherMonths(inquiry).map(({ cause, days }) => ({
    cause,
    lost: days.reduce((lost, { paidSeconds }) => lost - paidSeconds, inquiry.payslip.paidSeconds),
  }));
}

/** The pay month that pays least, less its best day, since its last night may be on the next slip. */
export function leanestPayMonth(inquiry: Inquiry): Cause[] {
  const pay = new Map(
    inquiry.ledger.workDays.map((workDay) => {
      const { shifts, terms } = workDay;
      const travel = terms.travelMode === 'daily' ? terms.travelAmount : 0;
      return [workDay, shifts.reduce((sum, rated) => sum + shiftGross(rated, terms), travel)];
    }),
  );
  const payOn = (workDay: WorkDay): Agorot => pay.get(workDay) ?? 0;
  return sortedBy(otherMonths(inquiry), ({ days }) =>
    days.reduce((sum, day) => sum + payOn(day), 0),
  )
    .slice(0, 1)
    .flatMap(({ cause, days }): Cause[] => {
      const best = Math.max(0, ...days.map(payOn));
      return [
        cause,
        {
          id: 'lastNight',
          kind: 'method',
          afterwards: (outcome) => ({ ...outcome, gross: outcome.gross - best }),
        },
      ];
    });
}
