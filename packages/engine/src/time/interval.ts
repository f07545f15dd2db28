import type { Instant, Seconds } from '@shiftpay/records';

/** Half-open. */
export interface Interval {
  start: Instant;
  end: Instant;
}

export function overlaps(a: Interval, b: Interval): boolean {
  return a.start < b.end && b.start < a.end;
}

/** Comparisons, since `Math.min` is a real call where there is no JIT. */
export function sharedSeconds(span: Interval, start: Instant, end: Instant): Seconds {
  const { start: from, end: to } = span;
  const shared = (to < end ? to : end) - (from > start ? from : start);
  return shared > 0 ? shared : 0;
}

export function totalLength(spans: readonly Interval[]): Seconds {
  let seconds = 0;
  for (let index = spans.length - 1; index >= 0; index--) {
    const { start, end } = spans[index] as Interval;
    seconds += end - start;
  }
  return seconds;
}
