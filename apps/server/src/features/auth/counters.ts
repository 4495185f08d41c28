import { sql } from 'kysely';

import type { Db } from '../../base/database/tables';
import type { Services } from '../../base/services';
import { DAY, HOUR } from '../../base/support/time';
import { signInRefusal } from './refusals';

/** A stranger's requests are counted against their own network, so that they close nothing for the address's owner. */
const COUNTERS = {
  codesForClient: { most: 200, period: HOUR, refuse: 'too_many_codes' },
  codesForAddressAndNetwork: { most: 5, period: HOUR, refuse: 'too_many_codes' },
  codesForAddress: { most: Infinity, period: HOUR, refuse: 'too_many_codes' },
  wrongForAddressAndNetwork: { most: 20, period: DAY, refuse: 'too_many_wrong_codes' },
  // It takes 50,000 networks to get here. A million tries at a long code are worth one at a short code.
  wrongForAddress: { most: 1_000_000, period: DAY, refuse: 'too_many_wrong_codes' },
} as const;

type Counter = keyof typeof COUNTERS;

/** Counts one more, or refuses. The row stays locked until `trx` ends, so parallel requests count in turn. */
export async function countOne(
  { now, secrets }: Services,
  trx: Db,
  counter: Counter,
  subject: string,
): Promise<number> {
  const { most, period, refuse } = COUNTERS[counter];
  const key = secrets.digest(counter, subject);
  const isOver = sql`sign_in_counters."expiresAt" <= ${now()} or sign_in_counters.count = 0`;
  const { count } = await trx
    .insertInto('sign_in_counters')
    .values({ key, count: 1, expiresAt: now() + period })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        count: sql`case when ${isOver} then 1 else sign_in_counters.count + 1 end`,
        expiresAt: sql`case when ${isOver} then excluded."expiresAt" else sign_in_counters."expiresAt" end`,
      }),
    )
    .returning('count')
    .executeTakeFirstOrThrow();
  if (count > most) throw signInRefusal(refuse);
  return count;
}

export async function uncountOne(
  { secrets }: Services,
  db: Db,
  counter: Counter,
  subject: string,
): Promise<void> {
  await db
    .updateTable('sign_in_counters')
    .set({ count: sql`count - 1` })
    .where('key', '=', secrets.digest(counter, subject))
    .where('count', '>', 0)
    .execute();
}

export async function countOf(
  { now, secrets }: Services,
  db: Db,
  counter: Counter,
  subject: string,
): Promise<number> {
  const row = await db
    .selectFrom('sign_in_counters')
    .select('count')
    .where('key', '=', secrets.digest(counter, subject))
    .where('expiresAt', '>', now())
    .executeTakeFirst();
  return row?.count ?? 0;
}
