import * as z from 'zod';

import { envelope } from './envelope';
import { amount, hourlyRate, id, month, payRate, signedAmount } from './units';

/** What the employer's payslip says. Null is a line that the worker has not typed. */
export const employerSlipSchema = z.object({
  ...envelope,
  kind: z.literal('employerSlip'),
  workplaceId: id,
  month,
  gross: amount,
  hourlyRate: hourlyRate.nullable(),
  hours: z
    .array(z.object({ rate: payRate, seconds: z.int().min(0), amount: amount.nullable() }))
    .max(20),
  travel: amount.nullable(),
  additions: amount.nullable(),
  incomeTax: signedAmount.nullable(),
  nationalInsurance: amount.nullable(),
  healthTax: amount.nullable(),
  pension: amount.nullable(),
  deductions: amount.nullable(),
  net: signedAmount.nullable(),
  /** The worker's replies to the check's questions. */
  answers: z.record(z.string().max(64), z.boolean()),
});

export type EmployerSlip = z.infer<typeof employerSlipSchema>;
