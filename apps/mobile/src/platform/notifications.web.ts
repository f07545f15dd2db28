// A browser cannot schedule a notification without a push server, so the app shows its own.
import type * as Phone from './notifications';

export const notificationPermission: typeof Phone.notificationPermission = async () =>
  'unsupported';
export const askNotificationPermission = notificationPermission;
export const setRunningClockNotice: typeof Phone.setRunningClockNotice = async () => {};
export const setReminder: typeof Phone.setReminder = async () => {};
export const onNoticeResponse: typeof Phone.onNoticeResponse = () => () => {};
