import { hash, timingSafeEqual } from 'node:crypto';

import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { languageOf } from '../../base/http/language';
import { sendPage } from '../../base/http/page';
import type { Services } from '../../base/services';
import { unlessAccountGone, updateUser, withUserLocked } from '../users/queries';
import { STOP_MAIL_PATH, stopSignature } from './links';

const TEXTS = {
  en: {
    ask: 'Stop mail about unread alerts?',
    stop: 'Stop the mails',
    stopped: 'You will get no more mail about alerts. You can turn it on again in Profile.',
    broken: 'This link does not work. Turn the mail off in Profile instead.',
    open: 'Open Mortgage Review',
  },
  sv: {
    ask: 'Vill du stänga av mejl om olästa notiser?',
    stop: 'Stäng av mejlen',
    stopped: 'Du får inga fler mejl om notiser. Du kan slå på dem igen under Profil.',
    broken: 'Länken fungerar inte. Stäng av mejlen under Profil i stället.',
    open: 'Öppna Mortgage Review',
  },
};

type StopRequest = FastifyRequest<{ Params: { userId: string; signature: string } }>;

function tell(request: StopRequest, reply: FastifyReply, outcome: 'stopped' | 'broken') {
  const language = languageOf(request);
  const say = TEXTS[language];
  return sendPage(reply, language, say[outcome], { label: say.open, href: '/' });
}

/** A GET only asks, since mail scanners follow links. The page's button and a mail program's one click both POST. */
export async function stopMailPages(app: FastifyInstance, services: Services): Promise<void> {
  const path = `${STOP_MAIL_PATH}/:userId/:signature`;
  const digest = (text: string) => hash('sha256', text, 'buffer');

  app.addHook('onListen', async () => void (services.listeningOrigin = app.listeningOrigin));
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, _body, done) => done(null));
  app.addHook('onRequest', async (request: StopRequest, reply) => {
    const { userId, signature } = request.params;
    reply.header('cache-control', 'no-store');
    if (!timingSafeEqual(digest(signature), digest(stopSignature(services, userId))))
      return tell(request, reply.status(404), 'broken');
  });

  app.get(path, (request, reply) => {
    const language = languageOf(request);
    return sendPage(reply, language, TEXTS[language].ask, { label: TEXTS[language].stop });
  });

  app.post(path, async (request: StopRequest, reply) => {
    const { userId } = request.params;
    await withUserLocked(services.db, userId, (trx) => updateUser(trx, userId, { notifyByMail: 0 })).catch(
      unlessAccountGone,
    );
    return tell(request, reply, 'stopped');
  });
}
