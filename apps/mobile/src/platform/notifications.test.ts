import * as Notifications from 'expo-notifications';

import { onNoticeResponse, setReminder, setRunningClockNotice } from './notifications';

const mockPhone = { shown: new Map(), scheduled: new Map(), last: null, listeners: new Set() };

jest.mock('expo-notifications', () => ({
  AndroidImportance: { LOW: 4, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(async () => {}),
  setNotificationCategoryAsync: jest.fn(async () => {}),
  scheduleNotificationAsync: async (request) =>
    mockPhone[request.trigger.date ? 'scheduled' : 'shown'].set(request.identifier, request),
  cancelScheduledNotificationAsync: async (id) => mockPhone.scheduled.delete(id),
  dismissNotificationAsync: async (id) => mockPhone.shown.delete(id),
  getLastNotificationResponse: () => mockPhone.last,
  clearLastNotificationResponse: () => (mockPhone.last = null),
  addNotificationResponseReceivedListener(listener) {
    mockPhone.listeners.add(listener);
    return { remove: () => mockPhone.listeners.delete(listener) };
  },
}));

const notice = {
  shiftId: 'a',
  title: 'Clocked in',
  body: 'Since 08:00',
  channelName: 'Clock',
  actions: [{ id: 'clockOut', title: 'Clock out' }],
};
const inHours = (hours) => Math.floor(Date.now() / 1000) + hours * 3600;
const press = (actionIdentifier, date) => ({
  actionIdentifier,
  notification: { date, request: { identifier: 'clock', content: { data: { shiftId: 'a' } } } },
});

beforeEach(() => [mockPhone.shown, mockPhone.scheduled].forEach((map) => map.clear()));

test('a clock-out right after a clock-in leaves no notification behind', async () => {
  await Promise.all([setRunningClockNotice(notice), setRunningClockNotice(null)]);
  expect(mockPhone.shown.size).toBe(0);
});

test('a notification that the phone gets round to after the clock-out is not shown', async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  await setRunningClockNotice(notice);
  const [request] = mockPhone.shown.values();
  expect(await handleNotification({ request })).toMatchObject({ shouldShowList: true });
  await setRunningClockNotice(null);
  expect(Object.values(await handleNotification({ request }))).not.toContain(true);
});

test('a failure is reported, and does not hold up the next change', async () => {
  Notifications.setNotificationChannelAsync.mockRejectedValueOnce(new Error('refused'));
  await expect(setRunningClockNotice(notice)).rejects.toThrow('refused');
  await setRunningClockNotice(notice);
  expect([...mockPhone.shown.values()]).toMatchObject([{ content: { sticky: true } }]);
});

test('there is one reminder, which moves, and is never set in the past', async () => {
  const at = inHours(10);
  await setReminder({ ...notice, at: inHours(12) });
  await setReminder({ ...notice, at });
  expect([...mockPhone.scheduled.values()]).toMatchObject([{ trigger: { date: at * 1000 } }]);
  await setReminder({ ...notice, at: inHours(-1) });
  expect(mockPhone.scheduled.size).toBe(0);
});

test('the press that launched the app is heard once, and later presses are heard too', () => {
  const heard = [];
  const emit = (response) => mockPhone.listeners.forEach((listener) => listener(response));
  mockPhone.last = press('startBreak', 1);
  onNoticeResponse(({ action }) => heard.push(action))();
  const stop = onNoticeResponse(({ action }) => heard.push(action));
  emit(press('startBreak', 1));
  emit(press('endBreak', 2));
  emit(press('expo.modules.notifications.actions.DEFAULT', 3));
  stop();
  expect(heard).toEqual(['startBreak', 'endBreak', 'open']);
});
