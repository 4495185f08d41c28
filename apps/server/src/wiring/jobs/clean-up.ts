import { sql } from 'kysely';

import type { Services } from '../../base/services';
import { DAY } from '../../base/support/time';

/** Each table's key, and how long a row stays after it has expired. */
const EXPIRING = [
  { table: 'sessions', key: 'tokenHash', keep: 0 },
  { table: 'sign_in_codes', key: 'addressDigest', keep: 0 },
  { table: 'sign_in_counters', key: 'key', keep: 0 },
  { table: 'signings', key: 'id', keep: 7 * DAY },
] as const;

const BATCH = 100;

/** A little at a time, and often. Deleting twice does no harm, so it needs no claim. */
export async function removeExpired({ db, now }: Services): Promise<void> {
  for (const { table, key, keep } of EXPIRING) {
    const hasExpired = sql<boolean>`"expiresAt" <= ${now() - keep}`;
    const rows = await db
      .selectFrom(table)
      .select(sql.ref<string>(key).as('key'))
      .where(hasExpired)
      .limit(BATCH)
      .execute();
    const keys = rows.map((row) => row.key);
    if (keys.length > 0)
      await db.deleteFrom(table).where(sql.ref(key), 'in', keys).where(hasExpired).execute();
  }
}
