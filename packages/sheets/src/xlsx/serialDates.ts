import { dayFrom, type Day } from '@shiftpay/engine';

/** Excel counts days from here. */
export const EXCEL_EPOCH: Day = dayFrom(1899, 12, 30);
