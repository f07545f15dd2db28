import { useDeferredValue, type ReactNode } from 'react';

/** Drawn, and redrawn, just after the rest of the screen, so that a tap is answered first. */
export function Later({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children, null);
}
