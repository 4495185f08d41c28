import { sql } from 'kysely';

import type { Secrets } from '../support/secrets';
import { SEALED_COLUMNS } from './sealed';
import type { Db } from './tables';

const fingerprintOf = (secrets: Secrets) => secrets.digest('fingerprint', '');

export const storedFingerprint = async (db: Db): Promise<string | undefined> =>
  (await db.selectFrom('server_key').select('fingerprint').executeTakeFirst())?.fingerprint;

/** The first release stored no fingerprint. Whatever it sealed tells the key, and with nothing sealed any key will do. */
async function opensWhatIsSealed(db: Db, secrets: Secrets | null): Promise<boolean> {
  let nothingIsSealed = true;
  for (const [table, column] of Object.entries(SEALED_COLUMNS)) {
    const query = sql<{ sealed: string }>`select ${sql.ref(column)} as sealed from ${sql.table(table)}`;
    const { rows } = await query.execute(db);
    if (rows.some(({ sealed }) => secrets?.unseal(sealed))) return true;
    nothingIsSealed &&= rows.length === 0;
  }
  return nothingIsSealed;
}

/** Whether the database may be used with this key. Null stands for one that is yet to be made. */
export async function acceptsKey(db: Db, secrets: Secrets | null): Promise<boolean> {
  const fingerprint = await storedFingerprint(db);
  if (fingerprint === undefined) return opensWhatIsSealed(db, secrets);
  return secrets !== null && fingerprint === fingerprintOf(secrets);
}

/** Binds a database that has no key yet. False if it has another, also when another server got there first. */
export async function bindKey(db: Db, secrets: Secrets): Promise<boolean> {
  const fingerprint = fingerprintOf(secrets);
  if ((await storedFingerprint(db)) === undefined)
    await db
      .insertInto('server_key')
      .values({ id: 'current', fingerprint })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  return (await storedFingerprint(db)) === fingerprint;
}
