import { termsSchema, workplaceSchema } from '@shiftpay/records';

import {
  amount,
  between,
  date,
  decimal,
  duration,
  hourlyRate,
  month,
  percentage,
  shekels,
  signedAmount,
  timeOfDay,
  whole,
  type Notation,
} from '../../forms/notations';
import { t, type MessageId } from '../../messages';
import { weekdayLetter } from '../../messages/format';
import type { Flat } from './flatWorkplace';

export type FieldName = keyof Flat;
export type Value = Flat[FieldName];

export type Field = {
  hint?: MessageId;
  /** Shown only while another field holds one of these texts. `true` is any text. */
  when?: [other: FieldName, ...texts: (string | true)[]];
} & (
  | { kind: 'typed'; notation: Notation<never>; blank?: null | 0 }
  | { kind: 'choice'; values: readonly Value[]; labelOf: (value: never) => string }
  | { kind: 'toggle' }
);

type More = Pick<Field, 'hint' | 'when'>;

/** Without `blank`, it has to be filled in. */
const typed = <Typed>(
  notation: Notation<Typed>,
  more: More & { blank?: null | 0 } = {},
): Field => ({ kind: 'typed', notation: notation as unknown as Notation<never>, ...more });
const toggle = (more: More = {}): Field => ({ kind: 'toggle', ...more });
const choice = <const Chosen extends Value>(
  values: readonly Chosen[],
  labelOf: (value: Chosen) => string,
  more: More = {},
): Field => ({ kind: 'choice', values, labelOf, ...more });

const { shape } = termsSchema;
const weekdays = [0, 1, 2, 3, 4, 5, 6];
const share = percentage(shape.studyFundRate);
const days = decimal(between(0, 366));
const edgeMinutes = decimal(between(-120, 120));
const fixedRest: More = { when: ['restMode', 'fixed'] };

export const rateField = typed(hourlyRate);

export const fieldGroups = {
  travel: {
    travelAmount: typed(amount, { blank: 0 }),
    travelMode: choice(['daily', 'monthly'], (mode) => t(`item.${mode}`)),
    travelPassCap: typed(shekels(shape.travelAmount), {
      blank: null,
      when: ['travelMode', 'daily'],
    }),
  },
  hours: {
    workWeek: choice([5, 6], (count) => t('count.days', { count })),
    dailyStandard: typed(duration(shape.dailyStandard), { hint: 'hints.dailyStandard' }),
    firstOvertimeSpan: typed(duration(shape.firstOvertimeSpan)),
    weeklyStandard: typed(duration(shape.weeklyStandard.unwrap()), {
      blank: null,
      hint: 'hints.blankIsOff',
    }),
    eveStandard: typed(duration(shape.eveStandard.unwrap()), {
      blank: null,
      hint: 'hints.blankIsOff',
    }),
    shortWeekday: choice([null, ...weekdays], (weekday) =>
      weekday === null ? t('none') : weekdayLetter(weekday),
    ),
    paidBreaks: toggle(),
  },
  night: {
    nightStart: typed(timeOfDay),
    nightEnd: typed(timeOfDay),
    nightMinimum: typed(duration(shape.nightMinimum)),
    nightStandard: typed(duration(shape.nightStandard)),
    eveningRate: typed(share, { blank: null, hint: 'hints.supplement' }),
    eveningFrom: typed(timeOfDay, { when: ['eveningRate', true] }),
    eveningTo: typed(timeOfDay, { when: ['eveningRate', true] }),
    nightRate: typed(share, { blank: null, hint: 'hints.supplement' }),
    nightFrom: typed(timeOfDay, { when: ['nightRate', true] }),
    nightTo: typed(timeOfDay, { when: ['nightRate', true] }),
  },
  rest: {
    restMode: choice(['sky', '36h', 'fixed'], (mode) => t(`terms.restMode.${mode}`)),
    restStartDay: choice(weekdays, weekdayLetter, fixedRest),
    restStartTime: typed(timeOfDay, fixedRest),
    restEndDay: choice(weekdays, weekdayLetter, fixedRest),
    restEndTime: typed(timeOfDay, fixedRest),
    restRate: typed(percentage(shape.restRate)),
    restOvertime: choice(['multiplied', 'added'], (way) => t(`answers.${way}`)),
    independenceDay: choice(['sky', 'clock', 'midnight'], (way) =>
      t(`terms.independenceDay.${way}`),
    ),
    religiousHolidays: toggle({ hint: 'hints.religiousHolidays' }),
  },
  tips: {
    tipsMode: choice(
      ['onTop', 'fundWage', 'fundMonthlyWage'],
      (mode) => t(`terms.tipsMode.${mode}`),
      { hint: 'hints.tipsMode' },
    ),
  },
  pension: {
    pensionRate: typed(share, { blank: null, hint: 'hints.pensionRate' }),
    pensionBase: choice(['gross', 'regular'], (base) => t(`answers.${base}`)),
    pensionCapped: toggle(),
    pensionStart: typed(date, { blank: null }),
    studyFundRate: typed(share, { blank: 0 }),
    studyFundEmployerRate: typed(share, { blank: 0 }),
  },
  tax: {
    taxRole: choice(['main', 'second', 'coordinated'], (role) => t(`answers.${role}`)),
    coordinatedTaxRate: typed(share, { when: ['taxRole', 'coordinated'] }),
    insuranceCoordinated: toggle({ when: ['taxRole', 'second', 'coordinated'] }),
    shiftCredit: toggle({ hint: 'hints.shiftCredit' }),
    yearToDateTax: toggle({ hint: 'hints.yearToDateTax' }),
    totalsThrough: typed(month, {
      blank: null,
      hint: 'hints.totalsThrough',
      when: ['yearToDateTax', true],
    }),
    totalsGross: typed(amount, { blank: 0, when: ['totalsThrough', true] }),
    totalsPension: typed(amount, { blank: 0, when: ['totalsThrough', true] }),
    totalsTax: typed(signedAmount, { blank: 0, when: ['totalsThrough', true] }),
  },
  leave: {
    startDate: typed(date, { blank: null, hint: 'hints.startDate' }),
    balanceDate: typed(date, { blank: null, hint: 'hints.balanceDate' }),
    sickBalance: typed(days, { blank: null, when: ['balanceDate', true] }),
    vacationBalance: typed(days, { blank: null, when: ['balanceDate', true] }),
  },
  method: {
    payMonthStart: typed(whole(workplaceSchema.shape.payMonthStart), {
      hint: 'hints.payMonthStart',
    }),
    lastNight: choice(['whole', 'split', 'nextMonth'], (way) => t(`terms.lastNight.${way}`)),
    saturdayNight: choice(['sameWeek', 'nextWeek'], (week) => t(`terms.saturdayNight.${week}`)),
    joinSplitDays: toggle({ hint: 'hints.joinSplitDays' }),
    restEntryMinutes: typed(edgeMinutes, { blank: 0, hint: 'hints.edgeMinutes' }),
    restExitMinutes: typed(edgeMinutes, { blank: 0, hint: 'hints.edgeMinutes' }),
    wholeShekels: toggle(),
  },
} satisfies Record<string, Partial<Record<FieldName, Field>>>;

export type GroupName = keyof typeof fieldGroups;

export const fieldsOf = (group: Partial<Record<FieldName, Field>>) =>
  Object.entries(group) as [FieldName, Field][];
export const allFields = [
  ...fieldsOf({ hourlyRate: rateField }),
  ...Object.values(fieldGroups).flatMap(fieldsOf),
];
