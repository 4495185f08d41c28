import { Cron } from 'croner';

import type { Db, Tables } from '../database/tables';
import { rebuildBenchmarks } from '../peers/rebuild';
import { checkHouseholds } from '../score/daily-check';
import type { Services } from '../services';
import { claim, LEASE, workThroughDue } from './claim';

type Job = Tables['jobs'];

const timezone = 'Europe/Stockholm';
const TIMES = { erase: new Cron('0 4 * * *', { timezone }), daily: new Cron('0 5 * * *', { timezone }) };

const nextTime = (id: Job['id'], now: number) => Number(TIMES[id].nextRun(new Date(now)));

const setDue = (db: Db, job: Job) =>
  db
    .insertInto('jobs')
    .values(job)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(job))
    .execute();

/** Makes the daily job due now. */
export const requestDailyJob = ({ db, now }: Services) => setDue(db, { id: 'daily', dueAt: now() });

/** Has the database erased thoroughly during the coming night. */
export const requestErasure = ({ now }: Services, trx: Db) =>
  setDue(trx, { id: 'erase', dueAt: nextTime('erase', now()) });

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
