import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';

import { direction } from '../messages';
import { fontSize } from './flow';
import { fonts } from './fonts';
import { Text } from './Text';
import { useTheme } from './theme';

export type Keypad = 'text' | 'decimal' | 'whole' | 'punctuated' | 'email';

const keypads: Record<Keypad, TextInputProps> = {
  text: {},
  decimal: { inputMode: 'decimal' },
  whole: { inputMode: 'numeric' },
  // Times, ranges and dates need a hyphen or a dot, which an iPhone's number pad lacks.
  punctuated: Platform.select<TextInputProps>({
    ios: { keyboardType: 'numbers-and-punctuation' },
    android: { keyboardType: 'numeric' },
    default: { inputMode: 'decimal' },
  }),
  email: { inputMode: 'email', autoCapitalize: 'none', autoComplete: 'email', autoCorrect: false },
};

export interface FieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  keypad?: Keypad;
  /** A unit, or a button, at the field's end. */
  end?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  hint,
  error,
  keypad = 'text',
  end,
  onBlur,
  ...input
}: FieldProps): ReactElement {
  const theme = useTheme();
  const [focused, setFocused] = useState(false);
  const ring = error ? theme.danger : focused ? theme.accent : null;
  return (
    <View style={{ gap: 4 }}>
      <Text variant="small">{label}</Text>
      <View
        style={{
          flexDirection: 'row',
          alignItems: 'center',
          borderRadius: 12,
          backgroundColor: theme.card,
          borderWidth: ring ? 2 : 1,
          padding: ring ? 0 : 1,
          borderColor: ring ?? theme.outline,
        }}
      >
        <TextInput
          autoComplete="off"
          selectTextOnFocus={keypad !== 'text'}
          {...keypads[keypad]}
          {...input}
          aria-label={label}
          aria-invalid={Boolean(error)}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          placeholderTextColor={theme.muted}
          style={{
            flex: 1,
            minWidth: 0,
            minHeight: input.multiline ? 76 : 46,
            paddingHorizontal: 11,
            paddingVertical: 8,
            outlineWidth: 0,
            outlineStyle: 'solid',
            color: theme.text,
            fontFamily: fonts.regular,
            fontSize: fontSize(17),
            // Figures run left to right, and still start at the label's side. A field's alignment is never swapped.
            writingDirection: keypad === 'text' ? direction() : 'ltr',
            textAlign: direction() === 'rtl' ? 'right' : 'left',
            textAlignVertical: input.multiline ? 'top' : 'center',
          }}
        />
        {typeof end === 'string' ? (
          <View style={{ paddingEnd: 12 }}>
            <Text color="muted">{end}</Text>
          </View>
        ) : (
          end
        )}
      </View>
      {error ? (
        <Text variant="small" color="danger" role="alert">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="small">{hint}</Text>
      ) : null}
    </View>
  );
}
