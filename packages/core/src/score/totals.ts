import { INTEREST_UNITS_PER_KRONA, round, roundedShare, toThousandths } from '../arithmetic';
import type { Part } from './parts';

/** Some loan parts taken together. Both interests are sums of kronor times thousandths, so they stay exact. */
export interface Pool {
  balance: number;
  interest: number;
  marketInterest: number;
}

/**
 * All that the score knows of the loans. The pools give the ratios, and `debt` gives the size: a one-off
 * payment comes off all parts in proportion, so it lowers `debt` and leaves the pools as they are.
 */
export interface Totals {
  debt: number;
  fixed: Pool;
  /** Floating parts, and those whose binding has ended. */
  unfixed: Pool;
  /** The known part of the monthly payment. */
  amortization: number;
  amortizationUnknown: boolean;
}

export function addToPool(pool: Pool, balance: number, rate: number, marketRate: number): void {
  pool.balance += balance;
  pool.interest += balance * rate;
  pool.marketInterest += balance * marketRate;
}

export function totalsOf(parts: readonly Part[]): Totals {
  const fixed = { balance: 0, interest: 0, marketInterest: 0 };
  const unfixed = { balance: 0, interest: 0, marketInterest: 0 };
  let amortization = 0;
  let amortizationUnknown = false;
  for (const part of parts) {
    addToPool(part.kind === 'fixed' ? fixed : unfixed, part.balance, part.rate, part.marketRate);
    amortization += part.loan.monthlyAmortization ?? 0;
    amortizationUnknown ||= part.loan.monthlyAmortization === null;
  }
  return { debt: fixed.balance + unfixed.balance, fixed, unfixed, amortization, amortizationUnknown };
}

export const wholePool = ({ fixed, unfixed }: Totals): Pool => ({
  balance: fixed.balance + unfixed.balance,
  interest: fixed.interest + unfixed.interest,
  marketInterest: fixed.marketInterest + unfixed.marketInterest,
});

/** The interest on `amount` kronor at the pool's mean rate, in kronor for a year or for one of its `periods`. */
export const interestOn = (amount: number, pool: Pool, periods = 1): number =>
  roundedShare(amount, pool.interest, pool.balance * INTEREST_UNITS_PER_KRONA * periods);

/** Kronor a year: the interest on what was paid off, plus what new rates save on the rest. */
export function interestSaved(before: Totals, after: Totals): number {
  const [poolBefore, poolAfter] = [wholePool(before), wholePool(after)];
  const byRates = round((poolBefore.interest - poolAfter.interest) / INTEREST_UNITS_PER_KRONA);
  return byRates + interestOn(before.debt - after.debt, poolAfter);
}

export const monthlyInterestAt = (debt: number, rate: number): number =>
  roundedShare(debt, toThousandths(rate), INTEREST_UNITS_PER_KRONA * 12);
