import { clamp, round } from '../arithmetic';
import { monthsAfter } from '../day';
import type { Household } from '../facts';
import type { Day } from '../types';
import { FULL_POINTS, SCORE_RULES, UNKNOWN_POINTS } from './rules';
import type { Totals } from './totals';

const { amortizationTiers, incomePoint } = SCORE_RULES;

/** The highest tier that the debt is above, if any. */
export function tierOf(debt: number, value: number) {
  for (const tier of amortizationTiers) if (debt * 100 > value * tier.aboveLtv) return tier;
  return undefined;
}

export const tierPercentOf = (debt: number, value: number): number => tierOf(debt, value)?.percent ?? 0;

/** The lowest monthly income at which the debt brings no income point. */
export const incomeThatCovers = (debt: number): number =>
  Math.ceil(debt / (incomePoint.aboveYearlyIncomes * 12));

export const incomePercentOf = (debt: number, monthlyIncome: number | null): number =>
  monthlyIncome !== null && monthlyIncome < incomeThatCovers(debt) ? incomePoint.percent : 0;

/** What `percent` of the debt a year comes to each month. */
export const monthlyShare = (debt: number, percent: number): number => round((debt * percent) / 1200);

export const paymentPoints = (payment: number, target: number): number =>
  payment >= target ? FULL_POINTS : round((FULL_POINTS * payment) / target);

/** The fewest and most points that a missing value or payment could give. They are equal when none is missing. */
function possiblePoints(
  { debt, payment, paymentUnknown }: Totals,
  value: number | null,
  incomePercent: number,
) {
  const tierPercent = value === null ? null : tierPercentOf(debt, value);
  const highestTarget = monthlyShare(debt, (tierPercent ?? amortizationTiers[0].percent) + incomePercent);
  const lowestTarget = monthlyShare(debt, (tierPercent ?? 0) + incomePercent);
  const lowest = paymentPoints(payment, highestTarget);
  const highest = paymentUnknown ? FULL_POINTS : paymentPoints(payment, lowestTarget);
  return { lowest, highest, points: clamp(UNKNOWN_POINTS, lowest, highest) };
}

export const amortizationPoints = (totals: Totals, { propertyValue, monthlyIncome }: Household) =>
  possiblePoints(totals, propertyValue, incomePercentOf(totals.debt, monthlyIncome));

/** The income is missing, and giving it could lower the sub-score. */
export const incomeMatters = (totals: Totals, { propertyValue, monthlyIncome }: Household): boolean =>
  monthlyIncome === null &&
  totals.debt > incomePoint.worthAskingAboveDebt &&
  possiblePoints(totals, propertyValue, incomePoint.percent).points <
    possiblePoints(totals, propertyValue, 0).points;

/** What full points ask a month. Null without the home's value. */
export const targetOf = (debt: number, { propertyValue, monthlyIncome }: Household): number | null =>
  propertyValue === null
    ? null
    : monthlyShare(debt, tierPercentOf(debt, propertyValue) + incomePercentOf(debt, monthlyIncome));

/** What a new valuation would make the bank ask a month. Null without the home's value. */
export const estimateOf = (debt: number, { propertyValue }: Household): number | null =>
  propertyValue === null ? null : monthlyShare(debt, tierPercentOf(debt, propertyValue));

/** What the bank asks a month. It is known only from the amorteringsunderlag, and never changes the score. */
export const requirementOf = (debt: number, { basisValue, basisDebt }: Household): number | null =>
  basisValue && basisDebt ? monthlyShare(Math.max(basisDebt, debt), tierPercentOf(debt, basisValue)) : null;

/** The first day on which the bank may value the home again. */
export const revaluationDay = ({ basisDate }: Household): Day | null =>
  basisDate ? monthsAfter(basisDate, SCORE_RULES.yearsBetweenValuations * 12) : null;
