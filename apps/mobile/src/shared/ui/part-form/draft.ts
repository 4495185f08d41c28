import {
  type Day,
  givenLoanNumber,
  type Language,
  type Loan,
  type Part,
  type PartText,
  type PartValues,
  statementOf,
} from '@mortgage-review/core';

import { amountText, rateText } from '../forms/field-text';

/** A part in a form. */
export interface PartDraft {
  id: string;
  /** What its fields start with. */
  text: PartText;
  /** Missing for a new part. `values` are today's figures. */
  stored?: { loan: Loan; part: Part; values: PartValues };
}

export const isFromBank = ({ stored }: PartDraft): boolean => stored?.loan.source === 'bank';

export const textOf = (values: PartValues, language: Language): PartText => ({
  lender: values.lender,
  loanNumber: values.loanNumber ?? '',
  name: values.name ?? '',
  balance: amountText(values.balance),
  rate: rateText(values.rate, language),
  rateType: values.rateType,
  bindingEnd: values.bindingEnd ?? '',
  monthlyAmortization: amountText(values.monthlyAmortization),
  period: 'month',
  discount: rateText(values.discount, language),
  discountEnd: values.discountEnd ?? '',
});

export function storedDraft(loan: Loan, part: Part, today: Day, language: Language): Required<PartDraft> {
  const values = { ...statementOf(part, today), loanNumber: givenLoanNumber(loan) };
  // On a bank's loan the field holds only the user's override.
  if (loan.source === 'bank' && !loan.amortizationOverridden) values.monthlyAmortization = null;
  return { id: loan.id, text: textOf(values, language), stored: { loan, part, values } };
}

export const newDraft = (id: string, text: Pick<PartText, 'lender'> & Partial<PartText>): PartDraft => ({
  id,
  text: {
    loanNumber: '',
    name: '',
    balance: '',
    rate: '',
    rateType: 'floating',
    bindingEnd: '',
    monthlyAmortization: '',
    period: 'month',
    discount: '',
    discountEnd: '',
    ...text,
  },
});
