import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { pressedBySpace } from './keys';
import { Stack } from './layout';
import { Text } from './Text';
import { useTheme } from './theme';

export interface ToggleProps {
  label: string;
  hint?: string;
}

/** The whole row is the switch, so that it is easy to hit and is read as one thing. */
export function Toggle({
  label,
  hint,
  value,
  onChange,
}: ToggleProps & { value: boolean; onChange: (value: boolean) => void }): ReactElement {
  const theme = useTheme();
  const flip = (): void => onChange(!value);
  return (
    <Pressable
      role="switch"
      aria-checked={value}
      onPress={flip}
      {...pressedBySpace(flip)}
      style={({ pressed }) => ({
        minHeight: 44,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        opacity: pressed ? 0.7 : 1,
      })}
    >
      <Stack grow gap={0}>
        <Text>{label}</Text>
        {hint ? <Text variant="small">{hint}</Text> : null}
      </Stack>
      <View
        style={{
          width: 50,
          padding: value ? 2 : 5,
          borderRadius: 15,
          borderWidth: 2,
          borderColor: value ? theme.accent : theme.outline,
          alignItems: value ? 'flex-end' : 'flex-start',
          backgroundColor: value ? theme.accent : theme.ground,
        }}
      >
        <View
          style={{
            width: value ? 22 : 16,
            aspectRatio: 1,
            borderRadius: 11,
            backgroundColor: value ? theme.onAccent : theme.outline,
          }}
        />
      </View>
    </Pressable>
  );
}
