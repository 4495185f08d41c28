import { randomUUID } from 'node:crypto';

import { stockholmDay } from '@mortgage-review/core';

import { newUser } from '../../src/features/users/queries';
import { NEW_LOAN } from '../../src/features/loans/loan';

/** Stores a household with one floating loan for each of `rates`, quicker than signing each in. */
export async function addHouseholds({ db, now }, rates, { propertyValue = 3_500_000, ...loan } = {}) {
  for (const rate of rates) {
    const user = { ...newUser(`${randomUUID()}@example.com`, now()), propertyValue };
    await db.insertInto('users').values(user).execute();
    await db
      .insertInto('loans')
      .values({
        ...NEW_LOAN,
        id: randomUUID(),
        userId: user.id,
        position: 1,
        lender: 'SBAB',
        loanNumber: '1',
        balance: 2_000_000,
        rate,
        rateType: 'floating',
        monthlyAmortization: 2000,
        balanceDate: stockholmDay(now()),
        rateDate: stockholmDay(now()),
        updatedAt: now(),
        ...loan,
      })
      .execute();
  }
}

/** `count` rates, a hundredth apart. */
export const ratesFrom = (lowest, count) =>
  Array.from({ length: count }, (_, at) => Math.round(lowest * 100 + at) / 100);
