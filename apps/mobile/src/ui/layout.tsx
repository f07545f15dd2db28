import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { useTheme, type Color } from './theme';

interface Props {
  children: ReactNode;
}

export function Card({
  children,
  color = 'card',
  testID,
}: Props & { color?: Color; testID?: string }): ReactElement {
  return (
    <View
      testID={testID}
      style={{
        backgroundColor: useTheme()[color],
        borderRadius: 18,
        padding: color === 'hero' ? 20 : 16,
        gap: 12,
      }}
    >
      {children}
    </View>
  );
}

/** A card of rows with lines between them, under an optional heading. */
export function List({ title, children }: Props & { title?: string }): ReactElement | null {
  const theme = useTheme();
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <View style={{ gap: 6 }}>
      {title ? <Heading>{title}</Heading> : null}
      <View style={{ backgroundColor: theme.card, borderRadius: 18, overflow: 'hidden' }}>
        {rows.map((row, index) => (
          <View
            key={(row as ReactElement).key}
            style={index > 0 && { borderTopWidth: 1, borderColor: theme.line }}
          >
            {row}
          </View>
        ))}
      </View>
    </View>
  );
}

export function Heading({ children }: Props): ReactElement {
  return (
    <View style={{ paddingHorizontal: 4, paddingTop: 6 }}>
      <Text variant="label" color="muted" role="heading">
        {children}
      </Text>
    </View>
  );
}

/** `spread` pushes its ends apart, and wraps when large text leaves no room. */
export function Row({
  children,
  spread = false,
  wrap = spread,
  gap = 8,
}: Props & { spread?: boolean; wrap?: boolean; gap?: number }): ReactElement {
  return (
    <View
      style={{
        flexDirection: 'row',
        flexWrap: wrap ? 'wrap' : 'nowrap',
        alignItems: 'center',
        justifyContent: spread ? 'space-between' : 'flex-start',
        columnGap: gap,
        rowGap: Math.min(gap, 4),
      }}
    >
      {children}
    </View>
  );
}

export function Stack({
  children,
  gap = 2,
  grow = false,
}: Props & { gap?: number; grow?: boolean }): ReactElement {
  return <View style={[{ gap }, grow && { flex: 1 }]}>{children}</View>;
}

/** Equal columns. */
export function Columns({
  children,
  align = 'flex-start',
}: Props & { align?: 'flex-start' | 'stretch' }): ReactElement {
  return (
    <View style={{ flexDirection: 'row', gap: 10, alignItems: align }}>
      {Children.toArray(children).map((child) => (
        <View key={(child as ReactElement).key} style={{ flex: 1 }}>
          {child}
        </View>
      ))}
    </View>
  );
}

/** A small label over its figure. */
export function Stat({
  label,
  value,
  onHero = false,
  testID,
}: {
  label: string;
  value: string;
  onHero?: boolean;
  testID?: string;
}): ReactElement {
  return (
    <View>
      <Text variant="small" color={onHero ? 'heroMuted' : 'muted'}>
        {label}
      </Text>
      <Text variant="title" color={onHero ? 'onHero' : 'text'} testID={testID}>
        {value}
      </Text>
    </View>
  );
}

export function Badge({ label, color = 'tint' }: { label: string; color?: Color }): ReactElement {
  return (
    <View
      style={{
        backgroundColor: useTheme()[color],
        borderRadius: 6,
        paddingHorizontal: 7,
        flexShrink: 1,
      }}
    >
      <Text variant="small" color="text">
        {label}
      </Text>
    </View>
  );
}
