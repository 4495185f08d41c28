import { Migrator } from 'kysely';

import { OperatorError } from '../support/operator-error';
import * as firstRelease from './migrations/0001-first-release';
import type { Db } from './tables';

/** The last name is the database's format version. A released migration is never edited: add another. */
const MIGRATIONS = { '0001-first-release': firstRelease };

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
