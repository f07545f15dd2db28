import { useDeferredValue, useEffect, useState, type ReactNode } from 'react';

/** Drawn, and redrawn, just after the rest of the screen, so that a tap is answered first. */
export function Later({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children, null);
}

/** For FlashList, which changes itself while it renders, and crashes if React drops a render halfway. */
export function LaterInOnePiece({ children }: { children: ReactNode }): ReactNode {
  const [shown, show] = useState<ReactNode>(null);
  useEffect(() => {
    const timer = setTimeout(() => show(children));
    return () => clearTimeout(timer);
  }, [children]);
  return shown;
}
