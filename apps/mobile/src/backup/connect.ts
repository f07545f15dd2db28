import { bytesToHex } from '@noble/hashes/utils.js';
import { getRandomValues } from 'expo-crypto';

import { lock } from '../platform/lock';
import { sessionSecret } from '../platform/secret';
import { serverAddress } from '../platform/serverAddress';
import type { Store } from '../store/store';
import { openAccount, type Account } from './account';
import { apiAt } from './api';
import { serverAuth } from './authProvider';
import { serverBackup } from './backupProvider';
import { tokensIn } from './tokens';

/** Null in a build with no server. Nothing is sent until the worker signs in. */
export function connectAccount(store: Store): Account | null {
  if (serverAddress === null) return null;
  const call = apiAt(serverAddress);
  const auth = serverAuth(call);
  const tokens = tokensIn(sessionSecret, auth, lock('tokens'), () =>
    bytesToHex(getRandomValues(new Uint8Array(32))),
  );
  return openAccount({ store, auth, backup: serverBackup(call), tokens, inTurn: lock('backup') });
}
