import type { Setting } from '../facts';
import type { Review } from '../review';
import {
  amortizationPoints,
  estimateOf,
  incomeMatters,
  incomePercentOf,
  monthlyShare,
  paymentPoints,
  requirementOf,
  revaluationDay,
  tierPercentOf,
} from '../score/amortization';
import { nextDebtStep } from '../score/gaps';
import { monthRepaid } from '../score/repayment';
import { FULL_POINTS, SCORE_RULES } from '../score/rules';
import { totalsOf } from '../score/totals';
import type { Day } from '../types';
import type { Mark, Sum } from './sum';

/** What follows from the bank's amorteringsunderlag. Amounts are kronor a month. */
export interface BasisExplanation {
  requirement: number;
  percent: number;
  /** The debt that the percentage is taken of. */
  debt: number;
  /** Today's debt as a percentage of the bank's valuation. */
  ltv: number;
  /** The lower tier that can be asked for from `month`, at the present pace. `month` is null if it is never reached. */
  nextTier: { ltv: number; amount: number; month: Day | null; requirement: number } | null;
  /** `estimate` is what a valuation at the home's stated value would give today. */
  revaluation: { allowedFrom: Day | null; isAllowed: boolean; estimate: number | null };
}

export interface AmortizationExplanation {
  /** `held`: a missing fact could give anything from `lowest` to `highest`. */
  branch: 'reached' | 'under' | 'held';
  /** Null when held. */
  sum: Sum | null;
  lowest: number;
  highest: number;
  /** Payments in kronor a month. Empty when there is no target to measure against. */
  marks: Mark[];
  /** Null without the home's value. */
  target: { amount: number; tierPercent: number; incomePercent: number; gap: number } | null;
  /** The most that the target could be once the missing value and income are given. */
  highestTarget: number;
  /** The missing facts that could change the points. */
  missing: ('monthlyAmortization' | 'propertyValue' | 'monthlyIncome')[];
  basis: BasisExplanation | null;
}

function explainBasis(review: Review, { household, today }: Setting): BasisExplanation | null {
  const { basisValue, basisDebt } = household;
  const { totalDebt: debt, amortizationRequirement: requirement } = review;
  if (requirement === null || !basisValue || !basisDebt) return null;
  const step = nextDebtStep(debt, basisValue);
  const allowedFrom = revaluationDay(household);
  // The highest debt stays the base as the debt falls.
  const base = Math.max(basisDebt, debt);
  return {
    requirement,
    percent: tierPercentOf(debt, basisValue),
    debt: base,
    ltv: (debt * 100) / basisValue,
    nextTier: step && {
      ...step,
      month: monthRepaid(step.amount, review.monthlyAmortization, today),
      requirement: requirementOf(debt - step.amount, { ...household, basisDebt: base }) ?? 0,
    },
    revaluation: {
      allowedFrom,
      isAllowed: allowedFrom !== null && allowedFrom <= today,
      estimate: estimateOf(debt, household),
    },
  };
}

export function explainAmortization(review: Review, setting: Setting): AmortizationExplanation {
  const { household } = setting;
  const { propertyValue, monthlyIncome } = household;
  const totals = totalsOf(review.parts);
  const { debt, payment } = totals;
  const { lowest, highest } = amortizationPoints(totals, household);
  const tierPercent =
    propertyValue === null ? SCORE_RULES.amortizationTiers[0].percent : tierPercentOf(debt, propertyValue);
  const incomePercent = incomePercentOf(debt, monthlyIncome);
  // Without the value, the points are certain only when the payment does as well against the highest tier.
  const measure = monthlyShare(debt, tierPercent + incomePercent);
  const certainBranch = payment >= measure ? 'reached' : 'under';
  const branch = lowest === highest ? certainBranch : 'held';
  const sums = {
    reached: [payment, ' ≥ ', measure],
    under: [FULL_POINTS, ' × ', payment, ' / ', measure],
    held: null,
  };
  const matters = {
    monthlyAmortization: totals.paymentUnknown && branch === 'held',
    propertyValue: propertyValue === null && branch === 'held',
    monthlyIncome: incomeMatters(totals, household),
  };
  const hasScale = propertyValue !== null && measure > 0;
  const highestIncomePercent = monthlyIncome === null ? SCORE_RULES.incomePoint.percent : incomePercent;
  return {
    branch,
    sum: sums[branch],
    lowest,
    highest,
    marks: (hasScale ? [0, measure] : []).map((value) => ({ value, points: paymentPoints(value, measure) })),
    target:
      propertyValue === null
        ? null
        : { amount: measure, tierPercent, incomePercent, gap: Math.max(0, measure - payment) },
    highestTarget: monthlyShare(debt, tierPercent + highestIncomePercent),
    missing: (['monthlyAmortization', 'propertyValue', 'monthlyIncome'] as const).filter(
      (fact) => matters[fact],
    ),
    basis: explainBasis(review, setting),
  };
}
