import { Kysely } from 'kysely';

import { OperatorError, reasonOf } from '../support/operator-error';
import { currentSchema } from './catalog';
import { eraseFromSqlite } from './erase';
import { migrate } from './migrate';
import { postgresDialect } from './postgres';
import { sqliteDialect } from './sqlite';
import type { Db, Tables } from './tables';

export type DatabaseLocation = { file: string } | { url: string };

export interface Database {
  db: Db;
  /** Takes what was just deleted off the disk, as far as the database allows. */
  eraseDeleted(how: { thorough: boolean }): Promise<void>;
}

/** Opens the database and brings it to this release's format. */
export async function openDatabase(location: DatabaseLocation): Promise<Database> {
  const isSqlite = 'file' in location;
  let opened: Db | undefined;
  try {
    const dialect = isSqlite ? sqliteDialect(location.file) : postgresDialect(location.url);
    const db = (opened = new Kysely<Tables>({ dialect }));
    await migrate(db, isSqlite ? undefined : await currentSchema(db));
    return {
      db,
      async eraseDeleted({ thorough }) {
        if (isSqlite) await eraseFromSqlite(db, thorough);
      },
    };
  } catch (error) {
    await opened?.destroy();
    const name = isSqlite ? location.file : 'at DATABASE_URL';
    throw new OperatorError(`Cannot open the database ${name}: ${reasonOf(error)}`);
  }
}
