import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from './layout';
import { usePaint } from './paint';
import { Text } from './Text';
import type { Color } from './theme';

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: 5 },
  meter: { height: 7, borderRadius: 4 },
});

export function Dot({ color }: { color: Color }): ReactElement {
  return <View style={[styles.dot, usePaint().ground[color]]} />;
}

/** What a colour stands for. */
export function ColorKey({ color, label }: { color: Color; label: string }): ReactElement {
  return (
    <Row gap={6}>
      <Dot color={color} />
      <Text variant="small">{label}</Text>
    </Row>
  );
}

/** `share` runs from 0 to 1. */
export function Meter({
  label,
  share,
  onHero = false,
}: {
  label: string;
  share: number;
  onHero?: boolean;
}): ReactElement {
  const { ground } = usePaint();
  const percent = Math.round(share * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      aria-valuemin={0}
      aria-valuemax={100}
      style={[styles.meter, onHero ? ground.heroTint : ground.line]}
    >
      <View
        style={[
          styles.meter,
          onHero ? ground.gold : ground.accent,
          { width: `${Math.max(3, percent)}%` },
        ]}
      />
    </View>
  );
}
