import type { Agorot, BasisPoints } from '@shiftpay/records';

import { cleanTyped, parsed, refused, type Parsed } from '../typed/parsed';

type AmountProblem = 'empty' | 'notANumber' | 'tooManyDecimals' | 'ambiguousSeparator';

const CURRENCY = /₪|ש["״']{0,2}ח|nis|ils|%/gi;
const PLAIN = /^(\d{0,12})(?:[.,](\d*))?$/;
const COMMA_GROUPS = /^([1-9]\d{0,2}(?:[, ]\d{3}){1,3})(?:\.(\d*))?$/;
const DOT_GROUPS = /^([1-9]\d{0,2}(?:[. ]\d{3}){1,3}),(\d*)$/;

/**
 * Reads a number as people type it (`35.40`, `35,4`, `1,234.50`, `₪ 40`, `50-`) into hundredths:
 * agorot from shekels, or basis points from a percentage.
 */
export function parseHundredths(typed: string): Parsed<number, AmountProblem> {
  const signed = cleanTyped(typed).replace(CURRENCY, '').trim();
  if (signed === '') return refused('empty');
  const text = signed.replace(/^[-+] ?|-$/, '');
  const [, whole, decimals = ''] =
    COMMA_GROUPS.exec(text) ?? DOT_GROUPS.exec(text) ?? PLAIN.exec(text) ?? [];
  if (whole === undefined || whole + decimals === '') return refused('notANumber');
  // 1.234 is a thousand in some spreadsheets and a fraction in others.
  if (/^[1-9]\d{0,2}\.\d{3}$/.test(text)) return refused('ambiguousSeparator');
  if (/[1-9]/.test(decimals.slice(2))) return refused('tooManyDecimals');
  const size = Number(whole.replace(/\D/g, '') + decimals.slice(0, 2).padEnd(2, '0'));
  return parsed(/^-|-$/.test(signed) && size > 0 ? -size : size);
}

/** `1234.50`: for files and JSON. */
export function decimalText(amount: Agorot): string {
  const digits = String(Math.abs(amount)).padStart(3, '0');
  return `${amount < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** `1,234.50`: for people. */
export function amountText(amount: Agorot): string {
  return decimalText(amount).replace(/\B(?=(\d{3})+\.)/g, ',');
}

/** `187.5`, without the sign. */
export function percentText(rate: BasisPoints): string {
  return String(rate / 100);
}

/** For legal tables, where a typing error is a bug. */
export function shekels(text: string): Agorot {
  const result = parseHundredths(text);
  if (!result.ok) throw new Error(`Not an amount: ${text}`);
  return result.value;
}
