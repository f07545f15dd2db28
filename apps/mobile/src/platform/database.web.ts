import { getRxStorageDexie } from 'rxdb/plugins/storage-dexie';

import { DATABASE_NAME, type Database } from '../store/rows';
import { lock } from './lock';

let tried = false;

export function openDatabase(): Promise<Database> {
  // RxDB remembers a Dexie database that failed to open for as long as the page lives.
  if (tried) return new Promise(() => location.reload());
  tried = true;
  // Without this the browser may evict the shifts. It exists only on secure origins.
  void (navigator.storage as StorageManager | undefined)?.persist();
  const storage = getRxStorageDexie({
    chromeTransactionDurability: 'strict',
  }) as Database['storage'];
  return Promise.resolve({
    name: DATABASE_NAME,
    storage,
    multiInstance: true,
    inTurn: lock('store'),
  });
}
