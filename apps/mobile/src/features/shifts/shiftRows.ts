import {
  clockText,
  dateAt,
  dateOfNext,
  instantsOf,
  parseHundredths,
  parseTimeOfDay,
  timeOfDayAt,
} from '@shiftpay/engine';
import { limits, type Break, type Instant, type Shift } from '@shiftpay/records';

/** A break or an addition as typed. `index` is its place in the stored shift. */
export interface PairRow {
  texts: [string, string];
  index?: number;
}

export const typedTime = (instant: Instant): string =>
  clockText(timeOfDayAt(instant), { seconds: true });

const filled = ({ texts }: PairRow): boolean => texts.join('').trim() !== '';

/** The first such time from `from` on. A recorded time that was not retyped keeps its instant. */
function instantFrom(
  text: string,
  from: Instant,
  recorded: Instant | null | undefined,
): Instant | undefined {
  if (recorded && typedTime(recorded) === text) return recorded;
  const time = parseTimeOfDay(text);
  if (!time.ok) return undefined;
  if (time.value === timeOfDayAt(from)) return from;
  return instantsOf(dateOfNext(from, time.value), time.value).find((at) => at > from);
}

/** Null when a time cannot be read. A break left open ends with the shift. */
export function readBreaks(
  rows: PairRow[],
  base: Shift,
  start: Instant,
  end: Instant | null,
): Break[] | null {
  const sameDate = dateAt(base.start) === dateAt(start);
  const breaks: Break[] = [];
  for (const { texts, index = -1 } of rows.filter(filled)) {
    const stored = base.breaks[index];
    const recorded = sameDate ? stored : undefined;
    const from = instantFrom(texts[0], start, recorded?.start);
    if (from === undefined) return null;
    const open = texts[1].trim() === '' && stored?.end === null;
    const to = open ? end : instantFrom(texts[1], from, recorded?.end);
    if (to === undefined) return null;
    breaks.push({ start: from, end: to, paid: stored?.paid ?? false });
  }
  return breaks.sort((a, b) => a.start - b.start);
}

/** Null when an amount cannot be read. */
export function readAdditions(rows: PairRow[]): Shift['additions'] | null {
  const additions: Shift['additions'] = [];
  for (const { texts } of rows.filter(filled)) {
    const amount = parseHundredths(texts[1]);
    if (!amount.ok || Math.abs(amount.value) > limits.amount) return null;
    additions.push({ label: texts[0].trim(), amount: amount.value });
  }
  return additions;
}
