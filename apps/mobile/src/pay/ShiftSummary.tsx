import { dateAt, dayNameOn, hourKindOf, type PricedShift } from '@shiftpay/engine';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { dateText, inOrder, money, timeText } from '../messages/format';
import { t } from '../messages/he';
import { ratesText } from './ratesText';
import { Row } from '../ui/layout';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';

/** A shift as its times, pay, badges and a bar of its segments. */
export function ShiftSummary({
  priced: { rated, workDay, gross },
  overlap = false,
}: {
  priced: PricedShift;
  overlap?: boolean;
}): ReactElement {
  const theme = useTheme();
  const named = dayNameOn(workDay.date);
  const badges = new Set([
    workDay.night && t.shift.night,
    overlap && t.shift.overlap,
    rated.shift.end === null && t.shift.running,
    named && t.days[named],
  ]);
  for (const { rest } of rated.segments) {
    if (rest)
      badges.add(
        rest.reason === 'weeklyRest'
          ? t.shift.sabbath
          : rest.reason === 'marked'
            ? (rest.label ?? '')
            : t.days[rest.reason],
      );
  }
  return (
    <View style={{ gap: 6 }}>
      <Row spread>
        <Text>
          {dateText(dateAt(rated.start))} ·{' '}
          {inOrder(`${timeText(rated.start)}–${timeText(rated.end)}`)}
        </Text>
        <Text variant="strong">{money(gross)}</Text>
      </Row>
      <View style={{ flexDirection: 'row', height: 8, gap: 2 }}>
        {rated.segments.map((segment) => (
          <View
            key={segment.start}
            style={{
              flex: segment.end - segment.start,
              borderRadius: 4,
              backgroundColor: theme[hourKindOf(segment)],
            }}
          />
        ))}
      </View>
      <Text variant="small">{[ratesText(rated), ...badges].filter(Boolean).join(' · ')}</Text>
    </View>
  );
}
