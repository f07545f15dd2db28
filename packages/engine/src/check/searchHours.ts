import type { Seconds } from '@shiftpay/records';

import { HOUR } from '../time/days';
import { clocksLeeway } from './clocks';
import { HOURS_ROUNDING, hoursFit, hoursGap, sameTotalHours } from './evidence';
import { linesAsDecimals } from './faults/moneyFaults';
import { ratingFaults } from './faults/ratingFaults';
import { timeFaults, type Loss } from './faults/timeFaults';
import type { Inquiry } from './inquiry';
import type { LawfulRange } from './lawfulRange';
import { isFault, type Cause } from './recompute';
import { distinctBy, smallest, sortedBy } from './sets';
import { nearestEdges, withMovedEdges } from './skyEdges';

/** `near`: as far off as two clocks can be. */
export type HoursMatch = 'exact' | 'near' | 'none';

/** For each size of set, from none up, how many of the nearest are built on. */
const BEAMS = [1, 5, 2, 1, 1, 0];
const MOST_RIVALS = 5;
const MOST_PAIRS = 30;

/** Sets of up to two causes that lose about the hours that the slip lacks. */
function timeSets(inquiry: Inquiry, methods: Loss[], payMonths: Loss[]): Cause[][] {
  const { evidence, payslip, recompute } = inquiry;
  const losses = [...timeFaults(payslip), ...methods];
  const missBy = (lost: Seconds) => Math.abs(payslip.paidSeconds - lost - evidence.seconds);
  const singles = [...losses, ...payMonths].filter(
    ({ lost }) => missBy(lost) <= clocksLeeway(inquiry),
  );
  const pairs: { set: Cause[]; miss: Seconds }[] = [];
  losses.forEach((first, index) => {
    for (const { cause, lost } of losses.slice(index + 1)) {
      const miss = missBy(first.lost + lost);
      // Two kinds do not quite add up: a missing shift takes its own deducted break with it.
      const possible =
        cause.id === first.cause.id
          ? cause.id === 'missingShift' && miss <= 2 * HOURS_ROUNDING
          : miss <= (cause.id === 'minutesAsDecimals' ? 9 * HOUR : HOUR + HOURS_ROUNDING);
      if (possible) pairs.push({ set: [first.cause, cause], miss });
    }
  });
  return [
    ...(missBy(0) <= clocksLeeway(inquiry) ? [[]] : []),
    ...singles.map(({ cause }) => [cause]),
    ...[
      [linesAsDecimals('inPrint')],
      ...sortedBy(pairs, ({ miss }) => miss)
        .slice(0, MOST_PAIRS)
        .map(({ set }) => set),
    ].filter((set) => sameTotalHours(evidence, recompute(set).seconds)),
  ];
}

/**
 * The smallest sets of causes that give the slip's hours. Those that change the total come first,
 * and then, a cause at a time, those that move hours between rates.
 */
export function searchHours(
  inquiry: Inquiry,
  lawful: LawfulRange,
  payMonths: Loss[],
): { sets: Cause[][]; hours: HoursMatch } {
  const { evidence, payslip, recompute } = inquiry;
  const gapOf = (set: Cause[]) => hoursGap(evidence.hours ?? new Map(), recompute(set));
  const fits = (set: Cause[]) => hoursFit(evidence, recompute(set));
  const methods = lawful.choices
    .flat()
    .map((cause) => ({ cause, lost: payslip.paidSeconds - recompute([cause]).seconds }));
  const movers = [
    ...methods.flatMap(({ cause, lost }) =>
      lost === 0 && !lawful.ofMoney.includes(cause) ? [cause] : [],
    ),
    ...ratingFaults(payslip).flat(),
  ];
  const seeds = timeSets(
    inquiry,
    methods.filter(({ lost }) => lost !== 0),
    payMonths,
  );

  const tried: Cause[][] = [];
  let beam: Cause[][] = [];
  for (const [size, width] of BEAMS.entries()) {
    const grown = beam.flatMap((set) =>
      movers
        .filter((mover) => !set.some(({ id }) => id === mover.id))
        .map((mover) => [...set, mover])
        // Two causes can pull opposite ways, so the first need not come nearer.
        .filter((next) => (size === 1 ? gapOf(next) !== gapOf(set) : gapOf(next) < gapOf(set))),
    );
    const sets = [...seeds.filter(({ length }) => length === size), ...grown];
    const exact = sets.filter(fits);
    if (exact[0]) {
      // Shifts that are alike were built on once. Each is tried now, so that a tie is seen.
      const moving = exact[0].filter((cause) => movers.includes(cause));
      const twins = seeds
        .map((seed) => [...seed, ...moving])
        .filter((set) => set.length === size && fits(set));
      return { sets: [...exact, ...twins], hours: 'exact' };
    }
    tried.push(...sets);
    const nearest = distinctBy(sortedBy(sets, gapOf), (set) => [...recompute(set).hours].join());
    const blameless = seeds.filter((seed) => seed.length === size && !seed.some(isFault));
    beam = [...new Set([...nearest.slice(0, width), ...blameless])];
  }

  // A cause is believed only if it closes more of the gap than the clocks could.
  const clocks = clocksLeeway(inquiry);
  const near = sortedBy(
    tried.filter((set) => gapOf(set) <= clocks + lawful.skyLeeway),
    (set) => gapOf(set) + clocks * set.length,
  );
  const [moved] = smallest(
    near.slice(0, 2 * MOST_RIVALS).filter((set) => withMovedEdges(inquiry, set).length > 0),
  );
  if (moved) return { sets: [[...moved, nearestEdges(inquiry, moved)]], hours: 'exact' };
  const [best] = near;
  if (!best) return { sets: [[]], hours: 'none' };
  const rivals = near.filter(
    (set) => set.length === best.length && gapOf(set) <= Math.max(clocks, gapOf(best)),
  );
  return { sets: rivals.slice(0, MOST_RIVALS), hours: 'near' };
}
