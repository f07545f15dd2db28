import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Card, Stack } from './layout';
import { Text } from './Text';
import { useTheme, type Color } from './theme';

const moods = {
  info: { icon: 'info', ink: 'accent', ground: 'card' },
  ask: { icon: 'help', ink: 'accent', ground: 'card' },
  good: { icon: 'checked', ink: 'good', ground: 'goodTint' },
  warn: { icon: 'alert', ink: 'warn', ground: 'warnTint' },
  bad: { icon: 'alert', ink: 'danger', ground: 'dangerTint' },
} satisfies Record<string, { icon: IconName; ink: Color; ground: Color }>;

export type Mood = keyof typeof moods;
export const lookOf = (mood: Mood): { icon: IconName; color: Color } => ({
  icon: moods[mood].icon,
  color: moods[mood].ink,
});

/** Something to know or decide. Its buttons are its children. */
export function Notice({
  mood = 'info',
  title,
  text,
  children,
  testID,
}: {
  mood?: Mood;
  title?: string;
  text?: string;
  children?: ReactNode;
  testID?: string;
}): ReactElement {
  const { icon, ink, ground } = moods[mood];
  return (
    <Card color={ground} testID={testID}>
      <View style={{ flexDirection: 'row', gap: 10 }}>
        <Icon name={icon} color={ink} />
        <Stack grow>
          {title ? <Text variant="strong">{title}</Text> : null}
          {text ? (
            <Text variant="small" color="text">
              {text}
            </Text>
          ) : null}
        </Stack>
      </View>
      {children}
    </Card>
  );
}

export function Empty({
  icon,
  text,
  children,
}: {
  icon: IconName;
  text: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <View style={{ alignItems: 'center', gap: 12, paddingHorizontal: 24, paddingVertical: 28 }}>
      <View style={{ padding: 18, borderRadius: 40, backgroundColor: useTheme().tint }}>
        <Icon name={icon} size={30} />
      </View>
      <Text color="muted" align="center">
        {text}
      </Text>
      {children}
    </View>
  );
}
