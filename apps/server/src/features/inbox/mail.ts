import type { Db, UserRow } from '../../base/database/tables';
import { queueMail } from '../../base/mail/outbox';
import type { Services } from '../../base/services';
import { DAY } from '../../base/support/time';
import { unlessAccountGone, updateUser, withUserLocked } from '../users/queries';
import { alertsLink, stopLink } from './links';
import { wordMail } from './mail-wording';

const BETWEEN_MAILS = DAY;
const WORTH_SENDING_FOR = 7 * DAY;
const BATCH = 100;

async function mailDueAlerts(services: Services, trx: Db, user: UserRow): Promise<void> {
  const now = services.now();
  const isWanted = services.mailer && user.notifyByMail;
  // A time that lies ahead is from a clock that has since been put right.
  const nextAllowed = user.mailedAt !== null && user.mailedAt <= now ? user.mailedAt + BETWEEN_MAILS : now;
  const waits = isWanted && nextAllowed > now;
  const due = await trx
    .updateTable('notifications')
    .set({ mailDueAt: waits ? nextAllowed : null })
    .where('userId', '=', user.id)
    .where('mailDueAt', '<=', now)
    .returning('type')
    .execute();
  if (!isWanted || waits || due.length === 0) return;

  const links = { alerts: alertsLink(services), stop: stopLink(services, user.id) };
  await queueMail(services, trx, {
    to: user.email,
    ...wordMail(due.map(({ type }) => type).sort(), links, user.language),
    headers: { 'List-Unsubscribe': `<${links.stop}>`, 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' },
    owner: user.id,
    lifetime: WORTH_SENDING_FOR,
  });
  await updateUser(trx, user.id, { mailedAt: now });
}

/** The user's lock is the claim, so any server may run this at any time. */
export async function mailUnreadAlerts(services: Services): Promise<void> {
  const { db, now, background } = services;
  while (!background.stopping) {
    const due = await db
      .selectFrom('notifications')
      .select('userId')
      .where('mailDueAt', '<=', now())
      .orderBy('mailDueAt')
      .limit(BATCH)
      .execute();
    for (const userId of new Set(due.map((alert) => alert.userId)))
      await background
        .inTurn(() => withUserLocked(db, userId, (trx, user) => mailDueAlerts(services, trx, user)))
        .catch(unlessAccountGone);
    if (due.length < BATCH) return;
  }
}
