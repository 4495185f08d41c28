import { tierOf } from '../score/amortization';
import type { RulesOf } from './card';

/** The next threshold below the debt and the kronor down to it, or null once at the lowest. */
export function nextDebtStep(debt: number, propertyValue: number): { ltv: number; amount: number } | null {
  const ltv = tierOf(debt, propertyValue)?.aboveLtv;
  return ltv === undefined ? null : { ltv, amount: debt - Math.floor((propertyValue * ltv) / 100) };
}

export const debtRules: RulesOf<'debt'> = {
  'debt.check-value': ({ input: { household }, totals }) =>
    household.propertyValue !== null && totals.debt > household.propertyValue
      ? { severity: 'warn', marker: household.propertyValue }
      : null,

  'debt.value-missing': ({ input }) => (input.household.propertyValue === null ? { severity: 'info' } : null),

  'debt.next-step': ({ input: { household }, totals }) => {
    if (household.propertyValue === null || totals.debt > household.propertyValue) return null;
    const step = nextDebtStep(totals.debt, household.propertyValue);
    return (
      step && {
        severity: 'info',
        amount: step.amount,
        change: { oneOffPayment: step.amount },
        marker: step.ltv,
      }
    );
  },

  'debt.fine': ({ input: { household }, totals }) =>
    household.propertyValue !== null && !tierOf(totals.debt, household.propertyValue)
      ? { severity: 'info' }
      : null,
};
