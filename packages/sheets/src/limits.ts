const MEGABYTE = 1024 * 1024;

export const fileLimits = {
  /** Of a timesheet, and of a workbook's parts once unpacked. */
  timesheetBytes: 20 * MEGABYTE,
  /** Room for the longest timesheet that can be imported, several times over. */
  backupBytes: 100 * MEGABYTE,
  rows: 100_000,
} as const;

export function megabytes(bytes: number): number {
  return bytes / MEGABYTE;
}
