import { SignJWT, decodeJwt } from 'jose';

import type { AuthProvider } from '../authProvider';
import type { BackupProvider } from '../backupProvider';

export const TEST_KEY = 'a test key that no server ever trusts';

async function sessionFor(email, refreshToken = '0'.repeat(64)) {
  const sub = email.replace(/\W/g, '-');
  const accessToken = await new SignJWT({ sub, email, sid: sub })
    .setProtectedHeader({ alg: 'HS256' })
    .setExpirationTime('1h')
    .sign(new TextEncoder().encode(TEST_KEY));
  return { sub, email, accessToken, refreshToken };
}

/** Signs in any address with any code, on the device. */
export function localAuth(): AuthProvider {
  let email = '';
  return {
    providers: async () => ({
      email: 'console',
      apple: { native: false, browser: null },
      google: null,
    }),
    nonce: async () => '0'.repeat(64),
    mailCode: async () => '0'.repeat(64),
    login: (proof) =>
      sessionFor((email = 'email' in proof ? proof.email : `${proof.provider}@example.com`)),
    refresh: (_, next) => sessionFor(email, next),
    logout: async () => {},
    deleteUser: async () => ({ revokeAppleByHand: false }),
  };
}

/** Keeps each account's records in memory, as a log of its accepted versions. */
export function memoryBackup(): BackupProvider {
  const logs = {};
  const logOf = (token) => (logs[decodeJwt(token).sub] ??= []);
  return {
    async push(token, rows) {
      const log = logOf(token);
      const conflicts = rows.flatMap(({ doc, baseUpdatedAt }) => {
        const stored = log.findLast(({ id }) => id === doc.id);
        if (stored && stored.updatedAt !== baseUpdatedAt) return [stored];
        log.push(doc);
        return [];
      });
      return { conflicts, rejected: [] };
    },
    pull: async (token, since) => ({
      docs: logOf(token).slice(since),
      checkpoint: logOf(token).length,
      more: false,
      epoch: 'memory',
    }),
  };
}
