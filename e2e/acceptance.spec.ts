import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();
const tab = (page, name) => page.getByTestId(`tab-${name}`).click();
const setTime = (page, time) => page.clock.setFixedTime(new Date(`${time}+02:00`));

async function onboard(
  page,
  { rate = '40', time = '2027-01-20T08:00:00', monthlyTravel = '' } = {},
) {
  await setTime(page, time);
  await page.goto('/');
  await field(page, 'חיפוש יישוב').fill('תל אביב');
  await button(page, 'תל אביב-יפו').click();
  await expect(page.getByTestId('locality')).toBeVisible();
  await button(page, 'קראתי, אפשר להתחיל').click();
  await field(page, 'שם מקום העבודה').fill('קפה');
  await field(page, 'שכר לשעה (₪)').fill(rate);
  if (monthlyTravel) {
    await button(page, 'תנאים נוספים').click();
    await field(page, 'נסיעות (₪)').fill(monthlyTravel);
    await page.getByRole('radio', { name: 'נסיעות לחודש' }).click();
  }
  await button(page, 'שמירה').click();
}

async function addShift(page, date, start, end, breakMinutes = '') {
  await button(page, 'הוספת משמרת').click();
  await field(page, 'תאריך').fill(date);
  await field(page, 'שעת התחלה').fill(start);
  await field(page, 'שעת סיום').fill(end);
  await field(page, 'דקות הפסקה').fill(breakMinutes);
  await button(page, 'שמירה').click();
}

test('starts with no sign-up @check1', async ({ page }) => {
  await onboard(page);
  await expect(shown(page, 'עדיין אין משמרות')).toBeVisible();
});

test('the clock pays to the second and survives a restart on a break @check2', async ({ page }) => {
  await onboard(page);
  await button(page, 'כניסה למשמרת').click();
  await expect(page.getByTestId('pay-so-far')).toContainText('₪0.00');
  await setTime(page, '2027-01-20T08:01:30');
  await expect(page.getByTestId('pay-so-far')).toContainText('₪1.00');
  await setTime(page, '2027-01-20T12:00:00');
  await button(page, 'התחלת הפסקה').click();
  await expect(button(page, 'סיום הפסקה')).toBeVisible();
  await setTime(page, '2027-01-20T12:30:00');
  await page.reload();
  await expect(page.getByTestId('pay-so-far')).toContainText('₪160.00');
  await button(page, 'יציאה').click();
  await expect(button(page, 'כניסה למשמרת')).toBeVisible();
  await expect(page.getByTestId('month-gross')).toContainText('₪160.00');
});

test('a night across midnight, and its CSV @check3 @check10', async ({ page }) => {
  await onboard(page);
  await addShift(page, '5.1.2027', '20', '0600');
  await expect(page.getByTestId('month-gross')).toContainText('₪440.00');
  await tab(page, 'Shifts');
  await expect(shown(page, /7:00\s×\s100%.*2:00\s×\s125%.*1:00\s×\s150%.*לילה/)).toBeVisible();
  const download = page.waitForEvent('download');
  await button(page, 'ייצוא CSV').click();
  const csv = readFileSync(await (await download).path(), 'utf8');
  expect(csv).toMatch(/^\ufeffמקום עבודה,.*\r\nקפה,2027-01-05,20:00,06:00,0,10.00,440.00,\s*$/);
});

test('an overlap asks first, then shows its badge @check4', async ({ page }) => {
  await onboard(page);
  await addShift(page, '5.1.2027', '8', '16');
  await addShift(page, '5.1.2027', '15', '18');
  await button(page, 'לשמור בכל זאת').click();
  await tab(page, 'Shifts');
  await expect(page.getByText('חפיפה').filter({ visible: true })).toHaveCount(2);
});

test('Rabbeinu Tam brings half an hour into the Sabbath @check5', async ({ page }) => {
  await onboard(page);
  await addShift(page, '9.1.2027', '12', '18:03');
  await tab(page, 'Shifts');
  await expect(shown(page, '0:30 × 100%')).toBeVisible();
  await tab(page, 'Settings');
  await page.getByRole('radio', { name: 'רבנו תם' }).click();
  await tab(page, 'Payslip');
  await expect(page.getByTestId('gross')).toContainText('₪363.00');
});

test('Independence Day is named and pays 150% @check6', async ({ page }) => {
  await onboard(page);
  await addShift(page, '12.5.2027', '7', '15');
  await tab(page, 'Shifts');
  await expect(shown(page, /8:00\s×\s150%.*יום העצמאות/)).toBeVisible();
  await expect(shown(page, '₪480.00')).toBeVisible();
});

test('a month of ten shifts, and one more credit point @check7 @check8 @check9', async ({
  page,
}) => {
  await onboard(page, { rate: '80', monthlyTravel: '200', time: '2027-02-28T08:00:00' });
  for (const day of [1, 2, 4, 7, 9, 11, 15, 17, 22, 24])
    await addShift(page, `${day}.2.2027`, '7', '19', '30');
  await tab(page, 'Payslip');
  const lines = {
    monthlyTravel: '200.00',
    gross: '10,160.00',
    incomeTax: '390.14',
    nationalInsurance: '252.10',
    healthTax: '375.83',
    pension: '609.60',
    net: '8,532.33',
    disclaimer: 'הערכה בלבד',
  };
  for (const [id, text] of Object.entries(lines))
    await expect(page.getByTestId(id)).toContainText(text);
  const download = page.waitForEvent('download');
  await button(page, 'ייצוא PDF').click();
  const pdf = execFileSync('pdftotext', [await (await download).path(), '-'], { encoding: 'utf8' });
  for (const total of [lines.gross, lines.incomeTax, lines.net]) expect(pdf).toContain(total);
  await page.getByTestId('incomeTax').click();
  await expect(shown(page, /פחות נקודות זיכוי.*544\.50/)).toBeVisible();
  await tab(page, 'Settings');
  await field(page, 'נקודות זיכוי').fill('3.25');
  await button(page, 'שמירה').click();
  await tab(page, 'Payslip');
  await expect(page.getByTestId('incomeTax')).toContainText('148.14');
});

test('a time in the skipped hour is refused, and the repeated hour asks', async ({ page }) => {
  await onboard(page, { rate: '35,40', time: '2027-10-31T12:00:00' });
  await addShift(page, '26.3.2027', '02:30', '8');
  await expect(shown(page, 'השעה הזאת אינה קיימת')).toBeVisible();
  await field(page, 'תאריך').fill('31.10.2027');
  await field(page, 'שעת התחלה').fill('01:30');
  await field(page, 'שעת סיום').fill('02:30');
  await page.getByRole('radio', { name: 'אחרי הזזת השעון' }).click();
  await button(page, 'שמירה').click();
  await expect(page.getByTestId('month-gross')).toContainText('₪35.40');
});

test('a raise from a date leaves earlier shifts alone', async ({ page }) => {
  await onboard(page);
  await addShift(page, '14.1.2027', '8', '16');
  await addShift(page, '17.1.2027', '8', '16');
  await tab(page, 'Settings');
  await button(page, 'קפה').click();
  await field(page, 'שכר לשעה (₪)').fill('44');
  await page.getByRole('radio', { name: 'מתאריך' }).click();
  await field(page, 'תאריך').fill('15/1/27');
  await button(page, 'שמירה').click();
  await tab(page, 'Payslip');
  await expect(page.getByTestId('gross')).toContainText('₪672.00');
});

test('a recurring addition counts, and deleting a workplace takes its shifts', async ({ page }) => {
  await onboard(page);
  await addShift(page, '14.1.2027', '8', '16');
  await tab(page, 'Settings');
  await button(page, 'קפה').click();
  await button(page, 'הוספת פריט').click();
  await field(page, 'שם הפריט').fill('ביגוד');
  await field(page, 'סכום (₪)').fill('50');
  await button(page, 'שמירת הפריט').click();
  await expect(button(page, 'הוספת פריט')).toBeVisible();
  await button(page, 'שמירה').click();
  await tab(page, 'Payslip');
  await expect(page.getByTestId('gross')).toContainText('₪370.00');
  await tab(page, 'Settings');
  await button(page, 'קפה').click();
  await button(page, 'מחיקת מקום העבודה').click();
  await expect(shown(page, 'המשמרות שלו (1)')).toBeVisible();
  await button(page, 'כן, למחוק').click();
  await expect(button(page, 'קראתי, אפשר להתחיל')).toBeVisible();
});

test('a timed break after midnight, and a named addition', async ({ page }) => {
  await onboard(page);
  await button(page, 'הוספת משמרת').click();
  await field(page, 'תאריך').fill('5.1.2027');
  await field(page, 'שעת התחלה').fill('22');
  await field(page, 'שעת סיום').fill('6');
  await button(page, 'הוספת הפסקה לפי שעות').click();
  await field(page, 'תחילת ההפסקה').fill('1');
  await field(page, 'סוף ההפסקה').fill('2');
  await button(page, 'הוספת תוספת או ניכוי').click();
  await field(page, 'תיאור').fill('בונוס');
  await field(page, 'סכום (₪, מינוס לניכוי)').fill('50');
  await button(page, 'שמירה').click();
  await expect(page.getByTestId('month-gross')).toContainText('₪330.00');
});

test('a forgotten clock asks when the shift ended', async ({ page }) => {
  await onboard(page, { time: '2027-01-05T08:00:00' });
  await button(page, 'כניסה למשמרת').click();
  await expect(button(page, 'יציאה')).toBeVisible();
  await setTime(page, '2027-01-06T08:00:00');
  await page.reload();
  await expect(shown(page, 'מתי הסתיימה המשמרת')).toBeVisible();
  await button(page, 'עריכת השעות').click();
  await field(page, 'שעת סיום').fill('16');
  await button(page, 'שמירה').click();
  await expect(page.getByTestId('month-gross')).toContainText('₪320.00');
});
