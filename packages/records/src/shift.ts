import * as z from 'zod';

import { envelope } from './envelope';
import { limits } from './limits';
import { amount, hourlyRate, id, instant, label, signedAmount } from './units';

const shiftFields = z.object({
  ...envelope,
  kind: z.literal('shift'),
  workplaceId: id,
  start: instant,
  /** Null while the clock runs. */
  end: instant.nullable(),
  /** In order. Only a running shift's last break may be open. */
  breaks: z
    .array(z.object({ start: instant, end: instant.nullable(), paid: z.boolean() }))
    .max(limits.breaksPerShift),
  /** A break known only by its length; never together with `breaks`. */
  breakMinutes: z.int().min(0),
  /** A negative amount comes off net. */
  additions: z.array(z.object({ label, amount: signedAmount })).max(limits.additionsPerShift),
  note: z.string().max(limits.noteLength),
  overlapAcknowledged: z.boolean(),
  /** Whether the shift belongs to the work day before it. */
  workDay: z.enum(['auto', 'join', 'separate']),
  /** A one-off rate in place of the workplace's. */
  hourlyRate: hourlyRate.nullable(),
  tips: amount,
  /** The part of `tips` already taken home. */
  cashTips: amount,
  /** The end of the planned shift whose place a running clock took. */
  plannedEnd: instant.nullable(),
});

export type Shift = z.infer<typeof shiftFields>;
export type Break = Shift['breaks'][number];

export type ShiftProblem =
  | 'endBeforeStart'
  | 'tooLong'
  | 'breakOutsideShift'
  | 'breaksOverlap'
  | 'breakTooLong'
  | 'breakGivenTwice'
  | 'cashOverTips';

const problemField = {
  endBeforeStart: 'end',
  tooLong: 'end',
  breakOutsideShift: 'breaks',
  breaksOverlap: 'breaks',
  breakTooLong: 'breakMinutes',
  breakGivenTwice: 'breakMinutes',
  cashOverTips: 'cashTips',
} as const satisfies Record<ShiftProblem, keyof Shift>;

/** The rules between a shift's fields, shared by forms, imports and the server. */
export function shiftProblem(
  shift: Pick<Shift, 'start' | 'end' | 'breaks' | 'breakMinutes' | 'tips' | 'cashTips'>,
): ShiftProblem | null {
  const end = shift.end ?? Infinity;
  if (end <= shift.start) return 'endBeforeStart';
  if (shift.end !== null && end - shift.start > limits.shiftSeconds) return 'tooLong';
  if (shift.breakMinutes * 60 >= end - shift.start) return 'breakTooLong';
  if (shift.breakMinutes > 0 && shift.breaks.length > 0) return 'breakGivenTwice';
  let previousEnd = shift.start;
  for (const pause of shift.breaks) {
    const pauseEnd = pause.end ?? Infinity;
    if (pause.start < shift.start || pauseEnd > end || pauseEnd < pause.start) {
      return 'breakOutsideShift';
    }
    if (pause.start < previousEnd) return 'breaksOverlap';
    previousEnd = pauseEnd;
  }
  return shift.cashTips > shift.tips ? 'cashOverTips' : null;
}

export const shiftSchema = shiftFields.superRefine((shift, context) => {
  const problem = shiftProblem(shift);
  if (problem)
    context.addIssue({ code: 'custom', path: [problemField[problem]], message: problem });
});
