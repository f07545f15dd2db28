import type { Agorot, Seconds } from '@shiftpay/records';

import { paidSecondsBetween } from '../hours/dailyWindows';
import { shiftIdsIn, shiftsIn, type WorkDay } from '../hours/workDay';
import { pricedShifts } from '../payslip/preview';
import { MINUTE } from '../time/days';
import { noWeeklyOvertime } from './faults/ratingFaults';
import { shortened } from './faults/timeFaults';
import type { Inquiry } from './inquiry';
import { daysBearingOn, type Cause } from './recompute';

const CLOCKS_MAY_DIFFER = 5 * MINUTE;

/** How far apart the month's hours can be on two clocks, and in print. */
export function clocksLeeway({ payslip }: Inquiry): Seconds {
  return CLOCKS_MAY_DIFFER * (shiftsIn(payslip.workDays).length + 0.5);
}

function isBarelyNight(workDay: WorkDay): boolean {
  const { nightStart, nightEnd, nightMinimum } = workDay.terms;
  return (
    workDay.night &&
    paidSecondsBetween(workDay, nightStart, nightEnd) < nightMinimum + CLOCKS_MAY_DIFFER
  );
}

/** It starts these shifts late, and ends the others early. */
function slowClock(late: readonly string[]): Cause {
  return {
    id: 'clocksDiffer',
    kind: 'method',
    form: late.join(),
    shifts: (all) =>
      all.map((shift) =>
        late.includes(shift.id)
          ? shortened(shift, CLOCKS_MAY_DIFFER, 0)
          : shortened(shift, 0, CLOCKS_MAY_DIFFER),
      ),
  };
}

/**
 * The least that is paid if the employer's clock cut every shift by all that it may, at either end.
 * `under` adds the causes that hold besides.
 */
export function grossWithSlowClocks(
  { recompute, ledger, payslip }: Inquiry,
  under: (clock: Cause[]) => Cause[],
): Agorot {
  const payAlone = (late: string[]) => {
    const { workDays } = recompute([...under([]), noWeeklyOvertime, slowClock(late)]).earnings();
    return new Map(pricedShifts(workDays).map(({ rated, gross }) => [rated.shift.id, gross]));
  };
  const days = daysBearingOn(ledger, payslip);
  const [ifLate, ifEarly] = [payAlone(shiftIdsIn(days)), payAlone([])];
  let late = shiftIdsIn(days).filter((id) => (ifLate.get(id) ?? 0) < (ifEarly.get(id) ?? 0));

  // A night that is cut below its minimum changes the rest of its week, so its own pay cannot decide.
  const besides = under([slowClock(late)]).filter(({ id }) => id !== 'clocksDiffer');
  const grossWith = (ids: string[]) => recompute([...besides, slowClock(ids)]).gross;
  for (const id of shiftIdsIn(days.filter(isBarelyNight))) {
    const turned = late.includes(id) ? late.filter((other) => other !== id) : [...late, id];
    if (grossWith(turned) < grossWith(late)) late = turned;
  }
  return grossWith(late);
}
