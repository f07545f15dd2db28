import { hoursFit, hoursGap, itemsFit, moneyFits, within } from './evidence';
import type { Inquiry } from './inquiry';
import { lawfulMethods } from './lawfulMethods';
import type { Cause, Recomputer } from './recompute';
import { combinations } from './sets';
import { nearestEdges, skyCorners, withMovedEdges } from './skyEdges';
import { PAYROLL_ROUNDING, type FindingId } from './slipCheck';

/** All that a lawful employer could have paid for the month. */
export interface LawfulRange {
  /** Lists of forms, at most one of each. */
  choices: Cause[][];
  /** Those that change amounts and leave the hours alone. */
  ofMoney: Cause[];
  /** Every set of them worth trying, the smallest first. */
  sets: Cause[][];
  /** The most seconds that the sky's edges move between the payslip's lines. */
  skyLeeway: number;
  /** These causes, with the lawful ones that then pay least. */
  lowestWith: (causes: readonly Cause[]) => Cause[];
}

export function cheapest(recompute: Recomputer, sets: readonly Cause[][]): Cause[] {
  return sets.reduce((best, set) => (recompute(set).gross < recompute(best).gross ? set : best));
}

/** The rest can go either way: a longer day, for one, can push more of a week's overtime to 150%. */
const neverPayMore: FindingId[] = ['addedRestRates', 'monthlyTips', 'cashTips'];

const leaveHoursAlone: FindingId[] = ['noSupplements', 'monthlyTips', 'cashTips'];

export function lawfulRange(inquiry: Inquiry): LawfulRange {
  const { recompute, payslip } = inquiry;
  const { methods, floors } = lawfulMethods(inquiry);
  const lowering = floors.flat().filter((floor) => recompute([floor]).gross <= payslip.gross);
  const always = [...lowering, ...methods.flat().filter(({ id }) => neverPayMore.includes(id))];
  const eitherWay = combinations(
    methods.map((forms) =>
      forms.filter((form) => !always.includes(form) && form.id !== 'multipliedRestRates'),
    ),
  );
  const skyLeeway = Math.max(
    ...[[], lowering].flatMap((set) =>
      skyCorners.map((corner) => hoursGap(recompute(set).hours, recompute([...set, corner]))),
    ),
  );
  // A 36-hour window moves whole, so its cheapest corner need not be the narrowest.
  const narrowed = cheapest(
    recompute,
    skyCorners.map((corner) => [...always, corner]),
  );
  const mixes = combinations(methods);
  const choices = [...methods, ...floors];
  return {
    choices,
    ofMoney: choices.flat().filter(({ id }) => leaveHoursAlone.includes(id)),
    sets: [
      ...mixes,
      ...combinations([...floors, ...methods], 2).filter((set) => set[0]?.kind === 'floor'),
      ...(lowering.length > 0 ? mixes.map((set) => [...lowering, ...set]) : []),
    ].sort((a, b) => a.length - b.length),
    skyLeeway,
    lowestWith: (causes) =>
      cheapest(
        recompute,
        eitherWay.map((set) => [...narrowed, ...set, ...causes]),
      ),
  };
}

/** The smallest sets of lawful causes that reproduce the employer's figures. */
export function lawfulCauses(inquiry: Inquiry, { sets, skyLeeway }: LawfulRange): Cause[][] {
  const { evidence, recompute } = inquiry;
  const fits = (set: Cause[]) =>
    hoursFit(evidence, recompute(set)) && moneyFits(evidence, recompute(set));
  const fitsMoved = (set: Cause[]) =>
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
