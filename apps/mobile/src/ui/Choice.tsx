import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { pressedBySpace } from './keys';
import { Stack } from './layout';
import { common, usePaint } from './paint';
import { Text } from './Text';

export type Options<Value extends string> = readonly (readonly [value: Value, label: string])[];

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  // It runs out to the edges of what holds it, so that a cut chip shows that there are more.
  strip: { flexGrow: 0, marginHorizontal: -16 },
  stripContent: { gap: 8, paddingHorizontal: 16 },
  chip: {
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
  },
});

export const chipRow = styles.row;

/** Chips on one line, which scrolls. */
export function ChipStrip({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.stripContent}
      style={styles.strip}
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
  const { ground, edge } = usePaint();
  const shown = chosen ? 'check' : icon;
  return (
    <Pressable
      role={chosen === undefined ? 'button' : 'radio'}
      aria-checked={chosen}
      {...(chosen !== undefined && pressedBySpace(onPress))}
      onPress={onPress}
      style={({ pressed }) => [
        styles.chip,
        chosen ? [ground.accent, edge.accent] : [ground.card, edge.line],
        pressed && common.pressed,
      ]}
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
    <Stack gap={6}>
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
    </Stack>
  );
}
