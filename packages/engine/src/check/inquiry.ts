import type { Instant, RecordSet } from '@shiftpay/records';

import { workplaceIn } from '../hours/job';
import { ledgerOf, type Ledger } from '../payslip/ledger';
import { payDaysOf } from '../payslip/payMonth';
import type { Payslip } from '../payslip/payslip';
import { payslipOf } from '../payslip/payslips';
import { rangeOfDays } from '../payslip/range';
import { addMonths } from '../time/days';
import { evidenceOf, type Evidence } from './evidence';
import { recomputer, type Recomputer } from './recompute';
import type { TypedSlip } from './slipCheck';

/** What every step of a check works from. */
export interface Inquiry {
  /** Holds the month before too, in case the employer's pay month starts in it. */
  ledger: Ledger;
  payslip: Payslip;
  evidence: Evidence;
  recompute: Recomputer;
}

export function inquiryInto(records: RecordSet, typed: TypedSlip, now: Instant): Inquiry {
  const { workplaceId, month } = typed;
  const workplace = workplaceIn(records, workplaceId);
  const range = rangeOfDays(
    payDaysOf(workplace, addMonths(month, -1)).first,
    payDaysOf(workplace, month).end,
  );
  const ledger = ledgerOf(records, workplaceId, range, now);
  const payslip = payslipOf(records, workplaceId, month, now);
  return { ledger, payslip, evidence: evidenceOf(typed), recompute: recomputer(ledger, payslip) };
}
