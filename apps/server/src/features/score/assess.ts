import {
  type Benchmark,
  type Household,
  type LoanTerms,
  type PeerRates,
  pickBenchmark,
  type Review,
  type ReviewInput,
  reviewMortgage,
} from '@mortgage-review/core';

import { householdOf } from '../users/queries';
import type { MarketDay } from '../rates/rate-table';

export interface Assessment {
  input: ReviewInput & { benchmark: Benchmark | null };
  /** Null with no loans. */
  review: Review | null;
}

export function assess(
  user: Household,
  loans: readonly LoanTerms[],
  { today, market }: MarketDay,
  peerRates: PeerRates | null,
): Assessment {
  const benchmark = pickBenchmark(peerRates, user.propertyValue);
  const input = { today, household: householdOf(user), loans, benchmark, market };
  return { input, review: reviewMortgage(input) };
}

/** As kept in the user's `recordedPoints`. */
export function pointsOf({ review }: Assessment): string | null {
  if (!review) return null;
  const { rateScore, durationScore, debtScore, amortScore } = review.score;
  return `${rateScore} ${durationScore} ${debtScore} ${amortScore}`;
}
