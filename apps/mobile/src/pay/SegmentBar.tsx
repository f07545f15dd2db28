import { hourKindOf, type PricedShift, type RestWindow } from '@shiftpay/engine';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { t } from '../messages';
import { hours, joined, ownText, percent, timeText } from '../messages/format';
import { Row } from '../ui/layout';
import { Text } from '../ui/Text';
import { useTheme, type Color } from '../ui/theme';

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
  const theme = useTheme();
  const { start, end, segments } = priced.rated;
  const share = (seconds: number) => `${(100 * seconds) / Math.max(1, end - start)}%` as const;
  return (
    <View aria-hidden style={{ height: 14, justifyContent: 'center' }}>
      <View
        style={{
          height: 7,
          borderRadius: 4,
          overflow: 'hidden',
          backgroundColor: onHero ? theme.heroTint : theme.line,
        }}
      >
        {segments.map((segment, index) => (
          <View
            key={index}
            style={{
              position: 'absolute',
              top: 0,
              bottom: 0,
              start: share(segment.start - start),
              width: share(segment.end - segment.start),
              backgroundColor: theme[hourKindOf(segment)],
            }}
          />
        ))}
      </View>
      {edgesIn(priced).map(({ at }) => (
        <View
          key={at}
          style={{
            position: 'absolute',
            start: share(at - start),
            width: 2,
            height: 14,
            borderRadius: 1,
            backgroundColor: onHero ? theme.onHero : theme.text,
          }}
        />
      ))}
    </View>
  );
}

export function Dot({ color }: { color: Color }): ReactElement {
  return (
    <View style={{ width: 10, height: 10, borderRadius: 5, backgroundColor: useTheme()[color] }} />
  );
}

/** The bar in words. */
export function SegmentLegend({ priced }: { priced: PricedShift }): ReactElement {
  const lines = new Map<string, { color: Color; seconds: number }>();
  for (const segment of priced.rated.segments) {
    const label = joined(
      `${t(`kinds.${hourKindOf(segment)}`)} ${percent(segment.payRate)}`,
      segment.supplement > 0 && t('working.supplement', { rate: percent(segment.supplement) }),
    );
    lines.set(label, {
      color: hourKindOf(segment),
      seconds: (lines.get(label)?.seconds ?? 0) + segment.end - segment.start,
    });
  }
  return (
    <View style={{ gap: 2 }}>
      {Array.from(lines, ([label, { color, seconds }]) => (
        <Row key={label}>
          <Dot color={color} />
          <Text grow>{label}</Text>
          <Text variant="strong">{hours(seconds)}</Text>
        </Row>
      ))}
      {edgesIn(priced).map(({ at, edge }) => (
        <Text key={at} variant="small">
          {t(`shift.rest.${edge}`, { time: timeText(at) })}
        </Text>
      ))}
    </View>
  );
}
