import type { Agorot, RecordSet, Seconds, Shift, Terms, Workplace } from '@shiftpay/records';

import { paidSpans } from '../hours/paidTime';
import { payFor, rounded } from '../money/exact';
import { totalOf, type Payslip } from '../payslip/payslip';
import { DAY, HOUR, MINUTE } from '../time/days';
import { eachShift, type Cause, type Outcome } from './recompute';
import type { FaultId, TypedSlip } from './slipCheck';

const fault = (id: FaultId, how: Omit<Cause, 'id' | 'lawful'>): Cause => ({
  id,
  lawful: false,
  ...how,
});

export function shiftsPaidIn({ workDays }: Payslip): Shift[] {
  return workDays.flatMap(({ shifts }) => shifts.map(({ shift }) => shift));
}

/** Faults that pay the right hours at the wrong percentages. An employer has one form of each. */
export function ratingFaults(): Cause[][] {
  const noDailyStandard: Partial<Terms> = {
    dailyStandard: DAY,
    nightStandard: DAY,
    eveStandard: null,
    shortWeekday: null,
  };
  const asAdult: Cause['records'] = (records) => ({
    ...records,
    taxProfile: { ...records.taxProfile, birthDate: null },
  });
  return [
    [fault('weeklyOvertime', { terms: { weeklyStandard: null } })],
    [fault('eveStandard', { terms: { eveStandard: null } })],
    [fault('nightStandard', { terms: { nightStandard: DAY } })],
    [
      fault('dailyOvertime', {
        form: 'none',
        terms: { ...noDailyStandard, weeklyStandard: null },
        records: asAdult,
      }),
      fault('dailyOvertime', { form: 'weeklyOnly', terms: noDailyStandard, records: asAdult }),
      fault('dailyOvertime', { form: 'allAt125', terms: { firstOvertimeSpan: DAY } }),
    ],
    [
      fault('missedSabbath', {
        question: 'restDay',
        ignoresWindow: ({ reason }) => reason === 'weeklyRest',
      }),
    ],
    [
      fault('missedHoliday', {
        ignoresWindow: ({ reason }) => reason !== 'weeklyRest' && reason !== 'marked',
      }),
    ],
  ];
}

const lengthOf = ({ start, end }: Shift): Seconds => (end ?? start) - start;
const hasNoBreak = ({ breaks, breakMinutes }: Shift): boolean =>
  breaks.length === 0 && breakMinutes === 0;
/** The law asks for a break from six hours of work. */
const BREAK_FROM = 6 * HOUR;

export function breaksDeducted(breakMinutes: number, from: Seconds = 2 * HOUR): Cause {
  return fault('breaksNotTaken', {
    value: breakMinutes,
    form: String(from),
    question: 'noBreaks',
    records: eachShift((shift) =>
      hasNoBreak(shift) && lengthOf(shift) >= from ? { ...shift, breakMinutes } : shift,
    ),
  });
}

/** What is lost when 7:30 is taken for 7.30. */
const lostAsDecimal = (length: Seconds): Seconds => Math.floor((length % HOUR) / MINUTE) * 24;

export function shortened(shift: Shift, atStart: Seconds, atEnd: Seconds): Shift {
  return {
    ...shift,
    start: shift.start + atStart,
    end: shift.end === null ? null : shift.end - atEnd,
  };
}

export function otherPayMonth(workplaceId: string, payMonthStart: number): Cause {
  const moved = (workplace: Workplace) =>
    workplace.id === workplaceId ? { ...workplace, payMonthStart } : workplace;
  return {
    id: 'otherPayMonth',
    lawful: false,
    value: payMonthStart,
    question: 'payMonth',
    records: (records) => ({ ...records, workplaces: records.workplaces.map(moved) }),
  };
}

function linesAsDecimals(hoursToo: boolean): Cause {
  const afterwards = (outcome: Outcome): Outcome => {
    const hours = new Map(outcome.hours);
    let { gross, seconds } = outcome;
    for (const line of outcome.earnings.hours) {
      const lost = lostAsDecimal(line.seconds);
      gross -= rounded(payFor(lost * line.hourlyRate, line.supplement, line.payRate));
      if (!hoursToo) continue;
      hours.set(line.payRate, (hours.get(line.payRate) ?? 0) - lost);
      seconds -= lost;
    }
    return { ...outcome, gross, hours, seconds };
  };
  return fault('minutesAsDecimals', { form: `lines ${hoursToo}`, afterwards });
}

export const decimalLines = [linesAsDecimals(true), linesAsDecimals(false)];

/** Faults that leave hours out, each with the seconds that it loses. */
export function timeFaults(payslip: Payslip): { cause: Cause; lost: Seconds }[] {
  const rated = payslip.workDays.flatMap(({ shifts }) => shifts);
  const unbroken = shiftsPaidIn(payslip).filter(hasNoBreak);
  const breaks = [2 * HOUR, BREAK_FROM, BREAK_FROM + 1]
    .map((from) => ({ from, count: unbroken.filter((shift) => lengthOf(shift) >= from).length }))
    .filter(({ count }, index, all) => count !== all[index - 1]?.count)
    .flatMap(({ from, count }) =>
      [30, 45, 60, 15, 20].map((minutes) => ({
        cause: breaksDeducted(minutes, from),
        lost: count * minutes * MINUTE,
      })),
    );
  const paidOf = (shift: Shift) =>
    paidSpans(shift, shift.end ?? shift.start, payslip.terms.paidBreaks).reduce(
      (sum, { start, end }) => sum + end - start,
      0,
    );
  const decimals = {
    cause: fault('minutesAsDecimals', {
      records: eachShift((shift) => shortened(shift, 0, lostAsDecimal(paidOf(shift)))),
    }),
    lost: rated.reduce((sum, { paidSeconds }) => sum + lostAsDecimal(paidSeconds), 0),
  };
  const missing = rated.map(({ shift, paidSeconds }) => {
    const records = (all: RecordSet): RecordSet => ({
      ...all,
      shifts: all.shifts.filter(({ id }) => id !== shift.id),
    });
    return { cause: fault('missingShift', { form: shift.id, records }), lost: paidSeconds };
  });
  return [...missing, ...breaks, decimals].filter(({ lost }) => lost > 0);
}

export function paidAtRate(hourlyRate: Agorot): Cause {
  return fault('lowerRate', { value: hourlyRate, terms: { hourlyRate } });
}

/** The rate that the slip names, or else the workplace's earlier ones. */
export function knownRates(workplace: Workplace, payslip: Payslip, typed: TypedSlip): Cause[] {
  const highest = Math.max(...payslip.hours.map(({ hourlyRate }) => hourlyRate));
  const earlier = workplace.terms
    .flatMap(({ set }) => set.hourlyRate ?? [])
    .reverse()
    .slice(0, 4);
  return [...new Set(typed.hourlyRate === null ? earlier : [typed.hourlyRate])]
    .filter((rate) => rate < highest)
    .map(paidAtRate);
}

export function paidOnly(line: 'travel' | 'additions', paid: Agorot): Cause {
  const afterwards = (outcome: Outcome): Outcome =>
    outcome[line] <= paid
      ? outcome
      : { ...outcome, [line]: paid, gross: outcome.gross - outcome[line] + paid };
  return fault(line === 'travel' ? 'missingTravel' : 'missingAdditions', {
    value: paid,
    afterwards,
  });
}

/** Lines that the slip pays short, or leaves out. */
export function unpaidLines(
  { travel, terms }: Payslip,
  ours: Outcome,
  typed: TypedSlip,
): Cause[][] {
  const mayBePass =
    totalOf(travel) > 0 &&
    terms.travelMode === 'daily' &&
    terms.travelPassCap === null &&
    Boolean(typed.travel);
  return (['travel', 'additions'] as const)
    .filter((line) => ours[line] > (typed[line] ?? 0))
    .map((line) => [
      {
        ...paidOnly(line, typed[line] ?? 0),
        ...(line === 'travel' && mayBePass && { question: 'dailyTravel' as const }),
      },
    ]);
}
