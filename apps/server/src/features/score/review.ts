import {
  type Benchmark,
  type Household,
  type MortgageFacts,
  type PeerRates,
  pickBenchmark,
  type Review,
  reviewMortgage,
} from '@mortgage-review/core';

import { type StatedColumns, statedLoanOf } from '../loans/loan';
import type { MarketDay } from '../rates/rate-table';
import { householdOf } from '../users/queries';

export interface FactsAndReview {
  facts: MortgageFacts & { benchmark: Benchmark | null };
  /** Null with no debt today. */
  review: Review | null;
}

export function reviewHousehold(
  { user, loans }: { user: Household; loans: readonly StatedColumns[] },
  marketDay: MarketDay,
  peerRates: PeerRates | null,
): FactsAndReview {
  const { today, market } = marketDay;
  const facts = {
    today,
    household: householdOf(user),
    loans: loans.map((loan) => statedLoanOf(loan, marketDay)),
    benchmark: pickBenchmark(peerRates, user.propertyValue, market),
    market,
  };
  return { facts, review: reviewMortgage(facts) };
}
