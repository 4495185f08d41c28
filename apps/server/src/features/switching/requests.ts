import { randomUUID } from 'node:crypto';

import {
  balanceOf,
  formatKronor,
  formatMonth,
  formatRate,
  isEstimated,
  isOpenStatus,
  matchKey,
  NEXT_SWITCH_STEPS,
  type Offer,
  OPEN_SWITCH_STATUSES,
  PAGE_SIZE,
  type Part,
  partsToMove,
  SWITCH_REQUEST_DAYS,
  switchOffers,
  type SwitchProgress,
  type SwitchRequest,
} from '@mortgage-review/core';

import { withUserLocked } from '../users/queries';
import { nextPosition } from '../../base/database/lists';
import { type Db, flag, type LoanRow, type SwitchRequestRow } from '../../base/database/tables';
import { found } from '../../base/http/refusals';
import { partOf, partsOf } from '../loans/loan';
import { openLoans } from '../loans/queries';
import { queueTeamMail } from '../../base/mail/outbox';
import type { Services } from '../../base/services';
import { DAY, isoTime } from '../../base/support/time';
import { switchRefusal } from './refusals';

const EXPIRES_UNTOUCHED = SWITCH_REQUEST_DAYS * DAY;

/** Expiry is worked out on reading, so it is never late. */
const present = (row: SwitchRequestRow, now: number): SwitchRequest => ({
  id: row.id,
  targetLender: row.targetLender,
  offeredRate: row.offeredRate,
  rateDate: row.rateDate,
  status: isOpenStatus(row.status) && now >= row.touchedAt + EXPIRES_UNTOUCHED ? 'expired' : row.status,
  mailedToTeam: row.mailedToTeam === 1,
  createdAt: isoTime(row.createdAt),
});

const requestsOf = (db: Db, userId: string) =>
  db.selectFrom('switch_requests').selectAll().where('userId', '=', userId);

export async function listRequests({ db, now }: Services, userId: string): Promise<SwitchRequest[]> {
  const rows = await requestsOf(db, userId).orderBy('position', 'desc').limit(PAGE_SIZE).execute();
  return rows.map((row) => present(row, now()));
}

function mailText(offer: Offer, parts: Part[], loans: LoanRow[]): string {
  const moved = partsToMove(parts, offer.lender);
  return [
    `Asks for an offer from ${offer.lender}.`,
    `Published average: ${formatRate(offer.rate, 'en')} (${formatMonth(offer.date, 'en')})`,
    `Debt to move: ${formatKronor(balanceOf(moved))}`,
    `Estimated saving: ${formatKronor(offer.savingPerYear)} a year before tax relief`,
    ...(moved.some(isEstimated) ? ['The saving rests on an estimated rate.'] : []),
    ...(loans.some((loan) => loan.sample && partOf(loan, moved))
      ? ['These figures include sample loans.']
      : []),
  ].join('\n');
}

export const requestOffer = (services: Services, userId: string, lender: string): Promise<SwitchRequest> =>
  withUserLocked(services.db, userId, async (trx, user) => {
    const now = services.now();
    const isTarget = (name: string) => matchKey(name) === matchKey(lender);
    const unanswered = await requestsOf(trx, userId).where('status', 'in', OPEN_SWITCH_STATUSES).execute();
    if (unanswered.some((row) => isTarget(row.targetLender) && isOpenStatus(present(row, now).status)))
      throw switchRefusal('request_open');

    const loans = await openLoans(services, trx, userId);
    const marketDay = services.rates.at(now);
    const parts = partsOf(loans, marketDay);
    const offer = switchOffers(parts, marketDay.averages).find((offered) => isTarget(offered.lender));
    if (!offer) throw switchRefusal('no_offer', 'targetLender');

    const mailed = await queueTeamMail(
      services,
      trx,
      user,
      `Switch request: ${offer.lender}`,
      mailText(offer, parts, loans),
    );
    const row = await trx
      .insertInto('switch_requests')
      .values({
        id: randomUUID(),
        userId,
        position: nextPosition('switch_requests', userId),
        targetLender: offer.lender,
        offeredRate: offer.rate,
        rateDate: offer.date,
        status: 'sent',
        mailedToTeam: flag(mailed),
        createdAt: now,
        touchedAt: now,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    return present(row, now);
  });

export const recordProgress = (
  { db, now }: Services,
  userId: string,
  id: string,
  { status }: SwitchProgress,
): Promise<SwitchRequest> =>
  withUserLocked(db, userId, async (trx) => {
    const request = present(
      found(await requestsOf(trx, userId).where('id', '=', id).executeTakeFirst()),
      now(),
    );
    if (request.status === status) return request;
    if (!isOpenStatus(request.status)) throw switchRefusal('request_closed');
    if (!NEXT_SWITCH_STEPS[request.status].includes(status)) throw switchRefusal('offer_not_received');
    await trx
      .updateTable('switch_requests')
      .set({ status, touchedAt: now() })
      .where('userId', '=', userId)
      .where('id', '=', id)
      .execute();
    return { ...request, status };
  });
