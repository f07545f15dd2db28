// Keeps the app's files for offline use, and fetches new releases in the background. A release
// shows at the next launch. The page is never reloaded for it, so nothing typed is lost.

/** Offline, or in a private window: the next launch tries again. */
function retryLater() {}

// Plain HTTP has no service workers, except on localhost.
navigator.serviceWorker?.register('/sw.js').catch(retryLater);
navigator.serviceWorker?.ready.then((registration) => {
  document.addEventListener('visibilitychange', () => registration.update().catch(retryLater));
});
