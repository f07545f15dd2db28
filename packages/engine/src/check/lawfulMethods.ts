import type { RecordSet, Terms } from '@shiftpay/records';

import { holidayOn } from '../calendar/holidays';
import { restWeekday } from '../calendar/weeklyRest';
import { touching } from '../payslip/ledger';
import { totalOf, type Payslip } from '../payslip/payslip';
import { defaultTerms } from '../terms/defaults';
import { DAY, HOUR, MINUTE, SATURDAY, dayOfDate, weekdayOf } from '../time/days';
import { dayAt, instantOn } from '../time/jerusalem';
import type { Cause } from './recompute';
import type { LawfulId } from './slipCheck';

export const SKY_LEEWAY = 30 * MINUTE;

const method = (id: LawfulId, terms: Partial<Terms>, form?: string): Cause => ({
  id,
  lawful: true,
  terms,
  form,
});

export function skyEdges(restEntryShift: number, restExitShift: number): Cause {
  return method(
    'skyEdges',
    { restEntryShift, restExitShift },
    `${restEntryShift} ${restExitShift}`,
  );
}

/** Each edge as far as it may move, the narrowest window first. */
export const skyCorners = [
  [1, -1],
  [-1, 1],
  [-1, -1],
  [1, 1],
].map(([entry = 0, exit = 0]) => skyEdges(entry * SKY_LEEWAY, exit * SKY_LEEWAY));

type Options = [applies: boolean, ...Cause[]];

function lawsMethods(
  records: RecordSet,
  { terms, workDays, period, workplaceId, deductions }: Payslip,
): Options[] {
  const [opens = 0, closes = 0] = [dayOfDate(period.from), dayOfDate(period.to) + 1].map((day) =>
    instantOn(day, 0),
  );
  const shifts = touching(records.shifts, { start: opens - 8 * DAY, end: closes + DAY }).filter(
    (shift) => shift.workplaceId === workplaceId,
  );
  const crossesMonth = shifts.some(({ start, end }) =>
    [opens, closes].some((edge) => start < edge + 3 * HOUR && (end ?? start) > edge),
  );
  const worksSaturday = shifts.some(({ start }) => weekdayOf(dayAt(start)) === SATURDAY);
  const worksRestDay = workDays.some(({ restWindows }) => restWindows.length > 0);
  const cash = totalOf(deductions.filter(({ id }) => id === 'cashTips'));
  const others = <Value extends string>(all: Value[], own: Value) =>
    all.filter((value) => value !== own);
  return [
    [
      worksRestDay && terms.restOvertime === 'multiplied',
      method('addedRestRates', { restOvertime: 'added' }),
    ],
    [
      worksRestDay && terms.restOvertime === 'added',
      method('multipliedRestRates', { restOvertime: 'multiplied' }),
    ],
    [
      terms.workWeek === 5 && terms.dailyStandard < 9 * HOUR,
      method('nineHourDay', { dailyStandard: 9 * HOUR }),
    ],
    [
      workDays.some(({ day }) => [day, day + 1].some((near) => holidayOn(near) === 'independence')),
      ...others<Terms['independenceDay']>(['clock', 'midnight', 'sky'], terms.independenceDay).map(
        (independenceDay) => method('independenceHours', { independenceDay }, independenceDay),
      ),
    ],
    [
      terms.joinSplitDays && workDays.some((workDay) => workDay.shifts.length > 1),
      method('separateDays', { joinSplitDays: false }),
    ],
    [
      worksSaturday,
      ...others<Terms['saturdayNight']>(['nextWeek', 'sameWeek'], terms.saturdayNight).map(
        (saturdayNight) => method('saturdayNight', { saturdayNight }),
      ),
    ],
    [
      crossesMonth,
      ...others<Terms['lastNight']>(['split', 'nextMonth', 'whole'], terms.lastNight).map(
        (lastNight) => method('lastNight', { lastNight }, lastNight),
      ),
    ],
    [terms.tipsMode === 'fundWage', method('monthlyTips', { tipsMode: 'fundMonthlyWage' })],
    // The worker has this money already, whether or not the payslip lists it.
    [
      cash > 0,
      {
        id: 'cashTips',
        lawful: true,
        afterwards: (outcome) => ({ ...outcome, gross: outcome.gross - cash }),
      },
    ],
  ];
}

/** The law's own floor, wherever the worker entered something better. */
function legalFloors(
  { markedDates, settings }: RecordSet,
  { terms, period, workplaceId }: Payslip,
): Options[] {
  const {
    firstOvertimeSpan,
    eveStandard,
    weeklyStandard,
    shortWeekday,
    nightStart,
    nightEnd,
    nightMinimum,
    nightStandard,
  } = defaultTerms;
  const standards: Partial<Terms> = {
    firstOvertimeSpan,
    eveStandard,
    weeklyStandard,
    shortWeekday,
    nightStart,
    nightEnd,
    nightMinimum,
    nightStandard,
  };
  const marked = markedDates.some(
    (mark) =>
      mark.workplaceId === workplaceId && mark.date >= period.from && mark.date <= period.to,
  );
  const longerRest = restWeekday(terms.weeklyRest) === SATURDAY && terms.weeklyRest.mode !== 'sky';
  const nightfall: Cause['records'] = (records) => ({
    ...records,
    settings: { ...settings, sabbathEnd: 'nightfall', candleMinutes: null },
  });
  return [
    [
      terms.restRate > defaultTerms.restRate,
      method('legalRestRate', { restRate: defaultTerms.restRate }),
    ],
    [longerRest, method('legalRestWindow', { weeklyRest: { mode: 'sky' } })],
    [
      settings.sabbathEnd !== 'nightfall' || settings.candleMinutes !== null,
      { id: 'legalRestWindow', form: 'nightfall', lawful: true, records: nightfall },
    ],
    [
      Object.entries(standards).some(([name, value]) => terms[name as keyof Terms] !== value) ||
        (terms.workWeek === 6 && terms.dailyStandard < 8 * HOUR),
      method(
        'legalStandards',
        terms.workWeek === 6 ? { ...standards, dailyStandard: 8 * HOUR } : standards,
      ),
    ],
    [
      Boolean(terms.eveningSupplement ?? terms.nightSupplement),
      method('noSupplements', { eveningSupplement: null, nightSupplement: null }),
    ],
    [terms.paidBreaks, method('unpaidBreaks', { paidBreaks: false })],
    [
      marked,
      {
        id: 'noMarkedDates',
        lawful: true,
        records: (records) => ({ ...records, markedDates: [] }),
      },
    ],
  ];
}

/** Lists of methods that could bear on this month. An employer uses at most one of each list. */
export function lawfulMethods(
  records: RecordSet,
  payslip: Payslip,
): { laws: Cause[][]; floors: Cause[][] } {
  const applying = (options: Options[]) =>
    options.filter(([applies]) => applies).map(([, ...causes]) => causes);
  return {
    laws: applying(lawsMethods(records, payslip)),
    floors: applying(legalFloors(records, payslip)),
  };
}

/** Every way of taking at most one from each list, the smallest first. */
export function combinations<Item>(lists: readonly (readonly Item[])[], most = Infinity): Item[][] {
  return lists
    .reduce<Item[][]>(
      (sets, options) => [
        ...sets,
        ...options.flatMap((option) =>
          sets.filter((set) => set.length < most).map((set) => [...set, option]),
        ),
      ],
      [[]],
    )
    .sort((a, b) => a.length - b.length);
}
