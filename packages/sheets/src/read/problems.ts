import type { ShiftProblem } from '@shiftpay/records';

/** Why a whole file was refused. The app and the command each word these. */
export type FileProblem =
  'empty' | 'tooLarge' | 'tooLargeUnpacked' | 'tooManyRows' | 'notATable' | 'unreadableWorkbook';

export type BackupProblem = 'backupTooLarge' | 'notABackup' | 'damagedBackup' | 'newerBackup';

export type RowProblem =
  | Exclude<ShiftProblem, 'breakGivenTwice' | 'cashOverTips' | 'breaksOverlap'>
  | 'unreadableRow'
  | 'noDate'
  | 'notADate'
  | 'noYear'
  | 'dateOutOfRange'
  | 'noStart'
  | 'noEnd'
  | 'notATime'
  | 'skippedHour'
  | 'notABreak'
  | 'pairsOverlap'
  | 'nameTooLong'
  | 'noteTooLong';

/** A row that was read, in a way that the worker should know of. */
export type RowNotice =
  'repeatedHour' | 'hoursDiffer' | 'fullDay' | 'veryLong' | 'repeatedRow' | 'hoursOnly';

export interface RowPlace {
  /** Named only in a workbook with several sheets. */
  sheet: string | null;
  /** As an editor or a spreadsheet numbers it. */
  line: number;
}

export interface RowRemark<Code extends string> extends RowPlace {
  code: Code;
  /** The cell at fault, cut short. */
  value: string;
}

/** Ends the reading of one row. Not an `Error`, since a stack for each bad row would be slow. */
export class BadRow {
  constructor(
    readonly code: RowProblem,
    readonly value: string,
  ) {}
}
