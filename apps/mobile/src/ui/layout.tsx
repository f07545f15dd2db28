import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { common, usePaint } from './paint';
import { Text } from './Text';
import type { Color } from './theme';

interface Props {
  children: ReactNode;
}

const gaps = StyleSheet.create({
  0: {},
  2: { gap: 2 },
  6: { gap: 6 },
  8: { gap: 8 },
  12: { gap: 12 },
  24: { gap: 24 },
});

type Gap = keyof typeof gaps;

const styles = StyleSheet.create({
  card: { borderRadius: 18, padding: 16, gap: 12 },
  hero: { padding: 20 },
  list: { borderRadius: 18, overflow: 'hidden' },
  ruled: { borderTopWidth: 1 },
  heading: { paddingHorizontal: 4, paddingTop: 6 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap', rowGap: 4 },
  spread: { justifyContent: 'space-between' },
  columns: { flexDirection: 'row', gap: 10 },
  badge: { borderRadius: 6, paddingHorizontal: 7, overflow: 'hidden' },
});

export function Card({
  children,
  color = 'card',
  testID,
}: Props & { color?: Color; testID?: string }): ReactElement {
  const { ground } = usePaint();
  return (
    <View testID={testID} style={[styles.card, color === 'hero' && styles.hero, ground[color]]}>
      {children}
    </View>
  );
}

/** A card of rows with lines between them, under an optional heading. */
export function List({ title, children }: Props & { title?: string }): ReactElement | null {
  const { ground, edge } = usePaint();
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <View style={gaps[6]}>
      {title ? <Heading>{title}</Heading> : null}
      <View style={[styles.list, ground.card]}>
        {rows.map((row, index) => (
          <View key={(row as ReactElement).key} style={index > 0 && [styles.ruled, edge.line]}>
            {row}
          </View>
        ))}
      </View>
    </View>
  );
}

export function Heading({ children }: Props): ReactElement {
  return (
    <Text variant="label" color="muted" role="heading" style={styles.heading}>
      {children}
    </Text>
  );
}

/** `spread` pushes its ends apart, and wraps when large text leaves no room. */
export function Row({
  children,
  spread = false,
  wrap = spread,
  gap = 8,
}: Props & { spread?: boolean; wrap?: boolean; gap?: Gap }): ReactElement {
  return (
    <View style={[styles.row, gaps[gap], wrap && styles.wrap, spread && styles.spread]}>
      {children}
    </View>
  );
}

export function Stack({
  children,
  gap = 2,
  grow = false,
}: Props & { gap?: Gap; grow?: boolean }): ReactElement {
  return <View style={[gaps[gap], grow && common.fill]}>{children}</View>;
}

/** Equal columns. */
export function Columns({ children }: Props): ReactElement {
  return (
    <View style={styles.columns}>
      {Children.toArray(children).map((child) => (
        <View key={(child as ReactElement).key} style={common.fill}>
          {child}
        </View>
      ))}
    </View>
  );
}

export function Badge({ label, color = 'tint' }: { label: string; color?: Color }): ReactElement {
  const { ground } = usePaint();
  return (
    <Text variant="small" color="text" style={[styles.badge, ground[color]]}>
      {label}
    </Text>
  );
}
