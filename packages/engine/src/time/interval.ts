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
  const shared = (span.end < end ? span.end : end) - (span.start > start ? span.start : start);
  return shared > 0 ? shared : 0;
}

const addLength = (sum: Seconds, { start, end }: Interval): Seconds => sum + end - start;

export function totalLength(spans: readonly Interval[]): Seconds {
  return spans.reduce(addLength, 0);
}
