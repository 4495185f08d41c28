import { monthStartAfter, yearOf } from '../day';
import type { Day } from '../types';

/** Beyond this a year says nothing useful, so it is worded as "more than 100 years". */
export const LONGEST_YEARS_SHOWN = 100;

/** Null when nothing is paid. A payment moves on to the next part when one is cleared, so totals are enough. */
export const monthsToRepay = (amount: number, monthlyPayment: number): number | null =>
  monthlyPayment > 0 ? Math.ceil(amount / monthlyPayment) : null;

/** The year by which `amount` is paid off. */
export function yearRepaid(amount: number, monthlyPayment: number, today: Day): number | null {
  const months = amount === 0 ? 0 : monthsToRepay(amount, monthlyPayment);
  return months === null ? null : yearOf(today) + Math.ceil(months / 12);
}

/** The turn of the month at which `amount` is paid off. Null when that is never, or too distant to name. */
export function monthRepaid(amount: number, monthlyPayment: number, today: Day): Day | null {
  const months = monthsToRepay(amount, monthlyPayment);
  return months === null || months > LONGEST_YEARS_SHOWN * 12 ? null : monthStartAfter(today, months);
}

export const isTooDistant = (year: number, today: Day): boolean => year - yearOf(today) > LONGEST_YEARS_SHOWN;

export interface CurvePoint {
  /** Years from today, which may have a fraction. */
  years: number;
  debt: number;
}

/** The corners of the debt's path over the next `years`: straight down, then along zero from the last payment. */
export function repaymentCurve(debt: number, monthlyPayment: number, years: number): CurvePoint[] {
  const start = { years: 0, debt };
  const months = monthsToRepay(debt, monthlyPayment);
  if (months !== null && months <= years * 12) return [start, { years: months / 12, debt: 0 }];
  return [start, { years, debt: debt - monthlyPayment * 12 * years }];
}
