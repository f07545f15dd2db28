import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import { t } from '../messages';
import { IconButton } from './Button';
import type { PickerProps } from './PickerButton';

/** Opens the browser's own picker, from an input that lies unseen under the button. */
export function PickerButton({ mode, label, value, onPick }: PickerProps): ReactElement {
  const input = useRef<HTMLInputElement>(null);
  const open = (): void => {
    // Safari on an iPhone opens it on focus alone.
    input.current?.focus();
    input.current?.showPicker?.();
  };
  return (
    <View>
      <input
        ref={input}
        aria-hidden
        tabIndex={-1}
        type={mode}
        value={value}
        onChange={({ target }) => target.value && onPick(target.value)}
        style={{
          position: 'absolute',
          inset: 0,
          width: 44,
          height: 44,
          padding: 0,
          border: 0,
          opacity: 0,
          pointerEvents: 'none',
        }}
      />
      <IconButton
        label={t('form.pick', { label })}
        icon={mode === 'date' ? 'calendar' : 'clock'}
        onPress={open}
      />
    </View>
  );
}
