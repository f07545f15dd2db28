import { limits, type Instant, type Shift } from '@shiftpay/records';

import { useBooks } from '../../books/books';
import { clockOut, earnsTips } from '../../books/clocking';
import { t } from '../../messages';
import { useRoutes } from '../../navigation/routes';
import { currentInstant } from '../../platform/clock';
import { ask } from '../../ui/dialog';

/** Asks first about a very long shift, and afterwards for the tips of a worker who takes them. */
export function useClockOut(): (running: Shift, end?: Instant) => Promise<void> {
  const { records, store } = useBooks();
  const routes = useRoutes();
  return async (running, end) => {
    if ((end ?? currentInstant()) - running.start > limits.usualShiftSeconds) {
      const choice = await ask({
        title: t('shift.veryLong'),
        choices: [
          ['edit', t('clock.edit')],
          ['save', t('shift.saveAnyway'), 'quiet'],
        ],
      });
      if (choice === 'edit') routes.navigate('ShiftEdit', { id: running.id });
      if (choice !== 'save') return;
    }
    if ((await clockOut(store, running, end)) && earnsTips(records, running))
      routes.navigate('Tips', { id: running.id });
  };
}
