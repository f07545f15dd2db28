import type { RestWindow } from '../calendar/restWindows';
import type { Segment, StandardReason } from '../hours/workDay';
import type { SourceId } from '../law/sources';

/** A set of sources, one bit each, since every segment adds to its line's. */
export type Citations = number;

/** What an hours line can cite, in the order shown. */
const bits = {
  restDayPay: 1 << 0,
  holidayWork: 1 << 1,
  independenceDay: 1 << 2,
  agreement: 1 << 3,
  overtime: 1 << 4,
  weeklyOvertime: 1 << 5,
  restDayOvertime: 1 << 6,
  supplementInBase: 1 << 7,
  dailyStandard: 1 << 8,
  nightWork: 1 << 9,
  youthHours: 1 << 10,
} satisfies Partial<Record<SourceId, Citations>>;
const sources = Object.keys(bits) as (keyof typeof bits)[];

export const WEEKLY_OVERTIME = bits.weeklyOvertime;

export function standardCitation(reason: StandardReason): Citations {
  if (reason === 'night') return bits.nightWork;
  return reason === 'youth' ? bits.youthHours : bits.dailyStandard;
}

export function restCitation({ reason }: RestWindow): Citations {
  if (reason === 'weeklyRest') return bits.restDayPay;
  if (reason === 'marked') return bits.agreement;
  return reason === 'independence' ? bits.independenceDay : bits.holidayWork;
}

const lists = new Map<Citations, readonly SourceId[]>();

/** What a line's days and windows cited, with what follows from its rate. */
export function sourcesOf(
  { tier, rest, supplement }: Segment,
  cited: Citations,
): readonly SourceId[] {
  let all = cited;
  if (tier !== 'regular') all |= bits.overtime | (rest ? bits.restDayOvertime : 0);
  if (supplement > 0) all |= bits.supplementInBase;
  let list = lists.get(all);
  if (!list) lists.set(all, (list = sources.filter((source) => all & bits[source])));
  return list;
}
