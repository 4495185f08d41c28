import { transactionInTurn } from '../../base/database/turns';
import type { Services } from '../../base/services';
import { findOrCreateUser } from '../users/queries';
import { type Caller, lockCode, pairOf, tryCode, withdrawCode } from './codes';
import { countOne, uncountOne } from './counters';
import { signInRefusal } from './refusals';
import { newSession } from './sessions';

/** The new session's token. The first sign-in creates the account. */
export async function signIn(services: Services, caller: Caller, typed: string): Promise<string> {
  const { db, now } = services;
  const { email } = caller;
  // A wrong try is returned and not thrown, so that it is committed.
  const token = await transactionInTurn(db, caller.network, async (trx) => {
    await countOne(services, trx, 'wrongForAddressAndNetwork', pairOf(caller));
    const code = await lockCode(services, trx, email);
    if (!code) return null;
    await countOne(services, trx, 'wrongForAddress', email);
    if (!(await tryCode(services, trx, code, caller, typed))) return null;

    await uncountOne(services, trx, 'wrongForAddressAndNetwork', pairOf(caller));
    await uncountOne(services, trx, 'wrongForAddress', email);
    await withdrawCode(services, trx, email);
    const session = newSession(await findOrCreateUser(trx, email, now()), now());
    await trx.insertInto('sessions').values(session.row).execute();
    return session.token;
  });
  if (!token) throw signInRefusal('wrong_code', 'code');
  return token;
}
