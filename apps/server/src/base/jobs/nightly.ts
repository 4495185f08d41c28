import { Cron } from 'croner';
import type { Db, Tables } from '../database/tables';
import type { Services } from '../services';

export type Job = Tables['jobs'];

const timezone = 'Europe/Stockholm';
const TIMES = { erase: new Cron('0 4 * * *', { timezone }), daily: new Cron('0 5 * * *', { timezone }) };

export const nextTime = (id: Job['id'], now: number) => Number(TIMES[id].nextRun(new Date(now)));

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
