import type { BenchmarkBasis, Day, Market, Quartiles, RateType, RiskTolerance } from './types';

/** What the user or the bank states about a loan. Money is whole kronor, and a rate a percentage such as 3.85. */
export interface LoanFields {
  lender: string;
  loanNumber: string;
  name: string | null;
  balance: number;
  rate: number;
  rateType: RateType;
  bindingEnd: Day | null;
  /** Null when the bank did not say: it could be 0 or anything. */
  monthlyAmortization: number | null;
  /** Percentage points that are taken off `rate` through `discountEnd`. */
  discount: number | null;
  discountEnd: Day | null;
  startDate: Day | null;
}

export interface Household {
  propertyValue: number | null;
  monthlyIncome: number | null;
  riskTolerance: RiskTolerance;
  /** Null counts as one. */
  borrowers: 1 | 2 | null;
  /** The value, the highest debt and the valuation's day in the bank's amorteringsunderlag. */
  basisValue: number | null;
  basisDebt: number | null;
  basisDate: Day | null;
}

interface FieldRule {
  /** Who sets it on a bank's loan. The user may override a `bank-or-user` field. */
  owner: 'bank' | 'user' | 'bank-or-user';
  /** A change to it can move the score. */
  scored: boolean;
}

export const LOAN_FIELDS = {
  // An ended binding takes the rate of the same lender's floating parts.
  lender: { owner: 'bank', scored: true },
  loanNumber: { owner: 'bank', scored: false },
  name: { owner: 'user', scored: false },
  balance: { owner: 'bank', scored: true },
  rate: { owner: 'bank', scored: true },
  rateType: { owner: 'bank', scored: true },
  bindingEnd: { owner: 'bank', scored: true },
  monthlyAmortization: { owner: 'bank-or-user', scored: true },
  discount: { owner: 'user', scored: true },
  discountEnd: { owner: 'user', scored: true },
  startDate: { owner: 'bank', scored: false },
} as const satisfies Record<keyof LoanFields, FieldRule>;

export const HOUSEHOLD_FIELDS = {
  propertyValue: { owner: 'user', scored: true },
  monthlyIncome: { owner: 'user', scored: true },
  riskTolerance: { owner: 'user', scored: true },
  borrowers: { owner: 'user', scored: false },
  basisValue: { owner: 'user', scored: false },
  basisDebt: { owner: 'user', scored: false },
  basisDate: { owner: 'user', scored: false },
} as const satisfies Record<keyof Household, FieldRule>;

export const LOAN_FIELD_NAMES = Object.keys(LOAN_FIELDS) as (keyof LoanFields)[];
export const HOUSEHOLD_FIELD_NAMES = Object.keys(HOUSEHOLD_FIELDS) as (keyof Household)[];

/** A loan as it was stated, and when. Its figures on any day come from `timelineOf`. */
export interface StatedLoan extends LoanFields {
  id: string;
  balanceDate: Day;
  rateDate: Day;
  /** The market's latest floating average dated `rateDate` or earlier. */
  marketThen: number | null;
  /** `monthlyAmortization` is only what a paid-off part handed on to one whose own payment is unknown. */
  amortizationIncomplete?: boolean;
}

/** All that a review or a forecast is worked out from. */
export interface MortgageFacts {
  today: Day;
  household: Household;
  /** The open ones. */
  loans: readonly StatedLoan[];
  /** Other households' rates. With null the loans are compared with `market`. */
  benchmark: (Quartiles & { basis?: BenchmarkBasis }) | null;
  market: Market;
}

/** What parts are scored in. */
export type Setting = Omit<MortgageFacts, 'loans'>;
