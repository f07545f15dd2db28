import { amountText, clockText, timeOfDayAt } from '@shiftpay/engine';
import type { Agorot, Instant, IsoDate } from '@shiftpay/records';

/** Keeps times, ranges and minus signs in order inside Hebrew text. */
export const inOrder = (text: string): string => `\u2066${text.replace(/ /g, '\u00a0')}\u2069`;
/** A worker's own text keeps its own direction. */
export const ownText = (text: string): string => `\u2068${text}\u2069`;
export const money = (amount: Agorot): string => inOrder(`₪${amountText(amount)}`);
export const dateText = (date: IsoDate): string => date.split('-').reverse().join('.');
export const timeText = (instant: Instant): string => clockText(timeOfDayAt(instant));
