import {
  HOUR,
  addMonths,
  dateAt,
  dayAt,
  firstDayOf,
  instantOn,
  monthOf,
  weekdayOf,
} from '@shiftpay/engine';
import {
  SAMPLE_ID_PREFIX,
  newShift,
  newWorkplace,
  type Instant,
  type StoredRecord,
} from '@shiftpay/records';

import { t } from '../../messages';

const TEL_AVIV = '5000';
/** By weekday from Sunday: the hour of the start, and the length. */
const roster = [[7, 8], [7, 10], null, [22, 8], null, [12, 8], null] as const;

/** Last month, and this one so far. Its ids keep it out of every backup. */
export function sampleMonth(now: Instant): StoredRecord[] {
  const workplaceId = `${SAMPLE_ID_PREFIX}cafe`;
  const terms = [{ from: null, set: { hourlyRate: 4200, travelAmount: 1600 } }];
  const records: StoredRecord[] = [
    newWorkplace({
      id: workplaceId,
      name: t('sample.name'),
      cityCode: TEL_AVIV,
      createdAt: now * 1000,
      terms,
    }),
  ];
  for (let day = firstDayOf(addMonths(monthOf(dateAt(now)), -1)); day < dayAt(now); day++) {
    const [hour, length] = roster[weekdayOf(day)] ?? [];
    if (hour === undefined || length === undefined) continue;
    const start = instantOn(day, hour * HOUR);
    if (start + length * HOUR <= now)
      records.push(
        newShift({
          id: `${SAMPLE_ID_PREFIX}${day}`,
          workplaceId,
          start,
          end: start + length * HOUR,
        }),
      );
  }
  return records;
}
