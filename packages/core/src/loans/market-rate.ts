import { round, toThousandths } from '../arithmetic';
import { SCORE_RULES } from '../score/rules';
import type { Market, Term } from '../types';

export const TERM_DAYS = { floating: SCORE_RULES.bindingEndsWithinDays, '1y': 365, '3y': 1095, '5y': 1825 };

const between = (daysLeft: number, market: Market, shorter: Term, longer: Term): number => {
  const from = toThousandths(market[shorter]);
  const rise = toThousandths(market[longer]) - from;
  return from + round((rise * (daysLeft - TERM_DAYS[shorter])) / (TERM_DAYS[longer] - TERM_DAYS[shorter]));
};

/** In thousandths. Straight lines between the published terms, so that no day brings a jump. */
export function marketRateFor(daysLeft: number, market: Market): number {
  if (daysLeft <= TERM_DAYS.floating) return toThousandths(market.floating);
  if (daysLeft <= TERM_DAYS['1y']) return between(daysLeft, market, 'floating', '1y');
  if (daysLeft <= TERM_DAYS['3y']) return between(daysLeft, market, '1y', '3y');
  return between(Math.min(daysLeft, TERM_DAYS['5y']), market, '3y', '5y');
}
