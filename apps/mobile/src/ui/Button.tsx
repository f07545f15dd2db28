import { useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { common, usePaint } from './paint';
import { Text } from './Text';
import { useTheme, type Color } from './theme';

const tones = {
  primary: ['accent', 'onAccent'],
  quiet: ['tint', 'accent'],
  plain: [null, 'accent'],
  danger: ['dangerTint', 'danger'],
  light: ['onHero', 'hero'],
  onHero: ['heroTint', 'onHero'],
} satisfies Record<string, [ground: Color | null, ink: Color]>;

export type Tone = keyof typeof tones;

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: 14,
  },
  bare: { minHeight: 44 },
  icon: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.3 },
});

/** A spinner for anything quicker would only flicker. */
const SLOW_MS = 300;

/** An action that returns a promise cannot be tapped again until it settles. */
export function usePress(action: () => unknown): { press: () => void; slow: boolean } {
  const busy = useRef(false);
  const [slow, setSlow] = useState(false);
  const press = (): void => {
    if (busy.current) return;
    const result = action();
    if (!(result instanceof Promise)) return;
    busy.current = true;
    const timer = setTimeout(() => setSlow(true), SLOW_MS);
    void result.finally(() => {
      busy.current = false;
      clearTimeout(timer);
      setSlow(false);
    });
  };
  return { press, slow };
}

interface Props {
  label: string;
  onPress: () => unknown;
  tone?: Tone;
  icon?: IconName;
  disabled?: boolean;
}

export function Button({
  label,
  onPress,
  tone = 'primary',
  icon,
  disabled = false,
}: Props): ReactElement {
  const theme = useTheme();
  const paint = usePaint();
  const { press, slow } = usePress(onPress);
  const [ground, ink] = disabled ? (['line', 'muted'] as const) : tones[tone];
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [
        styles.button,
        ground ? paint.ground[ground] : styles.bare,
        pressed && common.pressed,
      ]}
    >
      {slow ? (
        <ActivityIndicator aria-hidden color={theme[ink]} />
      ) : icon ? (
        <Icon name={icon} color={ink} size={19} />
      ) : null}
      <Text variant="strong" color={ink} align="center">
        {label}
      </Text>
    </Pressable>
  );
}

export function IconButton({
  label,
  icon,
  onPress,
  disabled = false,
  color,
}: Omit<Props, 'tone'> & { icon: IconName; color?: Color }): ReactElement {
  const { press } = usePress(onPress);
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [styles.icon, disabled ? styles.disabled : pressed && common.pressed]}
    >
      <Icon name={icon} color={color} />
    </Pressable>
  );
}
