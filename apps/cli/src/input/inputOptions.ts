import type {
  Agorot,
  BasisPoints,
  IsoDate,
  Month,
  Seconds,
  Settings,
  TaxTerms,
  Terms,
} from '@shiftpay/records';
import type { ColumnRole, Columns, DateOrder } from '@shiftpay/sheets/read';
import { Option, type Command } from 'commander';

import * as value from './optionValues';

type DateRange = ReturnType<typeof value.dateRange>;

/** What a timesheet cannot say. A backup file carries all of this itself. */
export interface TimesheetOptions extends Partial<
  Pick<
    Terms,
    | 'workWeek'
    | 'dailyStandard'
    | 'paidBreaks'
    | 'eveningSupplement'
    | 'nightSupplement'
    | 'restRate'
    | 'independenceDay'
    | 'tipsMode'
    | 'pensionBase'
    | 'pensionCapped'
    | 'insuranceCoordinated'
    | 'shiftCredit'
  >
> {
  rate?: ReturnType<typeof value.datedRate>[];
  city?: string;
  columns?: Columns;
  dates?: DateOrder;
  weeklyStandard?: Seconds | 'off';
  eveStandard?: Seconds | 'off';
  shortDay?: number;
  monthStart?: number;
  started?: IsoDate;
  sabbathOvertime?: Terms['restOvertime'];
  sabbathEnd?: Settings['sabbathEnd'];
  candleMinutes?: number;
  restWindow?: Terms['weeklyRest'];
  religiousHolidays?: boolean;
  markedDate?: ReturnType<typeof value.markedDate>[];
  travelDaily?: Agorot;
  travelMonthly?: Agorot;
  travelPass?: Agorot;
  tips?: Agorot;
  sick?: DateRange[];
  vacation?: DateRange[];
  paidHoliday?: DateRange[];
  reserve?: DateRange[];
  sickFullPay?: boolean;
  recuperation?: ReturnType<typeof value.paidDays>[];
  recuperationDay?: Agorot;
  monthlyAddition?: Agorot;
  monthlyDeduction?: Agorot;
  points?: number;
  settlement?: string;
  settlementRate?: BasisPoints;
  settlementCeiling?: Agorot;
  born?: IsoDate;
  secondJob?: boolean;
  coordinatedRate?: BasisPoints;
  insuranceClass?: TaxTerms['insuranceClass'];
  yearToDate?: boolean;
  pension?: BasisPoints;
  pensionStart?: IsoDate;
  pensionCredit?: boolean;
  studyFund?: BasisPoints;
  studyFundEmployer?: BasisPoints;
}

export interface InputOptions extends TimesheetOptions {
  month?: Month;
  workplace?: string;
  json?: boolean;
}

const columnRole = value.oneOf<ColumnRole | 'skip'>({
  date: 'date',
  start: 'start',
  end: 'end',
  'start-end': 'range',
  'end-date': 'endDate',
  'break-minutes': 'breakMinutes',
  'break-hours': 'breakHours',
  workplace: 'workplace',
  note: 'note',
  skip: 'skip',
});

function columns(text: string): Columns {
  const roles = text.split(',').map((word) => columnRole(word.trim() || 'skip'));
  return roles.map((role) => (role === 'skip' ? null : role));
}

type Row = [flags: string, help: string, parse?: (text: string, earlier?: never) => unknown];

const ranges = value.each(value.dateRange);

// prettier-ignore
const groups: Record<string, Row[]> = {
  'Needed with a timesheet:': [
    ['--rate <shekels>', 'hourly rate; again as 44@2027-01-15 for a raise', value.each(value.datedRate)],
    ['--city <code-or-name>', 'the locality for Sabbath times, by CBS code or name', value.city],
  ],
  'Reading the timesheet:': [
    ['--columns <list>', 'what each column holds, in order: date, start, end, start-end, end-date, break-minutes, break-hours, workplace, note or skip', columns],
    ['--dates <order>', 'day-first or month-first (default: from the file, else day-first)', value.oneOf({ 'day-first': 'dayFirst', 'month-first': 'monthFirst' })],
  ],
  'Hours:': [
    ['--work-week <days>', '5 (default) or 6', value.oneOf({ 5: 5, 6: 6 })],
    ['--daily-standard <hours>', 'hours before overtime (default: 8.6)', value.hours(24)],
    ['--weekly-standard <hours>', '42 by default, or off', value.hoursOrOff(168)],
    ['--eve-standard <hours>', 'before a rest day or holiday: 7 by default, or off', value.hoursOrOff(24)],
    ['--short-day <weekday>', 'the weekday whose standard is 7.6 hours', value.weekday],
    ['--paid-breaks', 'breaks count as work'],
    ['--evening-supplement <percent@hours>', 'such as 10@16:00-22:00', value.supplement],
    ['--night-supplement <percent@hours>', 'such as 25@22:00-06:00', value.supplement],
    ['--month-start <day>', 'the day on which the pay month starts (default: 1)', value.wholeNumber(1, 28)],
    ['--started <date>', 'the first day at the job', value.date],
  ],
  'Sabbath and holidays:': [
    ['--sabbath-overtime <way>', 'multiplied (default) or added', value.oneOf({ multiplied: 'multiplied', added: 'added' })],
    ['--sabbath-end <time>', 'nightfall (default) or rabbeinu-tam', value.oneOf({ nightfall: 'nightfall', 'rabbeinu-tam': 'rabbeinuTam' })],
    ['--candle-minutes <minutes>', 'before sunset (default: 18, in Jerusalem 40)', value.wholeNumber(0, 120)],
    ['--rest-window <window>', 'sky (default), 36h or "fri 16:00-sun 04:00"', value.restWindow],
    ['--rest-rate <percent>', 'pay inside the window (default: 150)', value.payRate],
    ['--independence-day <window>', 'sky (default), clock (20:00 to 20:00) or midnight', value.oneOf({ sky: 'sky', clock: 'clock', midnight: 'midnight' })],
    ['--no-religious-holidays', 'keep only Independence Day'],
    ['--marked-date <percent@date>', 'a date with its own pay, such as 200@2026-10-27; repeatable', value.each(value.markedDate)],
  ],
  'Travel, tips, additions and absences:': [
    ['--travel-daily <shekels>', 'for each day worked', value.amount],
    ['--travel-monthly <shekels>', 'for each month', value.amount],
    ['--travel-pass <shekels>', 'the monthly pass that caps daily travel', value.amount],
    ['--tips <shekels>', 'for each shift', value.amount],
    ['--tips-mode <way>', 'on-top (default), fund-wage or fund-monthly-wage', value.oneOf({ 'on-top': 'onTop', 'fund-wage': 'fundWage', 'fund-monthly-wage': 'fundMonthlyWage' })],
    ['--monthly-addition <shekels>', 'added to gross each month', value.amount],
    ['--monthly-deduction <shekels>', 'taken off net each month', value.amount],
    ['--sick <dates>', 'a date or 2027-01-11..2027-01-13; repeatable', ranges],
    ['--vacation <dates>', 'the same for vacation', ranges],
    ['--paid-holiday <dates>', 'the same for paid holidays', ranges],
    ['--reserve <dates>', 'the same for reserve duty', ranges],
    ['--sick-full-pay', 'sick days are paid in full from the first'],
    ['--recuperation <days@date>', 'such as 5@2027-06-30; repeatable', value.each(value.paidDays)],
    ['--recuperation-day <shekels>', "one day's worth (default: the legal rate)", value.amount],
  ],
  'Tax and savings:': [
    ['--points <points>', 'credit points (default: 2.25)', value.creditPoints],
    ['--settlement <code-or-name>', 'the settlement that earns a tax credit', value.settlement],
    ['--settlement-rate <percent>', "in place of the list's", value.share],
    ['--settlement-ceiling <shekels>', "for a year, in place of the list's", value.amount],
    ['--born <date>', 'sets the rules by age', value.anyDate],
    ['--second-job', 'a second job with no tax coordination'],
    ['--coordinated-rate <percent>', 'a second job, at the rate on its certificate', value.share],
    ['--insurance-coordinated', 'national insurance is coordinated too'],
    ['--insurance-class <class>', 'by-age (default), old-age-pension, disability-pension or woman-past-retirement', value.oneOf({ 'by-age': 'byAge', 'old-age-pension': 'oldAgePension', 'disability-pension': 'disabilityPension', 'woman-past-retirement': 'womanPastRetirementAge' })],
    ['--shift-credit', 'the credit for shift work in industry'],
    ['--year-to-date', 'tax the year so far; needs every month since January'],
    ['--pension <percent>', "the worker's share (default: 6, or 0 under age 20)", value.share],
    ['--pension-base <base>', 'gross (default) or regular', value.oneOf({ gross: 'gross', regular: 'regular' })],
    ['--pension-start <date>', 'no pension before this date', value.date],
    ['--pension-capped', 'pension stops at the average wage'],
    ['--no-pension-credit', 'no tax credit for the pension'],
    ['--study-fund <percent>', "the worker's share", value.share],
    ['--study-fund-employer <percent>', "the employer's share", value.share],
  ],
};

const conflicts: Record<string, string[]> = { travelMonthly: ['travelDaily', 'travelPass'] };

/** The file and the options of every command that prices shifts. */
export function addInputOptions(command: Command): Command {
  command
    .argument('<file>', 'a timesheet (CSV or Excel), or a backup file from the app')
    .option('--month <month>', 'such as 2027-01 (default: every month)', value.month)
    .option('--workplace <name>', 'only this workplace (default: each one)')
    .option('--json', 'print JSON');
  for (const [group, rows] of Object.entries(groups)) {
    for (const [flags, help, parse] of rows) {
      const option = new Option(flags, help).helpGroup(group);
      if (parse) option.argParser(parse as (text: string) => unknown);
      command.addOption(option.conflicts(conflicts[option.attributeName()] ?? []));
    }
  }
  return command;
}

/** The flags that were typed and that only a timesheet can use. */
export function timesheetFlagsGiven(command: Command): string[] {
  return command.options
    .filter(({ helpGroupHeading = '' }) => helpGroupHeading in groups)
    .filter((option) => command.getOptionValueSource(option.attributeName()) === 'cli')
    .map((option) => `--${option.name()}`);
}
