import { screen } from '@testing-library/react-native';

import { device } from '../platform/testing/device';
import { addShift, onboard, restart, setTime, shows, tap, type } from './testing/phoneApp';

async function tenShifts() {
  setTime('2027-02-28T08:00:00');
  await onboard('80', async () => {
    await tap('groups.travel');
    await type({ 'terms.travelAmount': '200' });
    await tap('item.monthly');
  });
  for (const day of [1, 2, 4, 7, 9, 11, 15, 17, 22, 24])
    await addShift(`${day}.2.2027`, '7-19', { 'shift.breakMinutes': '30' });
  await restart();
}

test('1: starts with no sign-up', async () => {
  await onboard();
  await restart();
  await shows('עדיין אין משמרות');
  await tap('screens.Settings');
  await shows('לגרסה הזאת אין שרת גיבוי');
});

test('2: 90 seconds on the clock pay 1.00', async () => {
  await onboard();
  await tap('clock.in');
  await restart(() => setTime('2027-01-20T08:01:30'));
  expect(screen.getByTestId('pay-so-far')).toHaveTextContent(/₪1\.00/);
});

test('3: a night across midnight', async () => {
  await onboard();
  await addShift('5.1.2027', '20-6');
  await restart();
  await tap('screens.Shifts');
  expect(await screen.findByTestId('shift-row')).toHaveTextContent(
    /₪440\.00.*לילה.*7:00.{4}100%.*2:00.{4}125%.*1:00.{4}150%/,
  );
});

test('4: an overlap asks first, then shows its badge', async () => {
  await onboard();
  await addShift('5.1.2027', '8-16');
  await addShift('5.1.2027', '15-18');
  await tap('shift.saveAnyway');
  await restart();
  await tap('screens.Shifts');
  expect(await screen.findAllByText('חפיפה')).toHaveLength(2);
});

test('5: Rabbeinu Tam brings half an hour into the Sabbath', async () => {
  await onboard();
  await addShift('9.1.2027', '12-18:03');
  await tap('screens.Shifts');
  await shows(/0:30.{4}100%/);
  for (const step of ['screens.Settings', 'screens.Sabbath', 'sabbath.rabbeinuTam', 'save'])
    await tap(step);
  await restart();
  expect(screen.getByTestId('month-gross')).toHaveTextContent(/₪363\.00/);
});

test('6: Independence Day is named and pays 150%', async () => {
  await onboard();
  await addShift('12.5.2027', '7-15');
  await restart();
  await tap('screens.Shifts');
  expect(await screen.findByTestId('shift-row')).toHaveTextContent(/יום העצמאות.*8:00.{4}150%/);
});

test('7: a month of ten shifts with monthly travel', async () => {
  await tenShifts();
  await tap('screens.Payslip');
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
    await shows(text);
});

test('8: one more credit point takes 242.00 off the tax', async () => {
  await tenShifts();
  await tap('screens.Settings');
  await tap('screens.TaxProfile');
  await type({ 'tax.points': '3.25' });
  await tap('save');
  await restart();
  await tap('screens.Payslip');
  expect(screen.getByTestId('incomeTax')).toHaveTextContent(/₪148\.14/);
});

test('9: the page that the phone prints has the same totals', async () => {
  await onboard();
  await addShift('5.1.2027', '20-6');
  await tap('screens.Payslip');
  device.shareError = new Error('no room');
  await tap('pdf.export');
  await shows('השיתוף לא הצליח');
  device.shareError = null;
  await tap('pdf.export');
  const [{ type: kind, content }] = device.sharedFiles;
  expect([kind, String(content)]).toEqual([
    'pdf',
    expect.stringMatching(/440\.00.*394\.81.*20:00–06:00/s),
  ]);
});

test('10: the CSV has one row a shift', async () => {
  await onboard();
  await addShift('5.1.2027', '20-6');
  await tap('screens.Shifts');
  await tap('shift.exportCsv');
  expect(device.sharedFiles).toMatchObject([
    {
      type: 'csv',
      content: expect.stringMatching(
        /^\ufeffמקום עבודה,.*\r\nקפה,2027-01-05,20:00,06:00,0,10.00,440.00,\s*$/,
      ),
    },
  ]);
});
