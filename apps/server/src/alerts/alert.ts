import type { Day } from '@mortgage-review/core';

/** What is stored of an alert. It is worded on reading, in the reader's language. */
export type Alert =
  | { type: 'rate_change'; loanId: string; lender: string; from: number; to: number }
  | { type: 'consider_fixed'; loanId: string; lender: string; bindingEnd: Day };
