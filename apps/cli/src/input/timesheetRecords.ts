import { dateAt, suggestSkipped } from '@shiftpay/engine';
import {
  defaultSettings,
  defaultTaxProfile,
  toRecordSet,
  type StoredRecord,
} from '@shiftpay/records';
import { shiftOf, type ReadShift } from '@shiftpay/sheets/read';

import { Refusal } from '../terminal';
import type { TimesheetOptions } from './inputOptions';
import { workplaceRecords } from './optionRecords';
import { taxTerms } from './optionTerms';
import { UNNAMED_WORKPLACE } from './wording';

/** The records that the app would hold for these shifts. The options apply to every workplace. */
export function timesheetRecords(
  shifts: readonly ReadShift[],
  options: TimesheetOptions,
): StoredRecord[] {
  const { city, born } = options;
  if (city === undefined) {
    throw new Refusal('a timesheet needs the locality for Sabbath times: --city 5000');
  }
  if (born && shifts.some(({ start }) => dateAt(start) <= born)) {
    throw new Refusal('--born has to be before the first shift');
  }
  const names = [...new Set(shifts.map(({ workplace }) => workplace))];
  const indexOf = new Map(names.map((name, index) => [name, index]));
  const idOf = (name: string): string => `workplace-${indexOf.get(name)}`;
  const described: StoredRecord[] = [
    {
      ...defaultSettings,
      cityCode: city,
      sabbathEnd: options.sabbathEnd ?? defaultSettings.sabbathEnd,
      candleMinutes: options.candleMinutes ?? null,
    },
    {
      ...defaultTaxProfile,
      birthDate: born ?? null,
      terms: [{ from: null, set: taxTerms(options) }],
    },
    ...names.flatMap((name, createdAt) =>
      workplaceRecords({ id: idOf(name), name: name || UNNAMED_WORKPLACE, createdAt }, options),
    ),
  ];
  const logged = shifts.map((shift, index) => ({
    ...shiftOf(shift, `shift-${index}`, idOf(shift.workplace)),
    tips: options.tips ?? 0,
  }));
  const records = toRecordSet([...described, ...logged]);
  const onWorkDays = (record: StoredRecord): StoredRecord =>
    record.kind === 'absence' ? { ...record, skipped: suggestSkipped(records, record) } : record;
  return [...described.map(onWorkDays), ...logged];
}
