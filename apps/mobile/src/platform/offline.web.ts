import { onForeground } from './foreground';

/** Offline, or in a private window: the next launch tries again. */
function retryLater(): void {}

/**
 * Keeps the app's files for offline use, and fetches new releases in the background. A release
 * shows at the next launch. The page is never reloaded for it, so nothing typed is lost.
 */
export function keepOffline(): void {
  // Plain HTTP has no service workers, except on localhost.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  navigator.serviceWorker
    .register('/sw.js')
    .then((registration) => onForeground(() => void registration.update().catch(retryLater)))
    .catch(retryLater);
}
