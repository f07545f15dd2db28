import { newShift } from '@shiftpay/records';

import { sqliteDisk, temporaryFolder } from '../store/testing/storages';
import { ApiError, apiAt } from './api';
import { serverAuth } from './authProvider';
import { startPhone } from './testing/phone';
import { localAuth, memoryBackup } from './testing/standIns';

const folder = temporaryFolder();
const shift = (id) => newShift({ id, workplaceId: 'job', start: 1_800_000_000, end: null });
afterEach(() => jest.useRealTimers());

async function backingUp(backup) {
  const phone = await startPhone(sqliteDisk(folder), { auth: localAuth(), backup });
  await phone.account.signIn({ provider: 'email', email: 'worker@example.com' });
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  await phone.account.setBackup(true);
  return phone;
}

test('a failed backup is pending, and is tried ever more slowly until it goes', async () => {
  const memory = memoryBackup();
  const tries = [];
  const phone = await backingUp({
    ...memory,
    pull: (...call) =>
      tries.push(Date.now()) < 5
        ? Promise.reject(new ApiError('unavailable'))
        : memory.pull(...call),
  });
  await phone.store.save([shift('a')]);
  await jest.advanceTimersByTimeAsync(30_000);
  expect([phone.account.state.value.pending, phone.contents().device.lastBackupAt]).toEqual([
    true,
    null,
  ]);
  await jest.advanceTimersByTimeAsync(600_000);
  expect(
    tries.slice(1).map((at, index) => Math.floor(Math.log2((at - tries[index]) / 5000))),
  ).toEqual([0, 1, 2, 3]);
  expect([phone.account.state.value.pending, phone.contents().device.lastBackupAt]).toEqual([
    false,
    tries[4],
  ]);
  jest.useRealTimers();
  await phone.quit();
});

test('a rejected record stays pending and holds up no other', async () => {
  const memory = memoryBackup();
  const push = async (token, rows) => ({
    ...(await memory.push(
      token,
      rows.filter(({ doc }) => doc.id !== 'bad'),
    )),
    rejected: [{ id: 'bad', reason: 'invalid' }],
  });
  const phone = await backingUp({ ...memory, push });
  await phone.store.save([shift('bad'), shift('good')]);
  await jest.advanceTimersByTimeAsync(2000);
  expect(phone.account.state.value).toMatchObject({ pending: true, rejected: 1 });
  expect(await phone.store.rows.find({ pending: { $eq: 1 } })).toMatchObject([{ id: 'bad' }]);
  jest.useRealTimers();
  await phone.quit();
});

test('sign-in gives up after 15 seconds', async () => {
  jest.useFakeTimers();
  const silent = (_, { signal }) => new Promise((_resolve, reject) => (signal.onabort = reject));
  const failed = jest.fn();
  serverAuth(apiAt('', silent)).mailCode('worker@example.com').catch(failed);
  await jest.advanceTimersByTimeAsync(14_999);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(failed).toHaveBeenCalledWith(expect.objectContaining({ code: 'unavailable' }));
});
