import { randomUUID } from 'node:crypto';

import { type ConnectRequest, type Language, type Signing, stockholmDay } from '@mortgage-review/core';
import { signingPage } from '@mortgage-review/demo-bank';

import { withUserLocked } from '../../users/queries';
import { bankIdLink } from '../connector';
import { flag } from '../../../base/database/tables';
import { Refused } from '../../../base/http/refusals';
import type { Services } from '../../../base/services';
import { MINUTE } from '../../../base/support/time';
import { type Consent, consentIdOf } from './consent';
import { APP_LINK, DEMO_BANK_PATH, returnPath, SIGNING_PATH } from './pages';
import { connectionTo } from './queries';
import { describeTrouble, failureOf } from './trouble';
import { bankRefusal } from '../refusals';

const TIME_TO_SIGN = 3 * MINUTE;

interface Caller {
  userId: string;
  userIp: string;
  /** This server's address, as the user reaches it. */
  origin: string;
  language: Language;
  userAgent: string;
}

export async function startSigning(
  services: Services,
  { userId, userIp, origin, language, userAgent }: Caller,
  { bankCode, platform, homeScreen }: ConnectRequest,
): Promise<Signing> {
  const { db, banks, secrets, now } = services;
  const bank = banks.list.find(({ code }) => code === bankCode);
  if (!bank) throw bankRefusal('unknown_bank', 'bankCode');
  if (!bank.available) throw bankRefusal('bank_not_available');

  const link = { id: randomUUID(), userId, bankCode, method: bank.method, sample: flag(bank.demo) };
  const renewed = bank.demo ? await connectionTo(db, userId, bankCode) : undefined;
  const { entry, ...consent } = await banks
    .connectorOf(link)
    .startSigning({
      method: bank.demo ? 'id_sign' : bank.method,
      today: stockholmDay(now()),
      userIp,
      returnUrl: origin + returnPath(platform),
      renews: renewed?.sample ? consentIdOf(services, renewed) : undefined,
    })
    .catch((error) => {
      const failure = failureOf(error);
      throw new Refused(502, 'bank_failed', (inLanguage) => describeTrouble(failure, bank.name, inLanguage));
    });

  const expiresAt = now() + TIME_TO_SIGN;
  await withUserLocked(db, userId, (trx) =>
    trx
      .insertInto('signings')
      .values({
        ...link,
        consent: secrets.seal(consent satisfies Consent),
        trouble: null,
        status: 'pending',
        askedAt: 0,
        expiresAt,
        dueAt: expiresAt,
      })
      .execute(),
  );

  if ('loginPage' in entry) return { id: link.id, link: entry.loginPage };
  const demoPage = `${origin}${DEMO_BANK_PATH}/${signingPage(entry.autostartToken)}&lang=${language}`;
  if (bank.demo) return { id: link.id, link: demoPage };
  const waysBack = { app: APP_LINK, web: origin + SIGNING_PATH };
  return {
    id: link.id,
    link: bankIdLink(entry.autostartToken, { platform, homeScreen, userAgent }, waysBack),
  };
}
