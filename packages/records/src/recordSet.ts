import { defaultSettings, defaultTaxProfile } from './create';
import type { RecordKind, RecordOf, StoredRecord } from './record';

/** A worker's live records by kind: the engine's input. */
export interface RecordSet {
  workplaces: readonly RecordOf<'workplace'>[];
  shifts: readonly RecordOf<'shift'>[];
  recurringItems: readonly RecordOf<'recurringItem'>[];
  absences: readonly RecordOf<'absence'>[];
  markedDates: readonly RecordOf<'markedDate'>[];
  usualShifts: readonly RecordOf<'usualShift'>[];
  employerSlips: readonly RecordOf<'employerSlip'>[];
  taxProfile: RecordOf<'taxProfile'>;
  settings: RecordOf<'settings'>;
}

/** Drops tombstones, and fills in the singletons that were never saved. */
export function toRecordSet(records: readonly StoredRecord[]): RecordSet {
  const live = <Kind extends RecordKind>(kind: Kind) =>
    records.filter((record): record is RecordOf<Kind> => record.kind === kind && !record.deleted);
  return {
    workplaces: live('workplace').sort(
      (a, b) => a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1),
    ),
    shifts: live('shift'),
    recurringItems: live('recurringItem'),
    absences: live('absence'),
    markedDates: live('markedDate'),
    usualShifts: live('usualShift'),
    employerSlips: live('employerSlip'),
    taxProfile: live('taxProfile')[0] ?? defaultTaxProfile,
    settings: live('settings')[0] ?? defaultSettings,
  };
}
