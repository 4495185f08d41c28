import { sql } from 'kysely';

import { nextPosition, PAGE_SIZE } from '../../base/database/lists';
import type { Db, LoanRow } from '../../base/database/tables';
import type { Services } from '../../base/services';
import type { Settings } from '../../base/settings/settings';

/** The loans that a user sees and is scored on. A public server leaves samples out. */
export const countsInScore = ({ publicUrl }: Settings) =>
  publicUrl ? sql<boolean>`loans.state = 'open' and loans.sample = 0` : sql<boolean>`loans.state = 'open'`;

export const openLoans = ({ settings }: Services, db: Db, userId: string): Promise<LoanRow[]> =>
  db
    .selectFrom('loans')
    .selectAll()
    .where('userId', '=', userId)
    .where(countsInScore(settings))
    .orderBy('position')
    .execute();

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
    .select(['rate', 'observedAt'])
    .where('loanId', '=', loanId)
    .orderBy('position', 'desc')
    .limit(limit)
    .execute();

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

/** Writes only if something differs, so that `updatedAt` tells of a real change. */
export async function updateLoan(
  trx: Db,
  loan: LoanRow,
  change: Partial<LoanRow>,
  updatedAt: number,
): Promise<LoanRow> {
  if (Object.entries(change).every(([column, value]) => loan[column as keyof LoanRow] === value)) return loan;
  await trx
    .updateTable('loans')
    .set({ ...change, updatedAt })
    .where('id', '=', loan.id)
    .execute();
  return { ...loan, ...change, updatedAt };
}

export const removeLoan = (trx: Db, id: string) => trx.deleteFrom('loans').where('id', '=', id).execute();
