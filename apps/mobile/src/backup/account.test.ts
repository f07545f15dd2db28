import { later, storedRows } from '../../../server/src/testing/servers';
import { bothStorages, killedAfter, sqliteDisk } from '../store/testing/storages';
import { losingReplies, offline, online } from './testing/phone';
import { folder, idsOn, saveAndSend, shift, world } from './testing/world';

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

test.each(bothStorages(folder))(
  'on %s, an app killed at any step of a deletion has everything, or finishes it at launch',
  async (_, newDisk) => {
    const { env, newPhone } = await world();
    const outcomes = new Set();
    for (let steps = 0, killed = true; killed; steps++) {
      const disk = newDisk();
      const phone = await newPhone({ disk });
      await saveAndSend(phone, shift('a'));
      killed = await phone.killedDuring(steps, phone.account.deleteAccount);
      const { account = [], shift: backedUp = [] } = await storedRows(env);
      const here = await phone.store.everyRecord();
      outcomes.add([here.length, backedUp.length, account.length, phone.secret ? 1 : 0].join());
      await phone.quit();
    }
    expect([...outcomes]).toEqual(['1,1,1,1', '0,0,0,0']);
  },
);

test('a deletion whose wipe failed does not erase later shifts at the next launch', async () => {
  const phone = await (await world()).newPhone();
  jest.spyOn(phone.store, 'wipe').mockRejectedValueOnce(new Error('full'));
  await expect(phone.account.deleteAccount()).rejects.toThrow('full');
  await phone.store.save([shift('later')]);
  await phone.restart();
  expect(await idsOn(phone)).toEqual(['later']);
});

test('a phone with no records changes account without a question', async () => {
  const { newPhone, signIn } = await world();
  const phone = await newPhone();
  await phone.account.signOut();
  expect(await signIn(phone, 'other@example.com', null)).toBe(true);
});

test("a phone that forgot its records' owner sends them all again", async () => {
  const { newPhone, signIn, restored } = await world();
  const phone = await newPhone();
  await saveAndSend(phone, shift('a'));
  await phone.store.setDevice({ owner: null });
  await phone.restart();
  expect(phone.secret).toBeNull();
  await signIn(phone, 'other@example.com');
  expect(phone.contents().device.backupEnabled).toBe(false);
  await phone.account.setBackup(true);
  await phone.account.backUp();
  expect(await idsOn(await restored('other@example.com'))).toEqual(['a']);
});

test('backup never stops in silence when the session is lost', async () => {
  const phone = await (await world()).newPhone();
  phone.secret = null;
  await phone.restart();
  expect(phone.contents().device.accountNotice).toBe('signedOut');
});

test('a secure store that fails once signs nobody out', async () => {
  const disk = sqliteDisk(folder);
  const phone = await (await world()).newPhone({ disk });
  disk.beforeStep = jest.fn().mockImplementationOnce(killedAfter(0));
  await expect(phone.account.backUp()).rejects.toThrow('killed');
  await saveAndSend(phone, shift('a'));
  expect(phone.requests.at(-1)).toBe('/sync/push');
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
