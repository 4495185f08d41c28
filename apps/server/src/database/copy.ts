import { sql } from 'kysely';

import { OperatorError } from '../support/operator-error';
import type { Db, Tables } from './tables';

/** Each table's key, with a table after those that it refers to. The rest are rebuilt at start. */
const KEYS: Record<Exclude<keyof Tables, 'benchmarks' | 'benchmark_members' | 'jobs'>, string[]> = {
  users: ['id'],
  sessions: ['tokenHash'],
  sign_in_codes: ['addressDigest'],
  sign_in_counters: ['key'],
  signings: ['id'],
  connections: ['id'],
  revocations: ['id'],
  loans: ['id'],
  rate_history: ['loanId', 'position'],
  score_snapshots: ['userId', 'position'],
  notifications: ['userId', 'position'],
  switch_requests: ['userId', 'position'],
  feedback: ['id'],
  outbox: ['id'],
};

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
        for (const [table, key] of Object.entries(KEYS)) await copyTable(from, to, table, key);
        return countUsers(to);
      }),
    );
