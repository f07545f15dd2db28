import {
  addMonths,
  loggedMonths,
  payslipOf,
  pricedShifts,
  totalsOf,
  type Figure,
  type Payslip,
  type PricedShift,
  type Totals,
} from '@shiftpay/engine';
import type { Absence, Instant, Month, RecordSet, Workplace } from '@shiftpay/records';

export type ListItem = { key: string } & (
  | ({ kind: 'month'; month: Month; locationMissing: boolean } & Totals)
  | { kind: 'shift'; priced: PricedShift; workplace: string }
  | { kind: 'absence'; absence: Absence; line: Figure; workplace: string }
);

function monthItems(records: RecordSet, month: Month, slips: readonly Payslip[]): ListItem[] {
  const rows = slips.flatMap(({ workDays, absences, workplaceName: workplace }) => {
    return [
      ...pricedShifts(workDays).map((priced): [string, ListItem] => {
        const { id, start } = priced.rated.shift;
        return [
          `${priced.workDay.date} ${start}`,
          { key: month + id, kind: 'shift', priced, workplace },
        ];
      }),
      ...absences.flatMap((line): [string, ListItem][] => {
        const absence = records.absences.find(({ id }) => id === line.absenceId);
        return absence
          ? [[absence.from, { key: month + absence.id, kind: 'absence', absence, line, workplace }]]
          : [];
      }),
    ];
  });
  if (rows.length === 0) return [];
  const head: ListItem = {
    key: month,
    kind: 'month',
    month,
    locationMissing: slips.some((slip) => slip.locationMissing),
    ...totalsOf(slips),
  };
  return [head, ...rows.sort(([a], [b]) => (a < b ? 1 : -1)).map(([, item]) => item)];
}

/** Gives at least so many of the newest rows, pricing each month only when the list first reaches it. */
export function listOf(
  records: RecordSet,
  workplaces: readonly Workplace[],
  now: Instant,
  isLoaded: (month: Month) => boolean,
): (rows: number) => ListItem[] {
  const bounds = workplaces
    .flatMap((workplace) => Object.values(loggedMonths(records, workplace) ?? {}))
    .sort();
  let next = bounds[bounds.length - 1];
  let items: ListItem[] = [];
  return (rows) => {
    for (
      ;
      next && next >= (bounds[0] ?? next) && items.length < rows && isLoaded(next);
      next = addMonths(next, -1)
    ) {
      const month = next;
      items = items.concat(
        monthItems(
          records,
          month,
          workplaces.map(({ id }) => payslipOf(records, id, month, now)),
        ),
      );
    }
    return items;
  };
}
