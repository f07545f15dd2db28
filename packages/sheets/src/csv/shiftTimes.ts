import {
  clockText,
  dateAt,
  dateOfNext,
  DAY,
  instantsOf,
  timeOfDayAt,
  utcOffsetAt,
} from '@shiftpay/engine';
import type { Instant } from '@shiftpay/records';

/** A reader takes the first such time past `after`. Any other needs its offset from UTC. */
export function needsOffset(at: Instant, after: Instant = 0): boolean {
  return instantsOf(dateAt(at), timeOfDayAt(at)).find((candidate) => candidate > after) !== at;
}

/** The clocks can change, so a shift of under 24 hours may still go once round the clock. */
export function needsEndDate(start: Instant, end: Instant): boolean {
  const time = timeOfDayAt(end);
  return (
    end - start >= DAY || time === timeOfDayAt(start) || dateOfNext(start, time) !== dateAt(end)
  );
}

function timeText(at: Instant, after?: Instant): string {
  const offset = needsOffset(at, after) ? `+${clockText(utcOffsetAt(at))}` : '';
  return clockText(timeOfDayAt(at), { seconds: true }) + offset;
}

export function startText(start: Instant): string {
  return timeText(start);
}

export function endText(start: Instant, end: Instant): string {
  return `${needsEndDate(start, end) ? `${dateAt(end)} ` : ''}${timeText(end, start)}`;
}
