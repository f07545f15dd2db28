import type { StoredRecord } from '@shiftpay/records';
import { pullReply, pushReply, type PullReply, type PushReply } from '@shiftpay/records/protocol';

import type { Call } from './api';

export interface PushRow {
  doc: StoredRecord;
  baseUpdatedAt: number | null;
}

/** Each call rejects with an `ApiError`. */
export interface BackupProvider {
  push: (accessToken: string, rows: readonly PushRow[]) => Promise<PushReply>;
  pull: (accessToken: string, since: number) => Promise<PullReply>;
}

/** Small enough to arrive within the time limit on a poor connection. */
const PAGE_ROWS = 1000;

export function serverBackup(call: Call, pageRows = PAGE_ROWS): BackupProvider {
  return {
    push: (accessToken, rows) =>
      call('POST', '/sync/push', pushReply, { accessToken, body: { rows } }),
    pull: (accessToken, since) =>
      call('GET', `/sync/pull?since=${since}&limit=${pageRows}`, pullReply, { accessToken }),
  };
}
