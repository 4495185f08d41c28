import { clamp, round, toThousandths } from '../arithmetic';
import type { Market } from '../types';
import { endsWithin, isDear, type Part } from './parts';
import { addToPool, type Pool, type Totals } from './totals';

/** A change to try. The cards, What if and the look ahead all price theirs here, in this order. */
export interface Change {
  /** Bindings with this many days left, or fewer, are over, and their parts float at the market's average. */
  bindingsEndWithinDays?: number;
  /** Floating parts that are dearer than the market's average get it. */
  matchMarket?: boolean;
  /** Kronor of fixed debt that float at the market's average instead. */
  floatMore?: number;
  /** The rate of everything that is not fixed. */
  floatingRate?: number;
  /** Kronor fixed for a year. Their rate moves by the market's gap between one year and floating. */
  fixMore?: number;
  /** Kronor paid now, off all parts in proportion. */
  oneOffPayment?: number;
  /** The known amortization a month. */
  amortization?: number;
}

/** Takes `balance` out of a pool at its mean rates, and returns the interest that went with it. */
function takeFromPool(pool: Pool, balance: number): number {
  const share = balance / pool.balance;
  const interest = round(pool.interest * share);
  pool.marketInterest -= round(pool.marketInterest * share);
  pool.interest -= interest;
  pool.balance -= balance;
  return interest;
}

export function applyChange(totals: Totals, parts: readonly Part[], market: Market, change: Change): Totals {
  const fixed = { ...totals.fixed };
  const unfixed = { ...totals.unfixed };
  const floatingAverage = toThousandths(market.floating);

  for (const part of parts) {
    if (endsWithin(part, change.bindingsEndWithinDays ?? -1)) {
      addToPool(fixed, -part.balance, part.rate, part.marketRate);
      addToPool(unfixed, part.balance, floatingAverage, floatingAverage);
    } else if (change.matchMarket && isDear(part)) {
      unfixed.interest -= part.balance * (part.rate - floatingAverage);
    }
  }

  const toFloat = clamp(change.floatMore ?? 0, 0, fixed.balance);
  if (toFloat > 0) {
    takeFromPool(fixed, toFloat);
    addToPool(unfixed, toFloat, floatingAverage, floatingAverage);
  }

  if (change.floatingRate !== undefined)
    unfixed.interest = unfixed.balance * toThousandths(change.floatingRate);

  const toFix = clamp(change.fixMore ?? 0, 0, unfixed.balance);
  if (toFix > 0) {
    const oneYearAverage = toThousandths(market['1y']);
    fixed.interest += takeFromPool(unfixed, toFix);
    addToPool(fixed, toFix, oneYearAverage - floatingAverage, oneYearAverage);
  }

  const debt = totals.debt - clamp(change.oneOffPayment ?? 0, 0, totals.debt);
  return {
    debt,
    fixed,
    unfixed,
    amortization: Math.min(debt, change.amortization ?? totals.amortization),
    amortizationUnknown: totals.amortizationUnknown && change.amortization === undefined,
  };
}
