import {
  fromThousandths,
  knownLenderName,
  type Loan,
  LOAN_FIELD_NAMES,
  LOAN_FIELDS,
  loanNumberKey,
  matchKey,
  type Part,
  partsToday,
  type StatedLoan,
} from '@mortgage-review/core';

import type { LoanRow } from '../../base/database/tables';
import { isoTime } from '../../base/support/time';
import type { MarketDay } from '../rates/rate-table';

export const STATED_COLUMNS = [
  'id',
  ...LOAN_FIELD_NAMES,
  'balanceDate',
  'rateDate',
  'amortizationOverride',
  'amortizationIncomplete',
] as const;
export const SHOWN_COLUMNS = [
  ...STATED_COLUMNS,
  'connectionId',
  'sample',
  'missingAtBank',
  'maybeDuplicate',
  'updatedAt',
] as const;

export type StatedColumns = Pick<LoanRow, (typeof STATED_COLUMNS)[number]>;
export type ShownColumns = Pick<LoanRow, (typeof SHOWN_COLUMNS)[number]>;

/** The fields that are the user's also on a bank's loan. */
export const OWN_FIELDS = LOAN_FIELD_NAMES.filter((field) => LOAN_FIELDS[field].owner === 'user');

/** What makes a loan a typed one, and what a bank's loan is until the bank says otherwise. */
export const TYPED_LOAN = {
  state: 'open',
  bankCode: null,
  connectionId: null,
  amortizationOverride: null,
  sample: 0,
  missingAtBank: 0,
  maybeDuplicate: 0,
} as const;

/** All that a new loan need not state. */
export const NEW_LOAN = {
  ...TYPED_LOAN,
  name: null,
  bindingEnd: null,
  discount: null,
  discountEnd: null,
  startDate: null,
  amortizationIncomplete: 0,
} as const;

/** The user's override if there is one. The bank may since have lowered the balance under it. */
export const amortizationOf = (loan: StatedColumns): number | null =>
  loan.amortizationOverride === null
    ? loan.monthlyAmortization
    : Math.min(loan.amortizationOverride, loan.balance);

/** The one way from a stored loan to the arithmetic. */
export const statedLoanOf = (loan: StatedColumns, marketDay: MarketDay): StatedLoan => ({
  id: loan.id,
  lender: loan.lender,
  loanNumber: loan.loanNumber,
  name: loan.name,
  balance: loan.balance,
  rate: loan.rate,
  rateType: loan.rateType,
  bindingEnd: loan.bindingEnd,
  monthlyAmortization: amortizationOf(loan),
  discount: loan.discount,
  discountEnd: loan.discountEnd,
  startDate: loan.startDate,
  balanceDate: loan.balanceDate,
  rateDate: loan.rateDate,
  marketThen: marketDay.floatingOn(loan.rateDate),
  amortizationIncomplete: loan.amortizationIncomplete === 1,
});

/** A household's loans as they stand today. Those that are paid off have no part. */
export const partsOf = (loans: readonly StatedColumns[], marketDay: MarketDay): Part[] =>
  partsToday({
    today: marketDay.today,
    market: marketDay.market,
    loans: loans.map((loan) => statedLoanOf(loan, marketDay)),
  });

export const partOf = (loan: Pick<LoanRow, 'id'>, parts: readonly Part[]): Part | undefined =>
  parts.find((part) => part.loan.id === loan.id);

/** Takes all of a household's loans, since one that is paid off moves the others. */
export const presentLoans = (
  loans: readonly ShownColumns[],
  marketDay: MarketDay,
  parts: readonly Part[] = partsOf(loans, marketDay),
): Loan[] =>
  loans.map((loan) => {
    const part = partOf(loan, parts);
    return Object.assign(statedLoanOf(loan, marketDay), {
      connectionId: loan.connectionId,
      source: loan.connectionId === null ? ('manual' as const) : ('bank' as const),
      balanceToday: part?.balance ?? 0,
      rateToday: part ? fromThousandths(part.rate) : loan.rate,
      amortizationOverridden: loan.amortizationOverride !== null,
      sample: loan.sample === 1,
      missingAtBank: loan.missingAtBank === 1,
      maybeDuplicate: loan.maybeDuplicate === 1,
      updatedAt: isoTime(loan.updatedAt),
    });
  });

/** Two loans with the same key are the same loan. A sample is never the same as a real one. */
export const loanKey = (loan: Pick<LoanRow, 'sample' | 'lender' | 'loanNumber'>): string =>
  `${loan.sample} ${matchKey(knownLenderName(loan.lender) ?? loan.lender)} ${loanNumberKey(loan.loanNumber)}`;

export const isTyped = (loan: Pick<LoanRow, 'bankCode'>): boolean => loan.bankCode === null;
