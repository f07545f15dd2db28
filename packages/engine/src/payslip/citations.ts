import type { RestWindow } from '../calendar/restWindows';
import type { Segment, Tier, WorkDay } from '../hours/workDay';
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

export function rateCitations({ tier, rest, supplement }: Segment): Citations {
  const overtime = tier === 'regular' ? 0 : bits.overtime | (rest ? bits.restDayOvertime : 0);
  return supplement > 0 ? overtime | bits.supplementInBase : overtime;
}

/** The standards that put a day's hours in this tier. */
export function dayCitations(workDay: WorkDay, tier: Tier): Citations {
  const reason = workDay.standardReason;
  const daily =
    reason === 'night' ? bits.nightWork : reason === 'youth' ? bits.youthHours : bits.dailyStandard;
  const weekRanOut = tier !== 'regular' && workDay.regularSeconds < workDay.standard;
  return weekRanOut ? daily | bits.weeklyOvertime : daily;
}

export function restCitation({ reason }: RestWindow): Citations {
  if (reason === 'weeklyRest') return bits.restDayPay;
  if (reason === 'marked') return bits.agreement;
  return reason === 'independence' ? bits.independenceDay : bits.holidayWork;
}

const lists = new Map<Citations, readonly SourceId[]>();

export function sourcesOf(cited: Citations): readonly SourceId[] {
  let list = lists.get(cited);
  if (!list) lists.set(cited, (list = sources.filter((source) => cited & bits[source])));
  return list;
}
