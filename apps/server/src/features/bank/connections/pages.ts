import type { ConnectRequest } from '@mortgage-review/core';
import { relayPages } from '@mortgage-review/demo-bank';
import type { FastifyInstance } from 'fastify';

import { languageOf } from '../../../base/http/language';
import { sendPage } from '../../../base/http/page';
import type { Banks } from './banks';

export const SIGNING_PATH = '/connect/signing';

export const APP_LINK = `mortgagereview:/${SIGNING_PATH}`;
export const DEMO_BANK_PATH = '/demo-bank';

const WAYS_BACK = { '/bank-return/app': APP_LINK, '/bank-return/web': SIGNING_PATH };

/** Where a bank's login page sends the user afterwards. */
export const returnPath = (platform: ConnectRequest['platform']): keyof typeof WAYS_BACK =>
  platform === 'ios' || platform === 'android' ? '/bank-return/app' : '/bank-return/web';

const TEXTS = {
  en: { title: 'Go back to the app to see how it went', link: 'Open Mortgage Review' },
  sv: { title: 'Gå tillbaka till appen för att se hur det gick', link: 'Öppna Mortgage Review' },
};

/** The pages that a user meets in the browser while connecting. */
export async function bankPages(app: FastifyInstance, { demoBank }: Banks): Promise<void> {
  if (demoBank) await app.register(relayPages, { prefix: DEMO_BANK_PATH, bankUrl: demoBank.url });

  for (const [path, wayBack] of Object.entries(WAYS_BACK)) {
    app.get(path, (request, reply) => {
      const language = languageOf(request);
      const { title, link } = TEXTS[language];
      return sendPage(reply, language, title, { label: link, href: wayBack });
    });
  }
}
