import { dateAt, monthOf } from '@shiftpay/engine';
import {
  SCHEMA_VERSION,
  isSample,
  recordSchema,
  type Instant,
  type StoredRecord,
} from '@shiftpay/records';
import type { StampedDoc } from '@shiftpay/records/protocol';

/** Records, the device's own values and kept copies share one collection, so any change is one transaction. */
export interface Row {
  id: string;
  /** When it is loaded: see `shelves`. */
  shelf: string;
  /** 1 until the server has this version. */
  pending: 0 | 1;
  /** The stamp of the server's version that this one builds on. */
  base: number | null;
  /** Checked by zod when it is read, so records can grow without an RxDB migration. */
  body: unknown;
}

/** In the order that they sort: launch reads from a recent month on, and the rest follows. */
export const shelves = {
  never: '0',
  shiftsOf: (instant: Instant): string => monthOf(dateAt(instant)),
  always: 'always',
};

/** No record's id can start so. */
export const LOCAL_PREFIX = '@';

/** A row that stays on this device. Its id starts with `LOCAL_PREFIX`. */
export function localRow(id: string, body: unknown, shelf = shelves.always): Row {
  return { id, shelf, pending: 0, base: null, body };
}

export function holdsRecord({ id }: Pick<Row, 'id'>): boolean {
  return !id.startsWith(LOCAL_PREFIX);
}

const checked = new WeakMap<object, StoredRecord | null>();

/** Null for what is damaged, or from a later version. */
export function readable(body: unknown): StoredRecord | null {
  if (typeof body !== 'object' || body === null) return null;
  if (!checked.has(body)) checked.set(body, recordSchema.safeParse(body).data ?? null);
  return checked.get(body) ?? null;
}

/** Whole, though this release cannot read it: an old tab may run beside a new one. */
export function isFromLaterRelease(body: unknown): boolean {
  return Number((body as Partial<StoredRecord> | null | undefined)?.schemaVersion) > SCHEMA_VERSION;
}

/** Throws on a record that breaks its rules. */
export function valid(draft: StoredRecord): StoredRecord {
  const record = recordSchema.parse(draft);
  checked.set(record, record);
  return record;
}

function shelfOf(record: StoredRecord | null): string {
  if (record?.deleted) return shelves.never;
  return record?.kind === 'shift' && record.end !== null
    ? shelves.shiftsOf(record.start)
    : shelves.always;
}

export function syncedRow(doc: StampedDoc): Row {
  return { id: doc.id, shelf: shelfOf(readable(doc)), pending: 0, base: doc.updatedAt, body: doc };
}

export function editedRow(record: StoredRecord, base: number | null): Row {
  return {
    id: record.id,
    shelf: shelfOf(record),
    pending: isSample(record) ? 0 : 1,
    base,
    body: record,
  };
}
