import { totalOf } from '..';
import { secondsByPercent, slipOf, worker } from './worker';

/** How far the engine is from a worked month, in seconds and in agorot. Also runs on Hermes. */
export function distanceFrom({ shifts, options, month, seconds, amounts }) {
  const slip = slipOf(worker(shifts, options), month);
  const found = secondsByPercent(slip);
  const figures = [slip.incomeTax, slip.nationalInsurance, slip.healthTax, slip.pension];
  const ours = [totalOf(slip.travel), slip.gross, ...figures.map(({ amount }) => amount), slip.net];
  const theirs = amounts.split(' ').map((text) => Number(text.replace('.', '')));
  const percents = Object.keys({ ...found, ...seconds });
  return {
    seconds: Math.max(
      ...percents.map((percent) => Math.abs((found[percent] ?? 0) - (seconds[percent] ?? 0))),
    ),
    agorot: Math.max(...ours.map((amount, index) => Math.abs(amount - theirs[index]))),
  };
}

/** Two astronomical formulas differ by a few seconds. */
export const allowedFor = ({ crossesSkyEdge }) =>
  crossesSkyEdge ? { seconds: 10, agorot: 20 } : { seconds: 0, agorot: 0 };
