import { getRxStorageDexie } from 'rxdb/plugins/storage-dexie';

import type { Database } from '../store/store';

export function openDatabase(): Promise<Database> {
  // Without this the browser may evict the shifts. It exists only on secure origins.
  void (navigator.storage as StorageManager | undefined)?.persist();
  return Promise.resolve({
    storage: getRxStorageDexie() as Database['storage'],
    multiInstance: true,
  });
}
