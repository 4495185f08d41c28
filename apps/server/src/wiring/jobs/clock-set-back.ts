import type { Queue } from '../../base/jobs/claim';
import type { Services } from '../../base/services';
import { DAY, HOUR, MINUTE } from '../../base/support/time';

/** How far ahead each queue ever plans, with room for another server's clock to differ a little. */
const FURTHEST_DUE: Record<Queue, number> = {
  jobs: DAY + 2 * HOUR,
  connections: DAY + 5 * MINUTE,
  outbox: HOUR + 5 * MINUTE,
  revocations: HOUR + 5 * MINUTE,
  signings: 15 * MINUTE,
};

const FURTHEST_EXPIRY = { sign_in_codes: 15 * MINUTE, sign_in_counters: DAY + 5 * MINUTE } as const;

const entriesOf = Object.entries as <Key extends string>(table: Record<Key, number>) => [Key, number][];

/**
 * What was planned while the clock ran ahead falls due now. Sessions are left alone: if it is the present time that
 * is wrong, shortening them would sign everyone out.
 */
export async function replanAfterClockSetBack({ db, now: read, clockWatch }: Services): Promise<void> {
  const now = read();
  const { timesSetBack } = clockWatch;
  if (timesSetBack === clockWatch.timesHandled) return;

  await db
    .updateTable('signings')
    .set({ askedAt: 0, expiresAt: now })
    .where('expiresAt', '>', now + FURTHEST_DUE.signings)
    .execute();
  for (const [queue, furthest] of entriesOf(FURTHEST_DUE))
    await db
      .updateTable(queue)
      .set({ dueAt: now })
      .where('dueAt', '>', now + furthest)
      .execute();
  await db
    .updateTable('notifications')
    .set({ mailDueAt: now })
    .where('mailDueAt', '>', now + DAY + 5 * MINUTE)
    .execute();
  for (const [table, furthest] of entriesOf(FURTHEST_EXPIRY))
    await db
      .deleteFrom(table)
      .where('expiresAt', '>', now + furthest)
      .execute();
  clockWatch.timesHandled = timesSetBack;
}
