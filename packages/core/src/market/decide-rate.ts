import { clamp, fromThousandths, sumOf, toThousandths } from '../arithmetic';
import { calendarMonthsApart } from '../day';
import { type Day, FIXED_TERMS, type FixedTerm, type MarketRate, type RiskTolerance, TERMS } from '../types';
import { type LatestMarket, latestMarket, publishedMarketRows } from './latest';

export const OUTCOMES = ['fixed', 'floating', 'neutral'] as const;
export const CONFIDENCES = ['low', 'medium', 'high'] as const;
export const DOUBTS = ['close-call', 'short-history', 'old-rates', 'rests-on-trend'] as const;

type Outcome = (typeof OUTCOMES)[number];
export type Doubt = (typeof DOUBTS)[number];

/** All figures are percentage points. */
export interface RateDecision {
  outcome: Outcome;
  term: FixedTerm | null;
  confidence: (typeof CONFIDENCES)[number];
  doubts: Doubt[];
  bestTerm: FixedTerm;
  margins: Record<FixedTerm, number>;
  trend: number;
  trendSince: Day;
  drift: number;
  premium: number;
}

// In thousandths of a percentage point.
const RISK_PREMIUM: Record<RiskTolerance, number> = { low: 500, medium: 300, high: 100 };
const NEUTRAL_WITHIN = 100;
const CLEAR_MARGIN = 300;
// On Swedish rates since 2006 an uncapped trend predicted negative rates.
const LARGEST_DRIFT = 500;

const TREND_MONTHS = 6;
const FEWEST_TREND_MONTHS = 3;
const FRESH_FOR_MONTHS = 3;

function outcomeAt(margin: number): Outcome {
  if (Math.abs(margin) < NEUTRAL_WITHIN) return 'neutral';
  return margin > 0 ? 'fixed' : 'floating';
}

/** The fixed rate below which fixing comes out ahead. */
export const breakEvenRate = (
  floatingRate: number,
  { drift, premium }: Pick<RateDecision, 'drift' | 'premium'>,
): number => fromThousandths(sumOf([floatingRate, drift, premium], toThousandths));

interface Circumstances extends LatestMarket {
  today: Day;
  riskTolerance: RiskTolerance;
}

/** Weighs `market` on the trend of an earlier decision: on a later day, or with a bank's own rates in it. */
export function decideOnTrend(
  { trend, trendSince, doubts: earlierDoubts }: Pick<RateDecision, 'trend' | 'trendSince' | 'doubts'>,
  { today, riskTolerance, market, marketDates }: Circumstances,
): RateDecision {
  const drift = fromThousandths(clamp(toThousandths(trend), -LARGEST_DRIFT, LARGEST_DRIFT));
  const premium = fromThousandths(RISK_PREMIUM[riskTolerance]);
  const breakEven = toThousandths(breakEvenRate(market.floating, { drift, premium }));

  const marginOf = (term: FixedTerm) => breakEven - toThousandths(market[term]);
  const bestTerm = FIXED_TERMS.reduce((best, term) => (marginOf(term) > marginOf(best) ? term : best));
  const margin = marginOf(bestTerm);
  const outcome = outcomeAt(margin);

  const holds: Record<Doubt, boolean> = {
    'close-call': outcome === 'neutral',
    'short-history': earlierDoubts.includes('short-history'),
    'old-rates': TERMS.some((term) => calendarMonthsApart(marketDates[term], today) > FRESH_FOR_MONTHS),
    'rests-on-trend': outcomeAt(margin - toThousandths(drift)) !== outcome,
  };
  const doubts = DOUBTS.filter((doubt) => holds[doubt]);
  const confidenceWithoutDoubts = Math.abs(margin) >= CLEAR_MARGIN ? 'high' : 'medium';

  return {
    outcome,
    term: outcome === 'fixed' ? bestTerm : null,
    confidence: doubts.length > 0 ? 'low' : confidenceWithoutDoubts,
    doubts,
    bestTerm,
    margins: {
      '1y': fromThousandths(marginOf('1y')),
      '3y': fromThousandths(marginOf('3y')),
      '5y': fromThousandths(marginOf('5y')),
    },
    trend,
    trendSince,
    drift,
    premium,
  };
}

/** Fixed or floating, from the whole market's averages. Null when a term has no rate yet. */
export function decideRate(input: {
  today: Day;
  riskTolerance: RiskTolerance;
  rates: readonly MarketRate[];
}): RateDecision | null {
  const { today, riskTolerance, rates } = input;
  const latest = latestMarket(rates, today);
  if (!latest) return null;

  const trendRows = publishedMarketRows(rates, today).filter(
    ({ term, date }) =>
      term === 'floating' && calendarMonthsApart(date, latest.marketDates.floating) <= TREND_MONTHS,
  );
  const oldest = trendRows.reduce((first, row) => (row.date < first.date ? row : first));
  const isShort = new Set(trendRows.map(({ date }) => date.slice(0, 7))).size < FEWEST_TREND_MONTHS;
  return decideOnTrend(
    {
      trend: fromThousandths(toThousandths(latest.market.floating) - toThousandths(oldest.rate)),
      trendSince: oldest.date,
      doubts: isShort ? ['short-history'] : [],
    },
    { today, riskTolerance, ...latest },
  );
}
