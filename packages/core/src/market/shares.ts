import type { Figures } from '../score/figures';

/** A year's amortization as a percentage of the debt. Null when a loan's amortization is unknown. */
export const yearlyAmortizationShare = (
  figures: Pick<Figures, 'totalDebt' | 'monthlyAmortization' | 'amortizationUnknown'>,
): number | null =>
  figures.amortizationUnknown ? null : (figures.monthlyAmortization * 1200) / figures.totalDebt;

export const shareOfIncome = (monthlyCost: number, monthlyIncome: number): number =>
  (monthlyCost * 100) / monthlyIncome;
