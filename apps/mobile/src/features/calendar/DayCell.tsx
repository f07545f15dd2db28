import type { IsoDate } from '@shiftpay/records';
import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/Icon';
import { usePaint } from '../../ui/paint';
import { Text } from '../../ui/Text';
import type { DayFace } from './dayFace';

export const COLUMN = `${100 / 7}%` as const;

const styles = StyleSheet.create({
  cell: { width: COLUMN, minHeight: 56, borderRadius: 10, borderWidth: 2 },
  number: { alignSelf: 'center', minWidth: 24, borderRadius: 10, overflow: 'hidden' },
  mark: { borderRadius: 6, borderWidth: 1, overflow: 'hidden' },
  edge: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center' },
});

const looks = {
  worked: { fill: 'accent', line: 'accent', text: 'onAccent' },
  planned: { fill: 'card', line: 'accent', text: 'accent' },
  elsewhere: { fill: 'line', line: 'line', text: 'text' },
  away: { fill: 'warnTint', line: 'warnTint', text: 'warn' },
} as const;

export function Mark({ look, text }: { look: DayFace['look']; text: string }): ReactElement {
  const { ground, edge } = usePaint();
  const { fill, line, text: color } = looks[look];
  return (
    <Text
      variant="tiny"
      color={color}
      align="center"
      style={[styles.mark, ground[fill], edge[line]]}
    >
      {text}
    </Text>
  );
}

/** Set apart by its sign and colour, so that it is never read as the end of a shift. */
export function RestEdge({ enters, text }: { enters: boolean; text: string }): ReactElement {
  return (
    <View style={styles.edge}>
      <Icon name={enters ? 'candle' : 'star'} color="restInk" size={10} />
      <Text variant="tiny" color="restInk">
        {text}
      </Text>
    </View>
  );
}

interface Props extends DayFace {
  date: IsoDate;
  resting: boolean;
  today: boolean;
  selected: boolean;
  onPress: (date: IsoDate) => void;
}

export const DayCell = memo(function DayCell(props: Props): ReactElement {
  const { date, label, mark, look, name, edgeTime, enters, resting, today, selected } = props;
  const { ground, edge } = usePaint();
  return (
    <Pressable
      role="button"
      aria-label={label}
      testID={`day-${date}`}
      onPress={() => props.onPress(date)}
      style={({ pressed }) => [
        styles.cell,
        selected ? edge.accent : edge.card,
        pressed ? ground.tint : resting && ground.restTint,
      ]}
    >
      <Text
        variant={today ? 'cellStrong' : 'cell'}
        color={today ? 'card' : 'text'}
        align="center"
        style={today ? [styles.number, ground.text] : styles.number}
      >
        {Number(date.slice(8))}
      </Text>
      {mark ? <Mark look={look} text={mark} /> : null}
      {name ? (
        <Text variant="tiny" color="restInk" align="center">
          {name}
        </Text>
      ) : null}
      {edgeTime ? <RestEdge enters={enters} text={edgeTime} /> : null}
    </Pressable>
  );
});
