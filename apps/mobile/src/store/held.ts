import { toRecordSet, type RecordSet, type Shift, type StoredRecord } from '@shiftpay/records';
import { deepEqual } from 'rxdb/plugins/core';

import { DEVICE_ID, deviceOf, type Device } from './device';
import { holdsCopy, type KeptCopy } from './merge';
import { holdsRecord, readable, type Row } from './row';

export interface Held {
  records: RecordSet;
  device: Device;
  copies: KeptCopy[];
  /** Rows that fail their schema. They stay stored, and are left out of every figure. */
  unreadable: number;
}

export interface HeldRows {
  /** A row that was read. A change heard meanwhile is newer, and stands. */
  load: (row: Row) => void;
  /** A row that was written, or with null erased. */
  hear: (id: string, row: Row | null) => void;
  /** The same object until something in it changes. Saving a shift renews only the shifts' list. */
  current: () => Held;
}

/** The loaded rows in memory, in the shape that screens read. */
export function heldRows(): HeldRows {
  const shifts = new Map<string, Shift>();
  const others = new Map<string, StoredRecord>();
  const copies = new Map<string, StoredRecord>();
  const unreadable = new Set<string>();
  const heard = new Set<string>();
  const changed = new Set<object>();
  let device = deviceOf(null);
  let held: Held = { records: toRecordSet([]), device, copies: [], unreadable: 0 };

  function place<Value>(map: Map<string, Value>, id: string, value: Value | null): void {
    if (deepEqual(map.get(id) ?? null, value)) return;
    if (value) map.set(id, value);
    else map.delete(id);
    changed.add(map);
  }

  function take(id: string, row: Row | null): void {
    if (id === DEVICE_ID) device = deviceOf(row);
    if (holdsCopy({ id })) place(copies, id, readable(row?.body));
    if (!holdsRecord({ id })) return;
    const record = readable(row?.body);
    const live = record?.deleted ? null : record;
    place(shifts, id, live?.kind === 'shift' ? live : null);
    place(others, id, live?.kind === 'shift' ? null : live);
    if (row && !record) unreadable.add(id);
    else unreadable.delete(id);
  }

  function current(): Held {
    if (changed.size === 0 && device === held.device && unreadable.size === held.unreadable)
      return held;
    let { records } = held;
    if (changed.has(others))
      records = { ...toRecordSet([...others.values()]), shifts: records.shifts };
    if (changed.has(shifts)) records = { ...records, shifts: Array.from(shifts.values()) };
    held = {
      records,
      device,
      copies: changed.has(copies)
        ? Array.from(copies, ([id, record]) => ({ id, record }))
        : held.copies,
      unreadable: unreadable.size,
    };
    changed.clear();
    return held;
  }

  return {
    load: (row) => (heard.has(row.id) ? undefined : take(row.id, row)),
    hear(id, row) {
      heard.add(id);
      take(id, row);
    },
    current,
  };
}
