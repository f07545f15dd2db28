import { limits } from '@shiftpay/records';
import { fileLimits, megabytes } from '@shiftpay/sheets/limits';
import type {
  BackupProblem,
  FileProblem,
  RowNotice,
  RowProblem,
  RowRemark,
  Timesheet,
} from '@shiftpay/sheets/read';

const sizeLimit = `the limit of ${megabytes(fileLimits.timesheetBytes)} MB`;
// `toLocaleString` would load the locale data at every start.
const rowLimit = `${fileLimits.rows / 1000},000`;

export const fileProblemText: Record<FileProblem | BackupProblem | 'noColumns', string> = {
  empty: 'the file is empty',
  tooLarge: `the file is over ${sizeLimit}`,
  tooLargeUnpacked: `once unpacked, the workbook is over ${sizeLimit}`,
  tooManyRows: `the file has more than ${rowLimit} rows; split it`,
  notATable: 'this is not a CSV file, an Excel workbook or a backup file',
  unreadableWorkbook:
    'the workbook is damaged, has a password, or is not from Excel; save it as xlsx or CSV',
  noColumns:
    'no header names a start and an end column. Night and Sabbath pay need both times, so hours ' +
    'alone are not enough. If the times are there, point at them: --columns date,start,end',
  backupTooLarge: `the file is over the limit of ${megabytes(fileLimits.backupBytes)} MB for a backup file, and ${sizeLimit} for a timesheet`,
  notABackup: 'this is JSON, but not a backup file of the app',
  damagedBackup: 'the backup file is damaged: it was cut short or changed after it was saved',
  newerBackup: 'the backup file is from a newer version; update shiftpay',
};

const rowText: Record<RowProblem | RowNotice, (value: string) => string> = {
  unreadableRow: (value) =>
    `cannot split "${value}" into columns; look for an unclosed quote or another separator`,
  noDate: () => 'the date is missing',
  notADate: (value) => `"${value}" is not a date; write it as 2027-01-05`,
  noYear: (value) => `the date "${value}" has no year`,
  dateOutOfRange: (value) =>
    `the date "${value}" is outside ${limits.firstDate} to ${limits.lastDate}`,
  noStart: () => 'the start time is missing',
  noEnd: () => 'the end time is missing',
  notATime: (value) => `"${value}" is not a time; write it as 08:30`,
  skippedHour: (value) =>
    `the time "${value}" does not exist on that date: the clocks go from 02:00 to 03:00`,
  endBeforeStart: (value) => `the end is not after the start (${value})`,
  tooLong: (value) => `the shift lasts more than 31 days (${value})`,
  notABreak: (value) => `"${value}" is not a break; write its minutes as 30`,
  breakTooLong: (value) => `the break "${value}" is as long as the shift, or longer`,
  breakOutsideShift: (value) => `the break is not inside the shift (${value})`,
  pairsOverlap: (value) => `the start "${value}" comes before the row's previous end`,
  nameTooLong: () => `the workplace's name is over ${limits.nameLength} characters`,
  noteTooLong: () => `the note is over ${limits.noteLength} characters`,

  repeatedHour: (value) =>
    `"${value}" comes twice on that date, as the clocks go back; took the first`,
  hoursDiffer: (value) =>
    `the hours column says "${value}", which the times do not give; took the times`,
  fullDay: () => 'the start and the end are the same time; took it as a whole day',
  veryLong: (value) => `the shift lasts more than 72 hours (${value})`,
  repeatedRow: (value) => `a duplicate of line ${value}; counted once`,
  hoursOnly: (value) => `"${value}" hours with no start or end; left out`,
};

const MOST_LINES = 100;
export const UNNAMED_WORKPLACE = 'Workplace';

export function remarkLines(
  file: string,
  remarks: readonly RowRemark<RowProblem | RowNotice>[],
): string[] {
  const lines = remarks.slice(0, MOST_LINES).map(({ sheet, line, code, value }) => {
    const place = sheet === null ? `line ${line}` : `sheet "${sheet}", line ${line}`;
    return `${file}, ${place}: ${rowText[code](value)}`;
  });
  const more = remarks.length - lines.length;
  return more > 0 ? [...lines, `${file}: and ${more} more`] : lines;
}

/** Whatever the reader had to assume. */
export function readingNotes(
  file: string,
  { shifts, dates, bareBreaks, notices }: Timesheet,
): string[] {
  const notes = remarkLines(file, notices);
  const unnamed = shifts.find(({ workplace }) => workplace === '');
  if (unnamed && shifts.some(({ workplace }) => workplace !== '')) {
    notes.push(
      `${file}, line ${unnamed.line}: no workplace is named; such rows are priced apart, as "${UNNAMED_WORKPLACE}"`,
    );
  }
  if (dates && !dates.settled) {
    notes.push(
      `${file}: dates could be day first or month first; read "${dates.example.text}" as ` +
        `${dates.example.date ?? 'day first'}. Settle it with --dates day-first or --dates month-first`,
    );
  }
  if (bareBreaks === 'hours') notes.push(`${file}: the break column has no unit; read it as hours`);
  return notes;
}
