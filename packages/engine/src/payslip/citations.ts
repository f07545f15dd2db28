import type { RestWindow } from '../calendar/restWindows';
import type { Segment, StandardReason } from '../hours/workDay';
import type { SourceId } from '../law/sources';

/** What an hours line can cite, in the order shown. */
const sources: readonly SourceId[] = [
  'restDayPay',
  'holidayWork',
  'independenceDay',
  'agreement',
  'overtime',
  'weeklyOvertime',
  'restDayOvertime',
  'supplementInBase',
  'dailyStandard',
  'nightWork',
  'youthHours',
];

/** A set of those sources, one bit each, since every segment adds to its line's. */
export type Citations = number;

const citing = (source: SourceId): Citations => 1 << sources.indexOf(source);

export const WEEKLY_OVERTIME = citing('weeklyOvertime');

export const standardCitations: Record<StandardReason, Citations> = {
  daily: citing('dailyStandard'),
  night: citing('nightWork'),
  eve: citing('dailyStandard'),
  shortDay: citing('dailyStandard'),
  youth: citing('youthHours'),
};

export function restCitation({ reason }: RestWindow): Citations {
  if (reason === 'weeklyRest') return citing('restDayPay');
  if (reason === 'marked') return citing('agreement');
  return citing(reason === 'independence' ? 'independenceDay' : 'holidayWork');
}

const lists = new Map<Citations, readonly SourceId[]>();

/** What a line's days and windows cited, with what follows from its rate. */
export function sourcesOf(
  { tier, rest, supplement }: Segment,
  cited: Citations,
): readonly SourceId[] {
  let all = cited;
  if (tier !== 'regular') all |= citing('overtime') | (rest ? citing('restDayOvertime') : 0);
  if (supplement > 0) all |= citing('supplementInBase');
  let list = lists.get(all);
  if (!list) lists.set(all, (list = sources.filter((source) => all & citing(source))));
  return list;
}
