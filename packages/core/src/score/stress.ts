import { round } from '../arithmetic';
import { debtPoints } from './score';
import type { Standing } from './standing';
import { monthlyInterestAt } from './totals';

/** The monthly cost if every rate that is not fixed rises by so many percentage points. */
export function ifRatesRise({ totalDebt, fixedDebt, monthlyCost }: Standing, percentagePoints: number) {
  const extra = monthlyInterestAt(totalDebt - fixedDebt, percentagePoints);
  return { extra, monthlyCost: monthlyCost + extra };
}

export function ifPricesFall(debt: number, propertyValue: number, percent: number) {
  const fallenValue = Math.max(1, round((propertyValue * (100 - percent)) / 100));
  return { ltv: (debt * 100) / fallenValue, points: debtPoints(debt, fallenValue) };
}
