import { randomUUID } from 'node:crypto';

import type { Household } from '@mortgage-review/core';
import { sql } from 'kysely';

import type { Db, UserRow } from '../../base/database/tables';
import { transactionInTurn } from '../../base/database/turns';
import { refusal, Refused } from '../../base/http/refusals';

export const newUser = (email: string, createdAt: number): UserRow => ({
  id: randomUUID(),
  email,
  createdAt,
  riskTolerance: 'medium',
  propertyValue: null,
  monthlyIncome: null,
  pushToken: null,
  notifyRateChange: 1,
  notifyFixedAdvice: 1,
  dismissals: '{}',
  recordedPoints: null,
});

export const householdOf = ({ propertyValue, monthlyIncome, riskTolerance }: Household): Household => ({
  propertyValue,
  monthlyIncome,
  riskTolerance,
});

export async function findOrCreateUser(trx: Db, email: string, now: number): Promise<string> {
  const { id } = await trx
    .insertInto('users')
    .values(newUser(email, now))
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** The account can be deleted while one of its requests is under way. */
const accountGone = () => refusal('signed_out');

/** For a job, an account that has just been deleted only means less to do. */
export function unlessAccountGone(error: unknown): void {
  if (!(error instanceof Refused && error.code === 'signed_out')) throw error;
}

export const readUser = (db: Db, userId: string): Promise<UserRow> =>
  db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow(accountGone);

export const updateUser = (trx: Db, userId: string, change: Partial<UserRow>) =>
  trx.updateTable('users').set(change).where('id', '=', userId).execute();

/** Every write to a user's data runs in here, so that they take turns, also across servers. */
export const withUserLocked = <Result>(
  db: Db,
  userId: string,
  work: (trx: Db, user: UserRow) => Promise<Result>,
): Promise<Result> =>
  transactionInTurn(db, userId, async (trx) => {
    // An update that changes nothing is the lock that both databases know.
    const user = await trx
      .updateTable('users')
      .set({ createdAt: sql.ref('createdAt') })
      .where('id', '=', userId)
      .returningAll()
      .executeTakeFirstOrThrow(accountGone);
    return work(trx, user);
  });
