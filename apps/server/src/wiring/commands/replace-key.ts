import { openDatabase, using } from '../../base/database/open';
import { acceptsKey, bindKey } from '../../base/database/server-key';
import { type Environment, readSettings } from '../../base/settings/settings';
import { OperatorError } from '../../base/support/operator-error';
import { describeSealed, givenOrNewSecrets, givenSecrets } from '../key';
import { existingDatabase } from './existing-database';

/** For a key that is lost: gives up what it sealed, and binds the database to the given key or a new one. */
export async function replaceKey(environment: Environment): Promise<void> {
  const settings = readSettings(environment);
  const { db } = await openDatabase(existingDatabase(settings));
  const lost = await using(db, () =>
    db.transaction().execute(async (trx) => {
      if (await acceptsKey(trx, givenSecrets(settings)))
        throw new OperatorError('The database accepts this key, so nothing was changed.');
      const sealed = await describeSealed(trx);
      for (const table of ['outbox', 'revocations', 'sign_in_codes', 'server_key'] as const)
        await trx.deleteFrom(table).execute();
      // A sync that cannot open its consent asks the user to connect again.
      await trx.updateTable('connections').set({ dueAt: 0 }).where('dueAt', 'is not', null).execute();
      await bindKey(trx, givenOrNewSecrets(settings));
      return sealed;
    }),
  );
  console.log(`The key is replaced. Accounts and loans are kept. This was given up:\n${lost}`);
}
