import { zodResolver } from '@hookform/resolvers/zod';
import {
  formatDecimal,
  formatWhole,
  type Language,
  LENDERS,
  type Loan,
  type LoanChange,
  matchKey,
  UNNAMED_LENDER,
} from '@mortgage-review/core';
import { bankLoanFormSchema, loanFormSchema } from '@mortgage-review/core/schemas';
import type { Control, Resolver } from 'react-hook-form';
import type * as z from 'zod';

import { changedFields } from '@/shared/ui/forms';

/** The editor's fields as they are typed. */
export type LoanText = z.input<typeof loanFormSchema>;
export type TypedLoan = z.output<typeof loanFormSchema>;
export type EditedLoan = z.output<typeof bankLoanFormSchema>;
export type LoanControl<Parsed> = Control<LoanText, unknown, Parsed>;

export const listedLender = (name: string): string | undefined =>
  LENDERS.find((lender) => matchKey(lender.name) === matchKey(name))?.name;

/** A date that is hidden behind "Floating" must neither block the save nor be saved. */
const tidied = (text: LoanText): LoanText => ({
  ...text,
  lender: listedLender(text.lender) ?? text.lender,
  bindingEnd: text.rateType === 'fixed' ? text.bindingEnd : '',
});

export const typedLoanResolver: Resolver<LoanText, unknown, TypedLoan> = (text, ...rest) =>
  zodResolver(loanFormSchema)(tidied(text), ...rest);

export const bankLoanResolver: Resolver<LoanText, unknown, EditedLoan> = zodResolver(bankLoanFormSchema);

export const newLoanText = (id: string, lender: string | undefined): LoanText => ({
  lender: lender?.trim() || UNNAMED_LENDER,
  // Random, so that it repeats no other loan's number, even one that this device has not seen yet.
  loanNumber: id.slice(0, 6).toUpperCase(),
  balance: '',
  rate: '',
  rateType: 'floating',
  bindingEnd: '',
  monthlyAmortization: '',
});

/** On a bank's loan the user's only figure is the override. */
const ownAmortization = (loan: Loan) =>
  loan.source === 'manual' || loan.amortizationOverridden ? loan.monthlyAmortization : null;

export function textOf(loan: Loan, language: Language): LoanText {
  const amortization = ownAmortization(loan);
  return {
    lender: loan.lender,
    loanNumber: loan.loanNumber,
    balance: formatWhole(loan.balance),
    rate: formatDecimal(loan.rate, language, 2, 3),
    rateType: loan.rateType,
    bindingEnd: loan.bindingEnd ?? '',
    monthlyAmortization: amortization === null ? '' : formatWhole(amortization),
  };
}

export function changeBetween(loan: Loan, edited: EditedLoan): LoanChange {
  const editable = loan.source === 'bank' ? { monthlyAmortization: edited.monthlyAmortization } : edited;
  return changedFields({ ...loan, monthlyAmortization: ownAmortization(loan) }, editable);
}
