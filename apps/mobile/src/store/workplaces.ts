import type { StoredRecord, Workplace } from '@shiftpay/records';

import { readable } from './row';
import type { RowsById } from './rows';
import type { Store } from './store';

/** A workplace with all that belongs to it. */
export async function recordsOfWorkplace(store: Store, id: string): Promise<StoredRecord[]> {
  const { workplaces, taxProfile, settings, ...owned } = await store.whole();
  return [
    ...workplaces.filter((workplace) => workplace.id === id),
    ...Object.values(owned)
      .flat()
      .filter(({ workplaceId }) => workplaceId === id),
  ];
}

/** Those of these workplaces that were deleted, as they were before. */
export function revivals(stored: RowsById, ids: readonly string[]): Workplace[] {
  return ids.flatMap((id) => {
    const record = readable(stored.get(id)?.body);
    return record?.kind === 'workplace' && record.deleted ? [{ ...record, deleted: false }] : [];
  });
}

/** One phone deleted a workplace while another logged time there. Gives the names that came back. */
export async function reviveWorkplaces(store: Store): Promise<string[]> {
  const { workplaces, shifts, absences } = await store.whole();
  const missing = new Set<string>();
  for (const logged of [shifts, absences])
    for (const { workplaceId } of logged) missing.add(workplaceId);
  for (const { id } of workplaces) missing.delete(id);
  if (missing.size === 0) return [];
  const revived = revivals(await store.rows.get([...missing]), [...missing]);
  if (revived.length > 0) await store.save(revived);
  return revived.map(({ name }) => name);
}
