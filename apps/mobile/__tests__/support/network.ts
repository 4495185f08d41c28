import { device } from './device';

/** The body of each request that the app has sent in this test. */
export const sentBodies: string[] = [];

let held: { path: string; released: Promise<void> } | undefined;

/** The server answers the next request for `path`, but the app hears nothing until the returned function is called. */
export function holdNextAnswer(path: string): () => void {
  let release;
  held = { path, released: new Promise((resolve) => (release = resolve)) };
  return release;
}

let closings = 0;

/** An app that was closed hears no more answers, so it writes nothing after its end. */
export const dropOpenRequests = () => void closings++;

export async function deviceFetch(...args: Parameters<typeof fetch>) {
  if (!device.online) throw new TypeError('Network request failed');
  const closingsBefore = closings;
  const request = new Request(...args);
  const hold = held && request.url.endsWith(held.path) ? held : undefined;
  if (hold) held = undefined;

  if (request.body) sentBodies.push(await request.clone().text());
  // A held answer has left the server, so it is too late to abort it.
  const response = await globalThis.nodeNetworking.fetch(request, hold && { signal: null });
  await hold?.released;
  return closings === closingsBefore ? response : new Promise(() => {});
}
