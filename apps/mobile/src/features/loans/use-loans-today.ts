import { type Day, type Loan, type Part, partsToday } from '@mortgage-review/core';
import { useMemo } from 'react';

import type { Answer } from '@/shared/lib/api';
import { useFacts } from '@/shared/lib/review';

export interface LoanToday {
  loan: Loan;
  /** Missing once its payments have brought it to 0. */
  part: Part | undefined;
  /** All the household's loans, among which a part without a name is numbered. */
  loans: readonly Loan[];
  today: Day;
}

/** Each loan as it was stated, beside what it has become. It works offline too. */
export function useLoansToday(): Answer<LoanToday[]> {
  const answer = useFacts();
  const facts = answer.data?.facts;
  const data = useMemo(() => {
    if (!facts) return undefined;
    const { loans, today } = facts;
    const parts = new Map(partsToday(facts).map((part) => [part.loan.id, part]));
    return loans.map((loan) => ({ loan, part: parts.get(loan.id), loans, today }));
  }, [facts]);
  return { ...answer, data };
}
