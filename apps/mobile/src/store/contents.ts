import {
  DAY,
  addMonths,
  dateAt,
  firstDayOf,
  instantOn,
  monthOf,
  shiftRangeFor,
} from '@shiftpay/engine';
import { limits, type Instant, type Month, type RecordSet } from '@shiftpay/records';
import { BehaviorSubject } from 'rxjs';

import { heldRows, type Held } from './held';
import type { Rows } from './rows';

export interface Contents extends Held {
  /** Shifts from this instant on are in `records`. Zero once all are. */
  loadedFrom: Instant;
}

export interface LiveContents {
  contents: BehaviorSubject<Contents>;
  /** Loads the years that launch left out. */
  whole: () => Promise<RecordSet>;
  stop: () => void;
}

/** Usual shifts are learned from this far back, and the longest shift reaches a month more. */
const RECENT = 91 * DAY;
const FIRST_MONTH = monthOf(limits.firstDate);
/** Older shifts load in steps of about this many rows, so that no step holds up a tap. */
const STEP = { rows: 150, mostMonths: 12 };

const monthAt = (instant: Instant): Month => monthOf(dateAt(instant));

/** Opens with the months that Home needs, so that launch takes no longer as the years add up. */
export async function liveContents(rows: Rows, now: Instant): Promise<LiveContents> {
  const held = heldRows();
  let firstLoaded = monthAt(now - RECENT);
  let loadedFrom = Infinity;
  let published = held.current();
  const contents = new BehaviorSubject({ ...published, loadedFrom });

  /** Marking rows as backed up changes nothing that a screen shows, and so draws none. */
  function publish(): void {
    if (held.current() === published && loadedFrom === contents.value.loadedFrom) return;
    published = held.current();
    contents.next({ ...published, loadedFrom });
  }

  /** Gives how many rows it read. */
  async function loadBackTo(month: Month): Promise<number> {
    const found = await rows.find({ shelf: { $gte: month, $lt: firstLoaded } });
    found.forEach(held.load);
    firstLoaded = month;
    return found.length;
  }

  async function loadRest(): Promise<void> {
    for (let months = 1; firstLoaded > FIRST_MONTH;) {
      const count = await loadBackTo(addMonths(firstLoaded, -months));
      months = Math.min(STEP.mostMonths, 2 * months, Math.ceil((months * STEP.rows) / count));
    }
    loadedFrom = 0;
    publish();
  }

  const subscription = rows.changes.subscribe((changed) => {
    for (const [id, row] of changed) held.hear(id, row);
    publish();
  });

  (await rows.find({ shelf: { $gte: firstLoaded } })).forEach(held.load);
  const { records } = held.current();
  const running = records.shifts.filter(({ end }) => end === null).map(({ start }) => start);
  const range = shiftRangeFor(
    records,
    monthAt(Math.min(now, ...running)),
    addMonths(monthAt(now), 1),
  );
  if (monthAt(range.start) < firstLoaded) await loadBackTo(monthAt(range.start));
  loadedFrom = instantOn(firstDayOf(firstLoaded), 0);
  publish();

  let rest: Promise<void> | undefined;
  return {
    contents,
    async whole() {
      await (rest ??= loadRest()).catch((error: unknown) => {
        rest = undefined;
        throw error;
      });
      return contents.value.records;
    },
    stop: () => subscription.unsubscribe(),
  };
}
