import { setTimeout as sleep } from 'node:timers/promises';

import { Cron } from 'croner';

import { endOverdueSignings } from '../../features/bank/connections/follow-signing';
import { revokeDue } from '../../features/bank/connections/revocations';
import { mailUnreadAlerts } from '../../features/inbox/mail';
import { sendDueMail } from '../../base/mail/outbox';
import type { Services } from '../../base/services';
import { SECOND } from '../../base/support/time';
import { syncDue } from '../../features/bank/sync/sync';
import { removeExpired } from './clean-up';
import { runDailyJobs } from './daily';

/** Each looks in the database for what is due, so any server may run any of them at any time. */
const JOBS = {
  'The daily job': runDailyJobs,
  'The signing job': endOverdueSignings,
  'The sync job': syncDue,
  'The revocation job': revokeDue,
  'The unread alerts job': mailUnreadAlerts,
  'The mail job': sendDueMail,
  'The clean-up': removeExpired,
};

/** So that an outage does not flood the log. */
const REST_AFTER_FAILURE = 5 * SECOND;

/** Runs once whatever is due. */
export async function runDueJobs(services: Services): Promise<void> {
  for (const [name, job] of Object.entries(JOBS)) await services.background.run(name, job(services));
}

/** Runs each job on its own, so that a slow bank delays no mail. Returns the way to stop. */
export function startScheduler(services: Services): () => void {
  const timers = Object.entries(JOBS).map(
    ([name, job]) =>
      new Cron('* * * * * *', { protect: true }, async () => {
        const succeeded = await services.background.run(
          name,
          job(services).then(() => true),
        );
        if (!succeeded) await sleep(REST_AFTER_FAILURE);
      }),
  );
  // On the hour, so that servers which share a file change rates together.
  timers.push(new Cron('0 * * * *', () => services.rates.reread()));
  return () => timers.forEach((timer) => timer.stop());
}
