import { changeFrom, defaultTerms, isFirstSetting } from '@shiftpay/engine';
import type { IsoDate, Terms, Workplace } from '@shiftpay/records';

import type { Fields } from '../../forms/reading';
import { t } from '../../messages';
import { inOrder } from '../../messages/format';
import { flatten, unflatten, type Flat, type Undated } from './flatWorkplace';
import { allFields, type Field, type FieldName, type Value } from './workplaceFields';

export type Texts = Record<FieldName, string | boolean>;

function textOf(field: Field, value: Value): string | boolean {
  if (field.kind === 'toggle') return Boolean(value);
  if (field.kind === 'choice') return String(value);
  return value === field.blank ? '' : field.notation.show(value as never);
}

export function textsOf(workplace: Workplace, terms: Terms): Texts {
  const flat = flatten(workplace, terms);
  return Object.fromEntries(
    allFields.map(([name, field]) => [name, textOf(field, flat[name])]),
  ) as Texts;
}

export function isShown({ when }: Field, texts: Texts): boolean {
  if (!when) return true;
  const [other, ...wanted] = when;
  return wanted.some((text) => (text === true ? Boolean(texts[other]) : texts[other] === text));
}

/** A field that is hidden keeps the value that it had. */
export function readTerms(
  texts: Texts,
  { read, optional, fail }: Fields,
  before: Flat,
): { undated: Undated; terms: Terms } {
  const valueOf = (name: FieldName, field: Field): unknown => {
    if (field.kind === 'toggle') return texts[name];
    if (field.kind === 'choice') return field.values.find((value) => String(value) === texts[name]);
    return field.blank === undefined
      ? read(name, field.notation)
      : (optional(name, field.notation) ?? field.blank);
  };
  const flat = {
    ...before,
    ...Object.fromEntries(
      allFields
        .filter(([, field]) => isShown(field, texts))
        .map(([name, field]) => [name, valueOf(name, field)]),
    ),
  };
  if (
    flat.restMode === 'fixed' &&
    flat.restStartDay === flat.restEndDay &&
    flat.restStartTime === flat.restEndTime
  )
    fail('restEndTime', t('problems.endBeforeStart'));
  return unflatten(flat);
}

/** The fields that differ from `usual`, in words. */
export function differences(
  fields: readonly [FieldName, Field][],
  texts: Texts,
  usual: Texts,
): string[] {
  return fields
    .filter(([name, field]) => isShown(field, texts) && texts[name] !== usual[name])
    .map(([name, field]) => {
      const text = texts[name];
      const chosen =
        field.kind === 'choice' &&
        field.labelOf(field.values.find((value) => String(value) === text) as never);
      const typed =
        field.kind === 'typed' &&
        (text === ''
          ? t('none')
          : inOrder(
              field.notation.unit === '₪' ? `₪${text}` : `${text}${field.notation.unit ?? ''}`,
            ));
      return `${t(`terms.${name}`)}: ${chosen || typed || t(text ? 'yes' : 'no')}`;
    });
}

/** Only what the worker changed is stored. What was blank until now is set always, and the rest needs a date. */
export function changesTo(
  workplace: Workplace,
  before: Terms,
  after: Terms,
): Record<'always' | 'dated', Partial<Terms>> {
  const changed = (Object.keys(defaultTerms) as (keyof Terms)[]).filter(
    (name) => JSON.stringify(before[name]) !== JSON.stringify(after[name]),
  );
  const isNew = workplace.terms.length === 0;
  const pick = (first: boolean) =>
    Object.fromEntries(
      changed
        .filter((name) => (isNew || isFirstSetting(workplace.terms, name)) === first)
        .map((name) => [name, after[name]]),
    );
  return { always: pick(true), dated: pick(false) };
}

type Changes = ReturnType<typeof changesTo>;

/** The dates after `from`, and up to today, on which one of these terms already changes. */
export function laterChanges(
  { terms }: Workplace,
  { dated }: Changes,
  from: IsoDate,
  today: IsoDate,
): IsoDate[] {
  return terms
    .filter(({ set }) => Object.keys(set).some((name) => name in dated))
    .flatMap((change) => change.from ?? [])
    .filter((date) => date > from && date <= today);
}

/** Sets the dated terms from each of these dates. Null is always. */
export function withChanges(
  workplace: Workplace,
  { always, dated }: Changes,
  ...dates: (IsoDate | null)[]
): Workplace {
  return {
    ...workplace,
    terms: dates.reduce(
      (terms, from) => changeFrom(terms, dated, from),
      changeFrom(workplace.terms, always, null),
    ),
  };
}
