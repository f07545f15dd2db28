import {
  cleanTyped,
  dateOfDay,
  dateOfNext,
  DAY,
  dayAt,
  instantsOf,
  parseHours,
  timeOfDayAt,
  type Day,
  type Interval,
} from '@shiftpay/engine';
import { limits, type Instant } from '@shiftpay/records';

import { cellOf, cellsOf, type DataRow } from './dataRows';
import { isDayFraction, readMoment, type Moment } from './moment';
import { dayNear, dayOfMonthIn } from './period';
import { BadRow, type RowNotice } from './problems';
import { readDate, type DateOrder } from './writtenDate';

export interface RowContext {
  row: DataRow;
  order: DateOrder;
  notice(code: RowNotice, value: string): void;
}

/** What stands in a time column on a day without work. */
const NO_TIME =
  /^[^\p{L}\p{N}]*$|^(n\/?a|null|none|x|0|(day )?off|holiday|vacation|sick|leave|rest|weekend|absent)( .*)?$|^(יום |ערב |חול ה)?(חופש|חופשה|חופשי|מחלה|חג|מועד|שבת|שישי|מנוחה|מילואים|היעדרות|אין|לא|ללא)( .*)?$/iu;

function timeText(cell = ''): string {
  const text = cleanTyped(cell);
  // Zero alone is a filler, but so is it midnight beside a real time.
  return text !== '0' && NO_TIME.test(text) && !/\d:\d/.test(text) ? '' : text;
}

/** The row's starts and ends as written, without the pairs that stand for a day off. */
export function timePairs(row: DataRow): [start: string, end: string][] {
  const ends = cellsOf(row, 'end');
  const pairs = [
    ...cellsOf(row, 'start').map((start, index) => [start, ends[index]]),
    ...cellsOf(row, 'range').map((range) => cleanTyped(range).split(/-|עד| to /i, 2)),
  ].map(([start, end]): [string, string] => [timeText(start), timeText(end)]);
  const hours = parseHours(cellOf(row, 'hours'));
  const isFiller = ([start, end]: [string, string]) => {
    if (hours.ok && hours.value === 0 && start === end) return true;
    const midnights = /^[0:]*$/.test(start + end);
    return (
      start + end === '' || (midnights && !cellOf(row, 'endDate') && !(hours.ok && hours.value))
    );
  };
  return pairs.filter((pair) => !isFiller(pair));
}

function dayIn(text: string, { row, order }: RowContext): Day {
  const { period } = row;
  const date = readMoment(text)?.date ?? readDate(text);
  const day = date
    ? dayNear(date, order, period)
    : period && dayOfMonthIn(text, period, cellOf(row, 'weekday'));
  if (day === null) throw new BadRow(date?.year === null ? 'noYear' : 'notADate', text);
  const iso = dateOfDay(day);
  if (iso < limits.firstDate || iso > limits.lastDate) throw new BadRow('dateOutOfRange', text);
  return day;
}

function timeIn(text: string): Moment & { time: number } {
  const moment = readMoment(text);
  if (moment?.time == null) throw new BadRow('notATime', text);
  return { ...moment, time: moment.time };
}

/** The first instant past `after` at which the clock shows this; on `day`, if that is known. */
function instantAt(text: string, day: Day | null, after: Instant, context: RowContext): Instant {
  const { time, offset } = timeIn(text);
  if (offset !== null) {
    const at = (day ?? Math.floor((after + offset) / DAY)) * DAY + time - offset;
    return day === null && at <= after ? at + DAY : at;
  }
  const date =
    day === null ? dateOfNext(after, time % DAY) : dateOfDay(day + Math.floor(time / DAY));
  const candidates = instantsOf(date, time % DAY);
  const later = candidates.filter((at) => at > after);
  const at = later[0] ?? candidates[0];
  if (at === undefined) throw new BadRow('skippedHour', text);
  if (later.length > 1) context.notice('repeatedHour', text);
  return at;
}

/** A clock time, such as a break's, at or after `from`. */
export function instantFrom(text: string, from: Instant, context: RowContext): Instant {
  const day = timeIn(text).date ? dayIn(text, context) : null;
  return instantAt(text, day, from - 1, context);
}

/** Beside `16`, `0.3` may be half past midnight, or a time cell that lost its format. */
function refuseMixedNumbers(times: readonly string[]): void {
  const fraction = times.find(isDayFraction);
  if (fraction && times.some((text) => /^[1-9]\d?([.,]\d+)?$/.test(text))) {
    throw new BadRow('notATime', fraction);
  }
}

/** Throws `BadRow`. */
export function rowSpans(pairs: [string, string][], context: RowContext): Interval[] {
  const { row } = context;
  const spans: Interval[] = [];
  for (const [startText, endText] of pairs) {
    if (startText === '') throw new BadRow('noStart', endText);
    const dateText = timeIn(startText).date ? startText : cellOf(row, 'date');
    if (endText === '') throw new BadRow('noEnd', startText);
    if (dateText === '') throw new BadRow('noDate', startText);
    refuseMixedNumbers([startText, endText]);

    const previousEnd = spans.at(-1)?.end ?? 0;
    const rowDay = dayIn(dateText, context);
    const day = dateText === startText ? rowDay : Math.max(rowDay, dayAt(previousEnd));
    const start = instantAt(startText, day, 0, context);
    if (start < previousEnd) throw new BadRow('pairsOverlap', startText);

    const endDate = timeIn(endText).date ? endText : cellOf(row, 'endDate');
    const endDay = endDate === '' ? null : dayIn(endDate, context);
    const end = instantAt(endText, endDay, start, context);
    if (end > limits.lastInstant || start < limits.firstInstant) {
      throw new BadRow('dateOutOfRange', dateText);
    }
    if (endDay === null && timeOfDayAt(end) === timeOfDayAt(start) && dayAt(end) > dayAt(start)) {
      context.notice('fullDay', endText);
    }
    spans.push({ start, end });
  }
  return spans;
}
