import type { Day, StatedLoan } from '@mortgage-review/core';

/** The day since which every balance has been stated. Undefined with no loans. */
export const lastChecked = (loans: readonly Pick<StatedLoan, 'balanceDate'>[]): Day | undefined =>
  loans.map(({ balanceDate }) => balanceDate).sort()[0];
