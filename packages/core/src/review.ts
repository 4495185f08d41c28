import { advise } from './advice/advise';
import type { AdviceCard } from './advice/card';
import { reduceLoans, type Standing, standingOf } from './score/standing';
import type { ReviewInput } from './types';

export interface Review extends Standing {
  advice: AdviceCard[];
}

/** The score, its figures and the advice for a household's open loans. Null with no loans. */
export function reviewMortgage(input: ReviewInput): Review | null {
  if (input.loans.length === 0) return null;
  const mortgage = reduceLoans(input);
  const standing = standingOf(mortgage);
  return Object.assign(standing, { advice: advise(mortgage, standing) });
}
