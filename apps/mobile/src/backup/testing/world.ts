import { newShift, newWorkplace } from '@shiftpay/records';

import { afterTest, freshData, serve } from '../../../../server/src/testing/servers';
import { sqliteDisk, temporaryFolder } from '../../store/testing/storages';
import { startPhone } from './phone';

export const folder = temporaryFolder();
export const START = 1_800_000_000;
export const shift = (id, more = {}) =>
  newShift({ id, workplaceId: 'job', start: START, end: START + 3600, ...more });
export const job = newWorkplace({
  id: 'job',
  name: 'Cafe',
  terms: [{ from: null, set: { hourlyRate: 4000 } }],
});
export const idsOn = async (phone) => (await phone.shifts()).map(({ id }) => id);
beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

/** A real server, and phones that sign in to it. */
export async function world(engine = 'SQLite') {
  const env = await freshData(engine);
  const server = await serve(env);
  const signIn = async (phone, email, choice = null) =>
    phone.account.signIn(
      { provider: 'email', ...(await server.emailProof(email)) },
      async () => choice,
    );
  async function newPhone({ backup = true, disk = sqliteDisk(folder), email, pageRows = 5 } = {}) {
    const phone = await startPhone(disk, { url: server.url, pageRows });
    afterTest(phone.quit);
    await signIn(phone, email);
    await phone.account.setBackup(backup);
    return phone;
  }
  async function restored(email) {
    const phone = await newPhone({ backup: false, email });
    await phone.account.restore();
    return phone;
  }
  return { env, server, signIn, newPhone, restored };
}

export async function saveAndSend(phone, ...records) {
  await phone.store.save(records);
  await phone.account.backUp();
}
