import { type Day, givenLoanNumber, placeAtLender, type StatedLoan } from '@mortgage-review/core';

import type { BankFailure } from '../../base/support/bank-failure';

/** What names a loan in an alert, also after the loan is gone. 0.1.0 stored only the first two. */
export interface AboutLoan {
  loanId: string;
  lender: string;
  name?: string | null;
  loanNumber?: string | null;
  /** Its place among the lender's loans, when there are several. */
  place?: number | null;
}

/** What is stored of an alert. It is worded on reading, in the reader's language. */
export type Alert =
  | (AboutLoan & { type: 'rate_change'; from: number; to: number })
  // With the day when `from` was stated, `to` is our estimate.
  | (AboutLoan & { type: 'rate_change'; from: number; to: number; rateDate: Day })
  | (AboutLoan & { type: 'consider_fixed'; bindingEnd: Day })
  | (AboutLoan & { type: 'discount_ends'; discountEnd: Day; discount: number })
  | (AboutLoan & { type: 'loan_closed'; balance: number })
  | { type: 'sync_failed'; bankCode: string; failure: BankFailure };

type Named = Pick<StatedLoan, 'id' | 'lender' | 'name' | 'loanNumber'>;

export function aboutLoan(loan: Named, loans: readonly Named[]): AboutLoan {
  const hasSibling = loans.some(({ id, lender }) => lender === loan.lender && id !== loan.id);
  return {
    loanId: loan.id,
    lender: loan.lender,
    name: loan.name,
    loanNumber: givenLoanNumber(loan),
    place: hasSibling ? placeAtLender(loan, loans) : null,
  };
}

/** The day that the alert is sent once for, if there is one. */
export function dayOf(alert: Alert): Day | null {
  if ('bindingEnd' in alert) return alert.bindingEnd;
  if ('discountEnd' in alert) return alert.discountEnd;
  return 'rateDate' in alert ? alert.rateDate : null;
}
