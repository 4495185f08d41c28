import type { FastifyInstance } from 'fastify';

import { PAGES } from './pages/routes';

const SENT = ['accept-language', 'content-type', 'cookie'];
const RETURNED = ['cache-control', 'content-type', 'location', 'set-cookie'];

/**
 * A Fastify plugin that shows the bank's pages under another server's address, since a phone cannot reach the
 * bank's own port. The bank's API is not relayed.
 */
export async function relayPages(app: FastifyInstance, { bankUrl }: { bankUrl: string }): Promise<void> {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) => done(null, body),
  );

  // The pages' links are relative, so they need the slash.
  app.get('/', { prefixTrailingSlash: 'no-slash' }, (_request, reply) => reply.redirect(`${app.prefix}/`));

  for (const page of ['/', '/sign'])
    app.route<{ Body: string | undefined }>({
      method: ['GET', 'POST'],
      url: page,
      prefixTrailingSlash: 'slash',
      async handler({ method, url, headers, body }, reply) {
        const answer = await fetch(bankUrl + PAGES + page + new URL(url, bankUrl).search, {
          method,
          headers: SENT.flatMap((name) => (headers[name] ? [[name, String(headers[name])]] : [])),
          body,
          redirect: 'manual',
        });
        for (const [name, value] of answer.headers) if (RETURNED.includes(name)) reply.header(name, value);
        return reply.code(answer.status).send(await answer.text());
      },
    });
}
