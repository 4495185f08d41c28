import { randomUUID } from 'node:crypto';

import type { Db, MailRow, UserRow } from '../database/tables';
import { claim, postpone, workThroughDue } from '../jobs/claim';
import type { Services } from '../services';
import { DAY } from '../support/time';
import type { Mail } from './mailer';

/** Called in the transaction of the mail's cause, so that both are stored or neither. */
export async function queueMail(
  { now, secrets }: Services,
  trx: Db,
  { owner, lifetime, ...mail }: Mail & { owner: string; lifetime: number },
): Promise<MailRow> {
  const dueAt = now();
  const row = {
    id: randomUUID(),
    owner,
    message: secrets.seal(mail),
    failures: 0,
    dueAt,
    expiresAt: dueAt + lifetime,
  };
  await trx.insertInto('outbox').values(row).execute();
  return row;
}

/** Whether there is a team to mail. */
export async function queueTeamMail(
  services: Services,
  trx: Db,
  from: UserRow,
  subject: string,
  text: string,
): Promise<boolean> {
  const to = services.settings.mail?.team;
  if (!to) return false;
  const mail = { to, replyTo: from.email, subject, text: `From ${from.email}\n\n${text}` };
  await queueMail(services, trx, { ...mail, owner: from.id, lifetime: 30 * DAY });
  return true;
}

export const withdrawMail = (trx: Db, owner: string) =>
  trx.deleteFrom('outbox').where('owner', '=', owner).execute();

async function send(services: Services, row: MailRow): Promise<'sent' | 'failed'> {
  const { db, now, log, secrets, mailer } = services;
  const mail = secrets.unseal<Mail>(row.message);
  try {
    if (mail && now() < row.expiresAt) await mailer?.(mail);
  } catch (error) {
    log.failure('Sending mail', error);
    await postpone(services, 'outbox', row);
    return 'failed';
  }
  await db.deleteFrom('outbox').where('id', '=', row.id).execute();
  return 'sent';
}

/** Sends one queued mail without waiting for the job. Undefined if the job got there first. */
export const sendAtOnce = async (services: Services, row: MailRow) =>
  (await claim(services, 'outbox', row)) ? send(services, row) : undefined;

export async function sendDueMail(services: Services): Promise<void> {
  if (services.mailer) await workThroughDue(services, 'outbox', (row) => send(services, row));
}
