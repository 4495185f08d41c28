import type { Day } from '@mortgage-review/core';

import type { BankFailure } from '../../base/support/bank-failure';

/** What is stored of an alert. It is worded on reading, in the reader's language. */
export type Alert =
  | { type: 'rate_change'; loanId: string; lender: string; from: number; to: number }
  | { type: 'consider_fixed'; loanId: string; lender: string; bindingEnd: Day }
  | { type: 'sync_failed'; bankCode: string; failure: BankFailure };
