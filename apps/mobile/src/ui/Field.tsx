import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { direction } from '../messages';
import { fontSize } from './flow';
import { fonts } from './fonts';
import { usePaint } from './paint';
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

const styles = StyleSheet.create({
  field: { gap: 4 },
  box: { flexDirection: 'row', alignItems: 'center', borderRadius: 12, borderWidth: 1, padding: 1 },
  ringed: { borderWidth: 2, padding: 0 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 11,
    paddingVertical: 8,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: fonts.regular,
    fontSize: fontSize(17),
    textAlignVertical: 'center',
  },
  multiline: { minHeight: 76, textAlignVertical: 'top' },
  // A field's alignment is never swapped.
  rtl: { writingDirection: 'rtl', textAlign: 'right' },
  ltr: { writingDirection: 'ltr', textAlign: 'left' },
  // Figures run left to right, and still start at the label's side.
  figures: { writingDirection: 'ltr' },
  unit: { marginHorizontal: 12, flexShrink: 0 },
});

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
  const { ground, edge, ink } = usePaint();
  const ring = error ? edge.danger : focused ? edge.accent : null;
  return (
    <View style={styles.field}>
      <Text variant="small">{label}</Text>
      <View style={[styles.box, ground.card, ring ? [styles.ringed, ring] : edge.outline]}>
        <TextInput
          autoComplete="off"
          // The web selects a moment after focus, and would take the first keys typed into an empty field.
          selectTextOnFocus={keypad !== 'text' && (Platform.OS !== 'web' || input.value !== '')}
          // On the web a field that Enter finds wrong keeps the focus.
          blurOnSubmit={Platform.OS === 'web' && input.onSubmitEditing ? false : undefined}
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
          style={[
            styles.input,
            ink.text,
            input.multiline && styles.multiline,
            styles[direction()],
            keypad !== 'text' && styles.figures,
          ]}
        />
        {typeof end === 'string' ? (
          <Text color="muted" style={styles.unit}>
            {end}
          </Text>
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
