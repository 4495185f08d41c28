/** A `YYYY-MM-DD` date on the Stockholm calendar, never an instant. */
export type Day = string;

export const LANGUAGES = ['sv', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export const RISK_TOLERANCES = ['low', 'medium', 'high'] as const;
export type RiskTolerance = (typeof RISK_TOLERANCES)[number];

export const RATE_TYPES = ['floating', 'fixed'] as const;
export type RateType = (typeof RATE_TYPES)[number];

export const FIXED_TERMS = ['1y', '3y', '5y'] as const;
export type FixedTerm = (typeof FIXED_TERMS)[number];

export const TERMS = ['floating', ...FIXED_TERMS] as const;
export type Term = (typeof TERMS)[number];

export const CATEGORIES = ['rate', 'duration', 'debt', 'amortization'] as const;
export type Category = (typeof CATEGORIES)[number];

export interface Household {
  propertyValue: number | null;
  monthlyIncome: number | null;
  riskTolerance: RiskTolerance;
}

/** What the score needs of a loan. Money is whole kronor, and a rate is a percentage such as 3.85. */
export interface LoanTerms {
  id: string;
  lender?: string;
  balance: number;
  rate: number;
  rateType: RateType;
  bindingEnd: Day | null;
  /** Null when the bank did not say: it could be 0 or anything. */
  monthlyAmortization: number | null;
}

export interface MarketRate {
  lender: string;
  term: Term;
  rate: number;
  date: Day;
}

/** The whole market's latest average for each term. */
export type Market = Record<Term, number>;

export interface Quartiles {
  p25: number;
  p50: number;
  p75: number;
}

export const BENCHMARK_BASES = ['peers', 'everyone', 'market'] as const;
export type BenchmarkBasis = (typeof BENCHMARK_BASES)[number];

export interface Benchmark extends Quartiles {
  basis: BenchmarkBasis;
}

export interface ReviewInput {
  today: Day;
  household: Household;
  loans: readonly LoanTerms[];
  /** Other households' rates. With null the loans are compared with `market`. */
  benchmark: (Quartiles & { basis?: BenchmarkBasis }) | null;
  market: Market;
}

export interface Score {
  total: number;
  rateScore: number;
  durationScore: number;
  debtScore: number;
  amortScore: number;
}
