import { setTimeout as sleep } from 'node:timers/promises';

import { endOverdueSignings } from '../../features/bank/connections/follow-signing';
import { revokeDue } from '../../features/bank/connections/revocations';
import { mailUnreadAlerts } from '../../features/inbox/mail';
import { sendDueMail } from '../../base/mail/outbox';
import type { Services } from '../../base/services';
import { SECOND } from '../../base/support/time';
import { syncDue } from '../../features/bank/sync/sync';
import { removeExpired } from './clean-up';
import { replanAfterClockSetBack } from './clock-set-back';
import { runDailyJobs } from './daily';

/** Each looks in the database for what is due, so any server may run any of them at any time. */
const JOBS = {
  'The clock check': replanAfterClockSetBack,
  'The daily job': runDailyJobs,
  'The signing job': endOverdueSignings,
  'The sync job': syncDue,
  'The revocation job': revokeDue,
  'The unread alerts job': mailUnreadAlerts,
  'The mail job': sendDueMail,
  'The clean-up': removeExpired,
  Erasing: ({ finishErasing }: Services) => finishErasing(),
};

const REST = SECOND;
/** So that an outage does not flood the log. */
const REST_AFTER_FAILURE = 5 * SECOND;

/** Runs once whatever is due. */
export async function runDueJobs(services: Services): Promise<void> {
  for (const [name, job] of Object.entries(JOBS)) await services.background.run(name, job(services));
}

/**
 * Runs each job on its own, so that a slow bank delays no mail. It rests by a timer, which a jump of the clock does
 * not move. Returns the way to stop.
 */
export function startScheduler(services: Services): () => void {
  let isStopped = false;
  async function repeat(name: string, job: (services: Services) => Promise<void>) {
    for (let rest = REST; ;) {
      await sleep(rest, undefined, { ref: false });
      if (isStopped) return;
      const succeeded = await services.background.run(
        name,
        job(services).then(() => true),
      );
      rest = succeeded ? REST : REST_AFTER_FAILURE;
    }
  }
  for (const [name, job] of Object.entries(JOBS)) void repeat(name, job);
  void repeat('Reading the rates', async ({ rates }) => rates.keepCurrent());
  return () => void (isStopped = true);
}
