import { MINUTE, type RatedShift } from '@shiftpay/engine';
import type { BasisPoints, Seconds } from '@shiftpay/records';

type Segment = RatedShift['segments'][number];

/** A shift's paid time in groups, in the order worked. */
export function hoursBy<Key>(
  { segments }: RatedShift,
  keyOf: (segment: Segment) => Key,
): { key: Key; first: Segment; seconds: Seconds }[] {
  const groups = new Map<Key, { key: Key; first: Segment; seconds: Seconds }>();
  for (const segment of segments) {
    const key = keyOf(segment);
    const group = groups.get(key) ?? { key, first: segment, seconds: 0 };
    group.seconds += segment.end - segment.start;
    groups.set(key, group);
  }
  return [...groups.values()];
}

export function hoursByRate(rated: RatedShift): { rate: BasisPoints; seconds: Seconds }[] {
  return hoursBy(rated, ({ payRate }) => payRate).map(({ key, seconds }) => ({
    rate: key,
    seconds,
  }));
}

/**
 * For showing as h:mm. The Sabbath cuts a shift in mid-minute, and its parts must still add up, so
 * the spare minutes go to those that came nearest to one more.
 */
export function inWholeMinutes<Part extends { seconds: Seconds }>(parts: readonly Part[]): Part[] {
  const over = ({ seconds }: Part): Seconds => seconds % MINUTE;
  const spare = Math.floor(parts.reduce((sum, part) => sum + over(part), 0) / MINUTE);
  const raised = [...parts].sort((a, b) => over(b) - over(a)).slice(0, spare);
  return parts.map((part) => ({
    ...part,
    seconds: part.seconds - over(part) + (raised.includes(part) ? MINUTE : 0),
  }));
}
