import { get, type FieldValues } from 'react-hook-form';

import type { Notation } from './notations';

/** Turns a form's texts into values, and notes each error by its field's name. */
export interface Fields {
  /** Undefined when the text is wrong. */
  read: <Value>(name: string, notation: Notation<Value>) => Value | undefined;
  /** Null when it is blank, or wrong. */
  optional: <Value>(name: string, notation: Notation<Value>) => Value | null;
  fail: (name: string, error: string) => undefined;
}

export type Reader<Values, Result> = (values: Values, fields: Fields) => Result | undefined;

/** There is no result while any field has an error. */
export function readForm<Values extends FieldValues, Result>(
  values: Values,
  reader: Reader<Values, Result>,
): { result: Result | undefined; errors: Record<string, string> } {
  const errors: Record<string, string> = {};
  const textOf = (name: string) => String(get(values, name) ?? '');
  const fail: Fields['fail'] = (name, error) => void (errors[name] ??= error);
  const read: Fields['read'] = (name, notation) => {
    const typed = notation.read(textOf(name));
    return 'value' in typed ? typed.value : fail(name, typed.error);
  };
  const optional: Fields['optional'] = (name, notation) =>
    textOf(name).trim() === '' ? null : (read(name, notation) ?? null);
  const result = reader(values, { read, optional, fail });
  return { result: Object.keys(errors).length > 0 ? undefined : result, errors };
}
