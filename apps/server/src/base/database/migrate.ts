import { Migrator } from 'kysely';

import { OperatorError } from '../support/operator-error';
import * as firstRelease from './migrations/0001-first-release';
import * as keysAndSignIn from './migrations/0002-keys-and-sign-in';
import * as loansOverTime from './migrations/0003-loans-over-time';
import * as bankAnswers from './migrations/0004-bank-answers';
import type { Db } from './tables';

/** The last name is the database's format version. A released migration is never edited: add another. */
export const MIGRATIONS = {
  '0001-first-release': firstRelease,
  '0002-keys-and-sign-in': keysAndSignIn,
  '0003-loans-over-time': loansOverTime,
  '0004-bank-answers': bankAnswers,
};

export async function migrate(db: Db, migrationTableSchema?: string): Promise<void> {
  const migrator = new Migrator({
    db,
    migrationTableSchema,
    provider: { getMigrations: async () => MIGRATIONS },
  });
  const { error } = await migrator.migrateToLatest();
  if (error instanceof Error && error.message.startsWith('corrupted migrations'))
    throw new OperatorError('it was written by a newer release, so upgrade Mortgage Review');
  if (error) throw error;
}
