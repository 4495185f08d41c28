import { tierOf } from '../score/amortization';
import { nextDebtStep } from '../score/gaps';
import type { RulesOf } from './card';

export const debtRules: RulesOf<'debt'> = {
  'debt.check-value': ({ facts: { household }, figures }) =>
    household.propertyValue !== null && figures.totalDebt > household.propertyValue
      ? { severity: 'warn', marker: household.propertyValue }
      : null,
  'debt.value-missing': ({ facts }) => (facts.household.propertyValue === null ? { severity: 'info' } : null),
  'debt.next-step': ({ facts: { household }, figures: { totalDebt, fixedDebt } }) => {
    if (household.propertyValue === null || totalDebt > household.propertyValue) return null;
    const step = nextDebtStep(totalDebt, household.propertyValue);
    if (!step) return null;
    const { amount, ltv } = step;
    // Paying more than what floats would break a binding.
    const canBePaid = amount <= totalDebt - fixedDebt && amount < totalDebt;
    return { severity: 'info', amount, plan: canBePaid ? { pay: amount } : undefined, marker: ltv };
  },
  'debt.fine': ({ facts: { household }, figures }) =>
    household.propertyValue !== null && !tierOf(figures.totalDebt, household.propertyValue)
      ? { severity: 'info' }
      : null,
};
