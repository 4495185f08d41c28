import { sql } from 'kysely';

import { columnsByTable } from './catalog';
import { type Db, TABLE_KEYS, type Tables } from './tables';

const BATCH = 500;

type Row = Record<string, unknown>;

async function copyTable(from: Db, to: Db, table: string, key: string[]): Promise<void> {
  const columns = sql.join(key.map((column) => sql.ref(column)));
  let last: Row | undefined;
  do {
    const after = last ? sql`(${columns}) > (${sql.join(key.map((column) => last?.[column]))})` : sql`true`;
    const { rows } =
      await sql<Row>`select * from ${sql.table(table)} where ${after} order by ${columns} limit ${BATCH}`.execute(
        from,
      );
    if (rows.length > 0)
      await to
        .insertInto(table as keyof Tables)
        .values(rows)
        .execute();
    last = rows.at(-1);
  } while (last);
}

async function countUsers(db: Db): Promise<number> {
  const { users } = await db
    .selectFrom('users')
    .select(db.fn.countAll<number>().as('users'))
    .executeTakeFirstOrThrow();
  return users;
}

/** A revocation outlives its account. */
export const holdsData = async (db: Db): Promise<boolean> =>
  (await countUsers(db)) > 0 ||
  (await db.selectFrom('revocations').select('id').limit(1).executeTakeFirst()) !== undefined;

/**
 * Copies one moment of `source` into `target`, all or nothing. Both have the same format, and `target` no accounts.
 * Gives the number of accounts.
 */
export async function copyDatabase(source: Db, target: Db): Promise<number> {
  const present = await columnsByTable(target);
  const tables = Object.entries(TABLE_KEYS).filter(([table]) => present.has(table));
  return source
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((from) =>
      target.transaction().execute(async (to) => {
        if (await holdsData(to))
          throw new Error('the database already has accounts. Restore into a new DATA_DIR or a new database');
        for (const [table, key] of tables) {
          await to.deleteFrom(table as keyof Tables).execute();
          await copyTable(from, to, table, key);
        }
        return countUsers(to);
      }),
    );
}
