// Runs inside the service worker. A new release replaces the old one's files, which another open
// tab may still need, so it takes over only for a tab that is alone.
self.addEventListener('message', (event) => {
  if (event.data !== 'switch-release') return;
  event.waitUntil(
    self.clients
      .matchAll({ type: 'window', includeUncontrolled: true })
      .then((tabs) => tabs.length === 1 && self.skipWaiting()),
  );
});
