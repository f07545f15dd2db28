import type { Seconds, Shift } from '@shiftpay/records';

import { eachShift, type RatedShift, type Segment, type WorkDay } from '../hours/workDay';
import type { SourceId } from '../law/sources';
import { WHOLE, payFor, rounded, type Exact } from '../money/exact';
import type { HoursLine } from './payslip';

const standardSources = {
  daily: 'dailyStandard',
  night: 'nightWork',
  eve: 'dailyStandard',
  shortDay: 'dailyStandard',
  youth: 'youthHours',
} as const satisfies Record<WorkDay['standardReason'], SourceId>;

/** A line's seconds and sources so far. */
interface Tally {
  /** Its first segment, which has the rates of them all. */
  like: Segment;
  seconds: Seconds;
  law: SourceId[];
  shiftIds: string[];
  lastShift: Shift | null;
}

function cite({ law }: Tally, source: SourceId): void {
  if (!law.includes(source)) law.push(source);
}

function citeSources(tally: Tally, { tier, rest, supplement }: Segment, workDay: WorkDay): void {
  if (rest) {
    const { reason } = rest;
    if (reason === 'weeklyRest') cite(tally, 'restDayPay');
    else if (reason === 'marked') cite(tally, 'agreement');
    else cite(tally, reason === 'independence' ? 'independenceDay' : 'holidayWork');
  }
  if (tier !== 'regular') {
    cite(tally, 'overtime');
    if (workDay.regularSeconds < workDay.standard) cite(tally, 'weeklyOvertime');
    if (rest) cite(tally, 'restDayOvertime');
  }
  if (supplement > 0) cite(tally, 'supplementInBase');
}

function tallyFor(tallies: Tally[], segment: Segment): Tally {
  const { payRate } = segment;
  for (let index = 0; index < tallies.length; index++) {
    const tally = tallies[index] as Tally;
    const { like } = tally;
    if (
      like.payRate === payRate &&
      like.supplement === segment.supplement &&
      like.hourlyRate === segment.hourlyRate &&
      like.tier === segment.tier &&
      !like.rest === !segment.rest
    ) {
      return tally;
    }
  }
  const tally = { like: segment, seconds: 0, law: [], shiftIds: [], lastShift: null };
  tallies.push(tally);
  return tally;
}

function count(tallies: Tally[], { shift, segments }: RatedShift, workDay: WorkDay): void {
  for (let index = 0; index < segments.length; index++) {
    const segment = segments[index] as Segment;
    const tally = tallyFor(tallies, segment);
    tally.seconds += segment.end - segment.start;
    if (segment.payRate !== WHOLE || segment.rest || segment.supplement > 0)
      citeSources(tally, segment, workDay);
    if (tally.lastShift === shift) continue;
    tally.lastShift = shift;
    tally.shiftIds.push(shift.id);
    cite(tally, standardSources[workDay.standardReason]);
  }
}

function inPayslipOrder(a: HoursLine, b: HoursLine): number {
  return (
    Number(a.rest) - Number(b.rest) ||
    a.payRate - b.payRate ||
    a.hourlyRate - b.hourlyRate ||
    a.supplement - b.supplement
  );
}

/** Adds up whole seconds for each line, and multiplies once. */
export function hoursLines(workDays: readonly WorkDay[]): {
  lines: HoursLine[];
  total: Exact;
  /** Regular time at 100%, with its supplements. */
  regular: Exact;
} {
  const tallies: Tally[] = [];
  eachShift(workDays, (rated, workDay) => count(tallies, rated, workDay));
  let total = 0n;
  let regular = 0n;
  const lines = tallies.map(({ like, seconds, law, shiftIds }): HoursLine => {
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
      law,
      shiftIds,
    };
  });
  return { lines: lines.sort(inPayslipOrder), total, regular };
}
