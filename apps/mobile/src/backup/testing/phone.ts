import { randomBytes } from 'node:crypto';

import { queue } from '../../store/queue';
import { killedAfter } from '../../store/testing/storages';
import { openAccount } from '../account';
import { apiAt } from '../api';
import { serverAuth } from '../authProvider';
import { serverBackup } from '../backupProvider';
import { tokensIn } from '../tokens';

/** The app's store and account on a disk, with a clock and a network that a test can spoil. */
export async function startPhone(disk, { url, auth, backup, pageRows }) {
  // The secure store and the network count as steps too, so a killed app reaches neither.
  const secret = {
    read: async () => (disk.beforeStep(), phone.secret),
    write: async (text) => (disk.beforeStep(), void (phone.secret = text)),
  };
  const phone = {
    secret: null,
    clock: () => Date.now(),
    network: (send) => send(),
    requests: [],
    async launch() {
      const call = apiAt(url, (address, request) => {
        disk.beforeStep();
        phone.requests.push(address.slice(url.length));
        return phone.network(() => fetch(address, request), address);
      });
      const provider = auth ?? serverAuth(call);
      phone.store = await disk.open(() => phone.clock());
      const tokens = tokensIn(secret, provider, queue(), () => randomBytes(32).toString('hex'));
      phone.account = openAccount({
        store: phone.store,
        auth: provider,
        backup: backup ?? serverBackup(call, pageRows),
        tokens,
        inTurn: queue(),
      });
      // Against the real server, a test says when to back up.
      if (!backup) phone.account.stop();
      await phone.account.start();
    },
    async quit() {
      phone.account.stop();
      await phone.store.close();
    },
    restart: () => phone.quit().then(phone.launch),
    /** Kills the app after this many steps of `act`, and launches it again. False if `act` ended first. */
    async killedDuring(steps, act) {
      disk.beforeStep = killedAfter(steps);
      await act().catch(() => {});
      const { killed } = disk.beforeStep;
      disk.beforeStep = () => {};
      await phone.restart();
      return killed;
    },
    contents: () => phone.store.contents.value,
    shifts: async () =>
      [...(await phone.store.whole()).shifts].sort((a, b) => a.id.localeCompare(b.id)),
  };
  await phone.launch();
  return phone;
}

export const offline = () => Promise.reject(new Error('offline'));
export const losingReplies = (send) => send().then(offline);
export const online = (send) => send();
