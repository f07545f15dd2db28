import type { BasisPoints, Seconds, Shift } from '@shiftpay/records';

import { eachShift, type Segment, type WorkDay } from '../hours/workDay';
import { WHOLE, payFor, rounded, type Exact } from '../money/exact';
import {
  WEEKLY_OVERTIME,
  restCitation,
  sourcesOf,
  standardCitation,
  type Citations,
} from './citations';
import type { HoursLine } from './payslip';

/** A line's seconds and sources so far. */
interface Tally {
  payRate: BasisPoints;
  /** Its first segment, which has the rates of them all. */
  like: Segment;
  seconds: Seconds;
  cited: Citations;
  shiftIds: string[];
  lastShift: Shift | null;
}

function tallyFor(tallies: Tally[], segment: Segment): Tally {
  const { payRate } = segment;
  for (let index = 0, count = tallies.length; index < count; index++) {
    const tally = tallies[index] as Tally;
    if (tally.payRate !== payRate) continue;
    const { like } = tally;
    if (
      like.tier === segment.tier &&
      like.supplement === segment.supplement &&
      like.hourlyRate === segment.hourlyRate &&
      !like.rest === !segment.rest
    ) {
      return tally;
    }
  }
  const shiftIds: string[] = [];
  const tally = { payRate, like: segment, seconds: 0, cited: 0, shiftIds, lastShift: null };
  tallies.push(tally);
  return tally;
}

function talliesOf(workDays: readonly WorkDay[]): Tally[] {
  const tallies: Tally[] = [];
  eachShift(workDays, ({ shift, segments }, workDay) => {
    const regular = standardCitation(workDay.standardReason);
    const overtime = regular | (workDay.regularSeconds < workDay.standard ? WEEKLY_OVERTIME : 0);
    for (let index = 0, count = segments.length; index < count; index++) {
      const segment = segments[index] as Segment;
      const tally = tallyFor(tallies, segment);
      const { rest } = segment;
      tally.seconds += segment.end - segment.start;
      tally.cited |=
        (segment.tier === 'regular' ? regular : overtime) | (rest ? restCitation(rest) : 0);
      if (tally.lastShift === shift) continue;
      tally.lastShift = shift;
      tally.shiftIds.push(shift.id);
    }
  });
  return tallies;
}

function inPayslipOrder(a: HoursLine, b: HoursLine): number {
  if (a.rest !== b.rest) return a.rest ? 1 : -1;
  return a.payRate - b.payRate || a.hourlyRate - b.hourlyRate || a.supplement - b.supplement;
}

/** Adds up whole seconds for each line, and multiplies once. */
export function hoursLines(workDays: readonly WorkDay[]): {
  lines: HoursLine[];
  total: Exact;
  /** Regular time at 100%, with its supplements. */
  regular: Exact;
} {
  let total = 0n;
  let regular = 0n;
  const lines = talliesOf(workDays).map(({ like, seconds, cited, shiftIds }): HoursLine => {
    const { tier, payRate, hourlyRate, supplement } = like;
    const pay = payFor(seconds * hourlyRate, supplement, payRate);
    total += pay;
    if (tier === 'regular')
      regular += payRate === WHOLE ? pay : payFor(seconds * hourlyRate, supplement, WHOLE);
    const inputs =
      supplement > 0
        ? { seconds, hourlyRate, supplement, payRate }
        : { seconds, hourlyRate, payRate };
    return {
      id: 'hours',
      tier,
      rest: like.rest !== null,
      payRate,
      hourlyRate,
      supplement,
      seconds,
      amount: rounded(pay),
      inputs,
      law: sourcesOf(like, cited),
      shiftIds,
    };
  });
  return { lines: lines.sort(inPayslipOrder), total, regular };
}
