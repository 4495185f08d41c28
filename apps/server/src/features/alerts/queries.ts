import { randomUUID } from 'node:crypto';

import { PAGE_SIZE } from '@mortgage-review/core';

import { nextPosition, olderThan } from '../../base/database/lists';
import type { Db } from '../../base/database/tables';
import { DAY } from '../../base/support/time';
import { type Alert, dayOf } from './alert';

const MAILED_IF_UNREAD_FOR = DAY;

export const addAlert = (trx: Db, userId: string, alert: Alert, sentAt: number) =>
  trx
    .insertInto('notifications')
    .values({
      id: randomUUID(),
      userId,
      position: nextPosition('notifications', userId),
      type: alert.type,
      loanId: 'loanId' in alert ? alert.loanId : null,
      day: dayOf(alert),
      facts: JSON.stringify(alert),
      sentAt,
      read: 0,
      mailDueAt: sentAt + MAILED_IF_UNREAD_FOR,
    })
    .execute();

/** Newest first. `loanId` is null once the loan is gone, so that no alert leads nowhere. */
export const listAlerts = (db: Db, userId: string, before: string | undefined) =>
  db
    .selectFrom('notifications')
    .leftJoin('loans', (join) =>
      join
        .onRef('loans.id', '=', 'notifications.loanId')
        .onRef('loans.userId', '=', 'notifications.userId')
        .on('loans.state', '=', 'open'),
    )
    .select(['notifications.id', 'type', 'loans.id as loanId', 'facts', 'sentAt', 'read'])
    .where('notifications.userId', '=', userId)
    .where(olderThan('notifications', userId, before))
    .orderBy('notifications.position', 'desc')
    .limit(PAGE_SIZE)
    .execute();

export async function markRead(db: Db, userId: string, ids: string[]): Promise<void> {
  if (ids.length > 0)
    await db
      .updateTable('notifications')
      .set({ read: 1, mailDueAt: null })
      .where('userId', '=', userId)
      .where('id', 'in', ids)
      .execute();
}
