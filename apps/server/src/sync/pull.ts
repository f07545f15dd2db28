import { randomUUID } from 'node:crypto';

import { collections, type Collection } from '@shiftpay/records';
import { syncLimits } from '@shiftpay/records/protocol';
import { sql } from 'kysely';

import { keptValue } from '../db/openDatabase';
import type { Database } from '../db/tables';

export function startEpoch(db: Database): Promise<string> {
  return keptValue(db, 'epoch', randomUUID());
}

/** After a restore, so that every phone sends again what the server has lost. */
export async function changeEpoch(db: Database): Promise<void> {
  await db.updateTable('server').set({ value: randomUUID() }).where('name', '=', 'epoch').execute();
}

/** One statement reads every table, so that a page is of one moment. Tombstones are included. */
export async function pull(
  db: Database,
  owner: string,
  { since, limit, collection }: { since: number; limit: number; collection?: Collection },
): Promise<{ docs: string[]; checkpoint: number; more: boolean; epoch: string }> {
  const { value: epoch } = await db
    .selectFrom('server')
    .select('value')
    .where('name', '=', 'epoch')
    .executeTakeFirstOrThrow();
  // Given a plain number, PostgreSQL sorts all that is left of a large account for every page.
  const opaqueLimit = sql<number>`(SELECT ${sql.lit(limit + 1)})`;
  const changed = (collection ? [collection] : collections)
    .map((table) => {
      const next = db
        .selectFrom(table)
        .select(['seq', 'bytes', 'doc'])
        .where('owner', '=', owner)
        .where('seq', '>', since)
        .orderBy('seq')
        .limit(opaqueLimit);
      return db.selectFrom(next.as('next')).selectAll();
    })
    .reduce((all, one) => all.unionAll(one));
  const docIfItFits = sql<string | null>`CASE
    WHEN sum(bytes) OVER (ORDER BY seq) - bytes < ${syncLimits.pullBytes} THEN doc END`;
  const rows = await db
    .selectFrom(changed.as('changed'))
    .select(['seq', docIfItFits.as('doc')])
    .orderBy('seq')
    .limit(limit + 1)
    .execute();
  const page = rows.slice(0, limit).flatMap(({ seq, doc }) => (doc === null ? [] : { seq, doc }));
  return {
    docs: page.map(({ doc }) => doc),
    checkpoint: page[page.length - 1]?.seq ?? since,
    more: rows.length > page.length,
    epoch,
  };
}
