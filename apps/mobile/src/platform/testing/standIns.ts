import { renderHtml } from '../../documents/renderHtml';
import { device } from './device';

export const location: typeof import('../location') = {
  takeLocationFix: async () => device.locationFix,
};

export const share: typeof import('../share') = {
  async shareFile(file) {
    if (device.shareError) throw device.shareError;
    device.sharedFiles.push(file);
  },
  async shareText(message) {
    if (device.shareError) throw device.shareError;
    device.sharedTexts.push(message);
    return 'shared';
  },
  deleteSharedFiles: () => void device.sharedFiles.splice(0),
};

export const pickFile: typeof import('../pickFile') = { pickFile: async () => device.fileToPick };

export const notifications: typeof import('../notifications') = {
  notificationPermission: async () => device.notificationPermission,
  async askNotificationPermission() {
    if (device.notificationPermission === 'undetermined') {
      device.notificationPermission = device.allowsNotifications ? 'granted' : 'denied';
    }
    return device.notificationPermission;
  },
  setRunningClockNotice: async (notice) => void (device.runningClockNotice = notice),
  async setReminder(reminder) {
    device.reminder = reminder && reminder.at * 1000 > Date.now() ? reminder : null;
  },
  onNoticeResponse: (listener) => device.noticeResponses.listen(listener),
};

export const shortcuts: typeof import('../shortcuts') = {
  setClockInShortcuts: async (items) => void (device.shortcuts = items),
  onClockInShortcut: (listener) => device.shortcutPresses.listen(listener),
};

export const haptics: typeof import('../haptics') = {
  haptic: (kind) => void device.haptics.push(kind),
};

export const foreground: typeof import('../foreground') = {
  onForeground: (listener) => device.foregrounds.listen(listener),
};

/** In place of the PDF's bytes, gives those of the HTML that the phone would print. */
export const pdf: typeof import('../pdf') = {
  makePdf: async (model) => Buffer.from(renderHtml(model, { regular: '', bold: '' }, 0)),
};
