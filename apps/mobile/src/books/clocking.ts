import {
  nextClockInstant,
  startPlanned,
  stopClock,
  termsOn,
  dateAt,
  toggleBreak,
} from '@shiftpay/engine';
import { newShift, type Instant, type RecordSet, type Shift } from '@shiftpay/records';

import { t } from '../messages';
import { currentInstant } from '../platform/clock';
import { haptic } from '../platform/haptics';
import type { Store } from '../store/store';
import { showFailure } from '../ui/toast';
import { attempt, save } from './books';

export function runningShifts({ shifts, workplaces }: RecordSet): Shift[] {
  return shifts
    .filter(
      ({ end, workplaceId }) => end === null && workplaces.some(({ id }) => id === workplaceId),
    )
    .sort((a, b) => a.start - b.start);
}

let clockingIn = false;

/** A planned shift becomes the running one, so that nothing is counted twice. */
export async function clockIn(store: Store, workplaceId: string): Promise<void> {
  const { records, device } = store.contents.value;
  if (clockingIn) return;
  if (runningShifts(records).length > 0) return showFailure(t('clock.alreadyRunning'));
  clockingIn = true;
  const now = currentInstant();
  const planned = startPlanned(records.shifts, workplaceId, now);
  const shift = planned ?? newShift({ id: store.newId(), workplaceId, start: now, end: null });
  const saved = await save(store, [shift], planned && t('clock.tookPlanned'));
  clockingIn = false;
  if (!saved) return;
  haptic('impact');
  if (records.workplaces.length > 1 && device.workplaceId !== workplaceId)
    await attempt(store.setDevice({ workplaceId }));
}

export async function clockOut(
  store: Store,
  running: Shift,
  end: Instant = nextClockInstant(running, currentInstant()),
): Promise<boolean> {
  const saved = await save(store, [stopClock(running, end)], t('shift.saved'));
  if (saved) haptic('success');
  return saved;
}

export function switchBreak(store: Store, running: Shift): Promise<boolean> {
  haptic('selection');
  return save(store, [toggleBreak(running, currentInstant())]);
}

const TIPS_REMEMBERED = 30 * 86_400;

/** Only then does clocking out ask for them. */
export function earnsTips(
  { workplaces, shifts }: RecordSet,
  { workplaceId, start }: Shift,
): boolean {
  const workplace = workplaces.find(({ id }) => id === workplaceId);
  if (workplace && termsOn(workplace, dateAt(start)).tipsMode !== 'onTop') return true;
  return shifts.some(
    (shift) =>
      shift.tips > 0 && shift.workplaceId === workplaceId && shift.start > start - TIPS_REMEMBERED,
  );
}
