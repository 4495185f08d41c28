import * as z from 'zod';
import { RATE_TYPES, RISK_TOLERANCES } from '../types';
import { amortizationField, balanceField, dayField, lenderField, loanNumberField, rateField } from './fields';
import { withRelatedRules } from './loan';
import { filledIn, typedAmount, typedDay, typedMonthlyIncome, typedPropertyValue, typedRate } from './typed';

const loanForm = z.object({
  lender: lenderField,
  loanNumber: loanNumberField,
  balance: filledIn(typedAmount(balanceField), 'amount.required'),
  rate: filledIn(typedRate(rateField), 'rate.required'),
  rateType: z.enum(RATE_TYPES),
  bindingEnd: typedDay(dayField),
  monthlyAmortization: filledIn(typedAmount(amortizationField), 'amortization.required'),
});

export const loanFormSchema = withRelatedRules(loanForm);

/** On a bank's loan an empty amortization field means "no override". */
export const bankLoanFormSchema = withRelatedRules(
  loanForm.extend({ monthlyAmortization: typedAmount(amortizationField) }),
);

export const householdFormSchema = z.object({
  propertyValue: typedPropertyValue,
  monthlyIncome: typedMonthlyIncome,
  riskTolerance: z.enum(RISK_TOLERANCES),
});
