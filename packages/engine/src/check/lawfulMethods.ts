import type { Instant, Shift, Terms } from '@shiftpay/records';

import { holidayOn } from '../calendar/holidays';
import { skyOver } from '../calendar/sky';
import { restWeekday } from '../calendar/weeklyRest';
import { shiftsIn, type WorkDay } from '../hours/workDay';
import { payDaysOf } from '../payslip/payMonth';
import { totalOf } from '../payslip/payslip';
import { defaultTerms } from '../terms/defaults';
import { HOUR, SATURDAY, weekdayOf, type Day } from '../time/days';
import { instantOn } from '../time/jerusalem';
import type { Inquiry } from './inquiry';
import { daysBearingOn, type Cause } from './recompute';
import { distinctBy } from './sets';
import { SKY_LEEWAY } from './skyEdges';
import type { LawfulId } from './slipCheck';

type Options = [applies: boolean, ...forms: Cause[]];

const method = (id: LawfulId, terms: Partial<Terms>, form?: string): Cause => ({
  id,
  kind: 'method',
  terms,
  form,
});
const floor = (id: LawfulId, how: Omit<Cause, 'id' | 'kind'>): Cause => ({
  id,
  kind: 'floor',
  ...how,
});

/** Terms can change in mid-month, so each day's count. */
const ever = (days: readonly WorkDay[], holds: (terms: Terms) => unknown): boolean =>
  days.some(({ terms }) => holds(terms));

function otherValues<Name extends 'independenceDay' | 'saturdayNight' | 'lastNight'>(
  days: readonly WorkDay[],
  id: LawfulId,
  name: Name,
  values: Terms[Name][],
): Cause[] {
  return values
    .filter((value) => ever(days, (terms) => terms[name] !== value))
    .map((value) => method(id, { [name]: value }, value));
}

/** No law says from what hour a shift is Saturday night's, so earlier and later readings are tried too. */
function otherSaturdayNights({ ledger: { job } }: Inquiry, saturdays: readonly WorkDay[]): Cause[] {
  const exit = job.calendar.sky?.exit ?? (() => Infinity);
  const early = (day: Day) => Math.min(exit(day) - SKY_LEEWAY, instantOn(day, 18 * HOUR));
  const chosen = (from: (day: Day) => Instant) =>
    saturdays.map(({ day, start }) => start >= from(day)).join();
  const covered = [chosen(job.saturdayNightFrom), chosen(() => Infinity)];
  return distinctBy([early, exit], chosen)
    .filter((from) => !covered.includes(chosen(from)))
    .map((saturdayNightFrom) => ({
      ...method('saturdayNight', { saturdayNight: 'nextWeek' }, chosen(saturdayNightFrom)),
      job: () => ({ saturdayNightFrom }),
    }));
}

function methodsOfTheLaw(inquiry: Inquiry, days: readonly WorkDay[]): Options[] {
  const { first, end } = payDaysOf(inquiry.ledger.job.workplace, inquiry.payslip.month);
  const saturdays = days.filter(({ day }) => weekdayOf(day) === SATURDAY);
  const worksRestDay = days.some(({ restWindows }) => restWindows.length > 0);
  const cash = totalOf(inquiry.payslip.deductions.filter(({ id }) => id === 'cashTips'));
  return [
    [
      ever(days, ({ restOvertime }) => restOvertime === 'multiplied'),
      method('addedRestRates', { restOvertime: 'added' }),
    ],
    [
      worksRestDay && ever(days, ({ restOvertime }) => restOvertime === 'added'),
      method('multipliedRestRates', { restOvertime: 'multiplied' }),
    ],
    [
      ever(days, ({ workWeek, dailyStandard }) => workWeek === 5 && dailyStandard < 9 * HOUR),
      method('nineHourDay', { dailyStandard: 9 * HOUR }),
    ],
    [
      days.some(
        ({ day }) => holidayOn(day) === 'independence' || holidayOn(day + 1) === 'independence',
      ),
      ...otherValues(days, 'independenceHours', 'independenceDay', ['clock', 'midnight', 'sky']),
    ],
    [
      days.some(({ terms, shifts }) => terms.joinSplitDays && shifts.length > 1),
      method('separateDays', { joinSplitDays: false }),
    ],
    [
      saturdays.some(({ day, start }) => start >= instantOn(day, 16 * HOUR)),
      ...otherValues(days, 'saturdayNight', 'saturdayNight', ['nextWeek', 'sameWeek']),
      ...otherSaturdayNights(inquiry, saturdays),
    ],
    [
      days.some((one) => [first, end].includes(one.day + 1) && one.end > instantOn(one.day + 1, 0)),
      ...otherValues(days, 'lastNight', 'lastNight', ['split', 'nextMonth', 'whole']),
    ],
    [
      ever(days, ({ tipsMode }) => tipsMode === 'fundWage'),
      method('monthlyTips', { tipsMode: 'fundMonthlyWage' }),
    ],
    // The worker has this money already, whether or not the payslip lists it.
    [
      cash > 0,
      {
        id: 'cashTips',
        kind: 'method',
        afterwards: (outcome) => ({ ...outcome, gross: outcome.gross - cash }),
      },
    ],
  ];
}

const standardNames = [
  'dailyStandard',
  'firstOvertimeSpan',
  'eveStandard',
  'weeklyStandard',
  'shortWeekday',
  'nightStart',
  'nightEnd',
  'nightMinimum',
  'nightStandard',
] as const;

const hasPaidBreak = ({ breaks }: Shift): boolean => breaks.some(({ paid }) => paid);
const withBreaksUnpaid = (shift: Shift): Shift =>
  hasPaidBreak(shift)
    ? { ...shift, breaks: shift.breaks.map((pause) => ({ ...pause, paid: false })) }
    : shift;
const notJoinedByHand = (shift: Shift): Shift =>
  shift.workDay === 'join' ? { ...shift, workDay: 'auto' } : shift;

function floorsOfTheLaw({ ledger, payslip }: Inquiry, days: readonly WorkDay[]): Options[] {
  const { settings } = ledger.records;
  const shifts = shiftsIn(days).map(({ shift }) => shift);
  const standards: Partial<Terms> = Object.fromEntries(
    standardNames.map((name) => [name, defaultTerms[name]]),
  );
  if (payslip.terms.workWeek === 6) standards.dailyStandard = 8 * HOUR;
  const sky = skyOver(ledger.job.workplace.cityCode ?? settings.cityCode, {
    sabbathEnd: 'nightfall',
    candleMinutes: null,
  });
  return [
    [
      ever(days, ({ restRate }) => restRate > defaultTerms.restRate),
      floor('legalRestRate', { terms: { restRate: defaultTerms.restRate } }),
    ],
    [
      ever(
        days,
        ({ weeklyRest }) => weeklyRest.mode !== 'sky' && restWeekday(weeklyRest) === SATURDAY,
      ),
      floor('legalRestWindow', { terms: { weeklyRest: { mode: 'sky' } } }),
    ],
    [
      settings.sabbathEnd !== 'nightfall' || settings.candleMinutes !== null,
      floor('legalRestWindow', {
        form: 'nightfall',
        job: ({ calendar }) => ({ calendar: { ...calendar, sky } }),
      }),
    ],
    [
      ever(days, (terms) => standardNames.some((name) => terms[name] !== standards[name])),
      floor('legalStandards', { terms: standards }),
    ],
    [
      ever(days, (terms) => terms.eveningSupplement ?? terms.nightSupplement),
      floor('noSupplements', { terms: { eveningSupplement: null, nightSupplement: null } }),
    ],
    [
      ever(days, ({ paidBreaks }) => paidBreaks),
      floor('unpaidBreaks', { terms: { paidBreaks: false } }),
    ],
    [
      shifts.some(hasPaidBreak),
      floor('unpaidBreaks', { form: 'marked', shifts: (all) => all.map(withBreaksUnpaid) }),
    ],
    [
      shifts.some(({ workDay }) => workDay === 'join'),
      floor('separateDays', { form: 'byHand', shifts: (all) => all.map(notJoinedByHand) }),
    ],
    [
      days.some(({ restWindows }) => restWindows.some(({ reason }) => reason === 'marked')),
      floor('noMarkedDates', {
        job: ({ calendar }) => ({ calendar: { ...calendar, marked: new Map() } }),
      }),
    ],
  ];
}

/** Lists of the forms that could bear on this month. An employer uses at most one of each list. */
export function lawfulMethods(inquiry: Inquiry): { methods: Cause[][]; floors: Cause[][] } {
  const days = daysBearingOn(inquiry.ledger, inquiry.payslip);
  const applying = (options: Options[]) =>
    options.filter(([applies]) => applies).map(([, ...forms]) => forms);
  return {
    methods: applying(methodsOfTheLaw(inquiry, days)),
    floors: applying(floorsOfTheLaw(inquiry, days)),
  };
}
