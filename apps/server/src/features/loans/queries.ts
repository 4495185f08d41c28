import { PAGE_SIZE, stockholmDay } from '@mortgage-review/core';
import { sql } from 'kysely';

import { nextPosition } from '../../base/database/lists';
import type { Db, LoanRow } from '../../base/database/tables';
import type { Services } from '../../base/services';
import type { Settings } from '../../base/settings/settings';

/** The loans that a user sees and is scored on. A public server leaves samples out. */
export const countsInScore = ({ publicUrl }: Settings) =>
  publicUrl ? sql<boolean>`loans.state = 'open' and loans.sample = 0` : sql<boolean>`loans.state = 'open'`;

const loansOf = (db: Db, userId: string) =>
  db.selectFrom('loans').selectAll().where('userId', '=', userId).orderBy('position');

export const openLoans = ({ settings }: Services, db: Db, userId: string): Promise<LoanRow[]> =>
  loansOf(db, userId).where(countsInScore(settings)).execute();

/** The loans that would be open with no samples. */
export const ownLoans = (db: Db, userId: string): Promise<LoanRow[]> =>
  loansOf(db, userId).where('sample', '=', 0).where('state', 'in', ['open', 'set-aside']).execute();

export const recordRate = (trx: Db, loanId: string, rate: number, observedAt: number) =>
  trx
    .insertInto('rate_history')
    .values({
      loanId,
      rate,
      observedAt,
      position: sql`(select coalesce(max(position), 0) + 1 from rate_history where "loanId" = ${loanId})`,
    })
    .execute();

/** Newest first. */
export const rateHistory = (db: Db, loanId: string, limit = PAGE_SIZE) =>
  db
    .selectFrom('rate_history')
    .select(['rate', 'observedAt', 'position'])
    .where('loanId', '=', loanId)
    .orderBy('position', 'desc')
    .limit(limit)
    .execute();

/** A second rate on one day corrects the first. */
export async function recordTypedRate(trx: Db, loanId: string, rate: number, now: number): Promise<void> {
  const [newest, earlier] = await rateHistory(trx, loanId, 2);
  const corrects = newest && stockholmDay(newest.observedAt) === stockholmDay(now);
  if (corrects)
    await trx
      .deleteFrom('rate_history')
      .where('loanId', '=', loanId)
      .where('position', '=', newest.position)
      .execute();
  if ((corrects ? earlier : newest)?.rate !== rate) await recordRate(trx, loanId, rate, now);
}

/** Its rate starts its history. Undefined when the id is taken. */
export async function insertLoan(trx: Db, loan: Omit<LoanRow, 'position'>): Promise<LoanRow | undefined> {
  const stored = await trx
    .insertInto('loans')
    .values({ ...loan, position: nextPosition('loans', loan.userId) })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (stored) await recordRate(trx, loan.id, loan.rate, loan.updatedAt);
  return stored;
}

const isStatementDate = (column: string) => column === 'balanceDate' || column === 'rateDate';

/** Writes only what differs. `updatedAt` tells of a real change, which stating the same figures again is not. */
export async function updateLoan(
  trx: Db,
  loan: LoanRow,
  change: Partial<LoanRow>,
  now: number,
): Promise<LoanRow> {
  const differing = Object.entries(change).filter(
    ([column, value]) => loan[column as keyof LoanRow] !== value,
  );
  if (differing.length === 0) return loan;
  const updatedAt = differing.every(([column]) => isStatementDate(column)) ? loan.updatedAt : now;
  await trx
    .updateTable('loans')
    .set({ ...Object.fromEntries(differing), updatedAt })
    .where('id', '=', loan.id)
    .execute();
  return { ...loan, ...change, updatedAt };
}

export const removeLoan = (trx: Db, id: string) => trx.deleteFrom('loans').where('id', '=', id).execute();
