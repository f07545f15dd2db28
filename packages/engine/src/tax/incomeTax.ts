import type { Agorot } from '@shiftpay/records';

import type { Figure } from '../figures/figure';
import type { TaxTable } from '../law/taxTables';
import { exact, greatest, least, rounded, type Exact } from '../money/exact';
import { addUp, chargeOf, shareOf, type Charge } from './charge';
import { creditsFor } from './credits';
import type { DeductionInput } from './deductionInput';
import { noMonths, withMonth, type TaxedPeriod } from './taxedPeriod';

function bandsOf({ taxablePay, months }: TaxedPeriod, { brackets }: TaxTable): Charge[] {
  const bands: Charge[] = [];
  let below = 0n;
  for (const [upTo, rate] of brackets) {
    if (below >= taxablePay) break;
    const top = upTo === null ? taxablePay : least(taxablePay, exact(upTo * months));
    bands.push(shareOf('band', 'taxBrackets', top - below, rate));
    below = top;
  }
  return bands;
}

/** Brackets less credits, never below zero, and then less what was `paid` already. */
export function taxOn(period: TaxedPeriod, table: TaxTable, paid: Agorot = 0): Charge {
  const parts: Figure[] = [];
  const due = addUp(bandsOf(period, table), parts) - addUp(creditsFor(period, table), parts);
  if (paid !== 0) parts.push({ id: 'taxPaidEarlier', amount: paid, inputs: {}, law: [] });
  const base = rounded(period.taxablePay);
  const inputs = period.months > 1 ? { base, months: period.months } : { base };
  return chargeOf('incomeTax', 'taxBrackets', greatest(0n, due) - exact(paid), inputs, parts);
}

export function incomeTax(
  { month, terms, taxTerms, shiftPay, earlier }: DeductionInput,
  table: TaxTable,
  taxablePay: Exact,
  pension: Exact,
): Charge {
  if (terms.taxRole !== 'main') {
    const rate = terms.taxRole === 'second' ? table.secondJobRate : terms.coordinatedTaxRate;
    return shareOf('incomeTax', 'secondJob', taxablePay, rate);
  }
  const pay = { taxablePay, pension, shiftPay };
  const period = withMonth(earlier?.period ?? noMonths, month, taxTerms, pay);
  return taxOn(period, table, earlier?.incomeTaxPaid);
}
