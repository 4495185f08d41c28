// Expo replaces these with versions that need a phone. Node's own are put back in setup.ts.
const { fetch, Request, Response, Headers, AbortController, AbortSignal, URL } = globalThis;
globalThis.nodeNetworking = { fetch, Request, Response, Headers, AbortController, AbortSignal, URL };
