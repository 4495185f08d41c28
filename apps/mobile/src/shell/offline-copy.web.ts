const BUILT_FILE = /^\/(_expo|assets)\//;

/** Fills the cache that public/service-worker.js reads with the files that this page has loaded, and no others. */
export async function keepOfflineCopy(): Promise<void> {
  if (__DEV__) return;
  await navigator.serviceWorker.register('/service-worker.js');
  await document.fonts.ready;

  const files = performance
    .getEntriesByType('resource')
    .map(({ name }) => name)
    .filter((url) => url.startsWith(`${location.origin}/`) && BUILT_FILE.test(new URL(url).pathname));
  const cache = await caches.open('app');
  const stored = (await cache.keys()).map(({ url }) => url);
  const missing = new Set(files.filter((url) => !stored.includes(url)));
  if (missing.size === 0) return;

  // All or nothing, so the stored page never names a script that is not there.
  await cache.addAll(['/', ...missing]);
  const isOldScript = (url: string) => url.endsWith('.js') && !files.includes(url);
  await Promise.all(stored.filter(isOldScript).map((url) => cache.delete(url)));
}
