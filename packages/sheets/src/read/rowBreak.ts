import { cleanTyped, MINUTE, type Interval } from '@shiftpay/engine';
import type { Shift } from '@shiftpay/records';

import { breakLength, NO_BREAK, type BreakUnits } from './breakLength';
import { cellsOf, type DataRow } from './dataRows';
import { BadRow } from './problems';
import { instantFrom, type RowContext } from './rowSpans';

type BrokenSpan = Interval & Pick<Shift, 'breaks' | 'breakMinutes'>;

const lengthOf = ({ start, end }: Interval): number => end - start;

function timedBreaks({ start }: Interval, context: RowContext): Interval[] {
  const { row } = context;
  const ends = cellsOf(row, 'breakEnd');
  return cellsOf(row, 'breakStart').flatMap((cell, index) => {
    const [from, to] = [cleanTyped(cell), cleanTyped(ends[index] ?? '')];
    if (NO_BREAK.test(from) && NO_BREAK.test(to)) return [];
    if (NO_BREAK.test(from) || NO_BREAK.test(to)) throw new BadRow('notABreak', from + to);
    const breakStart = instantFrom(from, start, context);
    const pause = { start: breakStart, end: instantFrom(to, breakStart, context) };
    return lengthOf(pause) > 0 ? [pause] : [];
  });
}

function withStatedBreak(row: DataRow, span: Interval, units: BreakUnits): BrokenSpan {
  // Two columns in different units tell of one break; two in the same unit, of two breaks.
  const role =
    (['breakMinutes', 'breakHours'] as const).find((name) => row.columns.includes(name)) ?? 'break';
  const cells = cellsOf(row, role);
  const seconds = cells.reduce((sum, cell) => sum + breakLength(cell, units[role]), 0);
  if (lengthOf(span) > 0 && seconds >= lengthOf(span)) {
    throw new BadRow('breakTooLong', cells.join(' '));
  }
  if (seconds % MINUTE === 0) return { ...span, breaks: [], breakMinutes: seconds / MINUTE };
  const start = span.start + Math.floor((lengthOf(span) - seconds) / 2);
  return { ...span, breaks: [{ start, end: start + seconds, paid: false }], breakMinutes: 0 };
}

/** A break with times goes to the span that it starts in, and a length to the longest. Throws `BadRow`. */
export function withBreaks(
  spans: readonly Interval[],
  units: BreakUnits,
  context: RowContext,
): BrokenSpan[] {
  const timed = spans[0] ? timedBreaks(spans[0], context) : [];
  const longest = spans.reduce((most, span) => (lengthOf(span) > lengthOf(most) ? span : most));
  const holderOf = (pause: Interval) => spans.find(({ end }) => pause.start < end) ?? longest;
  return spans.map((span) => {
    if (timed.length === 0 && span === longest) return withStatedBreak(context.row, span, units);
    const own = timed.filter((pause) => holderOf(pause) === span).sort((a, b) => a.start - b.start);
    return { ...span, breaks: own.map((pause) => ({ ...pause, paid: false })), breakMinutes: 0 };
  });
}
