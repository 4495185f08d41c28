import { calendarMonthsApart } from '../day';
import { type Day, type Market, type MarketRate, type Term, TERMS } from '../types';

/** The `lender` of the rows that cover the whole market. */
export const WHOLE_MARKET = 'market';

export interface LatestMarket {
  market: Market;
  marketDates: Record<Term, Day>;
}

export const publishedMarketRows = (rates: readonly MarketRate[], today: Day): MarketRate[] =>
  rates.filter((row) => row.lender === WHOLE_MARKET && row.date <= today);

/** The latest whole-market row for each term, or null when a term has none yet. */
export function latestMarket(rates: readonly MarketRate[], today: Day): LatestMarket | null {
  const market: Partial<Market> = {};
  const marketDates: Partial<Record<Term, Day>> = {};
  for (const { term, rate, date } of publishedMarketRows(rates, today)) {
    if (date < (marketDates[term] ?? '')) continue;
    market[term] = rate;
    marketDates[term] = date;
  }
  return TERMS.every((term) => term in market) ? ({ market, marketDates } as LatestMarket) : null;
}

export const RATES_OLD_AFTER_MONTHS = 6;

/** Whether the floating average from `month` is too old to score against without saying so. */
export const ratesAreOld = (month: Day, today: Day): boolean =>
  calendarMonthsApart(month, today) > RATES_OLD_AFTER_MONTHS;
