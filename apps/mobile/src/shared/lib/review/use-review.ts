import {
  type AdviceContext,
  type Day,
  type Mortgage,
  type Overview,
  pickBenchmark,
  reduceLoans,
  reviewMortgage,
  stockholmDay,
} from '@mortgage-review/core';
import { useMemo } from 'react';

import { type Answer, useOverview } from '../api';

export interface Reviewed extends AdviceContext {
  overview: Overview;
  mortgage: Mortgage;
}

/** The server's day plus the time since it answered, so a wrong clock on the phone changes no figure. */
const dayNow = ({ generatedAt }: Overview, receivedAt: number | undefined): Day =>
  stockholmDay(Date.parse(generatedAt) + (receivedAt ? Math.max(0, Date.now() - receivedAt) : 0));

function reviewOn(today: Day, overview: Overview): Reviewed | null {
  const { household, loans, market, marketDates, peerRates, decision } = overview;
  const input = {
    today,
    household,
    loans,
    market,
    benchmark: pickBenchmark(peerRates, household.propertyValue),
  };
  const review = reviewMortgage(input);
  return review && { input, review, marketDates, decision, overview, mortgage: reduceLoans(input) };
}

/** Reviews the overview's facts on the device, so the score stays right offline. The data is null with no loans. */
export function useReview(): Answer<Reviewed | null> {
  const answer = useOverview();
  const overview = answer.data;
  const today = overview && dayNow(overview, answer.receivedAt);
  const data = useMemo(() => (overview && today ? reviewOn(today, overview) : undefined), [overview, today]);
  return { ...answer, data };
}

/** The day that the benchmark in use is from. */
export const benchmarkDate = ({ review, overview, marketDates }: Reviewed): Day =>
  review.benchmark.basis === 'market' ? marketDates.floating : (overview.peerRates?.date ?? overview.today);
