import { fromThousandths, round, sumOf, toThousandths } from '../arithmetic';
import type { LoanTerms, Quartiles } from '../types';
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

/** The household must have a loan. */
export function peerFigures(loans: readonly LoanTerms[], propertyValue: number | null): PeerFigures {
  const debt = sumOf(loans, ({ balance }) => balance);
  const isUnknown = loans.some(({ monthlyAmortization }) => monthlyAmortization === null);
  return {
    weightedRate: fromThousandths(sumOf(loans, ({ balance, rate }) => balance * toThousandths(rate)) / debt),
    ltv: propertyValue === null ? null : (debt * 100) / propertyValue,
    amortPct: isUnknown ? null : (sumOf(loans, (loan) => loan.monthlyAmortization ?? 0) * 1200) / debt,
  };
}

const sorted = (values: readonly number[]) => new Float64Array(values).sort();

/** Interpolated as SQL's `percentile_cont` does. */
function quantile(ascending: Float64Array, share: number, decimals: number): number {
  const at = (ascending.length - 1) * share;
  const [below = 0, above = below] = ascending.subarray(Math.floor(at));
  // The nudge keeps a true half from rounding down as ….4999.
  return round((below + (above - below) * (at % 1)) * 10 ** decimals + 1e-9) / 10 ** decimals;
}

const median = (values: readonly number[]) => (values.length > 0 ? quantile(sorted(values), 0.5, 2) : null);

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
        p25: quantile(rates, 0.25, 3),
        p50: quantile(rates, 0.5, 3),
        p75: quantile(rates, 0.75, 3),
      },
      histogram: histogramOf(rates),
      steps: percentileSteps(rates),
      medianLtv: median(this.ltvs),
      medianAmortPct: median(this.amortPcts),
    };
  }
}
