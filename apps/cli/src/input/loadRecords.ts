import { toRecordSet, type RecordSet, type StoredRecord, type Workplace } from '@shiftpay/records';
import { fileLimits } from '@shiftpay/sheets/limits';
import {
  fileTables,
  givesTimes,
  looksLikeBackup,
  plainName,
  readBackupFile,
  readTimesheet,
} from '@shiftpay/sheets/read';
import type { Command } from 'commander';

import { printMessages, Refusal, type Host } from '../terminal';
import { timesheetFlagsGiven, type InputOptions } from './inputOptions';
import { readInput } from './readInput';
import { timesheetRecords } from './timesheetRecords';
import { fileProblemText, readingNotes, remarkLines } from './wording';

export interface Input {
  records: RecordSet;
  /** All of them, or those that `--workplace` names. Never empty. */
  workplaces: readonly Workplace[];
  isTimesheet: boolean;
}

function refuse(file: string, problem: keyof typeof fileProblemText): never {
  throw new Refusal(`${file}: ${fileProblemText[problem]}`);
}

function fromBackup(file: string, bytes: Uint8Array, command: Command): StoredRecord[] {
  const backup = readBackupFile(bytes);
  if (!backup.ok) refuse(file, backup.problem);
  const flags = timesheetFlagsGiven(command).join(', ');
  if (flags) throw new Refusal(`${file}: a backup file carries its own terms; leave out ${flags}`);
  return backup.value.records;
}

async function fromTimesheet(
  file: string,
  bytes: Uint8Array,
  options: InputOptions,
  host: Host,
): Promise<StoredRecord[]> {
  const { columns, dates: dateOrder } = options;
  if (columns && !givesTimes(columns)) throw new Refusal('--columns needs a start and an end');
  const tables = await fileTables(bytes);
  if (!tables.ok) refuse(file, tables.problem);
  const sheet = await readTimesheet(tables.value, { columns, dateOrder });
  if (!sheet.ok) refuse(file, sheet.problem);

  const { shifts, problems } = sheet.value;
  if (problems.length > 0) throw new Refusal(...remarkLines(file, problems));
  printMessages(host, readingNotes(file, sheet.value));
  return timesheetRecords(shifts, options);
}

export const namesOf = (workplaces: readonly Workplace[]): string =>
  workplaces.map(({ name }) => `"${name}"`).join(', ');

/** Throws `Refusal` when `file` has none. */
export function workplacesNamed(
  wanted: string,
  workplaces: readonly Workplace[],
  file: string,
): Workplace[] {
  const found = workplaces.filter(({ name }) => plainName(name) === plainName(wanted));
  if (found.length > 0) return found;
  throw new Refusal(`${file}: no workplace "${wanted}"; it has ${namesOf(workplaces)}`);
}

/** Reads the file of a command set up by `addInputOptions`. Throws `Refusal`. */
export async function loadRecords(file: string, command: Command, host: Host): Promise<Input> {
  const options = command.opts<InputOptions>();
  const bytes = (await readInput(file, fileLimits.backupBytes)) ?? refuse(file, 'backupTooLarge');
  const records = toRecordSet(
    looksLikeBackup(bytes)
      ? fromBackup(file, bytes, command)
      : await fromTimesheet(file, bytes, options, host),
  );
  if (records.workplaces.length === 0) throw new Refusal(`${file}: there are no shifts in it`);

  const workplaces =
    options.workplace === undefined
      ? records.workplaces
      : workplacesNamed(options.workplace, records.workplaces, file);
  return { records, workplaces, isTimesheet: !looksLikeBackup(bytes) };
}
