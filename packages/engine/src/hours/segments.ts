import type { BasisPoints, Terms } from '@shiftpay/records';

import { WHOLE } from '../money/exact';
import type { Interval } from '../time/interval';
import { eachWindow } from './dailyWindows';
import type { RatedShift, Segment, WorkDay } from './workDay';

interface RatedWindow extends Interval {
  rate: BasisPoints;
}

/** Hours of Work and Rest Law §16. */
const tiers = [
  { tier: 'regular', payRate: WHOLE },
  { tier: 'overtime125', payRate: 12_500 },
  { tier: 'overtime150', payRate: 15_000 },
] as const;

function stacked(overtime: BasisPoints, rest: BasisPoints, terms: Terms): BasisPoints {
  return terms.restOvertime === 'added' ? overtime + rest - WHOLE : (overtime * rest) / WHOLE;
}

/** An array that is pushed to keeps room for 17 items, so each shift's segments are gathered here and copied. */
const scratch: Segment[] = [];

function supplementWindows(workDay: WorkDay): RatedWindow[] | null {
  if (!workDay.terms.eveningSupplement && !workDay.terms.nightSupplement) return null;
  const windows: RatedWindow[] = [];
  for (const supplement of [workDay.terms.eveningSupplement, workDay.terms.nightSupplement]) {
    if (!supplement) continue;
    eachWindow(workDay, supplement.start, supplement.end, (start, end) =>
      windows.push({ start, end, rate: supplement.rate }),
    );
  }
  return windows;
}

/**
 * Ends a segment at the windows' next edge, and gives the window that it then lies in.
 * Windows that coincide pay once, at the best rate.
 */
function cutAt<Window extends RatedWindow>(
  windows: readonly Window[],
  segment: Interval,
): Window | null {
  const at = segment.start;
  let best: Window | null = null;
  for (let index = 0; index < windows.length; index++) {
    const window = windows[index] as Window;
    const { start, end } = window;
    if (end <= at) continue;
    const edge = start > at ? start : end;
    if (edge < segment.end) segment.end = edge;
    if (start <= at && window.rate > (best?.rate ?? 0)) best = window;
  }
  return best;
}

/** Cuts the day's paid time wherever its rate changes. Overtime is the day's last seconds. */
export function cutSegments(workDay: WorkDay): void {
  const { terms, shifts, regularSeconds, restWindows } = workDay;
  const firstOvertimeEnd = regularSeconds + terms.firstOvertimeSpan;
  const supplements = supplementWindows(workDay);
  let worked = 0;
  for (let nth = 0; nth < shifts.length; nth++) {
    const rated = shifts[nth] as RatedShift;
    const { paid, hourlyRate } = rated;
    let count = 0;
    for (let part = 0; part < paid.length; part++) {
      const span = paid[part] as Interval;
      const spanEnd = span.end;
      for (let start = span.start; start < spanEnd;) {
        const step = worked < regularSeconds ? 0 : worked < firstOvertimeEnd ? 1 : 2;
        const { tier, payRate } = tiers[step];
        const left = (step === 0 ? regularSeconds : firstOvertimeEnd) - worked;
        const end = step < 2 && start + left < spanEnd ? start + left : spanEnd;
        const segment: Segment = {
          start,
          end,
          tier,
          rest: null,
          payRate,
          hourlyRate,
          supplement: 0,
        };
        if (supplements) segment.supplement = cutAt(supplements, segment)?.rate ?? 0;
        const rest = restWindows.length > 0 && cutAt(restWindows, segment);
        if (rest) {
          segment.rest = rest;
          segment.payRate = stacked(payRate, rest.rate, terms);
        }
        scratch[count++] = segment;
        worked += segment.end - start;
        start = segment.end;
      }
    }
    rated.segments = scratch.slice(0, count);
  }
}
