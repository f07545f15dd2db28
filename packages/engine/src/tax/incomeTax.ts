import type { TaxTable } from '../law/taxTables';
import { exact, greatest, least, rounded, type Exact } from '../money/exact';
import { partsOf, shareOf, valueOf, type Charge } from './charge';
import { creditsFor, type TaxedPeriod } from './credits';
import type { DeductionInput } from './deductionInput';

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

export function incomeTax(
  input: DeductionInput,
  table: TaxTable,
  taxablePay: Exact,
  pension: Exact,
): Charge {
  const { terms, earlier } = input;
  if (terms.taxRole !== 'main') {
    const rate = terms.taxRole === 'second' ? table.secondJobRate : terms.coordinatedTaxRate;
    return shareOf('incomeTax', 'secondJob', taxablePay, rate);
  }
  const period: TaxedPeriod = {
    months: 1 + (earlier?.count ?? 0),
    taxablePay: taxablePay + (earlier?.taxablePay ?? 0n),
    pension: pension + (earlier?.pension ?? 0n),
    shiftPay: input.shiftPay + (earlier?.shiftPay ?? 0n),
    creditPoints: input.taxTerms.creditPoints + (earlier?.creditPoints ?? 0),
  };
  const bands = bandsOf(period, table);
  const credits = creditsFor(period, input, table);
  const paid = earlier?.incomeTaxPaid ?? 0;
  const value = greatest(0n, valueOf(bands) - valueOf(credits)) - exact(paid);
  const parts = partsOf([...bands, ...credits]);
  if (paid !== 0) parts.push({ id: 'taxPaidEarlier', amount: paid, inputs: {}, law: [] });
  const base = rounded(period.taxablePay);
  const inputs = earlier ? { base, months: period.months } : { base };
  return {
    value,
    figure: { id: 'incomeTax', amount: rounded(value), inputs, law: ['taxBrackets'], parts },
  };
}
