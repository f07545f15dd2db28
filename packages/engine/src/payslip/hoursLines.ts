import type { Seconds, Shift } from '@shiftpay/records';

import { eachShift, type Segment, type WorkDay } from '../hours/workDay';
import { WHOLE, payFor, rounded, type Exact } from '../money/exact';
import { dayCitations, rateCitations, restCitation, sourcesOf, type Citations } from './citations';
import type { HoursLine } from './payslip';

type LineRate = Pick<HoursLine, 'tier' | 'rest' | 'payRate' | 'hourlyRate' | 'supplement'>;

/** Lines are chained, which is searched faster than an array where there is no JIT. */
interface Chain {
  next: Tally | null;
}

/** A line's seconds and sources so far. */
interface Tally extends LineRate, Chain {
  seconds: Seconds;
  cited: Citations;
  shiftIds: string[];
  lastShift: Shift | null;
}

function tallyFor(chain: Chain, segment: Segment): Tally {
  const { tier, payRate, hourlyRate, supplement } = segment;
  const rest = segment.rest !== null;
  let last = chain;
  for (let tally = chain.next; tally; tally = tally.next) {
    if (
      tally.payRate === payRate &&
      tally.tier === tier &&
      tally.rest === rest &&
      tally.hourlyRate === hourlyRate &&
      tally.supplement === supplement
    ) {
      return tally;
    }
    last = tally;
  }
  const shiftIds: string[] = [];
  const cited = rateCitations(segment);
  last.next = {
    tier,
    rest,
    payRate,
    hourlyRate,
    supplement,
    seconds: 0,
    cited,
    shiftIds,
    lastShift: null,
    next: null,
  };
  return last.next;
}

function talliesOf(workDays: readonly WorkDay[]): Chain {
  const chain: Chain = { next: null };
  eachShift(workDays, ({ shift, segments }, workDay) => {
    for (let index = 0, count = segments.length; index < count; index++) {
      const segment = segments[index] as Segment;
      const tally = tallyFor(chain, segment);
      tally.seconds += segment.end - segment.start;
      if (segment.rest) tally.cited |= restCitation(segment.rest);
      if (tally.lastShift === shift) continue;
      tally.lastShift = shift;
      tally.shiftIds.push(shift.id);
      tally.cited |= dayCitations(workDay, segment.tier);
    }
  });
  return chain;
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
  const lines: HoursLine[] = [];
  for (let tally = talliesOf(workDays).next; tally; tally = tally.next) {
    const { tier, rest, payRate, hourlyRate, supplement, seconds, shiftIds } = tally;
    const pay = payFor(seconds * hourlyRate, supplement, payRate);
    total += pay;
    if (tier === 'regular')
      regular += payRate === WHOLE ? pay : payFor(seconds * hourlyRate, supplement, WHOLE);
    const inputs =
      supplement > 0
        ? { seconds, hourlyRate, supplement, payRate }
        : { seconds, hourlyRate, payRate };
    lines.push({
      id: 'hours',
      tier,
      rest,
      payRate,
      hourlyRate,
      supplement,
      seconds,
      amount: rounded(pay),
      inputs,
      law: sourcesOf(tally.cited),
      shiftIds,
    });
  }
  return { lines: lines.sort(inPayslipOrder), total, regular };
}
