import { tierOf } from '../score/amortization';
import { nextDebtStep } from '../score/gaps';
import type { RulesOf } from './card';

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
