import { nextStamp, type StoredRecord } from '@shiftpay/records';
import { Subject, type Observable } from 'rxjs';

import { liveContents, type LiveContents } from './contents';
import { DEVICE_ID, deviceOf, deviceRow, type Device } from './device';
import { copyOf, mergeFromFile, type KeptCopy } from './merge';
import { editedRow, holdsRecord, readable, valid, type Row } from './row';
import { closing, openRows, type Database, type Rows } from './rows';
import { revivals } from './workplaces';

export type Undo = () => Promise<unknown>;

/** Every write is all or nothing, and throws when it fails. */
export interface Store extends Omit<LiveContents, 'stop'> {
  rows: Rows;
  newId: () => string;
  /** Fires after each write that the server has yet to get. */
  edits: Observable<void>;
  /**
   * Checks, stamps and writes. Deleting is saving with `deleted`. An edit carries the stamp of the
   * version that it began from, and a version that came from elsewhere since is kept as a copy.
   */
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
  const { contents, whole, stop } = await liveContents(rows, Math.floor(nowMs() / 1000)).catch(
    closing(rows.close),
  );
  const edits = new Subject<void>();
  const edit: Rows['change'] = (ids, decide) => rows.change(ids, decide).then(() => edits.next());
  const idsOf = (records: readonly StoredRecord[]): string[] => records.map(({ id }) => id);
  /** The last stamp that this tab gave each record. Its own edits are no conflict. */
  const ownStamps = new Map<string, number>();
  /** Ids given out and not yet saved. A large import is spared looking them up. */
  const unusedIds = new Set<string>();

  function stamped(draft: StoredRecord, stored: Row | undefined): Row {
    const previous = Math.max(readable(stored?.body)?.updatedAt ?? 0, stored?.base ?? 0);
    const record = valid({ ...draft, updatedAt: nextStamp(nowMs(), { updatedAt: previous }) });
    ownStamps.set(record.id, record.updatedAt);
    return editedRow(record, stored?.base ?? null);
  }

  /** Another phone or tab can change a record while its form is open here. */
  function copyOfUnseen(draft: StoredRecord, stored: Row | undefined): Row[] {
    const current = readable(stored?.body);
    if (!current || current.deleted || draft.updatedAt === 0) return [];
    const seen = [draft.updatedAt, ownStamps.get(draft.id)].includes(current.updatedAt);
    return seen ? [] : copyOf(current, draft, newId);
  }

  async function save(records: readonly StoredRecord[]): Promise<Undo> {
    let before: StoredRecord[] = [];
    const maybeStored = idsOf(records).filter((id) => !unusedIds.delete(id));
    await edit(maybeStored, (stored) => {
      const copies = records.flatMap((record) => copyOfUnseen(record, stored.get(record.id)));
      const written = records.map((record) => stamped(record, stored.get(record.id)));
      before = written.map(
        ({ id, body }) =>
          readable(stored.get(id)?.body) ?? { ...(body as StoredRecord), deleted: true },
      );
      return { put: [...written, ...copies] };
    });
    return () => save(before);
  }

  function settleCopy({ id, record }: KeptCopy, choice: 'take' | 'drop'): Promise<void> {
    const workplaceIds = 'workplaceId' in record && !record.deleted ? [record.workplaceId] : [];
    return edit([id, record.id, ...workplaceIds], (stored) => {
      // A shift cannot be shown without its workplace.
      const taken = choice === 'take' ? [record, ...revivals(stored, workplaceIds)] : [];
      return { put: taken.map((one) => stamped(one, stored.get(one.id))), erase: [id] };
    });
  }

  return {
    contents,
    whole,
    rows,
    newId() {
      const id = newId();
      unusedIds.add(id);
      return id;
    },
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
    settleCopy,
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
