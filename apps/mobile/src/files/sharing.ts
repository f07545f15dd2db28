import { pricedShifts, type Payslip } from '@shiftpay/engine';
import { payslipRowOf } from '@shiftpay/sheets/payslip-row';
import type { RatedShiftRow } from '@shiftpay/sheets/xlsx';

import { t } from '../messages';
import { hoursByRate } from '../pay/hourParts';
import { shareFile } from '../platform/share';
import { clearFailure, showFailure } from '../ui/toast';

/** Tells the worker when a file could not be made. */
export function sharing(share: () => Promise<unknown>): Promise<boolean> {
  return share().then(
    () => (clearFailure(), true),
    () => (showFailure(t('exportFailed')), false),
  );
}

function shiftRows(slips: readonly Payslip[]): RatedShiftRow[] {
  const rows = new Map<string, RatedShiftRow>();
  for (const { workplaceName: workplace, workDays } of slips) {
    for (const { rated, gross } of pricedShifts(workDays)) {
      // A night that is split between two payslips is still one row.
      const part = rows.get(rated.shift.id);
      rows.set(rated.shift.id, {
        workplace,
        shift: rated.shift,
        paidSeconds: rated.paidSeconds + (part?.paidSeconds ?? 0),
        gross: gross + (part?.gross ?? 0),
        hours: [...(part?.hours ?? []), ...hoursByRate(rated)],
      });
    }
  }
  return [...rows.values()];
}

export async function shareCsv(slips: readonly Payslip[]): Promise<void> {
  const { shiftsCsv } = await import('@shiftpay/sheets/csv');
  await shareFile({ name: t('screens.Shifts'), type: 'csv', content: shiftsCsv(shiftRows(slips)) });
}

export async function shareWorkbook(slips: readonly Payslip[], period: string): Promise<void> {
  const { payWorkbook } = await import('@shiftpay/sheets/xlsx');
  await shareFile({
    name: `${t('screens.Shifts')} ${period}`,
    type: 'xlsx',
    content: await payWorkbook(shiftRows(slips), slips.map(payslipRowOf)),
  });
}
