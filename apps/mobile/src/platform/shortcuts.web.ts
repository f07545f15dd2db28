import type * as Phone from './shortcuts';

/** The web's shortcut is fixed, in public/manifest.json. */
export const setClockInShortcuts: typeof Phone.setClockInShortcuts = async () => {};

let launched = new URLSearchParams(location.search).get('shortcut') === 'clock-in';
// Off the address at once, so that a reload does not clock in again.
if (launched) history.replaceState(history.state, '', location.pathname);

export function onClockInShortcut(listener: Phone.ShortcutListener): () => void {
  if (launched) {
    launched = false;
    listener(undefined);
  }
  return () => {};
}
