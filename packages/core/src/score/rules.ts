import type { RiskTolerance } from '../types';

/** Stored with each score. Raise it whenever the same facts can give other points. */
export const RULES_VERSION = 2;

export const FULL_POINTS = 25;

/** What a sub-score gets when a missing fact could move it either way. */
export const UNKNOWN_POINTS = 12;

/** Every threshold of the score. Shares are percentages, and each "above" is strict. */
export const SCORE_RULES = {
  /** Our assumption of how far p25 and p75 lie from the market's average, in thousandths of a point. */
  marketSpread: 250,
  /** A floating rate is a three-month binding, so a binding this short is priced as one and counts as ending. */
  bindingEndsWithinDays: 90,
  fixedShareRange: {
    low: { from: 50, to: 100 },
    medium: { from: 25, to: 75 },
    high: { from: 0, to: 50 },
  } satisfies Record<RiskTolerance, { from: number; to: number }>,
  /** How far outside its range the fixed share is when the points run out. */
  noDurationPointsOutside: 50,
  ltv: { fullPoints: 50, noPoints: 85 },
  /** Highest first. */
  amortizationTiers: [
    { aboveLtv: 70, percent: 2 },
    { aboveLtv: 50, percent: 1 },
  ],
  /** Law until 1 April 2026, and still in older contracts. It counts in the target but not in the estimate. */
  incomePoint: { aboveYearlyIncomes: 4.5, percent: 1, worthAskingAboveDebt: 500_000 },
  /** A floating rate is reset every three months, so one that was stated longer ago is an estimate. */
  statedRateHoldsDays: 92,
  yearsBetweenValuations: 5,
  /** A year's interest up to the limit, for each borrower, gets the higher relief. */
  taxRelief: { limit: 100_000, percent: 30, percentAboveLimit: 21 },
  /** About what banks test new borrowers at. */
  stressRate: 6,
} as const;

/** When a card is worth showing. Rates are in thousandths, and amounts in kronor. */
export const ADVICE_THRESHOLDS = {
  dearRate: 50,
  veryDearRate: 250,
  largeSavingPerYear: 1000,
  /** How far an estimate lies from the stated rate before it brings a warning and an alert. */
  rateMoved: 100,
  paymentGap: 50,
  smallestDebtToFix: 100_000,
  extraPayment: 500,
  repaymentYears: 50,
} as const;
