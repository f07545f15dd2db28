import { dateAt, monthOfShift, previewShift } from '@shiftpay/engine';
import type { Shift } from '@shiftpay/records';
import type { ReactElement } from 'react';

import { isLoaded, lacksLocality, useBooks } from '../../books/books';
import { t } from '../../messages';
import { dayText, hours, joined, money } from '../../messages/format';
import { lawText, warningText } from '../../pay/lineText';
import { LocationNotice } from '../../pay/LocationNotice';
import { SegmentBar, SegmentLegend } from '../../pay/SegmentBar';
import { shiftBadges } from '../../pay/ShiftSummary';
import { Card, Row } from '../../ui/layout';
import { Notice } from '../../ui/notices';
import { Text } from '../../ui/Text';

/** A shift as it would be priced, among the others of its day and week. */
export function ShiftPreview({ shift }: { shift: Shift }): ReactElement | null {
  const books = useBooks();
  const { records, now } = books;
  const workplace = records.workplaces.find(({ id }) => id === shift.workplaceId);
  if (!workplace || !isLoaded(books, monthOfShift(records, shift))) return null;
  const preview = previewShift(records, shift, now);
  const { rated, workDay, gross, warnings } = preview;
  const { regularSeconds, paidSeconds, standard, standardReason } = workDay;
  const weekRanOut = regularSeconds < Math.min(paidSeconds, standard);
  return (
    <>
      <Card testID="preview">
        <Row wrap gap={6}>
          <Text variant="figure" testID="shift-gross" grow>
            {money(gross)}
          </Text>
          {shiftBadges(preview)}
        </Row>
        <SegmentBar priced={preview} />
        <SegmentLegend priced={preview} />
        <Text variant="small">
          {joined(
            dateAt(rated.end) !== dateAt(rated.start) &&
              t('shift.endsOn', { day: dayText(dateAt(rated.end)) }),
            weekRanOut
              ? t('shift.weekRanOut')
              : t(`shift.standard.${standardReason}`, { hours: hours(standard) }),
            workDay.shifts.length > 1 && t('shift.joined'),
          )}
        </Text>
      </Card>
      {warnings.map((warning, index) => (
        <Notice
          key={index}
          mood="warn"
          title={warningText(warning)}
          text={warning.law ? lawText(warning.law) : undefined}
        />
      ))}
      {lacksLocality(records, workplace) ? <LocationNotice /> : null}
    </>
  );
}
