import type { BasisPoints, Instant, Terms } from '@shiftpay/records';

import { WHOLE } from '../money/exact';
import type { Interval } from '../time/interval';
import { dailyWindows } from './dailyWindows';
import type { Tier, WorkDay } from './workDay';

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

function supplementWindows(workDay: WorkDay): RatedWindow[] {
  const windows: RatedWindow[] = [];
  if (!workDay.terms.eveningSupplement && !workDay.terms.nightSupplement) return windows;
  for (const supplement of [workDay.terms.eveningSupplement, workDay.terms.nightSupplement]) {
    if (!supplement) continue;
    for (const { start, end } of dailyWindows(workDay, supplement.start, supplement.end)) {
      windows.push({ start, end, rate: supplement.rate });
    }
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
  const { terms, regularSeconds, restWindows } = workDay;
  const firstOvertimeEnd = regularSeconds + terms.firstOvertimeSpan;
  const supplements = supplementWindows(workDay);
  let worked = 0;
  for (const { shift, paid, segments } of workDay.shifts) {
    const hourlyRate = shift.hourlyRate ?? terms.hourlyRate;
    for (const span of paid) {
      for (let start = span.start; start < span.end;) {
        let tier: Tier = 'overtime150';
        let end = span.end;
        if (worked < firstOvertimeEnd) {
          tier = worked < regularSeconds ? 'regular' : 'overtime125';
          const tierEnd = tier === 'regular' ? regularSeconds : firstOvertimeEnd;
          end = Math.min(end, start + tierEnd - worked);
        }
        end = nextEdge(supplements, start, nextEdge(restWindows, start, end));
        const rest = bestAt(restWindows, start);
        const payRate = rest ? stacked(tierRates[tier], rest.rate, terms) : tierRates[tier];
        const supplement = bestAt(supplements, start)?.rate ?? 0;
        segments.push({ start, end, tier, rest, payRate, hourlyRate, supplement });
        worked += end - start;
        start = end;
      }
    }
  }
}
