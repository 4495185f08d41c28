import { fromThousandths } from '../arithmetic';
import { balanceOf, interestUnitsOf, type Part } from '../loans/part';
import type { Figures } from '../score/figures';

/** The parts' rate weighted by balance, in percent. Null for no parts. */
export const meanRateOf = (parts: readonly Part[]): number | null =>
  parts.length === 0 ? null : fromThousandths(interestUnitsOf(parts) / balanceOf(parts));

/** A year's amortization as a percentage of the debt. Null when a loan's amortization is unknown. */
export const yearlyAmortizationShare = (
  figures: Pick<Figures, 'totalDebt' | 'monthlyAmortization' | 'amortizationUnknown'>,
): number | null =>
  figures.amortizationUnknown ? null : (figures.monthlyAmortization * 1200) / figures.totalDebt;

export const shareOfIncome = (monthlyCost: number, monthlyIncome: number): number =>
  (monthlyCost * 100) / monthlyIncome;
