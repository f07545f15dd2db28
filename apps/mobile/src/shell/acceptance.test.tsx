import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { act, cleanup, configure, fireEvent, render, screen } from '@testing-library/react-native';
import Sqlite from 'better-sqlite3';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { openDatabase } from '../platform/database';
import { openStore } from '../store/store';
import { OpenApp } from './OpenApp';

let mockFile, folder, store;

// The first render also compiles React Native.
jest.setTimeout(300_000);
configure({ asyncUtilTimeout: 20_000 });
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () => ({
    execAsync: async (sql) => mockFile.exec(sql),
    getAllAsync: async (sql, values) => mockFile.prepare(sql).all(values),
    runAsync: async (sql, values) => mockFile.prepare(sql).run(values),
  }),
}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
// The list draws no rows without a native layout.
jest.mock('@shopify/flash-list', () => ({
  FlashList: jest.requireActual('react-native').FlatList,
}));

const metrics = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 0, left: 0, right: 0, bottom: 0 },
};
const setTime = (time) => jest.spyOn(Date, 'now').mockReturnValue(Date.parse(`${time}+02:00`));
const settle = () => act(() => new Promise((resolve) => setTimeout(resolve, 60)));
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const expectShown = async (text) =>
  expect(await screen.findAllByText(text, { exact: false })).not.toHaveLength(0);

async function tap(text) {
  fireEvent.press((await screen.findAllByText(text)).at(-1));
  await settle();
}

async function launch() {
  mockFile = new Sqlite(join(folder, 'shiftpay.db'));
  store = await openStore(await openDatabase());
  render(
    <SafeAreaProvider initialMetrics={metrics}>
      <OpenApp store={store} />
    </SafeAreaProvider>,
  );
  await settle();
}

async function quit() {
  cleanup();
  await store.close();
  mockFile.close();
}

async function restart() {
  await quit();
  await launch();
}

async function onboard(rate = '40', moreTerms = async () => {}) {
  await launch();
  type('חיפוש יישוב', 'תל אביב');
  await tap('תל אביב-יפו');
  await tap('קראתי, אפשר להתחיל');
  type('שם מקום העבודה', 'קפה');
  type('שכר לשעה (₪)', rate);
  await moreTerms();
  await tap('שמירה');
}

async function addShift(date, start, end, breakMinutes = '') {
  await tap('הוספת משמרת');
  type('תאריך', date);
  type('שעת התחלה', start);
  type('שעת סיום', end);
  type('דקות הפסקה', breakMinutes);
  await tap('שמירה');
}

beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'shiftpay-phone-'));
  setTime('2027-01-20T08:00:00');
});

afterEach(async () => {
  await quit();
  rmSync(folder, { recursive: true });
});

test('starts with no sign-up', async () => {
  await onboard();
  await restart();
  await expectShown('עדיין אין משמרות');
});

test('90 seconds on the clock pay 1.00', async () => {
  await onboard();
  await tap('כניסה למשמרת');
  setTime('2027-01-20T08:01:30');
  await restart();
  expect(screen.getByTestId('pay-so-far')).toHaveTextContent(/₪1\.00/);
});

test('a night across midnight', async () => {
  await onboard();
  await addShift('5.1.2027', '20', '6');
  await restart();
  await tap('משמרות');
  await expectShown(/7:00\s×\s100%.*2:00\s×\s125%.*1:00\s×\s150%.*לילה/);
  await expectShown('₪440.00');
});

test('an overlap asks first, then shows its badge', async () => {
  await onboard();
  await addShift('5.1.2027', '8', '16');
  await addShift('5.1.2027', '15', '18');
  await tap('לשמור בכל זאת');
  await restart();
  await tap('משמרות');
  expect(screen.getAllByText(/חפיפה/)).toHaveLength(2);
});

test('Rabbeinu Tam brings half an hour into the Sabbath', async () => {
  await onboard();
  await addShift('9.1.2027', '12', '18:03');
  await tap('משמרות');
  await expectShown(/0:30\s×\s100%/);
  await tap('הגדרות');
  await tap('רבנו תם');
  await restart();
  expect(screen.getByTestId('month-gross')).toHaveTextContent(/₪363\.00/);
});

test('Independence Day is named and pays 150%', async () => {
  await onboard();
  await addShift('12.5.2027', '7', '15');
  await restart();
  await tap('משמרות');
  await expectShown(/8:00\s×\s150%.*יום העצמאות/);
});

test('a month of ten shifts with monthly travel', async () => {
  setTime('2027-02-28T08:00:00');
  await onboard('80', async () => {
    await tap('תנאים נוספים');
    type('נסיעות (₪)', '200');
    await tap('נסיעות לחודש');
  });
  for (const day of [1, 2, 4, 7, 9, 11, 15, 17, 22, 24])
    await addShift(`${day}.2.2027`, '7', '19', '30');
  await restart();
  await tap('תלוש');
  for (const text of [
    '₪200.00',
    '10,160.00',
    '390.14',
    '252.10',
    '375.83',
    '609.60',
    '8,532.33',
    'הערכה בלבד',
  ])
    await expectShown(text);
});
