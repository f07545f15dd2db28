import type { BasisPoints, Instant, Terms } from '@shiftpay/records';

import { WHOLE } from '../money/exact';
import type { Interval } from '../time/interval';
import { eachWindow } from './dailyWindows';
import type { RatedShift, Segment, Tier, WorkDay } from './workDay';

interface RatedWindow extends Interval {
  rate: BasisPoints;
}

/** Hours of Work and Rest Law §16. */
const tierRates: Record<Tier, BasisPoints> = {
  regular: WHOLE,
  overtime125: 12_500,
  overtime150: 15_000,
};

function stacked(overtime: BasisPoints, rest: BasisPoints, terms: Terms): BasisPoints {
  return terms.restOvertime === 'added' ? overtime + rest - WHOLE : (overtime * rest) / WHOLE;
}

/** An array that is pushed to keeps room for 17 items, so each shift's segments are gathered here and copied. */
const scratch: Segment[] = [];
const NO_WINDOWS: readonly RatedWindow[] = [];

function supplementWindows(workDay: WorkDay): readonly RatedWindow[] {
  if (!workDay.terms.eveningSupplement && !workDay.terms.nightSupplement) return NO_WINDOWS;
  const windows: RatedWindow[] = [];
  for (const supplement of [workDay.terms.eveningSupplement, workDay.terms.nightSupplement]) {
    if (!supplement) continue;
    eachWindow(workDay, supplement.start, supplement.end, (start, end) =>
      windows.push({ start, end, rate: supplement.rate }),
    );
  }
  return windows;
}

/** Windows that coincide pay once, at the best rate. */
function bestAt<Window extends RatedWindow>(
  windows: readonly Window[],
  at: Instant,
): Window | null {
  let best: Window | null = null;
  for (const window of windows) {
    if (window.start <= at && at < window.end && window.rate > (best?.rate ?? 0)) best = window;
  }
  return best;
}

function nextEdge(windows: readonly Interval[], at: Instant, limit: Instant): Instant {
  let next = limit;
  for (const { start, end } of windows) {
    const edge = start > at ? start : end;
    if (edge > at && edge < next) next = edge;
  }
  return next;
}

/** Cuts the day's paid time wherever its rate changes. Overtime is the day's last seconds. */
export function cutSegments(workDay: WorkDay): void {
  const { terms, shifts, regularSeconds, restWindows } = workDay;
  const firstOvertimeEnd = regularSeconds + terms.firstOvertimeSpan;
  const supplements = supplementWindows(workDay);
  let worked = 0;
  for (let nth = 0; nth < shifts.length; nth++) {
    const rated = shifts[nth] as RatedShift;
    const hourlyRate = rated.shift.hourlyRate ?? terms.hourlyRate;
    let count = 0;
    for (let part = 0; part < rated.paid.length; part++) {
      const span = rated.paid[part] as Interval;
      for (let start = span.start; start < span.end;) {
        let tier: Tier = 'overtime150';
        let end = span.end;
        if (worked < firstOvertimeEnd) {
          tier = worked < regularSeconds ? 'regular' : 'overtime125';
          end = Math.min(
            end,
            start + (tier === 'regular' ? regularSeconds : firstOvertimeEnd) - worked,
          );
        }
        let rest: Segment['rest'] = null;
        let supplement = 0;
        if (restWindows.length > 0) {
          end = nextEdge(restWindows, start, end);
          rest = bestAt(restWindows, start);
        }
        if (supplements.length > 0) {
          end = nextEdge(supplements, start, end);
          supplement = bestAt(supplements, start)?.rate ?? 0;
        }
        const payRate = rest ? stacked(tierRates[tier], rest.rate, terms) : tierRates[tier];
        scratch[count++] = { start, end, tier, rest, payRate, hourlyRate, supplement };
        worked += end - start;
        start = end;
      }
    }
    rated.segments = scratch.slice(0, count);
  }
}
