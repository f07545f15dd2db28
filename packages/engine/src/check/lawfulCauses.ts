import {
  hoursFit,
  itemsFit,
  moneyFits,
  sameFirstOvertime,
  sameTotalHours,
  within,
} from './evidence';
import type { Inquiry } from './inquiry';
import { totalHoursUnder, type LawfulRange } from './lawfulRange';
import type { Cause } from './recompute';
import { nearestEdges, withMovedEdges } from './skyEdges';
import { PAYROLL_ROUNDING, type FindingId } from './slipCheck';

/** Other methods change what the sky's edges are worth, so twice what was measured is allowed for. */
const SKY_MARGIN = 2;

const leaveOvertimeAlone: FindingId[] = [
  'addedRestRates',
  'independenceHours',
  'legalRestWindow',
  'noSupplements',
  'monthlyTips',
];

/** Many sets share the causes that decide their total and their overtime, and so fall together. */
function worthTrying(
  { evidence, recompute }: Inquiry,
  lawful: LawfulRange,
): (set: Cause[]) => boolean {
  if (evidence.hours === null) {
    const inRange = evidence.gross >= recompute(lawful.lowestWith([])).gross - PAYROLL_ROUNDING;
    return () => inRange;
  }
  return (set) =>
    sameTotalHours(evidence, totalHoursUnder(recompute, set)) &&
    sameFirstOvertime(
      evidence,
      recompute(set.filter(({ id }) => !leaveOvertimeAlone.includes(id))),
    );
}

/** The smallest sets of lawful causes that reproduce the employer's figures. */
export function lawfulCauses(inquiry: Inquiry, lawful: LawfulRange): Cause[][] {
  const { evidence, recompute } = inquiry;
  const { sets, skyLeeway, skyWorth } = lawful;
  const mayFit = worthTrying(inquiry, lawful);
  const fits = (set: Cause[]) =>
    mayFit(set) && hoursFit(evidence, recompute(set)) && moneyFits(evidence, recompute(set));
  const fitsMoved = (set: Cause[]) =>
    mayFit(set) &&
    Math.abs(recompute(set).gross - evidence.gross) <= SKY_MARGIN * skyWorth + PAYROLL_ROUNDING &&
    (evidence.hours ? moneyFits : itemsFit)(evidence, recompute(set)) &&
    within(
      evidence.gross,
      withMovedEdges(inquiry, set).map(({ gross }) => gross),
      PAYROLL_ROUNDING,
    );
  const size = sets.find(fits)?.length ?? Infinity;
  const moved = skyLeeway > 0 && sets.find((set) => set.length + 1 < size && fitsMoved(set));
  if (moved) return [[...moved, nearestEdges(inquiry, moved)]];
  return size === Infinity ? [] : sets.filter((set) => set.length === size && fits(set));
}
