import * as QuickActions from 'expo-quick-actions';

export interface ClockInShortcut {
  workplaceId: string;
  title: string;
}

/** With no workplace (the web's one fixed shortcut), clock in at the current one. */
export type ShortcutListener = (workplaceId: string | undefined) => void;

/** Launchers show no more than this. */
const MAX_SHORTCUTS = 4;

let launch = QuickActions.initial;

/** Sets what a long press on the app's icon offers. */
export function setClockInShortcuts(shortcuts: ClockInShortcut[]): Promise<void> {
  return QuickActions.setItems(
    shortcuts
      .slice(0, MAX_SHORTCUTS)
      .map(({ workplaceId, title }) => ({ id: workplaceId, title, icon: 'time' })),
  );
}

/** Hears each use once, including the one that launched the app. Returns the way to stop. */
export function onClockInShortcut(listener: ShortcutListener): () => void {
  const subscription = QuickActions.addListener(({ id }) => listener(id));
  const unheard = launch;
  launch = undefined;
  if (unheard) listener(unheard.id);
  return () => subscription.remove();
}
