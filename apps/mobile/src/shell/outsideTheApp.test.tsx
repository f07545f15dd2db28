import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { t } from '../messages';
import { device } from '../platform/testing/device';
import { instantAt, onboard, restart, setTime, settle, shows, tap, type } from './testing/phoneApp';

const press = (action) =>
  device.noticeResponses.emit({ action, shiftId: device.runningClockNotice.shiftId });

test('the reminder is set at clock-in, follows an edit and a restart, and goes at clock-out', async () => {
  await onboard();
  expect(device.notificationPermission).toBe('undetermined');
  await tap('clock.in');
  expect(device.reminder.at).toBe(instantAt('2027-01-20T20:00:00'));
  await tap('clock.startedEarlier');
  await tap('07:30');
  await restart(() => (device.reminder = null));
  expect(device.reminder.at).toBe(instantAt('2027-01-20T19:30:00'));
  await tap('clock.out');
  expect([device.reminder, device.runningClockNotice]).toEqual([null, null]);
});

test('with notifications refused the clock still runs, and Settings says why nothing shows', async () => {
  device.allowsNotifications = false;
  await onboard();
  await tap('clock.in');
  expect(screen.getByTestId('pay-so-far')).toHaveTextContent(/₪0\.00/);
  expect(device.reminder).toBeNull();
  await tap('screens.Settings');
  await tap('screens.Reminder');
  await shows('ההתראות חסומות');
});

test('Settings asks for notifications before any clock has', async () => {
  await onboard();
  await tap('screens.Settings');
  await tap('screens.Reminder');
  await tap('reminder.allow');
  expect(device.notificationPermission).toBe('granted');
  expect(screen.queryByText(t('reminder.allow'))).toBeNull();
});

test("the icon's shortcut clocks in, and the notification takes breaks and clocks out, from a killed app too", async () => {
  await onboard();
  await restart(() => device.shortcutPresses.emit(device.shortcuts[0].workplaceId));
  setTime('2027-01-20T12:00:00');
  await settle(() => press('startBreak'));
  setTime('2027-01-20T13:00:00');
  await settle(() => press('endBreak'));
  setTime('2027-01-20T15:00:00');
  await restart(() => press('clockOut'));
  expect(screen.getByTestId('month-gross')).toHaveTextContent(/₪240\.00/);
  expect(device.runningClockNotice).toBeNull();
});

test("the notification's button does not end a forgotten clock, and Home asks when it ended", async () => {
  await onboard();
  await tap('clock.in');
  await tap('screens.Settings');
  await tap('screens.Reminder');
  setTime('2027-01-21T09:00:00');
  await settle(() => press('clockOut'));
  await shows(t('clock.forgotten'));
  await restart(() => press('clockOut'));
  await shows(t('clock.forgotten'));
});

test("the phone's own picker fills in a time", async () => {
  const picked = new Date(2000, 0, 15, 14, 30);
  await onboard();
  await tap('shift.add');
  await type({ 'shift.start': '8' });
  await settle(() => void fireEvent.press(screen.getByLabelText('בחירה: שעת סיום')));
  if (Platform.OS === 'ios') {
    await settle(() =>
      fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, picked),
    );
    await tap('form.done');
  } else {
    await settle(() => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, picked));
  }
  expect(screen.getByTestId('shift-gross')).toHaveTextContent(/₪260\.00/);
});
