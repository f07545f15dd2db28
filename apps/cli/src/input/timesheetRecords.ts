import { suggestSkipped } from '@shiftpay/engine';
import {
  defaultSettings,
  defaultTaxProfile,
  newAbsence,
  newWorkplace,
  recordSchema,
  toRecordSet,
  unsaved,
  type StoredRecord,
} from '@shiftpay/records';
import { shiftOf, type ReadShift } from '@shiftpay/sheets/read';

import { Refusal } from '../terminal';
import type { TimesheetOptions } from './inputOptions';
import { taxTerms, workplaceTerms } from './optionTerms';

const UNNAMED = 'Workplace';

function workplaceRecords(name: string, index: number, options: TimesheetOptions): StoredRecord[] {
  const workplaceId = `workplace-${index}`;
  const { sick, vacation, paidHoliday: holiday, reserve } = options;
  const ranges = { sick, vacation, holiday, reserve };
  const absences = (['sick', 'vacation', 'holiday', 'reserve'] as const).flatMap((type) =>
    (ranges[type] ?? []).map((range) =>
      newAbsence({ id: `${type}-${index}-${range.from}`, workplaceId, type, ...range }),
    ),
  );
  const markedDates = (options.markedDate ?? []).map((marked): StoredRecord => {
    const id = `marked-${index}-${marked.date}`;
    return { ...unsaved, id, kind: 'markedDate', workplaceId, label: '', ...marked };
  });
  const workplace = newWorkplace({
    id: workplaceId,
    name: name || UNNAMED,
    createdAt: index,
    terms: workplaceTerms(options),
    payMonthStart: options.monthStart ?? 1,
    startDate: options.started ?? null,
    pensionStart: options.pensionStart ?? null,
  });
  return [workplace, ...absences, ...markedDates];
}

/** The records that the app would hold for these shifts. The options apply to every workplace. */
export function timesheetRecords(
  shifts: readonly ReadShift[],
  options: TimesheetOptions,
): StoredRecord[] {
  if (options.city === undefined) {
    throw new Refusal('a timesheet needs the locality for Sabbath times: --city 5000');
  }
  const names = [...new Set(shifts.map(({ workplace }) => workplace))];
  const described: StoredRecord[] = [
    {
      ...defaultSettings,
      cityCode: options.city,
      sabbathEnd: options.sabbathEnd ?? defaultSettings.sabbathEnd,
      candleMinutes: options.candleMinutes ?? null,
    },
    {
      ...defaultTaxProfile,
      birthDate: options.born ?? null,
      terms: [{ from: null, set: taxTerms(options) }],
    },
    ...names.flatMap((name, index) => workplaceRecords(name, index, options)),
  ];
  for (const record of described) {
    const [issue] = recordSchema.safeParse(record).error?.issues ?? [];
    if (!issue) continue;
    throw new Refusal(
      `the options give a bad ${record.kind} (${issue.path.join('.')}: ${issue.message})`,
    );
  }

  const indexOf = new Map(names.map((name, index) => [name, index]));
  const logged = shifts.map((shift, index) => ({
    ...shiftOf(shift, `shift-${index}`, `workplace-${indexOf.get(shift.workplace)}`),
    tips: options.tips ?? 0,
  }));
  const records = toRecordSet([...described, ...logged]);
  const onWorkDays = (record: StoredRecord): StoredRecord =>
    record.kind === 'absence' ? { ...record, skipped: suggestSkipped(records, record) } : record;
  return [...described.map(onWorkDays), ...logged];
}
