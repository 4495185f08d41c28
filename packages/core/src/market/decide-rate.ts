import { clamp, fromThousandths, toThousandths } from '../arithmetic';
import { calendarMonthsApart } from '../day';
import { type Day, FIXED_TERMS, type FixedTerm, type MarketRate, type RiskTolerance, TERMS } from '../types';
import { latestMarket, publishedMarketRows } from './latest';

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

/** Fixed or floating, from the whole market's averages. Null when a term has no rate yet. */
export function decideRate(input: {
  today: Day;
  riskTolerance: RiskTolerance;
  rates: readonly MarketRate[];
}): RateDecision | null {
  const { today, riskTolerance, rates } = input;
  const latest = latestMarket(rates, today);
  if (!latest) return null;
  const { market, marketDates } = latest;

  const trendRows = publishedMarketRows(rates, today).filter(
    ({ term, date }) =>
      term === 'floating' && calendarMonthsApart(date, marketDates.floating) <= TREND_MONTHS,
  );
  const oldest = trendRows.reduce((first, row) => (row.date < first.date ? row : first));
  const floating = toThousandths(market.floating);
  const trend = floating - toThousandths(oldest.rate);
  const drift = clamp(trend, -LARGEST_DRIFT, LARGEST_DRIFT);
  const premium = RISK_PREMIUM[riskTolerance];

  const marginOf = (term: FixedTerm) => floating + drift + premium - toThousandths(market[term]);
  const bestTerm = FIXED_TERMS.reduce((best, term) => (marginOf(term) > marginOf(best) ? term : best));
  const margin = marginOf(bestTerm);
  const outcome = outcomeAt(margin);

  const holds: Record<Doubt, boolean> = {
    'close-call': outcome === 'neutral',
    'short-history': new Set(trendRows.map(({ date }) => date.slice(0, 7))).size < FEWEST_TREND_MONTHS,
    'old-rates': TERMS.some((term) => calendarMonthsApart(marketDates[term], today) > FRESH_FOR_MONTHS),
    'rests-on-trend': outcomeAt(margin - drift) !== outcome,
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
    trend: fromThousandths(trend),
    trendSince: oldest.date,
    drift: fromThousandths(drift),
    premium: fromThousandths(premium),
  };
}
