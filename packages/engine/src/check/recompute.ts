import type { Agorot, BasisPoints, Seconds, Shift, Terms } from '@shiftpay/records';

import type { RestWindow } from '../calendar/restWindows';
import type { Figure } from '../figures/figure';
import type { Job } from '../hours/job';
import { rateDays } from '../hours/rateDays';
import { cutSegments } from '../hours/segments';
import { shiftsIn, type WorkDay } from '../hours/workDay';
import { earningsWith, type Earnings } from '../payslip/earnings';
import type { Ledger } from '../payslip/ledger';
import { daysIn, payDaysOf } from '../payslip/payMonth';
import { totalOf, type Payslip } from '../payslip/payslip';
import { sundayOf } from '../time/days';
import type { CheckQuestion, FindingId } from './slipCheck';

/** A month as a payslip would show it. */
export interface Outcome {
  /** Worked out again on request, which costs less than holding them for hundreds of outcomes. */
  earnings: () => Earnings;
  restRate: BasisPoints;
  hours: Map<BasisPoints, Seconds>;
  seconds: Seconds;
  hoursPay: Agorot;
  travel: Agorot;
  additions: Agorot;
  gross: Agorot;
}

/** One way in which an employer's calculation can differ from ours. */
export interface Cause {
  id: FindingId;
  /** `floor`: the law's own term, where the worker entered a better one. */
  kind: 'floor' | 'method' | 'fault';
  /** Tells apart the forms of one cause. */
  form?: string;
  value?: number;
  /** It is a fault only once the worker has said yes to this. */
  question?: CheckQuestion;
  /** It concerns a day or two, which another pay month could leave out just as well. */
  isolated?: boolean;
  /** It was worked back from gross, so that it fits proves little. */
  guessed?: boolean;
  terms?: Partial<Terms>;
  job?: (job: Job) => Partial<Job>;
  shifts?: (shifts: Shift[]) => Shift[];
  ignoresWindow?: (window: RestWindow) => boolean;
  /** Changes the finished figures, which takes no recomputing. */
  afterwards?: (outcome: Outcome) => Outcome;
}

export type Recomputer = (causes: readonly Cause[]) => Outcome;

export const isFault = ({ kind }: Pick<Cause, 'kind'>): boolean => kind === 'fault';

const kindOrder = { floor: 0, method: 1, fault: 2 };

/** A method applies on top of the law's floors, and a fault on top of both. */
export function inOrder(causes: readonly Cause[]): Cause[] {
  return [...causes].sort((a, b) => kindOrder[a.kind] - kindOrder[b.kind]);
}

/** A month's days, the night before it with that night's week, and a day that may join its last. */
export function daysBearingOn(
  { job, workDays }: Pick<Ledger, 'job' | 'workDays'>,
  { month }: Payslip,
): WorkDay[] {
  const { first, end } = payDaysOf(job.workplace, month);
  return daysIn(workDays, { first: sundayOf(first - 1) - 1, end: end + 1 });
}

function outcomeOf(earn: () => Earnings): Outcome {
  const earnings = earn();
  const hours = new Map<BasisPoints, Seconds>();
  let seconds = 0;
  for (const line of earnings.hours) {
    hours.set(line.payRate, (hours.get(line.payRate) ?? 0) + line.seconds);
    seconds += line.seconds;
  }
  const additions = totalOf(
    earnings.additions.filter(({ id }) => id === 'addition' || id === 'recurringAddition'),
  );
  let kept: Earnings | undefined;
  return {
    earnings: () => (kept ??= earn()),
    restRate: earnings.terms.restRate,
    hours,
    seconds,
    hoursPay: totalOf(earnings.hours),
    travel: totalOf(earnings.travel),
    additions,
    gross: earnings.shownGross,
  };
}

function overlaid(termsOn: Job['termsOn'], set: Partial<Terms>): Job['termsOn'] {
  const known = new Map<Terms, Terms>();
  return (day) => {
    const own = termsOn(day);
    let terms = known.get(own);
    if (!terms) known.set(own, (terms = Object.assign({ ...own }, set)));
    return terms;
  };
}

/** Only the rate reprices an absence. How long its day is, is a question for the worker. */
function atRate(line: Figure, hourlyRate: Agorot | undefined): Figure {
  const own = line.inputs.hourlyRate;
  return own && hourlyRate
    ? { ...line, amount: Math.round((line.amount * hourlyRate) / own) }
    : line;
}

/** Computes a payslip's month under any set of causes, each set once. */
export function recomputer(ledger: Ledger, payslip: Payslip): Recomputer {
  const known = new Map<string, Outcome>();

  function earn(causes: readonly Cause[]): Earnings {
    const set: Partial<Terms> = {};
    const job = { ...ledger.job, termsOn: overlaid(ledger.job.termsOn, set) };
    for (const cause of causes) {
      Object.assign(set, cause.terms);
      Object.assign(job, cause.job?.(job));
    }
    const logged = shiftsIn(daysBearingOn({ job, workDays: ledger.workDays }, payslip));
    const shifts = causes.reduce(
      (sofar, cause) => cause.shifts?.(sofar) ?? sofar,
      logged.map(({ shift }) => shift),
    );
    const workDays = rateDays(job, { shifts, partners: shifts.map(() => null) });
    for (const { ignoresWindow } of causes) {
      if (!ignoresWindow) continue;
      for (const workDay of workDays.filter(({ restWindows }) => restWindows.some(ignoresWindow))) {
        workDay.restWindows = workDay.restWindows.filter((window) => !ignoresWindow(window));
        cutSegments(workDay);
      }
    }
    const absences = payslip.absences.map((line) => atRate(line, set.hourlyRate));
    return earningsWith({ ...ledger, job, workDays }, payslip.month, absences);
  }

  return (causes) => {
    const rated = causes.filter(({ afterwards }) => !afterwards);
    const key = rated
      .map(({ id, form = '', value = '' }) => `${id} ${form} ${value}`)
      .sort()
      .join();
    let outcome = known.get(key);
    if (!outcome) known.set(key, (outcome = outcomeOf(() => earn(inOrder(rated)))));
    return causes.reduce((sofar, { afterwards }) => afterwards?.(sofar) ?? sofar, outcome);
  };
}
