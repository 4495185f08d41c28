import {
  type AdviceContext,
  type Day,
  decideOnTrend,
  type MortgageFacts,
  type Overview,
  pickBenchmark,
  reviewMortgage,
  stockholmDay,
} from '@mortgage-review/core';
import { useMemo } from 'react';
import { type Answer, useOverview } from '../api';

/** What every screen about the score starts from. */
export interface ReviewContext extends AdviceContext {
  overview: Overview;
}

/** The server's day plus the time since it answered, so a wrong clock on the phone changes no figure. */
const dayNow = ({ generatedAt }: Overview, receivedAt: number | undefined): Day =>
  stockholmDay(Date.parse(generatedAt) + (receivedAt ? Math.max(0, Date.now() - receivedAt) : 0));

function factsOn(today: Day, { household, loans, market, peerRates }: Overview) {
  const benchmark = pickBenchmark(peerRates, household.propertyValue, market);
  return { today, household, loans, market, benchmark } satisfies MortgageFacts;
}

/** The overview's facts with the app's one idea of today. It has data also when there are no loans. */
export function useFacts(): Answer<{ facts: ReturnType<typeof factsOn>; overview: Overview }> {
  const answer = useOverview();
  const overview = answer.data;
  const today = overview && dayNow(overview, answer.receivedAt);
  const data = useMemo(
    () => (overview && today ? { facts: factsOn(today, overview), overview } : undefined),
    [overview, today],
  );
  return { ...answer, data };
}

/** Reviews the facts on the device, so the score stays right offline. The data is null with no debt. */
export function useReview(): Answer<ReviewContext | null> {
  const answer = useFacts();
  const known = answer.data;
  const data = useMemo(() => {
    if (!known) return undefined;
    const { facts, overview } = known;
    const { marketDates } = overview;
    const { riskTolerance } = facts.household;
    const decision =
      overview.decision && decideOnTrend(overview.decision, { ...facts, riskTolerance, marketDates });
    const review = reviewMortgage(facts);
    return review && { ...known, review, marketDates, decision };
  }, [known]);
  return { ...answer, data };
}

/** The day that the benchmark in use is from. */
export const benchmarkDate = ({ review, overview, marketDates }: ReviewContext): Day =>
  review.benchmark.basis === 'market' ? marketDates.floating : (overview.peerRates?.date ?? overview.today);
