import { setImmediate as letRequestsIn } from 'node:timers/promises';

import type { Household, LoanTerms } from '@mortgage-review/core';
import type { Expression, SqlBool } from 'kysely';

import type { UserRow } from '../../base/database/tables';
import type { Services } from '../../base/services';
import { TERM_COLUMNS, termsOf } from './loan';

/** Small enough that a request which arrives during one hardly notices. */
const BATCH = 50;

interface ScannedHousehold {
  user: Household & Pick<UserRow, 'id' | 'recordedPoints' | 'notifyFixedAdvice'>;
  loans: LoanTerms[];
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
      .select([
        'id',
        'propertyValue',
        'monthlyIncome',
        'riskTolerance',
        'recordedPoints',
        'notifyFixedAdvice',
      ])
      .where('id', '>', after)
      .orderBy('id')
      .limit(BATCH)
      .execute();
    const last = users.at(-1);
    if (!last) return;

    const loans = await db
      .selectFrom('loans')
      .select(['userId', ...TERM_COLUMNS])
      .where('userId', '>', after)
      .where('userId', '<=', last.id)
      .where(count)
      .execute();
    const households = new Map(
      users.map((user): [string, ScannedHousehold] => [user.id, { user, loans: [] }]),
    );
    for (const loan of loans) households.get(loan.userId)?.loans.push(termsOf(loan));
    await letRequestsIn();
    yield [...households.values()].filter((household) => household.loans.length > 0);

    after = last.id;
    await letRequestsIn();
  }
}
