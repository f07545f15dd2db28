import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View, type PressableProps } from 'react-native';

import { usePress } from './Button';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './layout';
import { usePaint } from './paint';
import { Text } from './Text';
import type { Color } from './theme';

const styles = StyleSheet.create({
  padding: { minHeight: 54, paddingHorizontal: 16, paddingVertical: 10, justifyContent: 'center' },
});

/** A row of a `List`, with any content. */
export function Tappable({
  children,
  onPress,
  ...props
}: Omit<PressableProps, 'children' | 'onPress'> & {
  children: ReactNode;
  onPress?: () => void;
}): ReactElement {
  const { ground } = usePaint();
  if (!onPress) return <View style={styles.padding}>{children}</View>;
  return (
    <Pressable
      role="button"
      {...props}
      onPress={onPress}
      style={({ pressed }) => [styles.padding, pressed && ground.tint]}
    >
      {children}
    </Pressable>
  );
}

interface Props {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  color?: Color;
  strong?: boolean;
  /** What the row's end shows. A row that opens something points forward. */
  end?: IconName | null;
  expanded?: boolean;
  onPress?: () => unknown;
  testID?: string;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  color,
  strong,
  onPress,
  end = onPress ? 'forward' : null,
  expanded,
  testID,
}: Props): ReactElement {
  const { press, slow } = usePress(() => onPress?.());
  return (
    <Tappable onPress={onPress && press} aria-expanded={expanded}>
      <Row gap={12}>
        {icon ? <Icon name={icon} color={color} /> : null}
        <Stack grow gap={0}>
          <Row spread>
            <Text variant={strong ? 'strong' : 'body'} color={color}>
              {title}
            </Text>
            {value ? (
              <Text variant="strong" testID={testID}>
                {value}
              </Text>
            ) : null}
          </Row>
          {subtitle ? <Text variant="small">{subtitle}</Text> : null}
        </Stack>
        {slow ? (
          <ActivityIndicator aria-hidden />
        ) : end ? (
          <Icon name={end} color="muted" size={18} />
        ) : null}
      </Row>
    </Tappable>
  );
}
