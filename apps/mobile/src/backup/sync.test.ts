import { cpSync } from 'node:fs';

import { collectionOf, defaultTaxProfile } from '@shiftpay/records';
import { syncLimits } from '@shiftpay/records/protocol';

import { everyKind } from '../../../../packages/sheets/src/testing/everyKind';
import { markRestored } from '../../../server/src';
import { freshData, serve, storedRows } from '../../../server/src/testing/servers';
import { bothStorages } from '../store/testing/storages';
import { losingReplies, offline, online } from './testing/phone';
import { START, folder, idsOn, job, saveAndSend, shift, world } from './testing/world';

const shifts = (length) => Array.from({ length }, (_, index) => shift(`s${index}`));

test('every kind of record survives a restore, and the sample month stays behind', async () => {
  const { newPhone, restored } = await world();
  const old = await newPhone();
  await saveAndSend(old, ...everyKind, shift('tried', { workplaceId: 'sample-job' }));
  const kept = (await old.store.everyRecord()).filter(({ id }) => id !== 'tried');
  expect(new Set(kept.map(({ kind }) => kind))).toEqual(new Set(Object.keys(collectionOf)));
  expect(new Set(kept)).toEqual(
    new Set(everyKind.map((record) => ({ ...record, updatedAt: expect.any(Number) }))),
  );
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

test.each(bothStorages(folder))('on %s, a clock set back loses no backup', async (_, newDisk) => {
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

test("a lost reply makes no conflict of one phone's own edits", async () => {
  const { newPhone, restored } = await world();
  const phone = await newPhone();
  phone.network = (send, address) => (address.includes('push') ? losingReplies(send) : send());
  await expect(saveAndSend(phone, shift('clock', { end: null }))).rejects.toThrow('unavailable');
  phone.network = online;
  await phone.restart();
  await saveAndSend(phone, shift('clock'));
  expect(phone.contents().copies).toEqual([]);
  expect(await (await restored()).shifts()).toMatchObject([{ end: START + 3600 }]);
});

test('switching backup off stops one under way, and half a deletion revives no workplace', async () => {
  const { newPhone } = await world();
  const [a, b] = [await newPhone({ pageRows: 1000 }), await newPhone({ pageRows: 1000 })];
  const records = [job, ...shifts(syncLimits.pushRows + 1)];
  await saveAndSend(a, ...records);
  a.network = async (send, address) => {
    if (address.includes('push')) await a.account.setBackup(false);
    return send();
  };
  await expect(
    saveAndSend(a, ...records.map((record) => ({ ...record, deleted: true }))),
  ).rejects.toThrow();
  await b.account.backUp();
  expect(await b.shifts()).toHaveLength(1);
  a.network = online;
  await a.account.setBackup(true);
  for (const phone of [a, b]) await phone.account.backUp();
  expect(b.contents().records).toMatchObject({ workplaces: [], shifts: [] });
});

describe.each(bothStorages(folder))('on %s, an app killed at any step', (_, newDisk) => {
  test('of a restore has all of it or none', async () => {
    const { newPhone } = await world();
    await saveAndSend(await newPhone(), ...shifts(12));
    const counts = new Set();
    for (let steps = 0, killed = true; killed; steps++) {
      const phone = await newPhone({ disk: newDisk(), backup: false });
      killed = await phone.killedDuring(steps, phone.account.restore);
      counts.add((await phone.shifts()).length);
      await phone.quit();
    }
    expect([...counts]).toEqual([0, 12]);
  });

  test('of a backup sends the next edit, with no conflict', async () => {
    const { newPhone, restored } = await world();
    const phone = await newPhone({ disk: newDisk() });
    let steps = 0;
    for (let killed = true; killed; steps++) {
      await phone.store.save([shift(`s${steps}`, { end: null })]);
      killed = await phone.killedDuring(steps, phone.account.backUp);
      await saveAndSend(phone, shift(`s${steps}`));
    }
    const ends = (await (await restored()).shifts()).map(({ end }) => end);
    expect([ends, phone.contents().copies]).toEqual([Array(steps).fill(START + 3600), []]);
    expect(steps).toBeGreaterThan(8);
  });
});
