import { cpSync } from 'node:fs';

import { defaultTaxProfile, newShift, newWorkplace } from '@shiftpay/records';

import { everyKind } from '../../../../packages/sheets/src/testing/everyKind';
import { markRestored } from '../../../server/src';
import {
  afterTest,
  engines,
  freshData,
  later,
  serve,
  storedRows,
} from '../../../server/src/testing/servers';
import { dexieDisk, sqliteDisk, temporaryFolder } from '../store/testing/storages';
import { losingReplies, offline, online, startPhone } from './testing/phone';

jest.setTimeout(120_000);
const folder = temporaryFolder();
const START = 1_800_000_000;
const shift = (id, more = {}) =>
  newShift({ id, workplaceId: 'job', start: START, end: START + 3600, ...more });
const job = newWorkplace({
  id: 'job',
  name: 'Cafe',
  terms: [{ from: null, set: { hourlyRate: 4000 } }],
});
const idsOn = async (phone) => (await phone.shifts()).map(({ id }) => id);
beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

async function world(engine = 'SQLite') {
  const env = await freshData(engine);
  const server = await serve(env);
  const signIn = async (phone, email, choice = null) =>
    phone.account.signIn(
      { provider: 'email', ...(await server.emailProof(email)) },
      async () => choice,
    );
  async function newPhone({ backup = true, disk = sqliteDisk(folder), email } = {}) {
    const phone = await startPhone(disk, { url: server.url, pageRows: 5 });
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

async function saveAndSend(phone, ...records) {
  await phone.store.save(records);
  await phone.account.backUp();
}

test('every kind of record survives a restore, and the sample month stays behind', async () => {
  const { newPhone, restored } = await world();
  const old = await newPhone();
  await saveAndSend(old, ...everyKind, shift('tried', { workplaceId: 'sample-job' }));
  const kept = (await old.store.everyRecord()).filter(({ id }) => id !== 'tried');
  expect(kept).toHaveLength(everyKind.length);
  expect(await (await restored()).store.everyRecord()).toEqual(kept);
});

test('with backup off nothing is sent or fetched, and Restore sends nothing and keeps newer edits', async () => {
  const { newPhone } = await world();
  const [first, second] = [await newPhone(), await newPhone({ backup: false })];
  await saveAndSend(first, shift('a', { note: 'older' }), {
    ...defaultTaxProfile,
    birthDate: '1990-05-01',
  });
  await second.store.saveAsDefault(defaultTaxProfile);
  await saveAndSend(second, shift('a', { note: 'newer' }));
  expect(second.requests.join()).not.toContain('/sync');
  await second.account.restore();
  expect(second.requests.join()).not.toContain('/sync/push');
  expect(second.contents()).toMatchObject({
    records: { shifts: [{ note: 'newer' }], taxProfile: { birthDate: '1990-05-01' } },
    copies: [{ record: { note: 'older' } }],
  });
});

test('a restore that is cut short changes nothing', async () => {
  const { newPhone } = await world();
  await saveAndSend(await newPhone(), ...everyKind);
  const phone = await newPhone({ backup: false });
  phone.network = (send, address) => (address.includes('since=0') ? send() : offline());
  await expect(phone.account.restore()).rejects.toThrow('unavailable');
  expect(await phone.store.everyRecord()).toEqual([]);
});

test.each([
  ['SQLite', () => sqliteDisk(folder)],
  ['Dexie', dexieDisk],
])('on %s, a clock set back loses no backup', async (_, newDisk) => {
  const { newPhone, restored } = await world();
  const phone = await newPhone({ disk: newDisk() });
  phone.clock = () => Date.now() + 3_600_000;
  await saveAndSend(phone, shift('fast'));
  phone.clock = () => Date.now();
  await phone.restart();
  await phone.store.save([shift('later'), shift('fast', { note: 'edited' })]);
  await phone.restart();
  await phone.account.backUp();
  expect(await (await restored()).shifts()).toMatchObject([
    { id: 'fast', note: 'edited' },
    { id: 'later' },
  ]);
});

test('a stale phone that stops the same clock is shown both ends, and can take the other', async () => {
  const { newPhone } = await world();
  const [a, b] = [await newPhone(), await newPhone()];
  await saveAndSend(a, shift('clock', { end: null }));
  await b.account.backUp();
  await saveAndSend(a, shift('clock', { end: START + 8 * 3600 }));
  await saveAndSend(b, shift('clock', { end: START + 28 * 3600 }));
  expect(b.contents()).toMatchObject({
    records: { shifts: [{ end: START + 28 * 3600 }] },
    copies: [{ record: { end: START + 8 * 3600 } }],
  });
  await b.store.settleCopy(b.contents().copies[0], 'take');
  for (const phone of [b, a]) await phone.account.backUp();
  expect(await a.shifts()).toMatchObject([{ end: START + 8 * 3600 }]);
});

test('a late deletion arrives, two running clocks both do, and a workplace with shifts comes back', async () => {
  const { newPhone } = await world();
  const [a, b] = [await newPhone(), await newPhone()];
  await saveAndSend(a, job, shift('doomed'));
  await a.store.save([
    shift('doomed', { deleted: true }),
    { ...job, deleted: true },
    shift('clock-a', { end: null, workplaceId: 'other' }),
  ]);
  await saveAndSend(b, shift('clock-b', { end: null }));
  for (const phone of [a, b]) await phone.account.backUp();
  expect(await idsOn(b)).toEqual(['clock-a', 'clock-b']);
  expect([a.account.state.value.revived, b.contents().records.workplaces]).toMatchObject([
    ['Cafe'],
    [{ id: 'job' }],
  ]);
});

test.each([
  [null, ['mine'], []],
  ['erase', [], []],
  ['copy', ['mine'], ['mine']],
])('another user on the phone who chooses %s', async (choice, onPhone, inTheirAccount) => {
  const { newPhone, signIn, restored } = await world();
  const phone = await newPhone();
  await saveAndSend(phone, shift('mine'));
  await phone.account.signOut();
  expect(await signIn(phone, 'other@example.com', choice)).toBe(choice !== null);
  await phone.account.setBackup(true);
  await phone.account.backUp();
  expect([await idsOn(phone), await idsOn(await restored('other@example.com'))]).toEqual([
    onPhone,
    inTheirAccount,
  ]);
});

test('a deletion is refused offline, and a second phone stops and asks', async () => {
  const { env, newPhone } = await world();
  const [a, b] = [await newPhone(), await newPhone()];
  await saveAndSend(b, shift('b'));
  await saveAndSend(a, shift('a'));
  a.network = offline;
  await expect(a.account.deleteAccount()).rejects.toThrow('unavailable');
  a.network = online;
  await a.restart();
  expect(await idsOn(a)).toEqual(['a', 'b']);

  a.network = losingReplies;
  await expect(a.account.deleteAccount()).rejects.toThrow('unavailable');
  a.network = online;
  await a.account.deleteAccount();
  await expect(saveAndSend(b, shift('late'))).rejects.toThrow('account_deleted');
  expect([await a.store.everyRecord(), await storedRows(env), await idsOn(b)]).toEqual([
    [],
    {},
    ['b', 'late'],
  ]);
  expect(b.contents().device).toMatchObject({ accountNotice: 'deleted', backupEnabled: false });
});

test('an app killed during a deletion finishes it at launch', async () => {
  const { env, newPhone } = await world();
  const phone = await newPhone();
  await saveAndSend(phone, shift('a'));
  await phone.store.setDevice({ pendingDelete: true });
  await phone.restart();
  expect([await phone.store.everyRecord(), await storedRows(env)]).toEqual([[], {}]);
});

test('a lost reply to a refresh signs nobody out, and a revoked session does', async () => {
  const { newPhone } = await world();
  const phone = await newPhone();
  later(60);
  phone.network = (send, address) => (address.includes('refresh') ? losingReplies(send) : send());
  await expect(phone.account.backUp()).rejects.toThrow('unavailable');
  phone.network = online;
  await phone.restart();
  await phone.account.backUp();
  later(400 * 1440);
  await expect(phone.account.backUp()).rejects.toThrow('signed_out');
  expect([phone.account.state.value.user, phone.contents().device.accountNotice]).toEqual([
    null,
    'signedOut',
  ]);
});

test('after the server is restored from an old backup, phones send what it lost', async () => {
  const { env, server, newPhone } = await world();
  const phone = await newPhone();
  await saveAndSend(phone, shift('early'));
  const old = await freshData('SQLite');
  cpSync(env.SHIFTPAY_DATA, old.SHIFTPAY_DATA, { recursive: true });
  await saveAndSend(phone, shift('lost'));
  await server.close();
  await markRestored(old);
  await serve({ ...old, PORT: new URL(server.url).port });
  await phone.account.backUp().catch(phone.account.backUp);
  expect((await storedRows(old)).shift.map(({ id }) => id).sort()).toEqual(['early', 'lost']);
});

describe.each(engines)('three phones on %s', (engine) => {
  test.each([1, 2, 3, 4, 5, 6])(
    'converge, and lose no edit without a copy (seed %d)',
    async (seed) => {
      let state = seed * 7919;
      const below = (limit) =>
        Math.floor(((state = (state * 48_271) % 2_147_483_647) / 2_147_483_647) * limit);
      const { newPhone, restored } = await world(engine);
      const phones = [await newPhone(), await newPhone(), await newPhone({ disk: dexieDisk() })];
      const [made, replaced, delayed] = [new Set(), new Set(), []];
      const late = (send) => offline(delayed.push(send));
      let tick = 0;

      for (let step = 0; step < 160; step++) {
        const phone = phones[below(3)];
        // Stamps come in bursts of equal ones, from clocks that are an hour apart.
        const skew = (below(3) - 1) * 3_600_000;
        phone.clock = () => START * 1000 + skew + Math.floor(tick++ / 7);
        const edit = async () => {
          const id = `s${below(9)}`;
          const note = `edit ${made.size}`;
          const old = (await phone.store.everyRecord()).find((record) => record.id === id);
          const deleted = below(6) === 0;
          await phone.store.save([shift(id, { note, deleted })]);
          made.add(note);
          replaced.add(old?.note).add(deleted && note);
        };
        const editInFlight = async (send) =>
          (await Promise.all([send(), below(3) === 0 && edit()]))[0];
        const action = below(10);
        if (action < 5) await edit();
        else if (action === 5) await phone.restart();
        else if (action === 6)
          await delayed
            .splice(below(delayed.length), 1)[0]?.()
            .catch(() => {});
        else {
          phone.network = (send) =>
            [online, online, editInFlight, editInFlight, offline, losingReplies, late][below(7)](
              send,
            );
          await phone.account.backUp().catch((error) => expect(error.message).toBe('unavailable'));
        }
      }

      for (const phone of [...phones, ...phones]) {
        phone.network = online;
        await phone.account.backUp();
      }
      const complete = await (await restored()).store.everyRecord();
      for (const phone of phones) expect(await phone.store.everyRecord()).toEqual(complete);
      const copies = phones.flatMap((phone) => phone.contents().copies.map(({ record }) => record));
      const kept = new Set([...complete, ...copies].map(({ note }) => note));
      expect([...made].filter((note) => !kept.has(note) && !replaced.has(note))).toEqual([]);
      expect(copies.length).toBeGreaterThan(0);
    },
  );
});
