import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { twoDigits } from '@shiftpay/engine';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform } from 'react-native';

import { t } from '../messages';
import { Button, IconButton } from './Button';
import { Sheet } from './Sheet';

export interface PickerProps {
  mode: 'date' | 'time';
  label: string;
  /** `2027-01-05` or `22:00`. */
  value: string;
  onPick: (value: string) => void;
}

// The pickers speak in the device's zone, so a Date here is only a face, never an instant.
function faceOf({ mode, value }: PickerProps): Date {
  const [first = 0, second = 0, third = 0] = value.split(/\D/).map(Number);
  return mode === 'date'
    ? new Date(first, second - 1, third, 12)
    : new Date(2000, 0, 15, first, second);
}

function valueOf(face: Date, mode: PickerProps['mode']): string {
  return mode === 'date'
    ? [face.getFullYear(), face.getMonth() + 1, face.getDate()].map(twoDigits).join('-')
    : [face.getHours(), face.getMinutes()].map(twoDigits).join(':');
}

/** Opens the phone's own date or time picker. */
export function PickerButton(props: PickerProps): ReactElement {
  const { mode, label, onPick } = props;
  const [face, setFace] = useState<Date | null>(null);
  const pick = (picked: Date): void => {
    onPick(valueOf(picked, mode));
    setFace(null);
  };
  const open = (): void => {
    Keyboard.dismiss();
    if (Platform.OS === 'ios') setFace(faceOf(props));
    else
      DateTimePickerAndroid.open({
        mode,
        value: faceOf(props),
        is24Hour: true,
        onValueChange: (_, picked) => pick(picked),
      });
  };
  return (
    <>
      <IconButton
        label={t('form.pick', { label })}
        icon={mode === 'date' ? 'calendar' : 'clock'}
        onPress={open}
      />
      {face ? (
        <Sheet title={label} onClose={() => setFace(null)}>
          <DateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            locale={t('language.locale')}
            value={face}
            onValueChange={(_, picked) => setFace(picked)}
          />
          <Button label={t('form.done')} onPress={() => pick(face)} />
        </Sheet>
      ) : null}
    </>
  );
}
