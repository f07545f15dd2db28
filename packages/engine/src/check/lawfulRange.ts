import type { Agorot, Seconds } from '@shiftpay/records';

import { hoursGap } from './evidence';
import type { Inquiry } from './inquiry';
import { lawfulMethods } from './lawfulMethods';
import type { Cause, Outcome, Recomputer } from './recompute';
import { combinations } from './sets';
import { skyCorners } from './skyEdges';
import type { FindingId } from './slipCheck';

/** All that a lawful employer could have paid for the month. */
export interface LawfulRange {
  /** Lists of forms, at most one of each. */
  choices: Cause[][];
  /** Those that change amounts and leave the hours alone. */
  ofMoney: Cause[];
  /** Every set of them worth trying, the smallest first. */
  sets: Cause[][];
  /** The most seconds that the sky's edges move between the payslip's lines. */
  skyLeeway: Seconds;
  /** The most that they change gross by. */
  skyWorth: Agorot;
  /** These causes, with the lawful ones that then pay least. */
  lowestWith: (causes: readonly Cause[]) => Cause[];
}

export function cheapest(recompute: Recomputer, sets: readonly Cause[][]): Cause[] {
  return sets.reduce((best, set) => (recompute(set).gross < recompute(best).gross ? set : best));
}

/** The rest can go either way: a longer day, for one, can push more of a week's overtime to 150%. */
const neverPayMore: FindingId[] = ['addedRestRates', 'monthlyTips', 'cashTips'];

const leaveHoursAlone: FindingId[] = ['noSupplements', 'monthlyTips', 'cashTips'];
const changeTotalHours: FindingId[] = ['lastNight', 'separateDays', 'unpaidBreaks'];

export function totalHoursUnder(recompute: Recomputer, lawful: readonly Cause[]): Seconds {
  return recompute(lawful.filter(({ id }) => changeTotalHours.includes(id))).seconds;
}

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
  const mostMoved = (distance: (unmoved: Outcome, moved: Outcome) => number) =>
    Math.max(
      ...[[], lowering].flatMap((set) =>
        skyCorners.map((corner) => distance(recompute(set), recompute([...set, corner]))),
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
    skyLeeway: mostMoved(({ hours }, moved) => hoursGap(hours, moved)),
    skyWorth: mostMoved(({ gross }, moved) => Math.abs(gross - moved.gross)),
    lowestWith: (causes) =>
      cheapest(
        recompute,
        eitherWay.map((set) => [...narrowed, ...set, ...causes]),
      ),
  };
}
