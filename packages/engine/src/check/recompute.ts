import type {
  Agorot,
  BasisPoints,
  Instant,
  Month,
  RecordSet,
  Seconds,
  Shift,
  Terms,
} from '@shiftpay/records';

import type { RestWindow } from '../calendar/restWindows';
import { cutSegments } from '../hours/segments';
import { earningsIn } from '../payslip/assemble';
import type { Earnings } from '../payslip/earnings';
import { touching } from '../payslip/ledger';
import { totalOf } from '../payslip/payslip';
import { ledgerFor } from '../payslip/payslips';
import { shiftRangeFor } from '../payslip/range';
import { withTerms } from '../terms/changes';
import { addMonths } from '../time/days';
import type { CheckQuestion, FindingId } from './slipCheck';

/** A month as a payslip would show it. */
export interface Outcome {
  earnings: Earnings;
  hours: Map<BasisPoints, Seconds>;
  seconds: Seconds;
  travel: Agorot;
  additions: Agorot;
  gross: Agorot;
}

/** One way in which an employer's calculation can differ from ours. */
export interface Cause {
  id: FindingId;
  lawful: boolean;
  /** Tells apart the forms of one cause. */
  form?: string;
  value?: number;
  /** It is a fault only once the worker has said yes to this. */
  question?: CheckQuestion;
  terms?: Partial<Terms>;
  records?: (records: RecordSet) => RecordSet;
  ignoresWindow?: (window: RestWindow) => boolean;
  /** Changes the finished figures, which takes no recomputing. */
  afterwards?: (outcome: Outcome) => Outcome;
}

export interface Recomputer {
  (causes: readonly Cause[]): Outcome;
  /** How many times the month was rated. */
  count: () => number;
}

export function eachShift(change: (shift: Shift) => Shift): NonNullable<Cause['records']> {
  return (records) => ({ ...records, shifts: records.shifts.map(change) });
}

function outcomeOf(earnings: Earnings): Outcome {
  const hours = new Map<BasisPoints, Seconds>();
  let seconds = 0;
  for (const line of earnings.hours) {
    hours.set(line.payRate, (hours.get(line.payRate) ?? 0) + line.seconds);
    seconds += line.seconds;
  }
  const travel = totalOf(earnings.travel);
  const gross =
    totalOf(earnings.hours) + totalOf(earnings.absences) + travel + totalOf(earnings.additions);
  const additions = totalOf(
    earnings.additions.filter(({ id }) => id === 'addition' || id === 'recurringAddition'),
  );
  return { earnings, hours, seconds, travel, additions, gross };
}

/** Computes one workplace's month under any set of causes, each set once. */
export function recomputer(
  all: RecordSet,
  workplaceId: string,
  month: Month,
  now: Instant,
): Recomputer {
  const own = <Item extends { workplaceId: string }>(items: readonly Item[]) =>
    items.filter((item) => item.workplaceId === workplaceId);
  // A month earlier too, in case the employer's pay month starts in it.
  const range = shiftRangeFor(all, addMonths(month, -1), month);
  const logged: RecordSet = {
    ...all,
    shifts: own(touching(all.shifts, range)),
    absences: own(all.absences),
    markedDates: own(all.markedDates),
  };
  const known = new Map<string, Outcome>();

  function rate(causes: readonly Cause[]): Outcome {
    // Gross does not depend on the year so far, which would only widen the range to rate.
    let records = withTerms(
      logged,
      workplaceId,
      Object.assign(
        { yearToDateTax: false },
        ...causes.map(({ terms }) => terms),
      ) as Partial<Terms>,
    );
    for (const cause of causes) records = cause.records?.(records) ?? records;
    const ledger = ledgerFor(records, workplaceId, month, month, now);
    for (const { ignoresWindow } of causes) {
      if (!ignoresWindow) continue;
      for (const workDay of ledger.workDays.filter(({ restWindows }) =>
        restWindows.some(ignoresWindow),
      )) {
        workDay.restWindows = workDay.restWindows.filter((window) => !ignoresWindow(window));
        cutSegments(workDay);
      }
    }
    return outcomeOf(earningsIn(ledger, month));
  }

  const recompute = (causes: readonly Cause[]): Outcome => {
    const rated = causes.filter(({ afterwards }) => !afterwards);
    const key = rated
      .map(({ id, form, value }) => `${id} ${form} ${value}`)
      .sort()
      .join();
    const outcome = known.get(key) ?? rate(rated);
    known.set(key, outcome);
    return causes.reduce((sofar, { afterwards }) => afterwards?.(sofar) ?? sofar, outcome);
  };
  return Object.assign(recompute, { count: () => known.size });
}
