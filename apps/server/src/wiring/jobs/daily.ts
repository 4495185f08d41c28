import { rebuildBenchmarks } from '../../features/peers/rebuild';
import { checkHouseholds } from '../../features/score/daily-check';
import type { Services } from '../../base/services';
import { claim, LEASE, workThroughDue } from '../../base/jobs/claim';
import { type Job, nextTime } from '../../base/jobs/nightly';

/** The scores are checked against the new benchmarks, so these run as one job. */
export async function rebuildAndCheck(services: Services): Promise<void> {
  await rebuildBenchmarks(services);
  await checkHouseholds(services);
}

// Both leave the row alone if it has been asked for anew meanwhile.
const RUNNERS = {
  async daily(services: Services, job: Job) {
    const { db, now, background } = services;
    const keepClaim = setInterval(
      () => background.run('Keeping the daily job', claim(services, 'jobs', job)),
      LEASE / 3,
    );
    const nextMorning = nextTime('daily', now());
    await rebuildAndCheck(services).finally(() => clearInterval(keepClaim));
    const dueAt = background.stopping ? now() : nextMorning;
    await db
      .updateTable('jobs')
      .set({ dueAt })
      .where('id', '=', job.id)
      .where('dueAt', '=', job.dueAt)
      .execute();
  },

  async erase({ db, eraseDeleted }: Services, job: Job) {
    await eraseDeleted({ thorough: true });
    await db.deleteFrom('jobs').where('id', '=', job.id).where('dueAt', '=', job.dueAt).execute();
  },
};

export const runDailyJobs = (services: Services): Promise<void> =>
  workThroughDue(services, 'jobs', (job) => RUNNERS[job.id](services, job));
