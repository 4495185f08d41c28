import { setImmediate as letRequestsIn } from 'node:timers/promises';

import { HOUSEHOLD_FIELD_NAMES } from '@mortgage-review/core';
import type { Expression, SqlBool } from 'kysely';

import type { LoanRow, UserRow } from '../../base/database/tables';
import type { Services } from '../../base/services';
import { STATED_COLUMNS } from './loan';

/** Small enough that a request which arrives during one hardly notices. */
const BATCH = 50;

const USER_COLUMNS = [
  'id',
  'email',
  'createdAt',
  ...HOUSEHOLD_FIELD_NAMES,
  'baseline',
  'dismissals',
  'notifyFixedAdvice',
  'notifyRateChange',
] as const;
const LOAN_COLUMNS = ['userId', 'bankCode', ...STATED_COLUMNS] as const;

export interface ScannedHousehold {
  user: Pick<UserRow, (typeof USER_COLUMNS)[number]>;
  loans: Pick<LoanRow, (typeof LOAN_COLUMNS)[number]>[];
}

/** Every household that has loans which `count`, a batch at a time. It ends early when the server stops. */
export async function* scanHouseholds(
  { db, background }: Services,
  count: Expression<SqlBool>,
): AsyncGenerator<ScannedHousehold[]> {
  let after = '';
  while (!background.stopping) {
    const users = await db
      .selectFrom('users')
      .select(USER_COLUMNS)
      .where('id', '>', after)
      .orderBy('id')
      .limit(BATCH)
      .execute();
    const last = users.at(-1);
    if (!last) return;

    const loans = await db
      .selectFrom('loans')
      .select(LOAN_COLUMNS)
      .where('userId', '>', after)
      .where('userId', '<=', last.id)
      .where(count)
      .orderBy('userId')
      .orderBy('position')
      .execute();
    const households = new Map(
      users.map((user): [string, ScannedHousehold] => [user.id, { user, loans: [] }]),
    );
    for (const loan of loans) households.get(loan.userId)?.loans.push(loan);
    await letRequestsIn();
    yield [...households.values()].filter((household) => household.loans.length > 0);

    after = last.id;
    await letRequestsIn();
  }
}
