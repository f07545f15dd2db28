import type { Terms } from '@shiftpay/records';

import type { RestWindow } from '../../calendar/restWindows';
import { shiftsIn } from '../../hours/workDay';
import type { Payslip } from '../../payslip/payslip';
import { DAY } from '../../time/days';
import type { Cause } from '../recompute';
import { distinctBy } from '../sets';
import type { FaultId } from '../slipCheck';

const fault = (id: FaultId, how: Omit<Cause, 'id' | 'kind'>): Cause => ({
  id,
  kind: 'fault',
  ...how,
});

export const noWeeklyOvertime = fault('weeklyOvertime', { terms: { weeklyStandard: null } });

const noDailyStandard: Partial<Terms> = {
  dailyStandard: DAY,
  nightStandard: DAY,
  eveStandard: null,
  shortWeekday: null,
};
const asAdult = () => ({ adultFrom: -Infinity });

/** Every weekly rest, or one of them. */
function missedSabbaths(worked: readonly RestWindow[]): Cause[] {
  const isSabbath = ({ reason }: RestWindow) => reason === 'weeklyRest';
  const sabbaths = distinctBy(worked.filter(isSabbath), ({ day }) => day);
  const each = sabbaths.map(({ day }) =>
    fault('missedSabbath', {
      form: String(day),
      question: 'restDay',
      isolated: true,
      ignoresWindow: (window) => isSabbath(window) && window.day === day,
    }),
  );
  const all = fault('missedSabbath', { question: 'restDay', ignoresWindow: isSabbath });
  return sabbaths.length > 1 ? [all, ...each] : each;
}

/** Every holiday, the religious ones, or one. Only Independence Day is owed whatever the rest day. */
function missedHolidays(worked: readonly RestWindow[]): Cause[] {
  const all = [...new Set(worked.map(({ reason }) => reason))].filter(
    (reason): boolean => reason !== 'weeklyRest' && reason !== 'marked',
  );
  const religious = all.filter((reason): boolean => reason !== 'independence');
  return distinctBy([all, religious, ...all.map((reason) => [reason])], String)
    .filter(({ length }) => length > 0)
    .map((missed) =>
      fault('missedHoliday', {
        form: String(missed),
        question: missed.some((reason) => religious.includes(reason)) ? 'restDay' : undefined,
        isolated: true,
        ignoresWindow: ({ reason }) => missed.includes(reason),
      }),
    );
}

/** Faults that pay the right hours at the wrong percentages. An employer has one form of each. */
export function ratingFaults({ workDays }: Payslip): Cause[][] {
  const worked = shiftsIn(workDays).flatMap(({ segments }) =>
    segments.flatMap(({ rest }) => rest ?? []),
  );
  return [
    [fault('nightStandard', { terms: { nightStandard: DAY } })],
    // Friday is an eve only for those who rest on Saturday.
    [fault('eveStandard', { question: 'restDay', terms: { eveStandard: null } })],
    [noWeeklyOvertime],
    [
      fault('dailyOvertime', {
        form: 'none',
        terms: { ...noDailyStandard, weeklyStandard: null },
        job: asAdult,
      }),
      fault('dailyOvertime', { form: 'weeklyOnly', terms: noDailyStandard, job: asAdult }),
      fault('dailyOvertime', { form: 'allAt125', terms: { firstOvertimeSpan: DAY } }),
    ],
    // Where both fit, a payroll is likelier to miss a holiday than one Sabbath among several.
    missedHolidays(worked),
    missedSabbaths(worked),
  ];
}
