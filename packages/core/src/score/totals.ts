import { fromThousandths, INTEREST_UNITS_PER_KRONA, round, toThousandths } from '../arithmetic';
import type { Part } from '../loans/part';
import { SCORE_RULES } from './rules';

/** All that the score knows of the parts. Both interests are a year's, in kronor times thousandths. */
export interface Totals {
  debt: number;
  fixedDebt: number;
  interest: number;
  /** What the market charges for the same bindings. */
  marketInterest: number;
  /** The known part of the monthly amortization. */
  payment: number;
  paymentUnknown: boolean;
}

export function totalsOf(parts: readonly Part[]): Totals {
  const totals = { debt: 0, fixedDebt: 0, interest: 0, marketInterest: 0, payment: 0, paymentUnknown: false };
  for (const part of parts) {
    totals.debt += part.balance;
    if (part.fixedUntil !== null) totals.fixedDebt += part.balance;
    totals.interest += part.balance * part.rate;
    totals.marketInterest += part.balance * part.marketRate;
    totals.payment += part.payment;
    totals.paymentUnknown ||= part.paymentUnknown;
  }
  return totals;
}

const UNITS_PER_MONTHLY_KRONA = INTEREST_UNITS_PER_KRONA * 12;

export const weightedRateOf = ({ interest, debt }: Totals): number =>
  debt === 0 ? 0 : fromThousandths(interest / debt);

export const monthlyInterestOf = ({ interest }: Totals): number => round(interest / UNITS_PER_MONTHLY_KRONA);

export const monthlyCostOf = (totals: Totals): number => monthlyInterestOf(totals) + totals.payment;

/** Assumes equal shares, no capital income, and enough tax to set the relief against. */
export function monthlyCostAfterTaxOf({ interest, payment }: Totals, borrowers: number): number {
  const { limit, percent, percentAboveLimit } = SCORE_RULES.taxRelief;
  const upToLimit = Math.min(interest, limit * borrowers * INTEREST_UNITS_PER_KRONA);
  const hundredthsLeft = upToLimit * (100 - percent) + (interest - upToLimit) * (100 - percentAboveLimit);
  return round(hundredthsLeft / (100 * UNITS_PER_MONTHLY_KRONA)) + payment;
}

export const monthlyInterestAt = (debt: number, rate: number): number =>
  round((debt * toThousandths(rate)) / UNITS_PER_MONTHLY_KRONA);
