import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, TextInput, View, type TextInputProps } from 'react-native';

import { Row } from './layout';
import { Text } from './Text';
import { useTheme } from './theme';

/** An action that returns a promise cannot be tapped again until it settles. */
export function Button({
  label,
  onPress,
  quiet = false,
}: {
  label: string;
  onPress: () => unknown;
  quiet?: boolean;
}): ReactElement {
  const theme = useTheme();
  const [busy, setBusy] = useState(false);
  const press = (): void => {
    setBusy(true);
    void Promise.resolve(onPress()).finally(() => setBusy(false));
  };
  return (
    <Pressable
      role="button"
      disabled={busy}
      onPress={press}
      style={({ pressed }) => ({
        minHeight: 48,
        paddingHorizontal: 16,
        borderRadius: 12,
        alignItems: 'center',
        justifyContent: 'center',
        opacity: pressed ? 0.7 : 1,
        borderWidth: 1,
        borderColor: quiet ? theme.line : theme.accent,
        backgroundColor: quiet ? theme.card : theme.accent,
      })}
    >
      <Text variant="strong" color={quiet ? 'accent' : 'onAccent'}>
        {label}
      </Text>
    </Pressable>
  );
}

export function Tappable({
  children,
  onPress,
}: {
  children: ReactNode;
  onPress: () => void;
}): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => ({
        minHeight: 44,
        justifyContent: 'center',
        opacity: pressed ? 0.6 : 1,
      })}
    >
      {children}
    </Pressable>
  );
}

export function Choice<Value extends string>({
  options,
  value,
  onChange,
}: {
  options: Record<Value, string>;
  value: string;
  onChange: (value: Value) => void;
}): ReactElement {
  const theme = useTheme();
  return (
    <Row>
      {(Object.keys(options) as Value[]).map((option) => (
        <Pressable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={{
            minHeight: 44,
            paddingHorizontal: 14,
            justifyContent: 'center',
            borderRadius: 22,
            borderWidth: 1,
            borderColor: theme.line,
            backgroundColor: option === value ? theme.accent : theme.card,
          }}
        >
          <Text color={option === value ? 'onAccent' : 'text'}>{options[option]}</Text>
        </Pressable>
      ))}
    </Row>
  );
}

export function Field({
  label,
  error,
  ...input
}: TextInputProps & { label: string; error?: string }): ReactElement {
  const theme = useTheme();
  return (
    <View style={{ gap: 4 }}>
      <Text variant="small">{label}</Text>
      <TextInput
        {...input}
        aria-label={label}
        placeholderTextColor={theme.muted}
        style={{
          minHeight: 48,
          paddingHorizontal: 12,
          borderRadius: 10,
          borderWidth: 1,
          borderColor: error ? theme.danger : theme.muted,
          color: theme.text,
          fontFamily: 'Heebo',
          fontSize: 17,
        }}
      />
      {error ? (
        <Text variant="small" color="danger">
          {error}
        </Text>
      ) : null}
    </View>
  );
}
