import { randomInt } from 'node:crypto';

import type { Language } from '@mortgage-review/core';
import { sql } from 'kysely';

import { findOrCreateUser } from '../users/queries';
import type { Db } from '../../base/database/tables';
import { queueMail, sendAtOnce, withdrawMail } from '../../base/mail/outbox';
import type { Services } from '../../base/services';
import { MINUTE, SECOND, waitAtMost } from '../../base/support/time';
import { countOne, uncountOne } from './counters';
import { newSession } from './sessions';
import { signInRefusal } from './refusals';

const CODE_LIFETIME = 10 * MINUTE;
const TRIES_FOR_A_CODE = 5;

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

const addressDigestOf = ({ secrets }: Services, email: string) => secrets.digest('address', email);
const codeDigestOf = ({ secrets }: Services, email: string, code: string) =>
  secrets.digest('code', `${email} ${code}`);

export async function withdrawCode(services: Services, trx: Db, email: string): Promise<void> {
  const addressDigest = addressDigestOf(services, email);
  await trx.deleteFrom('sign_in_codes').where('addressDigest', '=', addressDigest).execute();
  await withdrawMail(trx, addressDigest);
}

export async function sendCode(
  services: Services,
  email: string,
  client: string,
  language: Language,
): Promise<void> {
  const { db, now, mailer, log, background } = services;
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const addressDigest = addressDigestOf(services, email);

  const queued = await db.transaction().execute(async (trx) => {
    await countOne(services, trx, 'codesForClient', client);
    await countOne(services, trx, 'codesForAddress', email);
    await withdrawCode(services, trx, email);
    await trx
      .insertInto('sign_in_codes')
      .values({
        addressDigest,
        codeDigest: codeDigestOf(services, email, code),
        tries: 0,
        expiresAt: now() + CODE_LIFETIME,
      })
      .execute();
    const mail = { to: email, ...CODE_MAIL[language](code), owner: addressDigest, lifetime: CODE_LIFETIME };
    return mailer && queueMail(services, trx, mail);
  });
  if (!queued) return log.say(`Sign-in code for ${email}: ${code}`);

  const outcome = await waitAtMost(
    5 * SECOND,
    background.run('Mailing a code', sendAtOnce(services, queued)),
  );
  if (outcome !== 'failed') return;
  // An outage must not use up the address's five codes.
  await uncountOne(services, db, 'codesForAddress', email);
  throw signInRefusal('mail_unavailable');
}

/** The new session's token. The first sign-in creates the account. */
export async function signIn(services: Services, email: string, code: string): Promise<string> {
  const { db, now } = services;
  const token = await db.transaction().execute(async (trx) => {
    await countOne(services, trx, 'wrongTries', email);
    const sent = await trx
      .updateTable('sign_in_codes')
      .set({ tries: sql`tries + 1` })
      .where('addressDigest', '=', addressDigestOf(services, email))
      .where('tries', '<', TRIES_FOR_A_CODE)
      .where('expiresAt', '>', now())
      .returning('codeDigest')
      .executeTakeFirst();
    // Returned and not thrown, so that the wrong try is committed.
    if (sent?.codeDigest !== codeDigestOf(services, email, code)) return null;

    await uncountOne(services, trx, 'wrongTries', email);
    await withdrawCode(services, trx, email);
    const session = newSession(await findOrCreateUser(trx, email, now()), now());
    await trx.insertInto('sessions').values(session.row).execute();
    return session.token;
  });
  if (!token) throw signInRefusal('wrong_code', 'code');
  return token;
}
