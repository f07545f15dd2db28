import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';

export type Options<Value extends string> = readonly (readonly [value: Value, label: string])[];

export const chipRow = { flexDirection: 'row', flexWrap: 'wrap', gap: 8 } as const;

/** Chips on one line, which scrolls. */
export function ChipStrip({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={{ gap: 8 }}
      style={{ flexGrow: 0 }}
    >
      {children}
    </ScrollView>
  );
}

/** With `chosen` it is one of a set, and shows a tick as well as its colour. */
export function Chip({
  label,
  chosen,
  icon,
  onPress,
}: {
  label: string;
  chosen?: boolean;
  icon?: IconName;
  onPress: () => void;
}): ReactElement {
  const theme = useTheme();
  const shown = chosen ? 'check' : icon;
  return (
    <Pressable
      role={chosen === undefined ? 'button' : 'radio'}
      aria-checked={chosen}
      onPress={onPress}
      style={({ pressed }) => ({
        minHeight: 44,
        minWidth: 44,
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 5,
        paddingHorizontal: 13,
        borderRadius: 22,
        borderWidth: 1,
        borderColor: chosen ? theme.accent : theme.line,
        backgroundColor: chosen ? theme.accent : theme.card,
        opacity: pressed ? 0.7 : 1,
      })}
    >
      {shown ? <Icon name={shown} color={chosen ? 'onAccent' : 'accent'} size={16} /> : null}
      <Text color={chosen ? 'onAccent' : 'text'}>{label}</Text>
    </Pressable>
  );
}

export interface ChoiceProps<Value extends string> {
  label: string;
  /** The label is then only for screen readers. */
  bare?: boolean;
  hint?: string;
  options: Options<Value>;
}

export function Choice<Value extends string>({
  label,
  bare,
  hint,
  options,
  value,
  onChange,
}: ChoiceProps<Value> & { value: string; onChange: (value: Value) => void }): ReactElement {
  return (
    <View style={{ gap: 6 }}>
      {bare ? null : <Text variant="small">{label}</Text>}
      <View role="radiogroup" aria-label={label} style={chipRow}>
        {options.map(([option, text]) => (
          <Chip
            key={option}
            label={text}
            chosen={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
      {hint ? <Text variant="small">{hint}</Text> : null}
    </View>
  );
}
