import type { Tables } from '../database/tables';
import type { Services } from '../services';
import { HOUR, MINUTE, SECOND } from '../support/time';

interface Due {
  id: string;
  dueAt: number | null;
}

export type Queue = { [Name in keyof Tables]: Tables[Name] extends Due ? Name : never }[keyof Tables];

/** Longer than any one exchange with a bank or a mail server. */
export const LEASE = 2 * MINUTE;

const BATCH = 100;

/**
 * Takes a row by moving its due time on, in one update that only one server can win. If that server dies,
 * the row falls due again by itself.
 */
export async function claim({ db, now }: Services, queue: Queue, row: Due): Promise<boolean> {
  const dueAt = now() + LEASE;
  const { numUpdatedRows } = await db
    .updateTable(queue)
    .set({ dueAt })
    .where('id', '=', row.id)
    .where('dueAt', '=', row.dueAt)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) row.dueAt = dueAt;
  return numUpdatedRows > 0;
}

/** After a failure: the pause doubles each time, up to an hour. */
export async function postpone(
  { db, now }: Services,
  queue: 'outbox' | 'revocations',
  row: { id: string; failures: number },
): Promise<void> {
  const failures = row.failures + 1;
  const dueAt = now() + Math.min(HOUR, SECOND * 2 ** failures);
  await db.updateTable(queue).set({ failures, dueAt }).where('id', '=', row.id).execute();
}

/** Claims and handles the rows that are due, `workers` at a time. `handle` deletes its row or sets its next due time. */
export async function workThroughDue<Name extends Queue>(
  services: Services,
  queue: Name,
  handle: (row: Tables[Name]) => Promise<unknown>,
  workers = 4,
): Promise<void> {
  const { db, now, background } = services;
  const dueRows = db
    .selectFrom(queue as Queue)
    .selectAll()
    .where('dueAt', '<=', now())
    .orderBy('dueAt')
    .limit(BATCH);

  async function work(rows: IterableIterator<Due>) {
    for (const row of rows) {
      if (background.stopping) return;
      if (await background.inTurn(() => claim(services, queue, row)))
        await background.run(`A job in ${queue}`, handle(row as Tables[Name]));
    }
  }

  while (!background.stopping) {
    const rows = await dueRows.execute();
    const shared = rows.values();
    await Promise.all(Array.from({ length: Math.min(workers, rows.length) }, () => work(shared)));
    if (rows.length < BATCH) return;
  }
}
