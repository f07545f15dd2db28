import type { StoredRecord } from '@shiftpay/records';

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

/** One phone deleted a workplace while another logged shifts there. Gives the names that came back. */
export async function reviveWorkplaces(store: Store): Promise<string[]> {
  const { workplaces, shifts } = await store.whole();
  const missing = new Set(shifts.map(({ workplaceId }) => workplaceId));
  for (const { id } of workplaces) missing.delete(id);
  if (missing.size === 0) return [];
  const revived = (await store.everyRecord()).flatMap((record) =>
    record.kind === 'workplace' && missing.has(record.id) ? [{ ...record, deleted: false }] : [],
  );
  if (revived.length > 0) await store.save(revived);
  return revived.map(({ name }) => name);
}
