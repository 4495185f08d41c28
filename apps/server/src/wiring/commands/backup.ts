import { existsSync, renameSync, rmSync } from 'node:fs';

import { copyDatabase } from '../../base/database/copy';
import { type DatabaseLocation, openDatabase } from '../../base/database/open';
import { holdsOurData } from '../../base/database/sqlite';
import type { Db } from '../../base/database/tables';
import { type Environment, readSettings } from '../../base/settings/settings';
import { OperatorError } from '../../base/support/operator-error';
import { createSecrets } from '../../base/support/secrets';

async function using<Result>(location: DatabaseLocation, work: (db: Db) => Promise<Result>): Promise<Result> {
  const { db } = await openDatabase(location);
  return work(db).finally(() => db.destroy());
}

const accounts = (count: number) => `${count} ${count === 1 ? 'account' : 'accounts'}`;

/** A backup is an SQLite file whichever database it came from, so it also moves data between the two. */
export async function backUp(environment: Environment, file: string): Promise<void> {
  const { database } = readSettings(environment);
  if (existsSync(file)) throw new OperatorError(`${file} already exists. Give the backup a new name.`);
  if ('file' in database && !existsSync(database.file))
    throw new OperatorError(`There is no database at ${database.file}. Check DATA_DIR.`);

  // An interrupted backup must not look like a finished one.
  const partial = `${file}.partial`;
  rmSync(partial, { force: true });
  const count = await using(database, (source) =>
    using({ file: partial }, (target) => copyDatabase(source, target)),
  );
  renameSync(partial, file);
  console.log(`Backed up ${accounts(count)} to ${file}. The secret key is not in it: keep that too.`);
}

export async function restore(environment: Environment, file: string): Promise<void> {
  const { database, secretKey } = readSettings(environment);
  if (!holdsOurData(file))
    throw new OperatorError(`${file} is missing, or is not a backup of Mortgage Review.`);

  await using({ file }, async (source) => {
    const count = await using(database, (target) => copyDatabase(source, target));
    console.log(`Restored ${accounts(count)}.`);
    const connection = await source.selectFrom('connections').select('consent').limit(1).executeTakeFirst();
    if (connection && !createSecrets(secretKey).unseal(connection.consent))
      console.error(
        'This backup was made under another key. Set SECRET_KEY to it, or users must connect their banks again.',
      );
  });
}
