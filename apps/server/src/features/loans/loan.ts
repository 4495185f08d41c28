import { type Loan, loanNumberKey, type LoanTerms, matchKey } from '@mortgage-review/core';

import type { LoanRow } from '../../base/database/tables';
import { isoTime } from '../../base/support/time';

export const TERM_COLUMNS = [
  'id',
  'lender',
  'balance',
  'rate',
  'rateType',
  'bindingEnd',
  'monthlyAmortization',
  'amortizationOverride',
] as const;
export const SHOWN_COLUMNS = [
  ...TERM_COLUMNS,
  'connectionId',
  'loanNumber',
  'startDate',
  'sample',
  'missingAtBank',
  'maybeDuplicate',
  'updatedAt',
] as const;

type TermColumns = Pick<LoanRow, (typeof TERM_COLUMNS)[number]>;
export type ShownColumns = Pick<LoanRow, (typeof SHOWN_COLUMNS)[number]>;

/** What a loan is until something says otherwise. */
export const TYPED_LOAN = {
  state: 'open',
  bankCode: null,
  connectionId: null,
  amortizationOverride: null,
  sample: 0,
  missingAtBank: 0,
  maybeDuplicate: 0,
} as const;

/** The user's override if there is one. The bank may since have lowered the balance under it. */
export const amortizationOf = (loan: TermColumns): number | null =>
  loan.amortizationOverride === null
    ? loan.monthlyAmortization
    : Math.min(loan.amortizationOverride, loan.balance);

export const termsOf = (loan: TermColumns): LoanTerms => ({
  id: loan.id,
  lender: loan.lender,
  balance: loan.balance,
  rate: loan.rate,
  rateType: loan.rateType,
  bindingEnd: loan.bindingEnd,
  monthlyAmortization: amortizationOf(loan),
});

export const presentLoan = (loan: ShownColumns): Loan => ({
  id: loan.id,
  connectionId: loan.connectionId,
  source: loan.connectionId === null ? 'manual' : 'bank',
  lender: loan.lender,
  loanNumber: loan.loanNumber,
  balance: loan.balance,
  rate: loan.rate,
  rateType: loan.rateType,
  bindingEnd: loan.bindingEnd,
  monthlyAmortization: amortizationOf(loan),
  startDate: loan.startDate,
  amortizationOverridden: loan.amortizationOverride !== null,
  sample: loan.sample === 1,
  missingAtBank: loan.missingAtBank === 1,
  maybeDuplicate: loan.maybeDuplicate === 1,
  updatedAt: isoTime(loan.updatedAt),
});

/** Two loans with the same key are the same loan. A sample is never the same as a real one. */
export const loanKey = (loan: Pick<LoanRow, 'sample' | 'lender' | 'loanNumber'>): string =>
  `${loan.sample} ${matchKey(loan.lender)} ${loanNumberKey(loan.loanNumber)}`;

export const isTyped = (loan: LoanRow): boolean => loan.bankCode === null;

/** From a real bank, so a typed loan may turn out to be the same one. */
export const isFetched = (loan: LoanRow): boolean => !isTyped(loan) && !loan.sample;
