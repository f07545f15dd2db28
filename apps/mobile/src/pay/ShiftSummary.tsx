import {
  SATURDAY,
  dateAt,
  dayAt,
  dayNameOn,
  restWeekday,
  weekdayOf,
  type PricedShift,
} from '@shiftpay/engine';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../messages';
import { hours, money, shortDate, timeRange, weekdayLetter } from '../messages/format';
import { Badge, Row, Stack } from '../ui/layout';
import { Text } from '../ui/Text';
import type { Color } from '../ui/theme';
import { ratesText } from './lineText';
import { SegmentBar, restName } from './SegmentBar';

const styles = StyleSheet.create({ date: { minWidth: 44, alignSelf: 'flex-start' } });

interface ShiftMarks {
  planned?: boolean;
  /** Where several workplaces are listed together. */
  workplace?: string;
}

export function shiftBadges(
  { rated, workDay }: PricedShift,
  { planned, workplace }: ShiftMarks = {},
): ReactElement[] {
  const badges = new Map<string, Color>();
  if (workplace) badges.set(workplace, 'ground');
  if (rated.shift.end === null) badges.set(t('shift.running'), 'goodTint');
  if (planned) badges.set(t('shift.planned'), 'ground');
  if (workDay.night) badges.set(t('shift.night'), 'tint');
  const named = dayNameOn(workDay.date);
  if (named) badges.set(t(`days.${named}`), 'ground');
  for (const { rest } of rated.segments) {
    if (rest)
      badges.set(restName(rest, restWeekday(workDay.terms.weeklyRest) === SATURDAY), 'restTint');
  }
  if (workDay.shifts.length > 1) badges.set(t('shift.joinedBadge'), 'ground');
  if (rated.overlaps) badges.set(t('shift.overlap'), 'dangerTint');
  return Array.from(badges, ([label, color], index) => (
    <Badge key={index} label={label} color={color} />
  ));
}

/** A shift in a list: its day, times, pay, a bar of its segments, and badges. */
export function ShiftSummary({
  priced,
  ...marks
}: { priced: PricedShift } & ShiftMarks): ReactElement {
  const { rated, gross } = priced;
  const plain = rated.segments.every(({ payRate }) => payRate === 10_000);
  const badges = shiftBadges(priced, marks);
  return (
    <Row>
      <View style={styles.date}>
        <Text variant="strong">{shortDate(dateAt(rated.start))}</Text>
        <Text variant="tiny">{weekdayLetter(weekdayOf(dayAt(rated.start)))}</Text>
      </View>
      <Stack grow>
        <Row wrap gap={8}>
          <Text>{timeRange(rated)}</Text>
          <Text variant="small" grow>
            {t('shift.shortHours', { hours: hours(rated.paidSeconds) })}
          </Text>
          <Text variant="strong">{money(gross)}</Text>
        </Row>
        <SegmentBar priced={priced} />
        {plain && badges.length === 0 ? null : (
          <Row wrap gap={6}>
            {badges}
            {plain ? null : <Text variant="small">{ratesText(rated)}</Text>}
          </Row>
        )}
      </Stack>
    </Row>
  );
}
