import type { Seconds } from '@shiftpay/records';

import { MINUTE } from '../time/days';
import { hoursFit, hoursGap, sameFirstOvertime, sameTotalHours } from './evidence';
import type { Inquiry } from './inquiry';
import type { Cause, Outcome } from './recompute';

export const SKY_LEEWAY = 30 * MINUTE;

function skyEdges(restEntryShift: Seconds, restExitShift: Seconds): Cause {
  const form = `${restEntryShift} ${restExitShift}`;
  return { id: 'skyEdges', kind: 'method', form, terms: { restEntryShift, restExitShift } };
}

/** Each edge as far as it may move. */
export const skyCorners = [SKY_LEEWAY, -SKY_LEEWAY].flatMap((entry) => [
  skyEdges(entry, -entry),
  skyEdges(entry, entry),
]);

/**
 * The outcomes between which the month moves as the sky's edges do, each week by its own amount.
 * None if the employer's hours lie outside them.
 */
export function withMovedEdges(
  { evidence, recompute }: Inquiry,
  causes: readonly Cause[],
): Outcome[] {
  const unmoved = recompute(causes);
  if (!sameTotalHours(evidence, unmoved.seconds) || !sameFirstOvertime(evidence, unmoved))
    return [];
  const outcomes = [unmoved, ...skyCorners.map((corner) => recompute([...causes, corner]))];
  return hoursFit(evidence, ...outcomes) ? outcomes : [];
}

/** The edges, in whole minutes, that come nearest to the employer's figures: the ones to adopt. */
export function nearestEdges({ evidence, recompute }: Inquiry, causes: readonly Cause[]): Cause {
  const distanceAt = (entry: Seconds, exit: Seconds): number => {
    if (Math.max(Math.abs(entry), Math.abs(exit)) > SKY_LEEWAY) return Infinity;
    const outcome = recompute([...causes, skyEdges(entry, exit)]);
    return evidence.hours
      ? hoursGap(evidence.hours, outcome)
      : Math.abs(outcome.gross - evidence.gross);
  };
  let best: [entry: Seconds, exit: Seconds] = [0, 0];
  for (const step of [15, 8, 4, 2, 1].map((minutes) => minutes * MINUTE)) {
    for (const [later, longer] of [
      [-step, 0],
      [step, 0],
      [0, -step],
      [0, step],
    ] as const) {
      const next: typeof best = [best[0] + later, best[1] + longer];
      if (distanceAt(...next) < distanceAt(...best)) best = next;
    }
  }
  return skyEdges(...best);
}
