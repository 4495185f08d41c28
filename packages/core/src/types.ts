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

export interface Score {
  total: number;
  rateScore: number;
  durationScore: number;
  debtScore: number;
  amortScore: number;
}
