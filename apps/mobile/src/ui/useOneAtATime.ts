import { useRef } from 'react';

type Action = () => Promise<void>;

/** For an action with both a button and a key: asked for again while it runs, it gives the same run. */
export function useOneAtATime(): (action: Action) => Action {
  const running = useRef<Promise<void> | null>(null);
  return (action) => () => (running.current ??= action().finally(() => (running.current = null)));
}
