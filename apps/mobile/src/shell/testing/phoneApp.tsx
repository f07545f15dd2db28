import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { act, cleanup, configure, fireEvent, render, screen } from '@testing-library/react-native';
import Sqlite from 'better-sqlite3';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { t } from '../../messages';
import { openDatabase } from '../../platform/database';
import { openStore } from '../../store/store';
import { toast } from '../../ui/toast';
import { OpenApp } from '../OpenApp';

let mockFile, folder, store;

// The first render also compiles React Native.
jest.setTimeout(300_000);
configure({ asyncUtilTimeout: 20_000 });
// The app's own storage, over a real SQLite file.
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () => ({
    execAsync: async (sql) => mockFile.exec(sql),
    getAllAsync: async (sql, values) => mockFile.prepare(sql).all(values),
    runAsync: async (sql, values) => mockFile.prepare(sql).run(values),
  }),
}));

const metrics = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 0, left: 0, right: 0, bottom: 0 },
};

export const instantAt = (time) => Date.parse(`${time}+02:00`) / 1000;
export const setTime = (time) => jest.spyOn(Date, 'now').mockReturnValue(instantAt(time) * 1000);
const pause = () => new Promise((resolve) => setTimeout(resolve, 40));

/** The second pause is for the timers that drawing has set. */
export async function settle(action = () => {}) {
  await act(async () => void (await Promise.all([action(), pause()])));
  await act(pause);
}

export const shows = async (text) =>
  expect(await screen.findAllByText(text, { exact: false })).not.toHaveLength(0);

/** Controls are found by their message's id, or else by their text. */
export async function type(texts) {
  for (const [id, text] of Object.entries(texts))
    await settle(() => fireEvent.changeText(screen.getByLabelText(t(id)), text));
}

export async function tap(id) {
  const target = (await screen.findAllByText(t(id))).at(-1);
  await settle(() => void fireEvent.press(target));
}

async function launch() {
  mockFile = new Sqlite(join(folder, 'shiftpay.db'));
  store = await openStore(await openDatabase(), randomUUID);
  render(
    <SafeAreaProvider initialMetrics={metrics}>
      <OpenApp store={store} account={null} />
    </SafeAreaProvider>,
  );
  await settle();
}

async function quit() {
  cleanup();
  toast(null);
  await store.close();
  mockFile.close();
}

/** `whileClosed` runs with the app gone. */
export async function restart(whileClosed = () => {}) {
  await quit();
  whileClosed();
  await launch();
}

export async function onboard(rate = '40', moreTerms = null) {
  await launch();
  await tap('welcome.accept');
  await type({ 'location.search': 'תל אביב' });
  await tap('תל אביב-יפו');
  await type({ 'workplace.name': 'קפה', 'terms.hourlyRate': rate });
  if (moreTerms) await tap('setup.moreTerms').then(moreTerms);
  await tap(moreTerms ? 'save' : 'setup.start');
}

export async function addShift(date, times, more = {}) {
  await tap('shift.add');
  await type({ date, 'shift.start': times, ...more });
  await tap('save');
}

beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'shiftpay-phone-'));
  setTime('2027-01-20T08:00:00');
});

afterEach(async () => {
  await quit();
  rmSync(folder, { recursive: true });
});
