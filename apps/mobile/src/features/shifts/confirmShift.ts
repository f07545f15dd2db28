import { clashesWith, dateAt, shiftEnd } from '@shiftpay/engine';
import { limits, type Shift } from '@shiftpay/records';

import { t } from '../../messages';
import { shortDayText, timeRange } from '../../messages/format';
import { currentInstant } from '../../platform/clock';
import type { Store } from '../../store/store';
import { ask } from '../../ui/dialog';

/** Asks about an overlap or a very long shift. Gives the shift to save, or null if the worker goes back to editing. */
export async function confirmShift(
  store: Store,
  shift: Shift,
  stored: Shift | undefined,
): Promise<Shift | null> {
  const now = currentInstant();
  const { records, loadedFrom } = store.contents.value;
  const { shifts } = shift.start - limits.shiftSeconds > loadedFrom ? records : await store.whole();
  const clashes = clashesWith(shift, shifts, now);
  const moved = shift.start !== stored?.start || shift.end !== stored.end;
  const veryLong = moved && shiftEnd(shift, now) - shift.start > limits.usualShiftSeconds;
  const checked = { ...shift, overlapAcknowledged: clashes.length > 0 };
  if (!veryLong && (clashes.length === 0 || (!moved && stored.overlapAcknowledged))) return checked;

  const others = clashes
    .slice(0, 5)
    .map(
      ({ shift: other }) =>
        `${shortDayText(dateAt(other.start))} ${timeRange({ start: other.start, end: shiftEnd(other, now) })}`,
    );
  const title = t(
    clashes.some(({ duplicate }) => duplicate)
      ? 'shift.duplicate'
      : clashes.length > 0
        ? 'shift.overlaps'
        : 'shift.veryLong',
  );
  const body =
    clashes.length > 0
      ? [...others, t('shift.bothCount'), veryLong ? t('shift.veryLong') : ''].join('\n').trim()
      : undefined;
  return (
    (await ask({ title, body, choices: [['save', t('shift.saveAnyway')]], cancel: t('edit') })) &&
    checked
  );
}
