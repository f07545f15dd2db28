import {
  DAY,
  addMonths,
  dateAt,
  firstDayOf,
  instantOn,
  monthOf,
  shiftRangeFor,
} from '@shiftpay/engine';
import { toRecordSet, type Instant, type RecordSet, type StoredRecord } from '@shiftpay/records';
import { deepEqual } from 'rxdb/plugins/core';
import { BehaviorSubject } from 'rxjs';

import { DEVICE_ID, deviceOf, type Device } from './device';
import { holdsCopy, type KeptCopy } from './merge';
import { readable, shelves, type Row } from './row';
import type { Rows } from './rows';

export interface Contents {
  records: RecordSet;
  /** Shifts from this instant on are in `records`. Zero once all are. */
  loadedFrom: Instant;
  device: Device;
  copies: KeptCopy[];
  /** Rows that fail their schema. They stay stored, and are left out of every figure. */
  unreadable: number;
}

export interface LiveContents {
  contents: BehaviorSubject<Contents>;
  /** Loads the years that launch left out. */
  whole: () => Promise<RecordSet>;
  stop: () => void;
}

/** Usual shifts are learned from this far back, and the longest shift reaches a month more. */
const RECENT = 91 * DAY;
const FIRST_YEAR = 2013;

const monthStart = (instant: Instant): Instant =>
  instantOn(firstDayOf(monthOf(dateAt(instant))), 0);

/** Opens with the months that Home needs, so that launch takes no longer as the years add up. */
export async function liveContents(rows: Rows, now: Instant): Promise<LiveContents> {
  /** Null is unreadable, and undefined erased. */
  const known = new Map<string, StoredRecord | null | undefined>();
  const copies = new Map<string, StoredRecord>();
  let device = deviceOf(null);
  let loadedFrom = monthStart(now - RECENT);
  let counted: Pick<Contents, 'records' | 'unreadable'> | null = null;

  function take(id: string, row: Row | null): void {
    if (id === DEVICE_ID) return void (device = deviceOf(row));
    const record = row ? readable(row.body) : undefined;
    if (copies.delete(id) || (row && holdsCopy(row)))
      return void (record && copies.set(id, record));
    const old = known.get(id);
    // Backing a record up rewrites its row, and must not reprice anything.
    if (old && record?.updatedAt === old.updatedAt && deepEqual(old, record)) return;
    known.set(id, record);
    counted = null;
  }

  function snapshot(): Contents {
    if (!counted) {
      const all = [...known.values()];
      counted = {
        records: toRecordSet(all.filter((record) => record !== null && record !== undefined)),
        unreadable: all.filter((record) => record === null).length,
      };
    }
    return {
      ...counted,
      loadedFrom,
      device,
      copies: Array.from(copies, ([id, record]) => ({ id, record })),
    };
  }

  /** A change heard while the rows were being read is newer than they are. */
  async function load(from: string, before?: string): Promise<void> {
    for (const row of await rows.find({ shelf: { $gte: from, ...(before && { $lt: before }) } })) {
      if (!known.has(row.id)) take(row.id, row);
    }
  }

  const contents = new BehaviorSubject(snapshot());
  const subscription = rows.changes.subscribe((changed) => {
    for (const [id, row] of changed) take(id, row);
    contents.next(snapshot());
  });

  await load(shelves.shiftsOf(loadedFrom));
  const { records } = snapshot();
  const running = records.shifts.filter(({ end }) => end === null).map(({ start }) => start);
  const month = monthOf(dateAt(Math.min(now, ...running)));
  const needed = monthStart(
    shiftRangeFor(records, month, addMonths(monthOf(dateAt(now)), 1)).start,
  );
  if (needed < loadedFrom) await load(shelves.shiftsOf(needed), shelves.shiftsOf(loadedFrom));
  loadedFrom = Math.min(needed, loadedFrom);
  contents.next(snapshot());

  async function loadRest(): Promise<void> {
    // A year at a time, so that no step holds up a tap.
    for (
      let before = shelves.shiftsOf(loadedFrom), year = Number(before.slice(0, 4));
      year >= FIRST_YEAR;
      before = String(year--)
    ) {
      await load(String(year), before);
    }
    loadedFrom = 0;
    contents.next(snapshot());
  }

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
