import formbody from '@fastify/formbody';
import { type Language, LANGUAGES, parseRate } from '@mortgage-review/core';
import { rateField } from '@mortgage-review/core/schemas';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';

import { CANCELLED, type Consent, type Consents, SIGNED } from '../consents';
import { sampleLoans } from '../loans';
import { framed, type Page } from './frame';
import { endedView, loansView, signView } from './views';

export const PAGES = '/pages';

/** The page that stands in for BankID, relative to the folder of the pages. */
export const signingPage = (autostartToken: string): string =>
  `sign?token=${encodeURIComponent(autostartToken)}`;

const COOKIE = 'demo-bank';
const COOKIE_SECONDS = 180 * 24 * 3600;
const MOST_REMEMBERED = 10;

const text = z.string().catch('');
const querySchema = z.object({
  token: text,
  lang: z.enum(LANGUAGES).optional().catch(undefined),
  done: z.enum(['signed', 'changed']).optional().catch(undefined),
});
const formSchema = z.object({ answer: text, token: text, loan: text, rate: text });

const queryOf = ({ query }: FastifyRequest) => querySchema.parse(query);
const formOf = ({ body }: FastifyRequest) => formSchema.parse({ ...(body as object) });

const languageOf = (request: FastifyRequest): Language =>
  queryOf(request).lang ?? (/^sv\b/i.test(request.headers['accept-language'] ?? '') ? 'sv' : 'en');

function show(reply: FastifyReply, view: (language: Language) => Page) {
  const language = languageOf(reply.request);
  const { token } = queryOf(reply.request);
  return reply
    .type('text/html; charset=utf-8')
    .header('cache-control', 'no-store')
    .send(framed(view(language), language, token ? { token } : {}));
}

const showLoansAfter = (reply: FastifyReply, done: 'signed' | 'changed') =>
  reply.redirect(`./?done=${done}&lang=${languageOf(reply.request)}`, 303);

/** Every link is relative, since the pages are also shown under the main server's address. */
export async function pageRoutes(app: FastifyInstance, consents: Consents): Promise<void> {
  await app.register(formbody);

  /** The working consents that were signed in this browser, newest first. */
  function remembered({ headers }: FastifyRequest): Consent[] {
    const tokens = new RegExp(`(?:^|; )${COOKIE}=([^;]*)`).exec(headers.cookie ?? '')?.[1]?.split('.');
    return [...new Set(tokens?.slice(0, MOST_REMEMBERED))]
      .flatMap((token) => consents.withToken(token) ?? [])
      .filter((consent) => consents.statusOf(consent) === 'valid');
  }

  function showSigning(reply: FastifyReply, consent: Consent | undefined) {
    const status = consent && consents.statusOf(consent);
    if (status === 'received') return show(reply, signView);
    if (consent && status === 'valid') {
      const tokens = [consent, ...remembered(reply.request)].map(({ token }) => token).join('.');
      reply.header('set-cookie', `${COOKIE}=${tokens}; Max-Age=${COOKIE_SECONDS}; HttpOnly; SameSite=Lax`);
      return showLoansAfter(reply, 'signed');
    }
    const wasCancelled = consent?.signing.bankIdHintCode === CANCELLED.bankIdHintCode;
    return show(reply, (language) => endedView(language, wasCancelled ? 'cancelledTitle' : 'expiredTitle'));
  }

  app.get('/sign', (request, reply) => showSigning(reply, consents.withToken(queryOf(request).token)));

  app.post('/sign', (request, reply) => {
    const consent = consents.withToken(queryOf(request).token);
    const { answer } = formOf(request);
    if (consent && consents.statusOf(consent) === 'received' && (answer === 'sign' || answer === 'cancel')) {
      consents.update(consent, { signing: answer === 'sign' ? SIGNED : CANCELLED });
      if (consent.returnUrl) return reply.redirect(consent.returnUrl, 303);
    }
    return showSigning(reply, consent);
  });

  app.get('/', (request, reply) =>
    show(reply, (language) => loansView(language, remembered(request), queryOf(request))),
  );

  app.post('/', (request, reply) => {
    const form = formOf(request);
    const own = remembered(request);
    const consent = own.find(({ token }) => token === form.token);
    const { data: rate } = rateField.safeParse(parseRate(form.rate));
    if (!consent || rate === undefined || !sampleLoans(consent).some(({ number }) => number === form.loan))
      return show(reply.code(400), (language) => loansView(language, own, { refused: form }));
    consents.update(consent, { rates: { ...consent.rates, [form.loan]: rate } });
    return showLoansAfter(reply, 'changed');
  });
}
