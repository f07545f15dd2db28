// Runs inside the service worker. A new release drops the old one's files, but a tab that is still
// open loads parts of its own release on demand, so those are set aside first.
const MOST_FILES_KEPT = 30;

async function keepEarlierCode() {
  const name = (await caches.keys()).find((key) => key.startsWith('workbox-precache'));
  if (!name || !self.registration.active) return;
  const [current, earlier] = await Promise.all([caches.open(name), caches.open('earlier-code')]);
  for (const request of await current.keys()) {
    if (request.url.includes('/_expo/')) await earlier.put(request, await current.match(request));
  }
  const oldest = (await earlier.keys()).slice(0, -MOST_FILES_KEPT);
  await Promise.all(oldest.map((request) => earlier.delete(request)));
}

self.addEventListener('install', (event) => event.waitUntil(keepEarlierCode()));
