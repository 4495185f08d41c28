// Opens the app when the server cannot be reached, and at a tap on a notification. It only reads the cache, which
// src/shell/offline-copy.web.ts fills with the built files. No call to the API passes through here.
const PATIENCE_MS = 4000;
const BUILT_FILE = /^\/(_expo|assets)\//;
const NOT_THE_APP = /^\/(api|demo-bank)(\/|$)/;

const stored = (request) => self.caches.match(request, { cacheName: 'app', ignoreVary: true });

/** The server's page whenever it comes, so that a new release is seen at once. */
async function page(request) {
  const fresh = fetch(request);
  const copy = await stored('/');
  if (!copy) return fresh;
  const late = new Promise((resolve) => setTimeout(resolve, PATIENCE_MS, copy));
  return Promise.race([
    fresh.then((response) => (response.status < 500 ? response : copy)).catch(() => copy),
    late,
  ]);
}

self.addEventListener('install', () => self.skipWaiting());

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== self.location.origin || NOT_THE_APP.test(pathname)) return;
  if (request.mode === 'navigate') event.respondWith(page(request));
  else if (BUILT_FILE.test(pathname))
    event.respondWith(stored(request).then((copy) => copy ?? fetch(request)));
});

/** Takes a tapped notification to the open app, or opens the app on its page. */
async function openApp(message) {
  const [app] = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  if (!app) return self.clients.openWindow(message.path);
  app.postMessage(message);
  return app.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openApp(event.notification.data));
});
