import * as z from 'zod';

import { limits } from './limits';

/** Accepts a plain value, but not one of another unit. */
type Unit<Base, Name> = Base & { readonly unit?: Name };

export type Agorot = Unit<number, 'agorot'>;
export type Seconds = Unit<number, 'seconds'>;
/** Whole seconds since 1970, UTC. */
export type Instant = Unit<number, 'instant'>;
/** 10,000 is 100%. */
export type BasisPoints = Unit<number, 'basisPoints'>;
/** `YYYY-MM-DD` in Jerusalem. */
export type IsoDate = Unit<string, 'date'>;
/** `YYYY-MM`. */
export type Month = Unit<string, 'month'>;

const DAY = 86_400;

export const id = z.string().regex(/^[\w-]{1,64}$/);
export const instant = z.int().min(limits.firstInstant).max(limits.lastInstant);
export const amount = z.int().min(0).max(limits.amount);
export const signedAmount = z.int().min(-limits.amount).max(limits.amount);
export const hourlyRate = z.int().min(1).max(limits.hourlyRate);
export const share = z.int().min(0).max(10_000);
export const payRate = z.int().min(10_000).max(50_000);
export const timeOfDay = z.int().min(0).lt(DAY);
/** Clock seconds since Sunday 00:00. */
export const timeOfWeek = z
  .int()
  .min(0)
  .lt(7 * DAY);
export const spanOfDay = z.int().min(0).max(DAY);
export const isoDate = z.iso
  .date()
  .refine((date) => date >= limits.firstDate && date <= limits.lastDate, 'dateOutOfRange');
export const month = z.string().regex(/^20(1[3-9]|[2-5]\d|60)-(0[1-9]|1[0-2])$/);
export const name = z.string().min(1).max(limits.nameLength);
export const label = z.string().max(limits.nameLength);
export const cityCode = z.string().regex(/^\d{1,5}$/);
