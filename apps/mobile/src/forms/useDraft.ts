import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import {
  get,
  set,
  useForm,
  useWatch,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';

import { t } from '../messages';
import { haptic } from '../platform/haptics';
import { askBeforeUnload } from '../platform/unload';
import { ask, dismissQuestion } from '../ui/dialog';
import { clearFailure, showFailure } from '../ui/toast';
import { useOneAtATime } from '../ui/useOneAtATime';
import { readForm, type Reader } from './reading';

export interface Draft<Values extends FieldValues, Result> {
  form: UseFormReturn<Values>;
  values: Values;
  dirty: boolean;
  /** What the form says now, for previews. Undefined while a field is wrong. */
  result: Result | undefined;
  errors: Record<string, string>;
  /** Whether one of these fields is showing an error. */
  showsError: (...names: string[]) => boolean;
  /** Runs the action on a valid form, and shows the errors of any other. */
  submit: (action: (result: Result) => unknown) => () => Promise<void>;
  /** Leaves the screen without asking about what was typed. */
  leave: (go?: () => void) => void;
}

/** A screen's form. Leaving it with something typed asks first. */
export function useDraft<Values extends FieldValues, Result>(
  initial: Values,
  reader: Reader<Values, Result>,
): Draft<Values, Result> {
  const navigation = useNavigation();
  const form = useForm<Values>({
    defaultValues: initial as DefaultValues<Values>,
    resolver(values) {
      const found = Object.entries(readForm(values, reader).errors);
      const errors: FieldErrors<Values> = {};
      for (const [name, message] of found) set(errors, name, { type: 'value', message });
      return found.length > 0 ? { values: {}, errors } : { values, errors: {} };
    },
  });
  const values = useWatch({ control: form.control }) as Values;
  const { isDirty, errors: showing } = form.formState;

  useEffect(() => (isDirty ? askBeforeUnload() : undefined), [isDirty]);
  // A browser's Back can close the form under a question about it.
  useEffect(() => navigation.addListener('beforeRemove', dismissQuestion), [navigation]);
  const oneAtATime = useOneAtATime();
  const leaving = useRef(false);
  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (leaving.current) return navigation.dispatch(action);
    void ask({
      title: t('form.leave'),
      body: t('form.leaveBody'),
      choices: [['leave', t('form.discard'), 'danger']],
      cancel: t('form.stay'),
    }).then((choice) => choice && navigation.dispatch(action));
  });

  return {
    form,
    values,
    dirty: isDirty,
    ...readForm(values, reader),
    showsError: (...names) => names.some((name) => get(showing, name) !== undefined),
    submit: (action) =>
      oneAtATime(
        form.handleSubmit(
          async (valid) => {
            // A screen that has saved is still drawn for a moment.
            if (leaving.current && !navigation.isFocused()) return;
            clearFailure();
            const { result } = readForm(valid, reader);
            if (result !== undefined) await action(result);
          },
          () => {
            haptic('error');
            showFailure(t('form.invalid'));
          },
        ),
      ),
    leave(go = () => navigation.goBack()) {
      leaving.current = true;
      go();
    },
  };
}
