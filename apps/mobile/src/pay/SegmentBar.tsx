import { hourKindOf, type PricedShift, type RestWindow } from '@shiftpay/engine';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../messages';
import { hours, joined, ownText, percent, timeText } from '../messages/format';
import { Dot } from '../ui/graphics';
import { Row, Stack } from '../ui/layout';
import { usePaint } from '../ui/paint';
import { Text } from '../ui/Text';
import { hoursBy, inWholeMinutes } from './hourParts';

const styles = StyleSheet.create({
  bar: { height: 14, justifyContent: 'center' },
  track: { height: 7, borderRadius: 4, overflow: 'hidden' },
  segment: { position: 'absolute', top: 0, bottom: 0 },
  edge: { position: 'absolute', width: 2, height: 14, borderRadius: 1 },
});

export function restName({ reason, label }: RestWindow, isSabbath: boolean): string {
  if (reason === 'weeklyRest') return t(isSabbath ? 'shift.sabbath' : 'shift.weeklyRest');
  return reason === 'marked' ? (label ? ownText(label) : t('marked.unnamed')) : t(`days.${reason}`);
}

/** The entries and exits of rest days that fall inside a shift. */
function edgesIn({
  rated,
  workDay: { restWindows },
}: PricedShift): { at: number; edge: 'entry' | 'exit' }[] {
  return restWindows
    .flatMap(({ start, end }) => [
      { at: start, edge: 'entry' as const },
      { at: end, edge: 'exit' as const },
    ])
    .filter(
      ({ at }) =>
        at > rated.start &&
        at < rated.end &&
        !restWindows.some(({ start, end }) => start < at && at < end),
    )
    .filter(({ at }, index, all) => all.findIndex((other) => other.at === at) === index);
}

/** A shift from its start to its end: each kind of hour in its colour, breaks as gaps, and a mark where a rest day enters or leaves. */
export function SegmentBar({
  priced,
  onHero = false,
}: {
  priced: PricedShift;
  onHero?: boolean;
}): ReactElement {
  const { ground } = usePaint();
  const { start, end, segments } = priced.rated;
  const share = (seconds: number) => `${(100 * seconds) / Math.max(1, end - start)}%` as const;
  return (
    <View aria-hidden style={styles.bar}>
      <View style={[styles.track, onHero ? ground.heroTint : ground.line]}>
        {segments.map((segment, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              ground[hourKindOf(segment)],
              { start: share(segment.start - start), width: share(segment.end - segment.start) },
            ]}
          />
        ))}
      </View>
      {edgesIn(priced).map(({ at }, index) => (
        <View
          key={index}
          style={[styles.edge, onHero ? ground.onHero : ground.text, { start: share(at - start) }]}
        />
      ))}
    </View>
  );
}

/** The bar in words. */
export function SegmentLegend({ priced }: { priced: PricedShift }): ReactElement {
  const lines = hoursBy(priced.rated, (segment) =>
    joined(
      `${t(`kinds.${hourKindOf(segment)}`)} ${percent(segment.payRate)}`,
      segment.supplement > 0 && t('working.supplement', { rate: percent(segment.supplement) }),
    ),
  );
  return (
    <Stack>
      {inWholeMinutes(lines).map(({ key, first, seconds }) => (
        <Row key={key}>
          <Dot color={hourKindOf(first)} />
          <Text grow>{key}</Text>
          <Text variant="strong">{hours(seconds)}</Text>
        </Row>
      ))}
      {edgesIn(priced).map(({ at, edge }) => (
        <Text key={at} variant="small">
          {t(`shift.rest.${edge}`, { time: timeText(at) })}
        </Text>
      ))}
    </Stack>
  );
}
