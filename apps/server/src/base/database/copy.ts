import { sql } from 'kysely';

import { OperatorError } from '../support/operator-error';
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

/** Copies one moment of `source` into the empty `target`, all or nothing. Gives the number of accounts. */
export const copyDatabase = (source: Db, target: Db): Promise<number> =>
  source
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((from) =>
      target.transaction().execute(async (to) => {
        if ((await countUsers(to)) > 0)
          throw new OperatorError(
            'The database already has accounts. Restore into a new DATA_DIR or an empty database.',
          );
        await to.deleteFrom('sign_in_codes').execute();
        await to.deleteFrom('sign_in_counters').execute();
        for (const [table, key] of Object.entries(TABLE_KEYS)) await copyTable(from, to, table, key);
        return countUsers(to);
      }),
    );
