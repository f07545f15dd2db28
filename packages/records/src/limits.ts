/** What a record may hold. Kept free of zod so that the engine can import it. */
export const limits = {
  firstDate: '2013-01-01',
  lastDate: '2060-12-31',
  /** Midnight in Jerusalem at the start of `firstDate`. */
  firstInstant: 1_356_991_200,
  /** Midnight in Jerusalem at the end of `lastDate`. */
  lastInstant: 2_871_756_000,
  shiftSeconds: 31 * 86_400,
  /** Longer shifts are saved only after a warning. */
  usualShiftSeconds: 72 * 3600,
  hourlyRate: 1_000_000,
  amount: 100_000_000,
  creditPoints: 30,
  nameLength: 60,
  noteLength: 500,
  breaksPerShift: 100,
  additionsPerShift: 50,
  datedChanges: 500,
  absenceDays: 366,
} as const;
