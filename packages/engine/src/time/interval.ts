import type { Instant, Seconds } from '@shiftpay/records';

/** Half-open. */
export interface Interval {
  start: Instant;
  end: Instant;
}

export function overlaps(a: Interval, b: Interval): boolean {
  return a.start < b.end && b.start < a.end;
}

export function sharedSeconds(span: Interval, start: Instant, end: Instant): Seconds {
  return Math.max(0, Math.min(span.end, end) - Math.max(span.start, start));
}

const addLength = (sum: Seconds, { start, end }: Interval): Seconds => sum + end - start;

export function totalLength(spans: readonly Interval[]): Seconds {
  return spans.reduce(addLength, 0);
}
