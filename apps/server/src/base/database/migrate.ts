import { Migrator, sql } from 'kysely';

import { OperatorError } from '../support/operator-error';
import { columnsByTable } from './catalog';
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

const NEWER_RELEASE = 'it was written by a newer release, so upgrade Mortgage Review';

/** Brings the database to `format`, which is this release's unless given. */
export async function migrate(
  db: Db,
  { schema, format }: { schema?: string; format?: string } = {},
): Promise<void> {
  const migrator = new Migrator({
    db,
    migrationTableSchema: schema,
    provider: { getMigrations: async () => MIGRATIONS },
  });
  const { error } = await (format ? migrator.migrateTo(format) : migrator.migrateToLatest());
  if (error instanceof Error && error.message.startsWith('corrupted migrations'))
    throw new OperatorError(NEWER_RELEASE);
  if (error) throw error;
}

/** Looks without writing. Null for a database that is not ours. */
export async function formatOf(db: Db): Promise<string | null> {
  if (!(await columnsByTable(db)).has('kysely_migration')) return null;
  const { rows } = await sql<{ name: string }>`select name from kysely_migration order by name`.execute(db);
  const names = rows.map(({ name }) => name);
  if (!names.some((name) => name in MIGRATIONS)) return null;
  if (!names.every((name) => name in MIGRATIONS)) throw new OperatorError(NEWER_RELEASE);
  return names.at(-1) ?? null;
}
