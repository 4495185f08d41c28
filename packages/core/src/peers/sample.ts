import { round } from '../arithmetic';
import { monthsAfter } from '../day';
import { isEstimated, type Part } from '../loans/part';
import { totalsOf, weightedRateOf } from '../score/totals';
import type { Day, Quartiles } from '../types';
import { type Bin, histogramOf } from './histogram';
import { type PercentileStep, percentileSteps } from './percentile';

/** What one household adds to its group. All are percentages. */
export interface PeerFigures {
  weightedRate: number;
  ltv: number | null;
  /** A year. Null when a loan's amortization is unknown. */
  amortPct: number | null;
}

/** All that is kept of a group. Its size does not grow with the group's. */
export interface PeerGroup {
  households: number;
  quartiles: Quartiles;
  histogram: Bin[];
  /** These are single households' rates: for `percentileIn` only, and never to be sent. */
  steps: PercentileStep[];
  medianLtv: number | null;
  medianAmortPct: number | null;
}

const SMALLEST_DEBT = 100_000;
const LIKELY_RATES = { from: 0.5, to: 10 };
const OLDEST_ESTIMATE_MONTHS = 12;

/** Null for a household that says nothing true about the market: tiny, unlikely, or long unchecked. */
export function peerFigures(
  parts: readonly Part[],
  propertyValue: number | null,
  today: Day,
): PeerFigures | null {
  const totals = totalsOf(parts);
  const { debt, payment, paymentUnknown } = totals;
  const weightedRate = weightedRateOf(totals);
  const isStale = (part: Part) =>
    isEstimated(part) && monthsAfter(part.loan.rateDate, OLDEST_ESTIMATE_MONTHS) < today;
  if (
    debt < SMALLEST_DEBT ||
    weightedRate < LIKELY_RATES.from ||
    weightedRate > LIKELY_RATES.to ||
    parts.some(isStale)
  )
    return null;
  return {
    weightedRate,
    ltv: propertyValue === null ? null : (debt * 100) / propertyValue,
    amortPct: paymentUnknown ? null : (payment * 1200) / debt,
  };
}

/** Published figures are rounded this coarsely, in hundredths, so that none gives away one household's. */
const STEPS = { rate: 5, ltv: 500, amortPct: 25 };

const sorted = (values: readonly number[]) => new Float64Array(values).sort();

/** Interpolated as SQL's `percentile_cont` does. */
function quantile(ascending: Float64Array, share: number, step: number): number {
  const at = (ascending.length - 1) * share;
  const [below = 0, above = below] = ascending.subarray(Math.floor(at));
  // The nudge keeps a true half from rounding down as ….4999.
  return (round(((below + (above - below) * (at % 1)) * 100) / step + 1e-9) * step) / 100;
}

const median = (values: readonly number[], step: number) =>
  values.length > 0 ? quantile(sorted(values), 0.5, step) : null;

/** Gathers a group one household at a time. */
export class PeerSample {
  private readonly rates: number[] = [];
  private readonly ltvs: number[] = [];
  private readonly amortPcts: number[] = [];

  add({ weightedRate, ltv, amortPct }: PeerFigures): void {
    this.rates.push(weightedRate);
    if (ltv !== null) this.ltvs.push(ltv);
    if (amortPct !== null) this.amortPcts.push(amortPct);
  }

  summarize(): PeerGroup {
    const rates = sorted(this.rates);
    return {
      households: rates.length,
      quartiles: {
        p25: quantile(rates, 0.25, STEPS.rate),
        p50: quantile(rates, 0.5, STEPS.rate),
        p75: quantile(rates, 0.75, STEPS.rate),
      },
      histogram: histogramOf(rates),
      steps: percentileSteps(rates),
      medianLtv: median(this.ltvs, STEPS.ltv),
      medianAmortPct: median(this.amortPcts, STEPS.amortPct),
    };
  }
}
