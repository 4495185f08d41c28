import { randomUUID } from 'node:crypto';

import { daysAfter, LENDERS, round } from '@mortgage-review/core';

import { newUser } from '../users/queries';
import type { LoanRow, UserRow } from '../../base/database/tables';
import { NEW_LOAN } from '../loans/loan';
import type { MarketDay } from '../rates/rate-table';
import { baselineFor } from '../score/baseline';
import { reviewHousehold } from '../score/review';
import type { Services } from '../../base/services';

const BATCH = 250;

/** Fractions spread evenly from 0 to 1 and the same in every run, with one series for each prime. */
const spread = (index: number, prime: number) => ((index + 1) * Math.sqrt(prime)) % 1;

function sampleHousehold(
  index: number,
  marketDay: MarketDay,
  now: number,
): { user: UserRow; loans: LoanRow[] } {
  const propertyValue = round(100 * 14 ** spread(index, 2)) * 10_000;
  const debt = propertyValue * (0.25 + 0.6 * spread(index, 3));
  const monthlyIncome = round(debt / (30 + 30 * spread(index, 5)));
  const user = { ...newUser(`sample-${index}@example.com`, now), propertyValue, monthlyIncome };
  const markUp = (spread(index, 7) + spread(index, 11) + spread(index, 13)) * 0.6 - 0.8;
  const parts = 1 + (index % 3);

  const loans = Array.from({ length: parts }, (_, part): LoanRow => {
    const isFixed = spread(index + part, 17) < 0.3;
    return {
      ...NEW_LOAN,
      id: randomUUID(),
      userId: user.id,
      position: part + 1,
      lender: LENDERS[index % 5]?.name ?? '',
      loanNumber: `SAMPLE-${part + 1}`,
      balance: round(debt / parts),
      rate: round((marketDay.market[isFixed ? '3y' : 'floating'] + markUp) * 100) / 100,
      rateType: isFixed ? 'fixed' : 'floating',
      bindingEnd: isFixed ? daysAfter(marketDay.today, round(1095 * spread(index + part, 19))) : null,
      monthlyAmortization: part === 0 ? round((debt * 0.025 * spread(index, 23)) / 12) : 0,
      balanceDate: marketDay.today,
      rateDate: marketDay.today,
      sample: 1,
      updatedAt: now,
    };
  });
  return {
    user: { ...user, baseline: baselineFor(reviewHousehold({ user, loans }, marketDay, null)) },
    loans,
  };
}

/** Made-up households for a throw-away database, with homes from 1 to 14 million. Their loans are marked as samples. */
export async function addSampleHouseholds({ db, rates, now }: Services, count: number): Promise<void> {
  for (let first = 0; first < count; first += BATCH) {
    const length = Math.min(BATCH, count - first);
    const households = Array.from({ length }, (_, at) => sampleHousehold(first + at, rates.at(now()), now()));
    await db.transaction().execute(async (trx) => {
      await trx
        .insertInto('users')
        .values(households.map(({ user }) => user))
        .execute();
      await trx
        .insertInto('loans')
        .values(households.flatMap(({ loans }) => loans))
        .execute();
    });
  }
}
