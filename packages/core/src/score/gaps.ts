import type { RiskTolerance } from '../types';
import { tierOf } from './amortization';
import { SCORE_RULES } from './rules';

/** Kronor that the fixed debt is under or over the full-points range. */
export function fixedShareGap(fixedDebt: number, debt: number, tolerance: RiskTolerance) {
  const { from, to } = SCORE_RULES.fixedShareRange[tolerance];
  return {
    under: Math.max(0, Math.ceil((from * debt) / 100) - fixedDebt),
    over: Math.max(0, fixedDebt - Math.floor((to * debt) / 100)),
  };
}

/** Kronor to pay before the debt is at most `ltv` percent of the value. */
export const debtGap = (debt: number, value: number, ltv: number): number =>
  Math.max(0, debt - Math.floor((value * ltv) / 100));

/** The next threshold below the debt and the kronor down to it, or null once at the lowest. */
export function nextDebtStep(debt: number, value: number): { ltv: number; amount: number } | null {
  const ltv = tierOf(debt, value)?.aboveLtv;
  return ltv === undefined ? null : { ltv, amount: debtGap(debt, value, ltv) };
}
