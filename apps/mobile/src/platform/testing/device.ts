import type { Haptic } from '../haptics';
import type { LocationFix } from '../location';
import type {
  ClockNotice,
  NoticeResponse,
  NotificationPermission,
  Reminder,
} from '../notifications';
import type { PickedFile } from '../pickFile';
import type { SharedFile } from '../share';
import type { ClockInShortcut } from '../shortcuts';

/** Holds an event until someone listens, as a phone holds the one that launched the app. */
function events<Event>() {
  const listeners = new Set<(event: Event) => void>();
  const unheard: Event[] = [];
  return {
    emit(event: Event) {
      if (listeners.size === 0) unheard.push(event);
      listeners.forEach((listener) => listener(event));
    },
    listen(listener: (event: Event) => void) {
      listeners.add(listener);
      unheard.splice(0).forEach(listener);
      return () => void listeners.delete(listener);
    },
  };
}

function newDevice() {
  return {
    // What the phone will answer.
    locationFix: { status: 'denied' } as LocationFix,
    fileToPick: null as PickedFile | null,
    notificationPermission: 'undetermined' as NotificationPermission,
    allowsNotifications: true,
    shareError: null as Error | null,

    // What the app did to it.
    sharedFiles: [] as SharedFile[],
    sharedTexts: [] as string[],
    runningClockNotice: null as ClockNotice | null,
    reminder: null as Reminder | null,
    shortcuts: [] as ClockInShortcut[],
    haptics: [] as Haptic[],

    // What the worker does outside the app: `device.noticeResponses.emit(...)`, inside `act`.
    noticeResponses: events<NoticeResponse>(),
    shortcutPresses: events<string | undefined>(),
    foregrounds: events<void>(),
  };
}

/** The phone that the stand-ins act on. */
export const device = newDevice();

export function resetDevice() {
  Object.assign(device, newDevice());
}
