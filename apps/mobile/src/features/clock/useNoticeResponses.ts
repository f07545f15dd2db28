import { expectedEnd, isOnBreak, seemsForgotten, usualShiftsOf } from '@shiftpay/engine';
import { useEffect, useEffectEvent } from 'react';

import { useBooks } from '../../books/books';
import { clockOut, earnsTips, runningShifts, switchBreak } from '../../books/clocking';
import { useRoutes } from '../../navigation/routes';
import { currentInstant } from '../../platform/clock';
import { onNoticeResponse, type NoticeResponse } from '../../platform/notifications';

/** Acts on a press of a clock's notification, or of one of its buttons. */
export function useNoticeResponses(askForTips: (shiftId: string) => void): void {
  const { records, store } = useBooks();
  const routes = useRoutes();
  const respond = useEffectEvent(async ({ action, shiftId }: NoticeResponse) => {
    const shift = runningShifts(records).find(({ id }) => id === shiftId);
    if (!shift) return;
    const usualEnd = expectedEnd(shift, usualShiftsOf(records, shift.workplaceId, shift.start));
    // A forgotten clock did not end now. Home asks when it did.
    if (action === 'open' || seemsForgotten(shift, usualEnd, currentInstant())) {
      routes.navigate('Tabs', { screen: 'Home' }, { pop: true });
    } else if (action !== 'clockOut') {
      if (isOnBreak(shift) === (action === 'endBreak')) await switchBreak(store, shift);
    } else if ((await clockOut(store, shift)) && earnsTips(records, shift)) {
      askForTips(shift.id);
    }
  });
  useEffect(() => onNoticeResponse((response) => void respond(response)), []);
}
