import { onForeground } from './foreground';

// An address with a query (a shortcut, a return from sign-in) starts work of its own.
let inUse = performance
  .getEntriesByType('navigation')
  .some(({ name }) => new URL(name).search !== '');

async function watchReleases(workers: ServiceWorkerContainer): Promise<void> {
  const registration = await workers.register('/sw.js');
  let switching = false;

  function switchIfIdle(): void {
    if (inUse || !registration.waiting || !workers.controller) return;
    switching = true;
    registration.waiting.postMessage('switch-release');
  }
  const awaitInstall = (): void =>
    registration.installing?.addEventListener('statechange', switchIfIdle);

  workers.addEventListener('controllerchange', () => {
    if (switching && !inUse) location.reload();
  });
  registration.addEventListener('updatefound', awaitInstall);
  awaitInstall();
  switchIfIdle();
  onForeground(() => void registration.update().catch(retryLater));
}

/** Offline, or in a private window: the next launch tries again. */
function retryLater(): void {}

/**
 * Keeps the app's files for offline use, and fetches new releases in the background. A release
 * takes over only before the first touch of a visit, so that nothing typed is lost to it.
 */
export function keepOffline(): void {
  // Plain HTTP has no service workers, except on localhost.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  for (const type of ['pointerdown', 'keydown', 'click', 'input']) {
    addEventListener(type, () => (inUse = true), { capture: true, once: true });
  }
  watchReleases(navigator.serviceWorker).catch(retryLater);
}
