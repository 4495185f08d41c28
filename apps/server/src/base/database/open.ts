import { Kysely } from 'kysely';

import { OperatorError, reasonOf } from '../support/operator-error';
import { currentSchema } from './catalog';
import { type Eraser, NO_ERASER, sqliteEraser } from './erase';
import { migrate } from './migrate';
import { postgresDialect } from './postgres';
import { sqliteDialect } from './sqlite';
import type { Db, Tables } from './tables';

export type DatabaseLocation = { file: string } | { url: string };

export interface Database extends Eraser {
  db: Db;
}

export const nameOf = (location: DatabaseLocation): string =>
  'file' in location ? location.file : 'at DATABASE_URL';

/** Leaves the database in the format that it has. */
export const connect = (location: DatabaseLocation): Db =>
  new Kysely<Tables>({
    dialect: 'file' in location ? sqliteDialect(location.file) : postgresDialect(location.url),
  });

/** Opens the database and brings it to this release's format. */
export async function openDatabase(location: DatabaseLocation): Promise<Database> {
  const isSqlite = 'file' in location;
  let opened: Db | undefined;
  try {
    const db = (opened = connect(location));
    await migrate(db, { schema: isSqlite ? undefined : await currentSchema(db) });
    return { db, ...(isSqlite ? sqliteEraser(db) : NO_ERASER) };
  } catch (error) {
    await opened?.destroy();
    throw new OperatorError(`Cannot open the database ${nameOf(location)}: ${reasonOf(error)}`);
  }
}

export const using = <Result>(db: Db, work: (db: Db) => Promise<Result>): Promise<Result> =>
  work(db).finally(() => db.destroy());
