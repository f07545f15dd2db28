import { HOUR, clockText, dateAt } from '@shiftpay/engine';
import { limits } from '@shiftpay/records';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import {
  FormProvider,
  useController,
  useFormContext,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { Platform } from 'react-native';

import { t } from '../messages';
import { currentInstant } from '../platform/clock';
import { Button } from '../ui/Button';
import { Choice, type ChoiceProps } from '../ui/Choice';
import { Field, type FieldProps } from '../ui/Field';
import { PickerButton } from '../ui/PickerButton';
import { Screen } from '../ui/Screen';
import { Toggle, type ToggleProps } from '../ui/Toggle';
import type { Notation } from './notations';

/** What Enter does in the screen's own form. `control` tells it from a form inside it. */
const EnterContext = createContext<{ control: unknown; onSubmit?: () => unknown } | null>(null);

export function FormScreen<Values extends FieldValues>({
  draft: { form },
  onSubmit,
  footer = onSubmit && <Button label={t('save')} onPress={onSubmit} />,
  children,
}: {
  draft: { form: UseFormReturn<Values> };
  onSubmit?: () => unknown;
  footer?: ReactNode;
  children: ReactNode;
}): ReactElement {
  // A phone's return key only puts the keyboard away.
  const enter = Platform.OS === 'web' ? { control: form.control, onSubmit } : null;
  return (
    <FormProvider {...form}>
      <EnterContext value={enter}>
        <Screen footer={footer}>{children}</Screen>
      </EnterContext>
    </FormProvider>
  );
}

/** One field can put another right, so after a failed save each change checks them all. */
export function useInput<Value>(name: string) {
  const { trigger } = useFormContext();
  const {
    field: { value, onChange, ref },
    fieldState,
    formState,
  } = useController({ name });
  const change = (next: Value): void => {
    onChange(next);
    if (formState.isSubmitted) void trigger();
  };
  return { value: value as Value, change, focusable: ref, error: fieldState.error?.message };
}

export function TextInput<Value>({
  name,
  notation,
  onBlur,
  ...props
}: FieldProps & { name: string; notation?: Notation<Value> }): ReactElement {
  const { value, change, focusable, error } = useInput<string>(name);
  const { control } = useFormContext();
  const enter = useContext(EnterContext);
  const typed = notation?.picker && notation.read(value);
  const known = typed && 'value' in typed ? typed.value : null;
  /** A date or a time in full, which shows how it was read. */
  const inFull = (text: string): string => {
    const read = notation?.picker && notation.read(text);
    return read && 'value' in read ? notation.show(read.value) : text;
  };
  const end = notation?.picker ? (
    <PickerButton
      mode={notation.picker}
      label={props.label}
      value={
        notation.picker === 'time'
          ? clockText(Number(known ?? 8 * HOUR))
          : String(known ?? dateAt(currentInstant()))
      }
      onPick={(picked) => change(inFull(picked))}
    />
  ) : (
    notation?.unit
  );
  return (
    <Field
      maxLength={limits.nameLength}
      keypad={notation?.keypad}
      end={end}
      onSubmitEditing={enter?.control === control ? enter.onSubmit : undefined}
      {...props}
      ref={focusable}
      value={value}
      onChangeText={change}
      onBlur={(event) => {
        if (inFull(value) !== value) change(inFull(value));
        onBlur?.(event);
      }}
      error={error}
    />
  );
}

export function ChoiceInput<Value extends string>({
  name,
  ...props
}: ChoiceProps<Value> & { name: string }): ReactElement {
  const { value, change } = useInput<Value>(name);
  return <Choice {...props} value={value} onChange={change} />;
}

export function ToggleInput({ name, ...props }: ToggleProps & { name: string }): ReactElement {
  const { value, change } = useInput<boolean>(name);
  return <Toggle {...props} value={value} onChange={change} />;
}
