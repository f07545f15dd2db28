import type { Agorot, BasisPoints, EmployerSlip, Terms } from '@shiftpay/records';

import type { Payslip } from '../payslip/payslip';
import type { PricedShift } from '../payslip/preview';

export type Verdict = 'matches' | 'explained' | 'underpaid' | 'unexplained';

/** The law's own methods, and the law's floor under a better term that the worker entered. */
export type LawfulId =
  | 'addedRestRates'
  | 'multipliedRestRates'
  | 'skyEdges'
  | 'independenceHours'
  | 'nineHourDay'
  | 'separateDays'
  | 'saturdayNight'
  | 'lastNight'
  | 'monthlyTips'
  | 'cashTips'
  | 'legalRestRate'
  | 'legalRestWindow'
  | 'legalStandards'
  | 'noSupplements'
  | 'unpaidBreaks'
  | 'noMarkedDates'
  | 'pensionOnRegularPay'
  | 'pensionOnGross'
  | 'pensionCapped'
  | 'noPension'
  | 'yearToDateTax'
  | 'wholeShekels'
  | 'creditPoints';

export type FaultId =
  | 'missingShift'
  | 'lowerRate'
  | 'dailyOvertime'
  | 'weeklyOvertime'
  | 'nightStandard'
  | 'eveStandard'
  | 'missedSabbath'
  | 'missedHoliday'
  | 'breaksNotTaken'
  | 'minutesAsDecimals'
  | 'missingTravel'
  | 'missingAdditions'
  | 'insuranceNotOwed'
  | 'topRateTax';

/** Differences that nothing reproduces, or that prove nothing. */
export type OpenId =
  'unknownCause' | 'clocksDiffer' | 'paidMore' | 'linesDiffer' | 'deductionsDiffer';

/** Each asks whether the log or a default is right. `EmployerSlip.answers` holds the replies. */
export type CheckQuestion =
  'noBreaks' | 'restDay' | 'payMonth' | 'dailyTravel' | 'absencePay' | 'mainJob';

/** True confirms the log or the default. */
export type Answers = Partial<Record<CheckQuestion, boolean>>;

export type FindingId = LawfulId | FaultId | OpenId | 'otherPayMonth';

export interface ShiftChange {
  before: PricedShift;
  /** Null when the employer did not pay for it at all. */
  after: PricedShift | null;
}

export interface Finding {
  id: FindingId;
  /** `log`: the worker said that the log or a default was wrong. */
  kind: 'lawful' | 'fault' | 'log' | 'open';
  /** How much less the employer paid for it; for a deduction, how much more was taken. */
  amount: Agorot;
  shifts: ShiftChange[];
  /** What the employer seems to use: agorot an hour, minutes of break, points, or a day of the month. */
  value?: number;
  /** Lawful, and yet below a term that the worker entered. */
  belowEnteredTerm?: boolean;
  /** The terms under which the app would compute as the employer does. */
  adopt?: Partial<Terms>;
  question?: CheckQuestion;
}

export const slipLines = [
  'travel',
  'additions',
  'incomeTax',
  'nationalInsurance',
  'healthTax',
  'pension',
  'deductions',
  'net',
] as const;
export type SlipLine = (typeof slipLines)[number];

export type ComparedLine = { ours: number; theirs: number; same: boolean } & (
  { line: SlipLine | 'gross' } | { line: 'hours'; rate: BasisPoints }
);

/** What the worker typed from the employer's payslip. */
export type TypedSlip = Pick<
  EmployerSlip,
  'workplaceId' | 'month' | 'gross' | 'hourlyRate' | 'hours' | 'answers' | SlipLine
>;

export type CheckBlock =
  'nothingLogged' | 'overlap' | 'absenceOnWorkDay' | 'runningShift' | 'futureShift' | 'noLocation';

export interface SlipCheck {
  payslip: Payslip;
  lines: ComparedLine[];
  /** Null while something in the log has to be put right first. */
  verdict: Verdict | null;
  blocked: { reason: CheckBlock; shiftIds: string[] } | null;
  /** The least gross that any lawful method gives. */
  lowestLawful: Agorot;
  /** Measured from `lowestLawful`. Zero unless underpaid. */
  shortfall: Agorot;
  findings: Finding[];
  /** Other sets of causes that reproduce the figures as well. */
  equallyLikely: FindingId[][];
  /** Until these are answered, their part of the difference is no finding. */
  questions: CheckQuestion[];
  /** What to type next to narrow the difference down. */
  typeNext: (SlipLine | 'hours' | 'hourlyRate')[];
}

export const PAYROLL_ROUNDING: Agorot = 200;
