import { randomUUID } from 'node:crypto';

import {
  daysAfter,
  generatedLoanNumber,
  type Household,
  type LoanFields,
  stockholmDay,
} from '@mortgage-review/core';

import type { Services } from '../../base/services';
import { DAY } from '../../base/support/time';
import { NEW_LOAN } from '../loans/loan';
import { insertLoan } from '../loans/queries';
import { rebuildBenchmarks } from '../peers/rebuild';
import { changeMortgage } from '../score/change-mortgage';
import { newUser } from '../users/queries';

type SamplePart = Pick<LoanFields, 'balance' | 'rate' | 'monthlyAmortization'> & Partial<LoanFields>;

interface NamedHousehold {
  email: string;
  about: string;
  typedDaysAgo?: number;
  /** `day` counts from when the figures were typed. */
  facts: (day: (daysLater: number) => string) => { household: Partial<Household>; parts: SamplePart[] };
}

const twoEndings: NamedHousehold['facts'] = (day) => ({
  household: { propertyValue: 5_200_000, monthlyIncome: 88_000, borrowers: 2 },
  parts: [
    { balance: 1_400_000, rate: 3.14, monthlyAmortization: 6500, discount: 0.75, discountEnd: day(84) },
    { balance: 1_300_000, rate: 1.39, monthlyAmortization: 0, rateType: 'fixed', bindingEnd: day(54) },
    { balance: 1_200_000, rate: 3.85, monthlyAmortization: 0, rateType: 'fixed', bindingEnd: day(665) },
  ],
});

export const NAMED_HOUSEHOLDS: NamedHousehold[] = [
  { email: 'ending@example.com', about: 'a binding and a discount are about to end', facts: twoEndings },
  {
    email: 'untouched@example.com',
    about: 'the same, left for six months',
    typedDaysAgo: 181,
    facts: twoEndings,
  },
  {
    email: 'two-lenders@example.com',
    about: 'three steps to take, at two lenders',
    facts: () => ({
      household: { propertyValue: 3_800_000, monthlyIncome: 65_000 },
      parts: [
        { balance: 1_500_000, rate: 3.3, monthlyAmortization: 1000 },
        { balance: 1_000_000, rate: 2.9, monthlyAmortization: 0, lender: 'Nordea' },
      ],
    }),
  },
  {
    email: 'first-buyer@example.com',
    about: 'has borrowed 90 % of the price',
    facts: () => ({
      household: { propertyValue: 3_000_000, monthlyIncome: 42_000 },
      parts: [{ balance: 2_700_000, rate: 2.95, monthlyAmortization: 4500 }],
    }),
  },
  {
    email: 'price-risen@example.com',
    about: "the home has gained since the bank's valuation, over five years ago",
    facts: (day) => ({
      household: {
        propertyValue: 4_800_000,
        monthlyIncome: 75_000,
        riskTolerance: 'high',
        basisValue: 4_000_000,
        basisDebt: 3_400_000,
        basisDate: day(-2045),
      },
      parts: [{ balance: 3_050_000, rate: 2.75, monthlyAmortization: 5667 }],
    }),
  },
  {
    email: 'retired@example.com',
    about: 'pays only interest, at the list rate',
    facts: () => ({
      household: { propertyValue: 6_000_000, monthlyIncome: 38_000, borrowers: 2 },
      parts: [{ balance: 900_000, rate: 3.6, monthlyAmortization: 0 }],
    }),
  },
];

/** Samples to sign in as, for a throw-away database. Add the peers first, so that each history starts with them. */
export async function addNamedHouseholds(services: Services): Promise<void> {
  await rebuildBenchmarks(services);
  for (const { email, typedDaysAgo = 0, facts } of NAMED_HOUSEHOLDS) {
    const typedAt = services.now() - typedDaysAgo * DAY;
    const typedOn = stockholmDay(typedAt);
    const { household, parts } = facts((days) => daysAfter(typedOn, days));
    const user = { ...newUser(email, typedAt), ...household };
    await services.db.insertInto('users').values(user).execute();
    await changeMortgage({ ...services, now: () => typedAt }, user.id, 'edit', async (trx) => {
      for (const part of parts) {
        const id = randomUUID();
        await insertLoan(trx, {
          ...NEW_LOAN,
          id,
          userId: user.id,
          lender: 'SEB',
          loanNumber: generatedLoanNumber(id),
          rateType: 'floating',
          balanceDate: typedOn,
          rateDate: typedOn,
          sample: 1,
          updatedAt: typedAt,
          ...part,
        });
      }
    });
  }
}
