import * as QuickActions from 'expo-quick-actions';
import { Platform } from 'react-native';

export interface ClockInShortcut {
  workplaceId: string;
  title: string;
}

/** With no workplace (the web's one fixed shortcut), clock in at the current one. */
export type ShortcutListener = (workplaceId: string | undefined) => void;

/** Launchers show no more than this. */
const MAX_SHORTCUTS = 4;

/** iOS names one of its own pictures, and Android one of the app's. */
const icon = Platform.OS === 'ios' ? 'time' : 'ic_launcher';

let listening: ShortcutListener | undefined;
let unheard = QuickActions.initial?.id;

// For the life of the process: a press can come while the app is still opening its records.
QuickActions.addListener(({ id }) => {
  if (listening) listening(id);
  else unheard = id;
});

/** Sets what a long press on the app's icon offers. */
export function setClockInShortcuts(shortcuts: ClockInShortcut[]): Promise<void> {
  return QuickActions.setItems(
    shortcuts
      .slice(0, MAX_SHORTCUTS)
      .map(({ workplaceId, title }) => ({ id: workplaceId, title, icon })),
  );
}

/** Hears each use once, including the one that launched the app. Returns the way to stop. */
export function onClockInShortcut(listener: ShortcutListener): () => void {
  listening = listener;
  if (unheard) listener(unheard);
  unheard = undefined;
  return () => void (listening = undefined);
}
