import type { InsuranceRates, TaxTable } from '../law/taxTables';
import { exact, greatest, least, rounded, type Exact } from '../money/exact';
import { partsOf, shareOf, valueOf, type Charge } from './charge';
import type { DeductionInput } from './deductionInput';

const EXEMPT: InsuranceRates = [0, 0];

function ratesFor(
  { taxTerms: { insuranceClass } }: DeductionInput,
  age: number | null,
  { insurance }: TaxTable,
): { nationalInsurance: InsuranceRates; healthTax: InsuranceRates } {
  if (insuranceClass === 'oldAgePension' || (age !== null && (age < 18 || age >= 70))) {
    return { nationalInsurance: EXEMPT, healthTax: EXEMPT };
  }
  let national = insurance.national;
  if (insuranceClass === 'disabilityPension') national = EXEMPT;
  else if (age !== null && age >= 67) national = insurance.national67To70;
  else if (insuranceClass === 'womanPastRetirementAge')
    national = insurance.nationalWomanPastRetirement;
  return { nationalInsurance: national, healthTax: insurance.health };
}

/** A second job has no reduced band, except what coordination moves over from the main one. */
export function insurance(
  id: 'nationalInsurance' | 'healthTax',
  input: DeductionInput,
  age: number | null,
  table: TaxTable,
  pay: Exact,
): Charge {
  const { terms, mainJobGross } = input;
  const left = (limit: number): Exact => greatest(0n, exact(limit) - mainJobGross);
  const insured = least(pay, left(table.insurance.ceiling));
  const reduced =
    terms.taxRole === 'main' || terms.insuranceCoordinated
      ? least(insured, left(table.insurance.reducedUpTo))
      : 0n;
  const [reducedRate, fullRate] = ratesFor(input, age, table)[id];
  const bands = [shareOf('band', id, reduced, reducedRate)];
  if (insured > reduced) bands.push(shareOf('band', id, insured - reduced, fullRate));
  const value = valueOf(bands);
  return {
    value,
    figure: {
      id,
      amount: rounded(value),
      inputs: { base: rounded(insured) },
      law: [id],
      parts: partsOf(bands),
    },
  };
}
