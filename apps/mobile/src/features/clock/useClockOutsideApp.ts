import { useClockInShortcuts } from './useClockInShortcuts';
import { useClockNotices } from './useClockNotices';
import { useNoticeResponses } from './useNoticeResponses';

/** The clock in the phone's notifications and on the app's icon. */
export function useClockOutsideApp(askForTips: (shiftId: string) => void): void {
  useClockNotices();
  useNoticeResponses(askForTips);
  useClockInShortcuts();
}
