import { randomUUID } from 'node:crypto';

import { BankError } from './connector';

export interface Call {
  method: 'GET' | 'POST' | 'DELETE';
  url: URL;
  headers?: Record<string, string>;
  body?: object;
}

export interface Answer {
  status: number;
  /** Where the answer came from, after any redirect. */
  url: URL;
  /** Undefined when it is not JSON. */
  body: unknown;
}

const LARGEST_ANSWER = 1024 * 1024;
const MOST_REDIRECTS = 5;
const REDIRECTS = [301, 302, 303, 307, 308];

/** A link may lead anywhere, and the consent's id must reach no one but the bank. */
export function sameOrigin(href: string, from: URL): URL {
  const url = URL.parse(href, from.href);
  if (url?.origin !== from.origin || url.protocol !== from.protocol || url.username || url.password)
    throw new BankError('nonsense');
  return url;
}

async function readJson({ body }: Response): Promise<unknown> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of body ?? []) {
    size += chunk.length;
    if (size > LARGEST_ANSWER) throw new BankError('nonsense');
    chunks.push(chunk);
  }
  try {
    return JSON.parse(new TextDecoder().decode(Buffer.concat(chunks)));
  } catch {
    return undefined;
  }
}

async function follow(call: Call, signal: AbortSignal, redirectsLeft: number): Promise<Answer> {
  const response = await fetch(call.url, {
    method: call.method,
    headers: {
      Accept: 'application/json, application/problem+json',
      'X-Request-ID': randomUUID(),
      ...(call.body && { 'Content-Type': 'application/json' }),
      ...call.headers,
    },
    body: JSON.stringify(call.body),
    redirect: 'manual',
    signal,
  });
  const { status } = response;
  if (!REDIRECTS.includes(status)) return { status, url: call.url, body: await readJson(response) };

  await response.body?.cancel();
  const location = response.headers.get('location');
  if (location === null || redirectsLeft === 0) throw new BankError('nonsense');
  const url = sameOrigin(location, call.url);
  const next: Call = status === 303 ? { method: 'GET', url, headers: call.headers } : { ...call, url };
  return follow(next, signal, redirectsLeft - 1);
}

/** `timeoutMs` is for the whole call: its redirects and its body too. */
export async function send(call: Call, timeoutMs: number): Promise<Answer> {
  const deadline = AbortSignal.timeout(timeoutMs);
  try {
    return await follow(call, deadline, MOST_REDIRECTS);
  } catch (error) {
    if (error instanceof BankError) throw error;
    throw new BankError(deadline.aborted ? 'timeout' : 'unreachable');
  }
}
