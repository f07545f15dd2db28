import { collectionOf, collections, type StoredRecord } from '@shiftpay/records';
import { syncLimits } from '@shiftpay/records/protocol';

import type { Database, RecordRow } from '../db/tables';
import { Refusal } from '../refusal';

export interface PushedRow {
  doc: StoredRecord;
  baseUpdatedAt: number | null;
}

/** Takes a row that is new, or that is a later edit of the stored version. Gives back the others' stored JSON. */
export function push(
  database: Database,
  owner: string,
  pushed: readonly PushedRow[],
): Promise<{ conflicts: string[]; overLimit: string[] }> {
  // PostgreSQL refuses to touch one row twice in a statement, so the latest of a repeated id stands.
  const rows = [
    ...new Map(
      [...pushed].sort((a, b) => a.doc.updatedAt - b.doc.updatedAt).map((row) => [row.doc.id, row]),
    ).values(),
  ];

  return database.transaction().execute(async (db) => {
    // This locks the account, so its rows commit in the order of their numbers and no pull skips one.
    const account = await db
      .updateTable('account')
      .set((row) => ({ seq: row('seq', '+', rows.length) }))
      .where('id', '=', owner)
      .returning(['seq', 'row_count', 'byte_count'])
      .executeTakeFirst();
    if (!account) throw new Refusal('account_deleted');
    let seq = account.seq - rows.length;
    let used = { row_count: account.row_count, byte_count: account.byte_count };
    const result = { conflicts: [] as string[], overLimit: [] as string[] };

    for (const collection of collections) {
      const own = rows.filter(({ doc }) => collectionOf[doc.kind] === collection);
      if (own.length === 0) continue;
      const found = await db
        .selectFrom(collection)
        .select(['id', 'updated_at', 'bytes', 'doc'])
        .where('owner', '=', owner)
        .where(
          'id',
          'in',
          own.map(({ doc }) => doc.id),
        )
        .execute();
      const storedById = new Map(found.map((row) => [row.id, row]));
      const taken: RecordRow[] = [];
      for (const { doc, baseUpdatedAt } of own) {
        const stored = storedById.get(doc.id);
        const text = JSON.stringify(doc);
        if (stored?.doc === text) continue;
        const bytes = Buffer.byteLength(text);
        const withRow = {
          row_count: used.row_count + (stored ? 0 : 1),
          byte_count: used.byte_count + bytes - (stored?.bytes ?? 0),
        };
        if (stored && (stored.updated_at !== baseUpdatedAt || doc.updatedAt <= stored.updated_at)) {
          result.conflicts.push(stored.doc);
        } else if (
          withRow.row_count > syncLimits.accountRows ||
          withRow.byte_count > syncLimits.accountBytes
        ) {
          result.overLimit.push(doc.id);
        } else {
          used = withRow;
          taken.push({
            owner,
            id: doc.id,
            seq: ++seq,
            updated_at: doc.updatedAt,
            bytes,
            doc: text,
          });
        }
      }
      if (taken.length === 0) continue;
      await db
        .insertInto(collection)
        .values(taken)
        .onConflict((conflict) =>
          conflict.columns(['owner', 'id']).doUpdateSet(({ ref }) => ({
            seq: ref('excluded.seq'),
            updated_at: ref('excluded.updated_at'),
            bytes: ref('excluded.bytes'),
            doc: ref('excluded.doc'),
          })),
        )
        .execute();
    }
    await db.updateTable('account').set(used).where('id', '=', owner).execute();
    return result;
  });
}
