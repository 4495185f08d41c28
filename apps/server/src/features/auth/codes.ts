// An address has one code at a time, in two forms. The short form allows few tries, and the long form is mailed once
// they are used. Nothing that a stranger does voids the long form. docs/operating.md works out the odds of a guess.
import { randomUUID, timingSafeEqual } from 'node:crypto';

import { sql } from 'kysely';

import type { Db, SignInCodeRow } from '../../base/database/tables';
import { withdrawMail } from '../../base/mail/outbox';
import type { Services } from '../../base/services';
import { countOf } from './counters';

const SHORT = 6;
const LONG = 12;
/** For the network that first asked for the code, and as many again for all others together. */
const SHORT_TRIES = 5;
/** After this many wrong tries in a day, the address's new codes have no short form. */
const WRONG_BEFORE_LONG = 10;

/** An address, as used from one network. */
export interface Caller {
  email: string;
  network: string;
}

export const pairOf = ({ email, network }: Caller): string => `${email} ${network}`;

const addressDigestOf = ({ secrets }: Services, email: string) => secrets.digest('address', email);
const callerDigestOf = ({ secrets }: Services, caller: Caller) => secrets.digest('caller', pairOf(caller));

/** The code is not stored: it follows from the seed and the server's key. */
export function spellCode({ secrets }: Services, seed: string, digits: number): string {
  const number = Buffer.from(secrets.digest('code', `${seed} ${digits}`), 'base64url').readBigUInt64BE();
  return String(number % 10n ** BigInt(digits)).padStart(digits, '0');
}

export const digitsToSend = ({ askersTries, othersTries }: SignInCodeRow): number =>
  askersTries < SHORT_TRIES && othersTries < SHORT_TRIES ? SHORT : LONG;

/** The address's valid code, locked until `trx` ends. */
export const lockCode = (services: Services, trx: Db, email: string): Promise<SignInCodeRow | undefined> =>
  trx
    .updateTable('sign_in_codes')
    .set({ seed: sql.ref('seed') })
    .where('addressDigest', '=', addressDigestOf(services, email))
    .where('expiresAt', '>', services.now())
    .returningAll()
    .executeTakeFirst();

/** Not yet sent, and so not yet valid. */
export async function newCode(services: Services, trx: Db, caller: Caller): Promise<SignInCodeRow> {
  const wrongToday = await countOf(services, trx, 'wrongForAddress', caller.email);
  const tries = wrongToday < WRONG_BEFORE_LONG ? 0 : SHORT_TRIES;
  return {
    addressDigest: addressDigestOf(services, caller.email),
    seed: randomUUID(),
    askerDigest: callerDigestOf(services, caller),
    askersTries: tries,
    othersTries: tries,
    sentDigits: 0,
    expiresAt: 0,
  };
}

export const storeCode = (trx: Db, code: SignInCodeRow) =>
  trx
    .insertInto('sign_in_codes')
    .values(code)
    .onConflict((conflict) => conflict.column('addressDigest').doUpdateSet(code))
    .execute();

/** Whether `typed` is the code. A short one uses up a try. */
export async function tryCode(
  services: Services,
  trx: Db,
  code: SignInCodeRow,
  caller: Caller,
  typed: string,
): Promise<boolean> {
  if (typed.length !== LONG) {
    const tries = code.askerDigest === callerDigestOf(services, caller) ? 'askersTries' : 'othersTries';
    if (typed.length !== SHORT || code[tries] >= SHORT_TRIES) return false;
    await storeCode(trx, { ...code, [tries]: code[tries] + 1 });
  }
  return timingSafeEqual(Buffer.from(typed), Buffer.from(spellCode(services, code.seed, typed.length)));
}

export async function withdrawCode(services: Services, trx: Db, email: string): Promise<void> {
  const addressDigest = addressDigestOf(services, email);
  await trx.deleteFrom('sign_in_codes').where('addressDigest', '=', addressDigest).execute();
  await withdrawMail(trx, addressDigest);
}
