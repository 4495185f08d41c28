import * as z from 'zod';

import { printable } from './bank-text';
import { BankError, type BankFailure } from './connector';
import type { Answer } from './http';

const LONGEST_MESSAGE = 500;

const text = z.string().catch('');
const problem = z.object({ code: text, title: text, detail: text });

/** The standard's own list of messages, or the members of an RFC 7807 problem. */
const errorSchema = problem
  .extend({
    apiClientMessages: z.array(z.object({ category: text, code: text, text })).catch([]),
    additionalErrors: z.array(problem).catch([]),
    status: z.int().min(400).max(599).optional().catch(undefined),
  })
  .optional()
  .catch(undefined);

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
  const error = errorSchema.parse(body);
  if (!error) return new BankError(kindOf(status, []));

  const problems = [error, ...error.additionalErrors];
  const codes = [...error.apiClientMessages, ...problems].map(({ code }) => code);
  const texts = [
    ...error.apiClientMessages.filter(({ category }) => category !== 'WARNING').map(({ text }) => text),
    ...problems.map(({ detail, title }) => detail || title),
  ];
  // A problem's own status is the bank's, while the answer's may be a gateway's.
  const kind = kindOf(error.status ?? status, codes);
  return new BankError(kind, printable(texts.find(Boolean) ?? '', LONGEST_MESSAGE));
}
