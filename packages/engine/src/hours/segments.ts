import type { BasisPoints, Terms } from '@shiftpay/records';

import { WHOLE } from '../money/exact';
import type { Interval } from '../time/interval';
import { eachWindow } from './dailyWindows';
import type { RatedShift, Segment, Tier, WorkDay } from './workDay';

interface RatedWindow extends Interval {
  rate: BasisPoints;
}

/** Hours of Work and Rest Law §16. */
const FIRST_OVERTIME = { tier: 'overtime125', payRate: 12_500 } as const;
const LATER_OVERTIME = { tier: 'overtime150', payRate: 15_000 } as const;

function stacked(overtime: BasisPoints, rest: BasisPoints, terms: Terms): BasisPoints {
  return terms.restOvertime === 'added' ? overtime + rest - WHOLE : (overtime * rest) / WHOLE;
}

/** An array that is pushed to keeps room for 17 items, so each shift's segments are gathered here and copied. */
const scratch: Segment[] = [];

function supplementWindows(workDay: WorkDay): RatedWindow[] | null {
  const { eveningSupplement, nightSupplement } = workDay.terms;
  if (!eveningSupplement && !nightSupplement) return null;
  const windows: RatedWindow[] = [];
  for (const supplement of [eveningSupplement, nightSupplement]) {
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
  const { terms, shifts, restWindows } = workDay;
  const supplements = supplementWindows(workDay);
  const rests = restWindows.length > 0 ? restWindows : null;
  let tier: Tier = 'regular';
  let payRate = WHOLE;
  let tierLeft = workDay.regularSeconds;
  for (let nth = 0, count = shifts.length; nth < count; nth++) {
    const rated = shifts[nth] as RatedShift;
    const { paid, hourlyRate } = rated;
    let cut = 0;
    for (let part = 0, parts = paid.length; part < parts; part++) {
      const span = paid[part] as Interval;
      const spanEnd = span.end;
      for (let start = span.start; start < spanEnd;) {
        while (tierLeft === 0) {
          tierLeft = tier === 'regular' ? terms.firstOvertimeSpan : Infinity;
          ({ tier, payRate } = tier === 'regular' ? FIRST_OVERTIME : LATER_OVERTIME);
        }
        let end = spanEnd - start > tierLeft ? start + tierLeft : spanEnd;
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
        const rest = rests && cutAt(rests, segment);
        if (rest) {
          segment.rest = rest;
          segment.payRate = stacked(payRate, rest.rate, terms);
        }
        scratch[cut++] = segment;
        end = segment.end;
        tierLeft -= end - start;
        start = end;
      }
    }
    rated.segments = scratch.slice(0, cut);
  }
}
