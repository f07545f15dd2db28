import type { Instant } from '@shiftpay/records';
import * as Notifications from 'expo-notifications';

/** `unsupported` on the web, which shows the reminder in the app. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined' | 'unsupported';

const clockActions = ['clockOut', 'startBreak', 'endBreak'] as const;
type ClockAction = (typeof clockActions)[number];

export interface ClockNotice {
  shiftId: string;
  title: string;
  body: string;
  /** What Android's settings call this kind of notification. */
  channelName: string;
  actions: { id: ClockAction; title: string }[];
}

export interface Reminder extends ClockNotice {
  at: Instant;
}

export interface NoticeResponse {
  /** `open` is a tap on the notification itself. */
  action: ClockAction | 'open';
  /** The shift that the notification was about, which may have ended since. */
  shiftId: string;
}

/** Each names a notification, its category of buttons and its Android channel. */
const CLOCK = 'runningClock';
const REMINDER = 'clockReminder';

let clockRuns = false;

// Without a handler, nothing is shown while the app is open, which is when a clock starts.
Notifications.setNotificationHandler({
  handleNotification: async ({ request }) => ({
    // The phone asks some time after the scheduling, and by then the clock may have stopped.
    shouldShowList: request.identifier === REMINDER || clockRuns,
    shouldShowBanner: request.identifier === REMINDER,
    shouldPlaySound: request.identifier === REMINDER,
    shouldSetBadge: false,
  }),
});

export async function notificationPermission(): Promise<NotificationPermission> {
  // Not by `status`, which on Android is "denied" before anyone has been asked.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Shows the system's prompt, unless it was answered for good. */
export async function askNotificationPermission(): Promise<NotificationPermission> {
  const { granted } = await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });
  return granted ? 'granted' : 'denied';
}

let lastChange: Promise<unknown> = Promise.resolve();

/** A change takes several native calls, and a quick clock-out must not overtake its clock-in. */
function inTurn(change: () => Promise<unknown>): Promise<void> {
  const done = lastChange.then(change, change);
  lastChange = done;
  return done.then(() => undefined);
}

async function prepare(
  id: string,
  { shiftId, title, body, channelName, actions }: ClockNotice,
  importance: Notifications.AndroidImportance,
): Promise<Notifications.NotificationContentInput> {
  await Notifications.setNotificationChannelAsync(id, { name: channelName, importance });
  // A button must open the app: otherwise no JavaScript hears it once the app has been killed.
  const options = { opensAppToForeground: true };
  await Notifications.setNotificationCategoryAsync(
    id,
    actions.map((action) => ({ identifier: action.id, buttonTitle: action.title, options })),
  );
  return { title, body, data: { shiftId }, categoryIdentifier: id };
}

/** Shows or replaces the silent notification of a running clock. `null` removes it. */
export function setRunningClockNotice(notice: ClockNotice | null): Promise<void> {
  clockRuns = notice !== null;
  return inTurn(async () => {
    if (!notice) return Notifications.dismissNotificationAsync(CLOCK);
    const content = await prepare(CLOCK, notice, Notifications.AndroidImportance.LOW);
    if (!clockRuns) return undefined;
    return Notifications.scheduleNotificationAsync({
      identifier: CLOCK,
      content: { ...content, sticky: true, autoDismiss: false, sound: false },
      trigger: { channelId: CLOCK },
    });
  });
}

/** Schedules or moves the one reminder. `null` cancels it. One that is already due is left be. */
export function setReminder(reminder: Reminder | null): Promise<void> {
  return inTurn(async () => {
    await Notifications.cancelScheduledNotificationAsync(REMINDER);
    // iOS throws on a date that has passed.
    if (reminder && reminder.at * 1000 <= Date.now()) return undefined;
    await Notifications.dismissNotificationAsync(REMINDER);
    if (!reminder) return undefined;
    const content = await prepare(REMINDER, reminder, Notifications.AndroidImportance.HIGH);
    return Notifications.scheduleNotificationAsync({
      identifier: REMINDER,
      content: { ...content, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: reminder.at * 1000,
        channelId: REMINDER,
      },
    });
  });
}

let lastButtonPress: string | undefined;

/** Hears each response once, including the one that launched the app. Returns the way to stop. */
export function onNoticeResponse(listener: (response: NoticeResponse) => void): () => void {
  function hear({ actionIdentifier, notification }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    const action = clockActions.find((known) => known === actionIdentifier);
    // The press that launches the app can arrive both as the last response and as an event.
    const press = `${notification.request.identifier} ${notification.date} ${action}`;
    if (action && press === lastButtonPress) return;
    lastButtonPress = press;
    const shiftId = String(notification.request.content.data?.shiftId);
    listener({ action: action ?? 'open', shiftId });
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(hear);
  const launch = Notifications.getLastNotificationResponse();
  if (launch) hear(launch);
  return () => subscription.remove();
}
