import { clamp, fromThousandths, roundedShare, toThousandths } from '../arithmetic';
import type { Benchmark, Household, ReviewInput, RiskTolerance, Score } from '../types';
import { amortizationPoints } from './amortization';
import { FULL_POINTS, SCORE_RULES, UNKNOWN_POINTS } from './rules';
import { type Pool, type Totals, wholePool } from './totals';

type PeerBenchmark = ReviewInput['benchmark'];

/** Full points at or below `best`, none at or above `worst`, and a straight line between. All are whole numbers. */
function pointsBetween(value: number, best: number, worst: number): number {
  if (value <= best) return FULL_POINTS;
  return value >= worst ? 0 : roundedShare(FULL_POINTS, worst - value, worst - best);
}

function ratePoints({ balance, interest, marketInterest }: Pool, peers: PeerBenchmark): number {
  if (peers)
    return pointsBetween(interest, toThousandths(peers.p25) * balance, toThousandths(peers.p75) * balance);
  const spread = SCORE_RULES.marketSpread * balance;
  return pointsBetween(interest, marketInterest - spread, marketInterest + spread);
}

/** Full points inside the tolerance's range, and none 50 percentage points outside it. */
export function durationPoints(fixed: number, debt: number, tolerance: RiskTolerance): number {
  const { from, to } = SCORE_RULES.fixedShareRange[tolerance];
  const outside = fixed * 100 - clamp(fixed * 100, from * debt, to * debt);
  return pointsBetween(Math.abs(outside), 0, SCORE_RULES.noDurationPointsOutside * debt);
}

export function debtPoints(debt: number, propertyValue: number | null): number {
  if (propertyValue === null) return UNKNOWN_POINTS;
  const { fullPoints, noPoints } = SCORE_RULES.ltv;
  return pointsBetween(debt * 100, fullPoints * propertyValue, noPoints * propertyValue);
}

/** The one scoring function. Advice and What if change the totals and call it again. */
export function scoreTotals(totals: Totals, household: Household, peers: PeerBenchmark): Score {
  const whole = wholePool(totals);
  const rateScore = ratePoints(whole, peers);
  const durationScore = durationPoints(totals.fixed.balance, whole.balance, household.riskTolerance);
  const debtScore = debtPoints(totals.debt, household.propertyValue);
  const amortScore = amortizationPoints(totals, household).points;
  return {
    total: rateScore + durationScore + debtScore + amortScore,
    rateScore,
    durationScore,
    debtScore,
    amortScore,
  };
}

/** The market's benchmark around a mean rate in thousandths. */
export const marketBenchmark = (mean: number): Benchmark => ({
  basis: 'market',
  p25: fromThousandths(mean - SCORE_RULES.marketSpread),
  p50: fromThousandths(mean),
  p75: fromThousandths(mean + SCORE_RULES.marketSpread),
});

export function benchmarkUsed({ balance, marketInterest }: Pool, peers: PeerBenchmark): Benchmark {
  if (!peers) return marketBenchmark(marketInterest / balance);
  return { basis: peers.basis ?? 'peers', p25: peers.p25, p50: peers.p50, p75: peers.p75 };
}
