import { round } from '../arithmetic';
import type { Setting } from '../facts';
import type { Figures } from '../score/figures';
import { debtGap, nextDebtStep } from '../score/gaps';
import { monthRepaid } from '../score/repayment';
import { SCORE_RULES } from '../score/rules';
import { debtPoints } from '../score/score';
import type { Day } from '../types';
import { type LineBranch, lineSum, type Mark, type Sum } from './sum';

const { fullPoints, noPoints } = SCORE_RULES.ltv;
const PRICE_FALLS = [10, 20];

export interface DebtExplanation {
  /** Loan-to-values, in percent. */
  marks: Mark[];
  /** The debt in yearly incomes. */
  timesIncome: number | null;
  /** Null without the home's value. */
  againstValue: {
    branch: LineBranch;
    sum: Sum;
    ltv: number;
    /** Kronor down to full points. */
    gap: number;
    /** `month` is when the present pace gets there, or null if it never does within a lifetime. */
    nextStep: { ltv: number; amount: number; month: Day | null } | null;
    ifPricesFall: { percent: number; ltv: number; points: number }[];
  } | null;
}

function againstValue(figures: Figures, value: number, today: Day): DebtExplanation['againstValue'] {
  const debt = figures.totalDebt;
  const ltv = (debt * 100) / value;
  const gap = debtGap(debt, value, fullPoints);
  const aboveFull = debt * 100 >= value * noPoints ? 'none' : 'between';
  const branch = gap === 0 ? 'full' : aboveFull;
  const step = nextDebtStep(debt, value);
  return {
    branch,
    sum: lineSum(branch, ltv, fullPoints, noPoints, figures.score.debtScore),
    ltv,
    gap,
    nextStep: step && { ...step, month: monthRepaid(step.amount, figures.monthlyAmortization, today) },
    ifPricesFall: PRICE_FALLS.map((percent) => {
      const fallen = Math.max(1, round((value * (100 - percent)) / 100));
      return { percent, ltv: (debt * 100) / fallen, points: debtPoints(debt, fallen) };
    }),
  };
}

export function explainDebt(figures: Figures, { household, today }: Setting): DebtExplanation {
  const { propertyValue, monthlyIncome } = household;
  return {
    marks: [fullPoints, SCORE_RULES.amortizationTiers[0].aboveLtv, noPoints].map((value) => ({
      value,
      points: debtPoints(value, 100),
    })),
    timesIncome: monthlyIncome === null ? null : figures.totalDebt / (12 * monthlyIncome),
    againstValue: propertyValue === null ? null : againstValue(figures, propertyValue, today),
  };
}
