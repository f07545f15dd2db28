import {
  clockText,
  parseTimeOfDay,
  decimalText,
  hoursText,
  parseHours,
  parseHundredths,
  percentText,
} from '@shiftpay/engine';
import { termsSchema, type Terms } from '@shiftpay/records';

import { t } from '../../messages/he';

export type TypedTerm = keyof typeof t.workplace.fields;

const amount = { show: decimalText, read: parseHundredths };
const percent = { show: percentText, read: parseHundredths };
const hours = { show: hoursText, read: parseHours };

const time = { show: clockText, read: parseTimeOfDay };

const notations = {
  nightStart: time,
  nightEnd: time,
  hourlyRate: amount,
  travelAmount: amount,
  dailyStandard: hours,
  firstOvertimeSpan: hours,
  weeklyStandard: hours,
  eveStandard: hours,
  nightStandard: hours,
  nightMinimum: hours,
  restRate: percent,
  pensionRate: percent,
} satisfies Record<TypedTerm, unknown>;

export function termText(terms: Terms, name: TypedTerm): string {
  const value = terms[name];
  return value === null || (value === 0 && notations[name] === amount)
    ? ''
    : notations[name].show(value);
}

/** Undefined when the text is not a value that the term allows. */
export function readTerm(name: TypedTerm, text: string): number | null | undefined {
  const typed = notations[name].read(text);
  if (!typed.ok && typed.problem !== 'empty') return undefined;
  const blank = name === 'travelAmount' ? 0 : null;
  return termsSchema.shape[name].safeParse(typed.ok ? typed.value : blank).data;
}
