import type { Agorot, Seconds } from '@shiftpay/records';

import { shiftsIn } from '../hours/workDay';
import { pricedShifts } from '../payslip/preview';
import { MINUTE } from '../time/days';
import { shortened } from './faults/timeFaults';
import type { Inquiry } from './inquiry';
import type { Cause } from './recompute';

const CLOCKS_MAY_DIFFER = 5 * MINUTE;

/** How far apart the month's hours can be on two clocks, and in print. */
export function clocksLeeway({ payslip }: Inquiry): Seconds {
  return CLOCKS_MAY_DIFFER * (shiftsIn(payslip.workDays).length + 0.5);
}

function slowClock(form: string, startsLate: (shiftId: string) => boolean): Cause {
  return {
    id: 'clocksDiffer',
    kind: 'method',
    form,
    shifts: (all) =>
      all.map((shift) =>
        startsLate(shift.id)
          ? shortened(shift, CLOCKS_MAY_DIFFER, 0)
          : shortened(shift, 0, CLOCKS_MAY_DIFFER),
      ),
  };
}

const lateStarts = slowClock('late', () => true);
const earlyEnds = slowClock('early', () => false);

/** The least that is paid if the employer's clock cut every shift by all that it may, at either end. */
export function grossWithSlowClocks(
  { recompute }: Inquiry,
  under: (clock: Cause) => Cause[],
): Agorot {
  const payUnder = (clock: Cause) =>
    new Map(
      pricedShifts(recompute([clock]).workDays()).map(({ rated, gross }) => [
        rated.shift.id,
        gross,
      ]),
    );
  const [late, early] = [payUnder(lateStarts), payUnder(earlyEnds)];
  const dearerEnds = slowClock('dearer', (id) => (late.get(id) ?? 0) < (early.get(id) ?? 0));
  return Math.min(
    ...[lateStarts, earlyEnds, dearerEnds].map((clock) => recompute(under(clock)).gross),
  );
}
