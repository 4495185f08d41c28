import { clamp, fromThousandths, roundedShare, toThousandths } from '../arithmetic';
import type { Setting } from '../facts';
import type { Benchmark, RiskTolerance, Score } from '../types';
import { amortizationPoints } from './amortization';
import { FULL_POINTS, SCORE_RULES, UNKNOWN_POINTS } from './rules';
import type { Totals } from './totals';

type PeerBenchmark = Setting['benchmark'];

/** Full points at or below `best`, none at or above `worst`, and a straight line between. All are whole numbers. */
function pointsBetween(value: number, best: number, worst: number): number {
  if (value <= best) return FULL_POINTS;
  return value >= worst ? 0 : roundedShare(FULL_POINTS, worst - value, worst - best);
}

/** The benchmark's p25 and p75 as interest on the whole debt, which keeps the comparison in whole numbers. */
export function interestLimits({ debt, marketInterest }: Totals, peers: PeerBenchmark) {
  if (peers) return { best: toThousandths(peers.p25) * debt, worst: toThousandths(peers.p75) * debt };
  const spread = SCORE_RULES.marketSpread * debt;
  return { best: marketInterest - spread, worst: marketInterest + spread };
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

/** The one scoring function. */
export function scoreTotals(
  totals: Totals,
  { household, benchmark }: Pick<Setting, 'household' | 'benchmark'>,
): Score {
  const { best, worst } = interestLimits(totals, benchmark);
  const rateScore = pointsBetween(totals.interest, best, worst);
  const durationScore = durationPoints(totals.fixedDebt, totals.debt, household.riskTolerance);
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

export function benchmarkUsed(
  { debt, marketInterest }: Totals,
  { benchmark: peers, market }: Setting,
): Benchmark {
  if (!peers) return marketBenchmark(debt === 0 ? toThousandths(market.floating) : marketInterest / debt);
  return { basis: peers.basis ?? 'peers', p25: peers.p25, p50: peers.p50, p75: peers.p75 };
}
