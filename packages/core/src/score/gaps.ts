import { fromThousandths, INTEREST_UNITS_PER_KRONA, round } from '../arithmetic';
import { tierOf } from './amortization';
import { SCORE_RULES } from './rules';
import type { Mortgage, Standing } from './standing';

/** Percentage points down to full rate points, and the yearly interest that they stand for. */
export function rateGap({ weightedRate, benchmark, totalDebt }: Standing) {
  const thousandths = (weightedRate - benchmark.p25) * 1000;
  return {
    points: fromThousandths(thousandths),
    perYear: round((thousandths * totalDebt) / INTEREST_UNITS_PER_KRONA),
  };
}

/** Kronor that the fixed debt is under or over the full-points range. At most one is above 0. */
export function fixedShareGap({ input, totals }: Mortgage) {
  const { from, to } = SCORE_RULES.fixedShareRange[input.household.riskTolerance];
  return {
    under: Math.ceil((from * totals.debt) / 100) - totals.fixed.balance,
    over: totals.fixed.balance - Math.floor((to * totals.debt) / 100),
  };
}

/** Kronor to pay before the loan-to-value is at most `ltv`. */
export const debtGap = (debt: number, propertyValue: number, ltv: number): number =>
  debt - Math.floor((propertyValue * ltv) / 100);

/** The next threshold below the debt and the kronor down to it, or null once at the lowest. */
export function nextDebtStep(debt: number, propertyValue: number): { ltv: number; amount: number } | null {
  const ltv = tierOf(debt, propertyValue)?.aboveLtv;
  return ltv === undefined ? null : { ltv, amount: debtGap(debt, propertyValue, ltv) };
}
