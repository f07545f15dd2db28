import { expect, test } from './app';
import { telAviv, workplace } from './records';

test('Enter saves a shift, and stays on a field that is wrong', async ({ app, page }) => {
  await app.startWith([telAviv, workplace()]);
  await app.typeShift('5.1.2027', '25:00');
  await page.keyboard.press('Enter');
  await app.shows('form.invalid');
  await expect(app.field('shift.start')).toBeFocused();

  await app.type({ 'shift.start': '7-15' });
  await page.keyboard.press('Enter');
  await app.reads('month-gross', '₪320.00');
});

test('a held Enter makes one workplace and one shift', async ({ app, page }) => {
  const holdEnter = async () => {
    await Promise.all(Array.from({ length: 12 }, () => page.keyboard.down('Enter')));
    for (let repeat = 0; repeat < 12; repeat++) await page.keyboard.down('Enter');
    await page.keyboard.up('Enter');
  };
  await app.launch();
  await app.type({ 'workplace.name': 'קפה', 'terms.hourlyRate': '40' });
  await holdEnter();
  await app.typeShift('5.1.2027', '7-15');
  await holdEnter();
  await app.reads('month-gross', '₪320.00');
  await app.tab('Shifts');
  await expect(page.getByTestId('shift-row').filter({ visible: true })).toHaveCount(1);
  // The list offers a filter only with several workplaces.
  await expect(page.getByRole('radio')).toHaveCount(0);
});
