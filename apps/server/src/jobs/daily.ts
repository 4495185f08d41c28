import { Cron } from 'croner';

import { rebuildBenchmarks } from '../peers/rebuild';
import { checkHouseholds } from '../score/daily-check';
import type { Services } from '../services';
import { claim, LEASE, workThroughDue } from './claim';

const EARLY_MORNING = new Cron('0 5 * * *', { timezone: 'Europe/Stockholm' });

/** The scores are checked against the new benchmarks, so these run as one job. */
export async function rebuildAndCheck(services: Services): Promise<void> {
  await rebuildBenchmarks(services);
  await checkHouseholds(services);
}

/** Makes the daily job due now. */
export async function requestDailyJob({ db, now }: Services): Promise<void> {
  const dueAt = now();
  await db
    .insertInto('jobs')
    .values({ id: 'daily', dueAt })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ dueAt }))
    .execute();
}

export const runDailyJob = (services: Services): Promise<void> =>
  workThroughDue(services, 'jobs', async (job) => {
    const { db, now, background } = services;
    const keepClaim = setInterval(
      () => background.run('Keeping the daily job', claim(services, 'jobs', job)),
      LEASE / 3,
    );
    const nextMorning = Number(EARLY_MORNING.nextRun(new Date(now())));
    await rebuildAndCheck(services).finally(() => clearInterval(keepClaim));
    // In case a crash or a running backup kept a deletion from doing so.
    await services.eraseDeleted();
    const dueAt = background.stopping ? now() : nextMorning;
    await db
      .updateTable('jobs')
      .set({ dueAt })
      .where('id', '=', job.id)
      .where('dueAt', '=', job.dueAt)
      .execute();
  });
