import type { Language } from '@mortgage-review/core';

import type { Db } from '../../base/database/tables';
import { transactionInTurn } from '../../base/database/turns';
import { queueMail, sendAtOnce, withdrawMail } from '../../base/mail/outbox';
import type { Services } from '../../base/services';
import { MINUTE, SECOND, waitAtMost } from '../../base/support/time';
import { type Caller, digitsToSend, lockCode, newCode, pairOf, spellCode, storeCode } from './codes';
import { countOne, uncountOne } from './counters';
import { signInRefusal } from './refusals';

const CODE_LIFETIME = 10 * MINUTE;
/** Beyond this many requests in an hour, a code that is fresh in the inbox is not mailed again. */
const ALWAYS_MAILED = 5;

const CODE_MAIL = {
  en: (code: string) => ({
    subject: 'Your sign-in code for Mortgage Review',
    text: `Your code is ${code}\n\nIt is valid for ten minutes. If you did not ask for it, you can ignore this email.`,
  }),
  sv: (code: string) => ({
    subject: 'Din engångskod till Mortgage Review',
    text: `Din engångskod är ${code}\n\nDen gäller i tio minuter. Om du inte har bett om den kan du bortse från det här mejlet.`,
  }),
};

/** A valid code is sent again, and then lasts from now. Null when there is no need to send it. */
async function codeToSend(services: Services, trx: Db, caller: Caller) {
  const now = services.now();
  await countOne(services, trx, 'codesForAddressAndNetwork', pairOf(caller));
  const requests = await countOne(services, trx, 'codesForAddress', caller.email);
  const code = (await lockCode(services, trx, caller.email)) ?? (await newCode(services, trx, caller));
  const sentDigits = digitsToSend(code);
  const isInInbox = sentDigits === code.sentDigits && code.expiresAt - now > CODE_LIFETIME / 2;
  if (isInInbox && requests > ALWAYS_MAILED) return null;
  await storeCode(trx, { ...code, sentDigits, expiresAt: now + CODE_LIFETIME });
  return { owner: code.addressDigest, text: spellCode(services, code.seed, sentDigits) };
}

/** `client` is narrower than the caller's network, and is counted over all addresses. */
export async function sendCode(
  services: Services,
  caller: Caller,
  client: string,
  language: Language,
): Promise<void> {
  const { db, mailer, log, background } = services;
  const { email } = caller;
  const { code, queued } = await transactionInTurn(db, caller.network, async (trx) => {
    await countOne(services, trx, 'codesForClient', client);
    const code = await codeToSend(services, trx, caller);
    if (!code || !mailer) return { code };
    await withdrawMail(trx, code.owner);
    const mail = { to: email, ...CODE_MAIL[language](code.text), owner: code.owner, lifetime: CODE_LIFETIME };
    return { code, queued: await queueMail(services, trx, mail) };
  });
  if (!code) return;
  if (!queued) return log.say(`Sign-in code for ${email}: ${code.text}`);

  const outcome = await waitAtMost(
    5 * SECOND,
    background.run('Mailing a code', sendAtOnce(services, queued)),
  );
  if (outcome !== 'failed') return;
  // An outage must not use up the address's requests.
  await uncountOne(services, db, 'codesForAddressAndNetwork', pairOf(caller));
  await uncountOne(services, db, 'codesForAddress', email);
  throw signInRefusal('mail_unavailable');
}
