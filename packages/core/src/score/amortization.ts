import { clamp, round } from '../arithmetic';
import type { Household } from '../types';
import { FULL_POINTS, SCORE_RULES, UNKNOWN_POINTS } from './rules';
import type { Totals } from './totals';

const { amortizationTiers, incomePoint } = SCORE_RULES;

/** The highest tier that the debt is above, if any. */
export const tierOf = (debt: number, propertyValue: number) =>
  amortizationTiers.find(({ aboveLtv }) => debt * 100 > propertyValue * aboveLtv);

/** The debt in yearly incomes. */
export const debtToIncome = (debt: number, monthlyIncome: number): number => debt / (12 * monthlyIncome);

/** The lowest monthly income at which the debt brings no income point. */
export const incomeThatCovers = (debt: number): number =>
  Math.ceil(debt / (incomePoint.aboveYearlyIncomes * 12));

const incomePercentOf = (debt: number, monthlyIncome: number | null): number =>
  monthlyIncome !== null && monthlyIncome < incomeThatCovers(debt) ? incomePoint.percent : 0;

/** What `percent` of the debt a year comes to each month. */
const monthlyShare = (debt: number, percent: number): number => round((debt * percent) / 1200);

export const paymentPoints = (payment: number, target: number): number =>
  payment >= target ? FULL_POINTS : round((FULL_POINTS * payment) / target);

/** The fewest and most points that the missing facts could give. They are equal when nothing is missing. */
function possiblePoints(totals: Totals, propertyValue: number | null, incomePercent: number) {
  const { debt, amortization, amortizationUnknown } = totals;
  const known = propertyValue === null ? null : (tierOf(debt, propertyValue)?.percent ?? 0);
  const targetAt = (tierPercent: number) => monthlyShare(debt, tierPercent + incomePercent);
  const highestTarget = targetAt(known ?? amortizationTiers[0].percent);
  const lowest = paymentPoints(amortization, highestTarget);
  const highest = amortizationUnknown ? FULL_POINTS : paymentPoints(amortization, targetAt(known ?? 0));
  return { lowest, highest, highestTarget, points: clamp(UNKNOWN_POINTS, lowest, highest) };
}

export const amortizationPoints = (totals: Totals, { propertyValue, monthlyIncome }: Household) =>
  possiblePoints(totals, propertyValue, incomePercentOf(totals.debt, monthlyIncome));

/** The income is missing, and giving it could lower the sub-score. */
export const incomeMatters = (totals: Totals, { propertyValue, monthlyIncome }: Household): boolean =>
  monthlyIncome === null &&
  totals.debt > incomePoint.worthAskingAboveDebt &&
  possiblePoints(totals, propertyValue, incomePoint.percent).points <
    possiblePoints(totals, propertyValue, 0).points;

export interface AmortizationDemand {
  tierPercent: number;
  incomePercent: number;
  /** Our estimate of what the law asks a month. */
  minimum: number;
  /** What full points ask a month: the minimum plus the income point. */
  target: number;
}

/** Null without the home's value. */
export function amortizationDemand(debt: number, household: Household): AmortizationDemand | null {
  if (household.propertyValue === null) return null;
  const tierPercent = tierOf(debt, household.propertyValue)?.percent ?? 0;
  const incomePercent = incomePercentOf(debt, household.monthlyIncome);
  return {
    tierPercent,
    incomePercent,
    minimum: monthlyShare(debt, tierPercent),
    target: monthlyShare(debt, tierPercent + incomePercent),
  };
}
