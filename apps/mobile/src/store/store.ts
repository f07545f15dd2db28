import { nextStamp, type StoredRecord } from '@shiftpay/records';
import { Subject, type Observable } from 'rxjs';

import { liveContents, type LiveContents } from './contents';
import { DEVICE_ID, deviceOf, deviceRow, type Device } from './device';
import { mergeFromFile, type KeptCopy } from './merge';
import { editedRow, holdsRecord, readable, valid, type Row } from './row';
import { openRows, type Database, type Rows } from './rows';

export type Undo = () => Promise<unknown>;

/** Every write is all or nothing, and throws when it fails. */
export interface Store extends Omit<LiveContents, 'stop'> {
  rows: Rows;
  newId: () => string;
  /** Fires after each write that the server has yet to get. */
  edits: Observable<void>;
  /** Checks, stamps and writes. Deleting is saving with `deleted`. */
  save: (records: readonly StoredRecord[]) => Promise<Undo>;
  /** Saves a first choice that any version from a backup outranks. */
  saveAsDefault: (record: StoredRecord) => Promise<void>;
  /** Gives how many records the file added or changed. */
  restoreFile: (records: readonly StoredRecord[]) => Promise<number>;
  settleCopy: (copy: KeptCopy, choice: 'take' | 'drop') => Promise<void>;
  setDevice: (changed: Partial<Device>) => Promise<void>;
  /** Tombstones too. */
  everyRecord: () => Promise<StoredRecord[]>;
  /** Erases all but the language. */
  wipe: () => Promise<void>;
  close: () => Promise<unknown>;
}

export async function openStore(
  database: Database,
  newId: () => string,
  nowMs = () => Date.now(),
): Promise<Store> {
  const rows = await openRows(database);
  const { contents, whole, stop } = await liveContents(rows, Math.floor(nowMs() / 1000));
  const edits = new Subject<void>();
  const edit: Rows['change'] = (ids, decide) => rows.change(ids, decide).then(() => edits.next());
  const idsOf = (records: readonly StoredRecord[]) => records.map(({ id }) => id);

  function stamped(draft: StoredRecord, stored: Row | undefined): Row {
    const previous = {
      updatedAt: Math.max(readable(stored?.body)?.updatedAt ?? 0, stored?.base ?? 0),
    };
    return editedRow(
      valid({ ...draft, updatedAt: nextStamp(nowMs(), previous) }),
      stored?.base ?? null,
    );
  }

  async function save(records: readonly StoredRecord[]): Promise<Undo> {
    let before: StoredRecord[] = [];
    await edit(idsOf(records), (stored) => {
      before = records.map(
        (record) => readable(stored.get(record.id)?.body) ?? { ...record, deleted: true },
      );
      return { put: records.map((record) => stamped(record, stored.get(record.id))) };
    });
    return () => save(before);
  }

  return {
    contents,
    whole,
    rows,
    newId,
    edits,
    save,
    saveAsDefault: (record) =>
      edit([record.id], (stored) => {
        const row = stored.get(record.id);
        const isFirst = !row || (row.base === null && readable(row.body)?.updatedAt === 0);
        return {
          put: [
            isFirst ? editedRow(valid({ ...record, updatedAt: 0 }), null) : stamped(record, row),
          ],
        };
      }),
    async restoreFile(records) {
      let put: Row[] = [];
      await edit(idsOf(records), (stored) => {
        put = records.flatMap((record) => mergeFromFile(stored.get(record.id), record, newId));
        return { put };
      });
      return put.filter(holdsRecord).length;
    },
    settleCopy: ({ id, record }, choice) =>
      edit([id, record.id], (stored) => ({
        put: choice === 'take' ? [stamped(record, stored.get(record.id))] : [],
        erase: [id],
      })),
    setDevice: (changed) =>
      rows.change([DEVICE_ID], (stored) => ({ put: [deviceRow(stored, changed)] })),
    everyRecord: async () =>
      (await rows.find({})).filter(holdsRecord).flatMap(({ body }) => readable(body) ?? []),
    wipe: () =>
      rows.change(null, (stored) => ({
        put: [deviceRow(new Map(), { language: deviceOf(stored.get(DEVICE_ID)).language })],
        erase: [...stored.keys()].filter((id) => id !== DEVICE_ID),
      })),
    close() {
      stop();
      return rows.close();
    },
  };
}
