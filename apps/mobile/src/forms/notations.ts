import {
  amountText,
  cleanTyped,
  clockText,
  dateAt,
  dateOfDay,
  dayFrom,
  decimalText,
  hoursText,
  monthNumberOf,
  parseHours,
  parseHundredths,
  parseTimeOfDay,
  percentText,
  twoDigits,
  yearOf,
  type Parsed,
} from '@shiftpay/engine';
import { limits, type IsoDate } from '@shiftpay/records';

import { t } from '../messages';
import { dateText, inOrder } from '../messages/format';
import { currentInstant } from '../platform/clock';
import type { Keypad } from '../ui/Field';

/** How one kind of value is typed and shown. */
export interface Notation<Value> {
  keypad: Keypad;
  unit?: string;
  picker?: 'date' | 'time';
  show: (value: Value) => string;
  /** The value, or how to put the text right. */
  read: (text: string) => { value: Value } | { error: string };
}

export interface Bounds {
  minValue: number | null;
  maxValue: number | null;
}

function numeric(
  parse: (text: string) => Parsed<number, string>,
  show: (value: number) => string,
  help: 'number' | 'hours',
  unit?: string,
) {
  /** A record's zod schema gives its own bounds. */
  return ({ minValue, maxValue }: Bounds): Notation<number> => ({
    keypad: help === 'hours' || (minValue ?? 0) < 0 ? 'punctuated' : 'decimal',
    unit,
    show,
    read(text) {
      const typed = parse(text);
      if (!typed.ok)
        return {
          error: t(
            typed.problem === 'ambiguousSeparator' || typed.problem === 'tooManyDecimals'
              ? `problems.${typed.problem}`
              : `problems.${help}`,
          ),
        };
      const [min, max] = [minValue ?? 0, maxValue ?? Infinity];
      const bound = (value: number) => inOrder(unit === '₪' ? amountText(value) : show(value));
      return typed.value < min || typed.value > max
        ? { error: t('problems.range', { min: bound(min), max: bound(max) }) }
        : { value: typed.value };
    },
  });
}

const inSteps =
  (step: number) =>
  (text: string): Parsed<number, string> => {
    const typed = parseHundredths(text);
    if (!typed.ok) return typed;
    return typed.value % step === 0
      ? { ok: true, value: typed.value / 100 }
      : { ok: false, problem: 'notANumber' };
  };

export const between = (minValue: number, maxValue: number): Bounds => ({ minValue, maxValue });

export const shekels = numeric(
  parseHundredths,
  (amount) => decimalText(amount).replace(/\.00$/, ''),
  'number',
  '₪',
);
export const percentage = numeric(parseHundredths, percentText, 'number', '%');
export const duration = numeric(parseHours, hoursText, 'hours');
export const decimal = numeric(inSteps(1), String, 'number');
export const whole = numeric(inSteps(100), String, 'number');

export const amount = shekels(between(0, limits.amount));
export const signedAmount = shekels(between(-limits.amount, limits.amount));
export const hourlyRate = shekels(between(1, limits.hourlyRate));

export const timeOfDay: Notation<number> = {
  keypad: 'punctuated',
  picker: 'time',
  show: (time) => clockText(time, { seconds: true }),
  read(text) {
    const typed = parseTimeOfDay(text);
    return typed.ok ? { value: typed.value } : { error: t('problems.time') };
  },
};

/** Day first, as `5.1.2027` or `05/01/27`, or else as `2027-01-05`. */
function readDate(typed: string, latestYear: number): IsoDate | null {
  const text = cleanTyped(typed).replace(/^(\d{4})-(\d\d)-(\d\d)$/, '$3.$2.$1');
  const [, day, month, written] = (
    /^(\d\d?)[./, -](\d\d?)[./, -](\d\d|\d{4})$/.exec(text) ?? []
  ).map(Number);
  if (!day || !month || written === undefined) return null;
  const year = written >= 100 ? written : written + (2000 + written > latestYear ? 1900 : 2000);
  const date = `${year}-${twoDigits(month)}-${twoDigits(day)}`;
  return dateOfDay(dayFrom(year, month, day)) === date ? date : null;
}

export function dateBetween(first: IsoDate, last: IsoDate): Notation<IsoDate> {
  return {
    keypad: 'punctuated',
    picker: 'date',
    show: dateText,
    read(text) {
      const value = readDate(text, yearOf(last));
      if (value === null) return { error: t('problems.date') };
      return value < first || value > last
        ? { error: t('problems.dateRange', { first: dateText(first), last: dateText(last) }) }
        : { value };
    },
  };
}

const fullDate = dateBetween(limits.firstDate, limits.lastDate);

/** `5.1` is the 5th of the nearest January. */
function withYear(typed: string): string {
  return cleanTyped(typed).replace(/^(\d\d?)[./, -](\d\d?)[./]?$/, (_, day, month) => {
    const today = dateAt(currentInstant());
    const year = yearOf(today) - Math.round((Number(month) - monthNumberOf(today)) / 12);
    return `${day}.${month}.${year}`;
  });
}

export const date: Notation<IsoDate> = {
  ...fullDate,
  read: (text) => fullDate.read(withYear(text)),
};

export const month: Notation<string> = {
  keypad: 'punctuated',
  show: (value) => `${monthNumberOf(value)}.${yearOf(value)}`,
  read(text) {
    const first = fullDate.read(`1.${cleanTyped(text)}`);
    return 'value' in first ? { value: first.value.slice(0, 7) } : { error: t('problems.month') };
  },
};

export const name: Notation<string> = {
  keypad: 'text',
  show: (value) => value,
  read: (text) =>
    cleanTyped(text) === '' ? { error: t('problems.name') } : { value: text.trim() },
};

/** Blank for a value that is not set. */
export function shown<Value>(notation: Notation<Value>, value: Value | null | undefined): string {
  return value === null || value === undefined ? '' : notation.show(value);
}
