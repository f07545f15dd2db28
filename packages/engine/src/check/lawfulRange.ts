import type { Agorot, RecordSet } from '@shiftpay/records';

import type { Payslip } from '../payslip/payslip';
import { MINUTE } from '../time/days';
import { fits, sameTotalHours, type Evidence } from './evidence';
import { shortened } from './faults';
import { SKY_LEEWAY, combinations, lawfulMethods, skyCorners, skyEdges } from './lawfulMethods';
import { eachShift, type Cause, type Outcome, type Recomputer } from './recompute';
import { CLOCKS_MAY_DIFFER } from './slipCheck';

/** All that a lawful employer could have paid for the month. */
export interface LawfulRange {
  /** Lists of methods, at most one of each. */
  methods: Cause[][];
  /** Every set of them worth trying, the smallest first. */
  sets: Cause[][];
  /** Empty when no edge of a sky window is near a shift. */
  corners: Cause[];
  /** The set that pays least. */
  lowest: Cause[];
}

export function cheapest(recompute: Recomputer, sets: readonly Cause[][]): Cause[] {
  return sets.reduce((best, set) => (recompute(set).gross < recompute(best).gross ? set : best));
}

export function lawfulRange(
  records: RecordSet,
  payslip: Payslip,
  recompute: Recomputer,
): LawfulRange {
  const { laws, floors } = lawfulMethods(records, payslip);
  const sets = combinations(laws);
  // Floors only take pay away, and do not interfere, so the lowest total has all that lower it.
  const lowering = floors.flat().filter((floor) => recompute([floor]).gross <= payslip.gross);
  const [narrowest, widest] = skyCorners
    .slice(0, 2)
    .map((corner) => recompute([...lowering, corner]).gross);
  const moves =
    narrowest !== widest ||
    skyCorners.some((corner) => recompute([corner]).gross !== payslip.gross);
  const corners = moves ? skyCorners : [];
  // A 36-hour window moves whole, so its cheapest corner need not be the narrowest.
  const edges = cheapest(recompute, [lowering, ...corners.map((corner) => [...lowering, corner])]);
  const withFloors = combinations([...floors, ...laws], 3).filter((set) =>
    set.some((cause) => floors.flat().includes(cause)),
  );
  return {
    methods: [...laws, ...floors],
    sets: [
      ...sets,
      ...withFloors,
      ...(lowering.length > 0 ? sets.map((set) => [...lowering, ...set]) : []),
    ].sort((a, b) => a.length - b.length),
    corners,
    lowest: cheapest(
      recompute,
      sets.map((set) => [...edges, ...set]),
    ),
  };
}

/** The least that `causes` pay if the employer's clock cut every shift by all that it may. */
export function grossWithSlowClocks(recompute: Recomputer, causes: readonly Cause[]): Agorot {
  const cut = (atStart: number): Cause => ({
    id: 'clocksDiffer',
    lawful: true,
    value: atStart,
    records: eachShift((shift) => shortened(shift, atStart, CLOCKS_MAY_DIFFER - atStart)),
  });
  return Math.min(
    ...[0, CLOCKS_MAY_DIFFER].map((atStart) => recompute([...causes, cut(atStart)]).gross),
  );
}

/** Whether moving the sky's edges, each week by its own amount, could give the employer's figures. */
export function fitsWithMovedEdges(
  evidence: Evidence,
  recompute: Recomputer,
  corners: readonly Cause[],
  causes: readonly Cause[],
): boolean {
  const unmoved = recompute(causes);
  if (corners.length === 0 || !sameTotalHours(evidence, unmoved.seconds)) return false;
  return fits(evidence, [unmoved, ...corners.map((corner) => recompute([...causes, corner]))]);
}

/** The edges, in whole minutes, that come nearest to the employer's figures: the ones to adopt. */
export function nearestEdges(
  evidence: Evidence,
  recompute: Recomputer,
  causes: readonly Cause[],
): Cause {
  const distance = ({ gross, hours }: Outcome) =>
    [...(evidence.hours ?? [])].reduce(
      (sum, [rate, seconds]) => sum + Math.abs(seconds - (hours.get(rate) ?? 0)),
      Math.abs(gross - evidence.gross),
    );
  const distanceAt = ([entry = 0, exit = 0]: number[]) =>
    distance(recompute([...causes, skyEdges(entry, exit)]));
  let best = [0, 0];
  for (const step of [15, 8, 4, 2, 1].map((minutes) => minutes * MINUTE)) {
    for (const edge of [0, 1]) {
      const from = best;
      const moved = [-step, step].map((by) =>
        from.map((at, index) => (index === edge ? at + by : at)),
      );
      for (const next of moved) {
        if (next.every((at) => Math.abs(at) <= SKY_LEEWAY) && distanceAt(next) < distanceAt(best))
          best = next;
      }
    }
  }
  return skyEdges(best[0] ?? 0, best[1] ?? 0);
}
