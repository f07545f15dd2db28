import type { Agorot } from '@shiftpay/records';

import type { Figure } from '../figures/figure';
import type { InsuranceRates, TaxTable } from '../law/taxTables';
import { exact, greatest, least, rounded, type Exact } from '../money/exact';
import { addUp, chargeOf, shareOf, type Charge } from './charge';
import type { DeductionInput } from './deductionInput';

type Levy = 'nationalInsurance' | 'healthTax';

const EXEMPT: InsuranceRates = [0, 0];

function ratesFor(
  { taxTerms: { insuranceClass } }: DeductionInput,
  age: number | null,
  { insurance }: TaxTable,
): Record<Levy, InsuranceRates> {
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
  input: DeductionInput,
  age: number | null,
  table: TaxTable,
  pay: Exact,
): Record<Levy, Charge> {
  const { terms, mainJobGross } = input;
  const upTo = (limit: Agorot): Exact => least(pay, greatest(0n, exact(limit) - mainJobGross));
  const insured = upTo(table.insurance.ceiling);
  const reduced =
    terms.taxRole === 'main' || terms.insuranceCoordinated ? upTo(table.insurance.reducedUpTo) : 0n;
  const base = rounded(insured);
  const rates = ratesFor(input, age, table);
  const levy = (id: Levy): Charge => {
    const bands = [shareOf('band', id, reduced, rates[id][0])];
    if (insured > reduced) bands.push(shareOf('band', id, insured - reduced, rates[id][1]));
    const parts: Figure[] = [];
    return chargeOf(id, id, addUp(bands, parts), { base }, parts);
  };
  return { nationalInsurance: levy('nationalInsurance'), healthTax: levy('healthTax') };
}
