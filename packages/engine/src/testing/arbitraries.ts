import { newShift } from '@shiftpay/records';
import fc from 'fast-check';

import { addDays, weeklyRests } from '..';
import { JOB, absence, at, hours, marked, recurring, worker } from './worker';

const oneOf = fc.constantFrom;
const between = (min, max) => fc.integer({ min, max });

/** Each starts ten weeks or so that hold a change of the clocks and holidays, or a new year. */
const firstDates = oneOf('2027-03-14', '2027-09-19', '2026-11-29');

const terms = fc.record(
  {
    hourlyRate: between(3000, 20_000),
    dailyStandard: oneOf(hours(8), hours(9)),
    shortWeekday: between(0, 6),
    eveStandard: oneOf(null),
    weeklyStandard: oneOf(null, hours(40)),
    paidBreaks: fc.boolean(),
    nightSupplement: oneOf({ start: hours(23), end: hours(5), rate: 2500 }),
    restRate: oneOf(17_500),
    restOvertime: oneOf('added'),
    weeklyRest: oneOf(...Object.values(weeklyRests)),
    travelAmount: oneOf(2260),
  },
  { requiredKeys: ['hourlyRate'] },
);

/** Gap, length and break in minutes. The gaps bunch at the edges of the rule that joins shifts. */
const steps = fc.array(
  fc.tuple(
    fc.oneof(oneOf(0, 180, 181, 479, 480), between(0, 900), between(600, 4000)),
    between(62, 840),
    oneOf(0, 0, 30, 60),
  ),
  { maxLength: 45, size: 'max' },
);

/** Shifts that never overlap, under varied terms. */
export const plainLogs = fc
  .record({
    from: firstDates,
    steps,
    terms,
    payMonthStart: oneOf(1, 1, 21),
    birthDate: oneOf(null, '2009-10-06'),
  })
  .map(({ steps: all, ...log }) => {
    let end = at(`${log.from} 00:00`);
    const shifts = all.map(([gap, length, breakMinutes], index) => {
      const start = end + gap * 60;
      // An even length keeps the break on whole minutes.
      end = start + (length - (length % 2)) * 60;
      return newShift({ id: `s${index}`, workplaceId: JOB, start, end, breakMinutes });
    });
    return { ...log, shifts, others: [] };
  });

const moreTerms = fc.record(
  {
    tipsMode: oneOf('fundWage', 'fundMonthlyWage'),
    lastNight: oneOf('split', 'nextMonth'),
    saturdayNight: oneOf('nextWeek'),
    pensionBase: oneOf('regular'),
    studyFundRate: oneOf(250),
    shiftCredit: oneOf(true),
    yearToDateTax: oneOf(true),
  },
  { requiredKeys: [] },
);
const absences = fc.array(
  fc.tuple(oneOf('sick', 'vacation', 'holiday', 'reserve'), between(0, 70), between(0, 12)),
  { maxLength: 3 },
);

/** The same with all else: tips, additions, absences, a balance, a marked date and an overlap. */
export const fullLogs = fc
  .tuple(plainLogs, moreTerms, absences, between(0, 60_000))
  .map(([log, more, away, tips]) => ({
    ...log,
    terms: { ...log.terms, ...more },
    openingBalance: { date: log.from, sick: 3, vacation: null },
    shifts: [
      ...log.shifts.map((shift, index) =>
        index % 3
          ? shift
          : {
              ...shift,
              tips,
              cashTips: tips >> 1,
              additions: [{ label: `${index % 4}`, amount: 1500 - 100 * index }],
            },
      ),
      ...log.shifts.slice(20, 21).map((shift) => ({ ...shift, id: 'twice' })),
    ],
    others: [
      ...away.map(([type, day, length], index) =>
        absence(type, addDays(log.from, day), addDays(log.from, day + length), { id: `a${index}` }),
      ),
      marked(addDays(log.from, 3), 20_000),
      marked(addDays(log.from, 3), 17_500),
      recurring('addition', 'daily', 1234),
      recurring('deduction', 'monthly', 5000),
    ],
  }));

export function recordsOf({
  shifts,
  others,
  terms: set,
  payMonthStart,
  birthDate,
  openingBalance = null,
}) {
  return worker([...shifts, ...others], {
    terms: set,
    job: { payMonthStart, openingBalance },
    birthDate,
  });
}
