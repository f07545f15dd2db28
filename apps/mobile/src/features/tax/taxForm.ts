import { changeFrom, settlementsIn, taxTermsIn, wasEntered } from '@shiftpay/engine';
import {
  limits,
  type IsoDate,
  type Month,
  type TaxProfile,
  type TaxTerms,
} from '@shiftpay/records';

import {
  amount,
  between,
  dateBetween,
  decimal,
  month as monthNotation,
  percentage,
  shown,
} from '../../forms/notations';
import type { Fields } from '../../forms/reading';
import { t } from '../../messages';

export const points = decimal(between(0, limits.creditPoints));
export const settlementRate = percentage(between(0, 10_000));
export const birthDate = (today: IsoDate) => dateBetween('1920-01-01', today);

export function formOf(profile: TaxProfile, month: Month) {
  const { creditPoints, settlement, pensionCredit, insuranceClass } = taxTermsIn(profile, month);
  const listed = settlementsIn(month).get(settlement?.key ?? '');
  return {
    creditPoints: points.show(creditPoints),
    pensionCredit,
    insuranceClass,
    birthDate: shown(birthDate(limits.lastDate), profile.birthDate),
    settled: settlement !== null,
    settlementKey: settlement?.key ?? '',
    settlementRate: shown(settlementRate, settlement?.rate ?? listed?.rate),
    settlementCeiling: shown(amount, settlement?.annualCeiling ?? listed?.annualCeiling),
    when: 'month' as 'month' | 'other' | 'always',
    fromMonth: monthNotation.show(month),
  };
}

export type TaxForm = ReturnType<typeof formOf>;

/** Figures that are the list's own are not stored, so that each year's list applies to its months. */
function readSettlement(
  { settled, settlementKey }: TaxForm,
  { read }: Fields,
  month: Month,
): TaxTerms['settlement'] {
  if (!settled) return null;
  const listed = settlementsIn(month).get(settlementKey);
  const [rate = null, annualCeiling = null] = [
    read('settlementRate', settlementRate),
    read('settlementCeiling', amount),
  ];
  return {
    key: settlementKey || null,
    rate: rate === listed?.rate ? null : rate,
    annualCeiling: annualCeiling === listed?.annualCeiling ? null : annualCeiling,
  };
}

/** A value given for the first time always held. Changing one asks from when. */
export function readProfile(
  form: TaxForm,
  fields: Fields,
  profile: TaxProfile,
  month: Month,
  today: IsoDate,
): { profile: TaxProfile; dated: boolean } {
  const creditPoints = fields.read('creditPoints', points) ?? 0;
  if (creditPoints % 0.25 !== 0) fields.fail('creditPoints', t('problems.points'));
  const before = taxTermsIn(profile, month);
  const after: TaxTerms = {
    creditPoints,
    settlement: readSettlement(form, fields, month),
    pensionCredit: form.pensionCredit,
    insuranceClass: form.insuranceClass,
  };
  const changed = (Object.keys(after) as (keyof TaxTerms)[]).filter(
    (name) => JSON.stringify(before[name]) !== JSON.stringify(after[name]),
  );
  const dated = changed.some((name) => wasEntered(profile.terms, name));
  const from =
    !dated || form.when === 'always'
      ? null
      : `${form.when === 'month' ? month : (fields.read('fromMonth', monthNotation) ?? month)}-01`;
  const terms = changeFrom(
    profile.terms,
    Object.fromEntries(changed.map((name) => [name, after[name]])),
    from,
  );
  return {
    profile: { ...profile, terms, birthDate: fields.optional('birthDate', birthDate(today)) },
    dated,
  };
}
