import { randomUUID } from 'node:crypto';

import * as z from 'zod';

import { printable } from './bank-text';
import { BankError, type BankFailure } from './connector';

export interface CallLimits {
  /** For one whole call: its redirects and its body too. */
  timeoutMs: number;
  signal?: AbortSignal;
}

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
const LONGEST_MESSAGE = 500;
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
      Accept: 'application/json',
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

export async function send(call: Call, { timeoutMs, signal }: CallLimits): Promise<Answer> {
  const deadline = new AbortController();
  const giveUp = () => deadline.abort();
  const timer = setTimeout(giveUp, timeoutMs);
  // AbortSignal.any would leave a trace of every call on the long-lived signal.
  signal?.addEventListener('abort', giveUp);
  try {
    signal?.throwIfAborted();
    return await follow(call, deadline.signal, MOST_REDIRECTS);
  } catch (error) {
    if (error instanceof BankError) throw error;
    throw new BankError(deadline.signal.aborted ? 'timeout' : 'unreachable');
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', giveUp);
  }
}

const messagesSchema = z
  .object({
    apiClientMessages: z.array(
      z.object({ category: z.string().catch(''), code: z.string().catch(''), text: z.string().catch('') }),
    ),
  })
  .catch({ apiClientMessages: [] });

function kindOf(status: number, codes: string[]): BankFailure['kind'] {
  if (codes.some((code) => /^CONSENT_(EXPIRED|INVALID|UNKNOWN)$/.test(code))) return 'reconnect';
  if (status === 429 || codes.includes('ACCESS_EXCEEDED')) return 'rate-limited';
  if (status === 408 || status === 504) return 'timeout';
  if (status >= 500) return 'unreachable';
  return status >= 400 ? 'refused' : 'nonsense';
}

/** Null for a success. */
export function errorIn({ status, body }: Answer): BankError | null {
  if (status < 300) return null;
  const messages = messagesSchema.parse(body).apiClientMessages;
  const codes = messages.map(({ code }) => code);
  const main = messages.find(({ category, text }) => text && category !== 'WARNING');
  return new BankError(kindOf(status, codes), printable(main?.text ?? '', LONGEST_MESSAGE));
}
